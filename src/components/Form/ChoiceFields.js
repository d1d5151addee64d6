import {View} from 'react-native';
import {Glyph, ListRow, Segments, ToggleRow} from '~components/Common';
import {useField} from '~hooks/useField';

export const ToggleField = ({form, name, label}) => {
  const {value, onChange} = useField(form, name);
  return <ToggleRow label={label} value={value} onChange={onChange} />;
};

export const SegmentField = ({form, name, ...props}) => {
  const {value, onChange} = useField(form, name);
  return <Segments value={value} onChange={onChange} {...props} />;
};

/** For `options` whose `label` and `hint` need a row each. */
export const RadioField = ({form, name, label, options}) => {
  const {value, onChange} = useField(form, name);
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <ListRow
            key={option.label}
            role="radio"
            aria-checked={chosen}
            leading={
              <Glyph name={chosen ? 'radiobox-marked' : 'radiobox-blank'} />
            }
            title={option.label}
            titleVariant="medium"
            subtitle={option.hint}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </View>
  );
};
