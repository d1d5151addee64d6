import {
  asDeduction,
  depositRow,
  labourShareLine,
  summaryRows,
} from '~domain/figures';
import {balanceOf, listsPayments} from '~domain/status';
import {joinFacts} from '~domain/text';
import {pairBox, spaced, stack, textBox} from './boxes';
import {isUntaxed, UNTAXED_MARK} from './itemTable';
import {widest} from './measure';
import {BAND_PADDING, CELL_PADDING, TEXT} from './page';

const MIN_WIDTH = 340;
const LABEL_WIDTH = 200;

export const sumBoxes = (document, context) => {
  const {t, format} = context;
  const {letterhead, payments} = document;
  const wording = {audience: 'client', taxName: letterhead.taxName, t, format};
  const money = minor => format.money(minor, document);
  const total = money(document.totalMinor);
  const width = Math.max(MIN_WIDTH, widest([total], TEXT.total) + LABEL_WIDTH);
  const inner = width - 2 * CELL_PADDING.x;

  const row = ({label, amount}) =>
    stack([pairBox({label, value: amount}, inner)], {classes: 'sums', width});
  const band = (label, value) =>
    spaced([
      stack([pairBox({label, value, style: 'total'}, inner)], {
        classes: 'sums band brand',
        width,
        extra: 2 * BAND_PADDING,
      }),
    ]);
  const remark = text =>
    text && spaced([textBox(text, 'small muted end', context.width)]);
  const paymentRow = ({isDeposit, paidOn, note, amountMinor}, index) => {
    const kind = isDeposit ? t('payments.deposit') : t('payments.payment');
    const box = row({
      label: joinFacts(kind, format.day(paidOn), note),
      amount: asDeduction(money(amountMinor)),
    });
    return {
      ...(index === 0 ? spaced([box]) : box),
      keepWithNext: index === payments.length - 1,
    };
  };

  const deposit = depositRow(document, wording);
  return [
    spaced([
      ...summaryRows(document, wording).map(row),
      band(t('sums.total'), total),
      deposit && spaced([row(deposit)]),
    ]),
    ...(listsPayments(document)
      ? [
          ...payments.map(paymentRow),
          band(t(`sums.balance.${document.type}`), money(balanceOf(document))),
        ]
      : []),
    remark(labourShareLine(document, wording)),
    remark(
      document.lines.some(line => isUntaxed(line, document)) &&
        `${UNTAXED_MARK} ${t('pdf.untaxed', {name: letterhead.taxName})}`,
    ),
  ];
};
