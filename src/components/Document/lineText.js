import {lineFigures} from '~domain/figures';
import {joinFacts} from '~domain/text';

/** A line's `amount`, and its `detail`: "Labour · 4 × $45.00". */
export const lineText = (line, document, {audience, t, format}) => {
  const {amountMinor, unitPrice} = lineFigures(line, document, audience);
  return {
    amount: format.money(amountMinor, document),
    detail: joinFacts(
      t(`kind.${line.kind}`),
      `${format.number(line.qty)} × ${format.amount(unitPrice, document)}`,
      !line.taxable && t('line.untaxed'),
    ),
  };
};
