import {useColorScheme} from 'react-native';
import {isDay} from '~domain/dates';
import {typography, useColors} from '~theme';

/** The browser's own date input, where a phone shows its calendar. */
const DatePicker = ({value, min, onChange, inSheet}) => {
  const colors = useColors();
  const style = {
    colorScheme: useColorScheme(),
    padding: 16,
    border: `1px solid ${colors.outline}`,
    borderRadius: 8,
    background: colors.card,
    color: colors.text,
    font: `18px ${typography.medium.fontFamily}`,
  };
  return inSheet(
    <input
      type="date"
      aria-label="Date"
      defaultValue={value}
      min={min}
      style={style}
      onChange={({target}) =>
        isDay(target.value) && target.validity.valid && onChange(target.value)
      }
    />,
  );
};

export default DatePicker;
