import {Notice} from '~components/Common';
import {useLocale} from '~context/locale';
import {decimalsOf, formatMoney} from '~domain/money';
import {calculateTotals} from '~domain/totals';

/** What materials worth 100 come to. A rate that cannot be read yet counts as 0. */
const RateExample = ({region, taxRatePct = '0', markupPct = '0'}) => {
  const {t} = useLocale();
  const {locale, currencyCode} = region;
  const unitPriceMinor = 100 * 10 ** decimalsOf(currencyCode);
  const {totalMinor} = calculateTotals({
    lines: [{kind: 'materials', qty: '1', unitPriceMinor, taxable: true}],
    taxRatePct,
    markupPct,
  });
  const money = minor => formatMoney(minor, {locale, currencyCode});
  return (
    <Notice
      text={t('tax.example', {
        cost: money(unitPriceMinor),
        total: money(totalMinor),
      })}
    />
  );
};

export default RateExample;
