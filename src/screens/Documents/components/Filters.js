import {memo, useState} from 'react';
import {Chip, MenuSheet, Strip} from '~components/Common';
import {STATUS_LOOKS} from '~components/Document/looks';
import {useLocale} from '~context/locale';
import {periodRange, PERIODS} from '~domain/dates';
import {labelsOf, TYPES} from '~domain/status';
import RangeSheet from './RangeSheet';

const Filters = ({choices: {type, status, period, range}, onChoose}) => {
  const {t, format, today} = useLocale();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  const periodLabel =
    period === 'custom'
      ? [range.from, range.to]
          .map(day => format.shortDay(day, today))
          .join(' – ')
      : period && t(`period.${period}`);

  return (
    <>
      <Strip>
        {[null, ...TYPES].map(option => (
          <Chip
            key={option}
            label={option ? t(`types.${option}`) : t('documents.all')}
            chosen={option === type}
            onPress={() => onChoose({type: option})}
          />
        ))}
        <Chip
          opens
          label={status ? t(`status.${status}`) : t('fields.status')}
          chosen={Boolean(status)}
          onPress={() => setSheet('status')}
        />
        <Chip
          opens
          label={periodLabel ?? t('documents.period')}
          chosen={Boolean(period)}
          onPress={() => setSheet('period')}
        />
      </Strip>
      {sheet === 'status' && (
        <MenuSheet
          title={t('fields.status')}
          value={status}
          options={[
            {value: null, label: t('documents.anyStatus'), icon: 'asterisk'},
            ...labelsOf(type).map(value => ({
              value,
              label: t(`status.${value}`),
              icon: STATUS_LOOKS[value].icon,
            })),
          ]}
          onChoose={value => onChoose({status: value})}
          onClose={close}
        />
      )}
      {sheet === 'period' && (
        <MenuSheet
          title={t('documents.period')}
          value={period}
          options={[
            {value: null, label: t('documents.anyTime')},
            ...[...PERIODS, 'custom'].map(value => ({
              value,
              label: t(`period.${value}`),
            })),
          ]}
          onChoose={value =>
            value === 'custom' ? setSheet('range') : onChoose({period: value})
          }
          onClose={close}
        />
      )}
      {sheet === 'range' && (
        <RangeSheet
          initial={range ?? periodRange('thisMonth', today)}
          onClose={close}
          onApply={days => {
            onChoose({period: 'custom', range: days});
            close();
          }}
        />
      )}
    </>
  );
};

export default memo(Filters);
