import {useState} from 'react';
import {ActionButton, Sheet} from '~components/Common';
import {useDevice} from '~context/device';
import {useLocale} from '~context/locale';
import {splitLocale} from '~domain/region';

/** The system's calendar, shown while this is rendered. */
const DayPicker = ({title, value, min, onPick, onClose}) => {
  const {DatePicker} = useDevice();
  const {t, language, locale} = useLocale();
  const [day, setDay] = useState(min && value < min ? min : value);
  const confirm = picked => {
    onClose();
    onPick(picked);
  };
  const inSheet = calendar => (
    <Sheet
      title={title}
      onClose={onClose}
      buttons={
        <ActionButton label={t('common.done')} onPress={() => confirm(day)} />
      }>
      {calendar}
    </Sheet>
  );
  return (
    <DatePicker
      value={day}
      min={min}
      locale={`${language}-${splitLocale(locale).country}`}
      onChange={setDay}
      onConfirm={confirm}
      onCancel={onClose}
      inSheet={inSheet}
    />
  );
};

export default DayPicker;
