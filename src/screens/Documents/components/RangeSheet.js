import {useState} from 'react';
import {ActionButton, Columns, Sheet} from '~components/Common';
import {DayBox} from '~components/Form';
import {useLocale} from '~context/locale';

const RangeSheet = ({initial, onApply, onClose}) => {
  const {t} = useLocale();
  const [{from, to}, setRange] = useState(initial);
  return (
    <Sheet
      title={t('period.custom')}
      onClose={onClose}
      buttons={
        <ActionButton
          label={t('documents.apply')}
          onPress={() => onApply({from, to})}
        />
      }>
      <Columns>
        <DayBox
          label={t('documents.from')}
          value={from}
          onChange={day => setRange({from: day, to: day > to ? day : to})}
        />
        <DayBox
          label={t('documents.to')}
          value={to}
          min={from}
          onChange={day => setRange({from, to: day})}
        />
      </Columns>
    </Sheet>
  );
};

export default RangeSheet;
