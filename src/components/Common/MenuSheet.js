import {useState} from 'react';
import {View} from 'react-native';
import Glyph from './Glyph';
import ListRow from './ListRow';
import Sheet from './Sheet';

/** A sheet of `options`, each `{value, label, icon, hint, ink}`. `value` is ticked. */
const MenuSheet = ({title, options, value, onChoose, onClose}) => {
  const [chosen, setChosen] = useState(null);
  const isChoice = value !== undefined;
  const finish = () => {
    onClose();
    onChoose(chosen.value);
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      whenGone={chosen ? finish : undefined}>
      <View role={isChoice ? 'radiogroup' : undefined}>
        {options.map(option => (
          <ListRow
            key={option.label}
            {...(isChoice && {
              role: 'radio',
              'aria-checked': option.value === value,
            })}
            leading={
              option.icon && <Glyph name={option.icon} ink={option.ink} />
            }
            title={option.label}
            titleVariant={option.value === value ? 'strong' : 'body'}
            subtitle={option.hint}
            ink={option.ink}
            mark={option.value === value && 'check'}
            onPress={() => setChosen(option)}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default MenuSheet;
