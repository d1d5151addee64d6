import {memo} from 'react';
import MarkupDisplayField from '~components/Business/MarkupDisplayField';
import {Columns, Fold, Notice} from '~components/Common';
import DateFields from '~components/Document/DateFields';
import JobFields from '~components/Document/JobFields';
import {RateField, ToggleField} from '~components/Form';
import {useLocale} from '~context/locale';
import {MARKUP, PERCENTAGE, RATES} from '~domain/numberFields';
import {joinFacts} from '~domain/text';
import {showNumbers} from '~domain/typedForm';
import {fillIn, useFields, useTypedNumber} from '~hooks/useEntryForm';
import {useSession} from '~hooks/useSession';
import PortionField from './PortionField';

const useHasOwnRates = form => {
  const {settings} = useSession();
  const tax = useTypedNumber(form, 'taxRatePct', PERCENTAGE);
  const markup = useTypedNumber(form, 'markupPct', MARKUP);
  return tax !== settings.taxRatePct || markup !== settings.markupPct;
};

const Summary = ({form, type}) => {
  const {t, format, today} = useLocale();
  const {dueOrValidDate} = useFields(form, ['dueOrValidDate']);
  return joinFacts(
    t(`document.ends.${type}`, {date: format.shortDay(dueOrValidDate, today)}),
    useHasOwnRates(form) ? t('editor.ownRates') : t('editor.defaultRates'),
  );
};

const OwnRatesNotice = ({form}) => {
  const {t, format, locale} = useLocale();
  const {taxRatePct, markupPct} = useSession().settings;
  const reset = () =>
    fillIn(form, showNumbers({taxRatePct, markupPct}, RATES, locale));
  return (
    useHasOwnRates(form) && (
      <Notice
        icon="information-outline"
        text={t('editor.ratesDiffer', {
          tax: format.percent(taxRatePct),
          markup: format.percent(markupPct),
        })}
        links={[{label: t('editor.resetRates'), onPress: reset}]}
      />
    )
  );
};

const DetailFields = ({form, type, isOpen, onToggle}) => {
  const {t} = useLocale();
  return (
    <>
      <Fold
        title={t('editor.details')}
        summary={<Summary form={form} type={type} />}
        isOpen={isOpen}
        onToggle={onToggle}>
        <DateFields form={form} type={type} />
        <Columns>
          <RateField
            form={form}
            name="taxRatePct"
            label={t('fields.taxRate')}
          />
          <RateField form={form} name="markupPct" label={t('fields.markup')} />
        </Columns>
        <OwnRatesNotice form={form} />
        <PortionField form={form} name="discount" label={t('sums.discount')} />
        {type === 'quote' && (
          <PortionField
            form={form}
            name="deposit"
            label={t('payments.deposit')}
          />
        )}
        <JobFields form={form} />
        <MarkupDisplayField form={form} />
        <ToggleField
          form={form}
          name="showLabourShare"
          label={t('fields.showLabourShare')}
        />
      </Fold>
      {!isOpen && <OwnRatesNotice form={form} />}
    </>
  );
};

export default memo(DetailFields);
