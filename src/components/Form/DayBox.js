import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {
  Copy,
  FieldFrame,
  Glyph,
  IconButton,
  Tappable,
} from '~components/Common';
import {useLocale} from '~context/locale';
import {row} from '~theme';
import DayPicker from './DayPicker';

/** A day that opens the calendar. An `optional` one can be cleared again. */
const DayBox = ({label, value, min, optional, error, onChange}) => {
  const {t, format, today} = useLocale();
  const [isPicking, setIsPicking] = useState(false);
  const text = value ? format.day(value) : t('common.notSet');
  const canClear = Boolean(optional && value);
  return (
    <FieldFrame label={label} error={error}>
      <Tappable
        aria-label={`${label}, ${text}`}
        style={styles.day}
        onPress={() => {
          Keyboard.dismiss();
          setIsPicking(true);
        }}>
        <Copy ink={value ? 'text' : 'muted'} style={styles.text}>
          {text}
        </Copy>
        {!canClear && (
          <Glyph name="calendar-blank-outline" ink="muted" size={20} />
        )}
      </Tappable>
      {canClear && (
        <IconButton
          icon="close"
          ink="muted"
          label={t('common.clearDate')}
          onPress={() => onChange(null)}
        />
      )}
      {isPicking && (
        <DayPicker
          title={label}
          value={value ?? today}
          min={min}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  day: {...row, flex: 1, paddingHorizontal: 12},
  text: {flex: 1},
});

export default DayBox;
