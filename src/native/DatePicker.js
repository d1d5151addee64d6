import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';
import {dayOf, noonOf} from '~domain/dates';

const pickerProps = ({value, min}, report) => ({
  mode: 'date',
  value: noonOf(value),
  minimumDate: min ? noonOf(min) : undefined,
  onValueChange: (_, date) => report(dayOf(date)),
});

/** Android has a dialog of its own, with its own buttons. */
const AndroidDialog = props => {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerProps(props, props.onConfirm),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    }),
  );
  useEffect(() => {
    open();
  }, []);
  return null;
};

/** iOS has only the calendar, which `inSheet` puts in the app's sheet. */
const IosCalendar = props =>
  props.inSheet(
    <DateTimePicker
      {...pickerProps(props, props.onChange)}
      display="inline"
      locale={props.locale}
    />,
  );

const DatePicker = props =>
  Platform.OS === 'android' ? (
    <AndroidDialog {...props} />
  ) : (
    <IosCalendar {...props} />
  );

export default DatePicker;
