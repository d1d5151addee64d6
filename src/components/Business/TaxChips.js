import {Chip, Wrap} from '~components/Common';
import {useLocale} from '~context/locale';
import {PERCENTAGE, showField} from '~domain/numberFields';
import {standardTaxRate} from '~domain/tax';
import {fillIn, useTypedNumber} from '~hooks/useEntryForm';

/** The country's standard rate, if it has one, and "No tax", each in one tap. */
const TaxChips = ({form, country}) => {
  const {t, format, locale} = useLocale();
  const rate = useTypedNumber(form, 'taxRatePct', PERCENTAGE);
  const standard = standardTaxRate(country);
  const chip = (value, label) => (
    <Chip
      label={label}
      chosen={rate === value}
      onPress={() =>
        fillIn(form, {taxRatePct: showField(value, PERCENTAGE, locale)})
      }
    />
  );
  return (
    <Wrap role="radiogroup" aria-label={t('tax.usualRates')}>
      {standard &&
        chip(standard, t('tax.standard', {rate: format.percent(standard)}))}
      {chip('0', t('tax.none'))}
    </Wrap>
  );
};

export default TaxChips;
