import {lineFigures} from '~domain/figures';
import {markup} from './html';
import {textHeight, widest} from './measure';
import {CELL_PADDING, SECTION_GAP, TEXT} from './page';

const ROW_EXTRA = 2 * CELL_PADDING.y + 1;
const LEAST_WIDTHS = [0, 80, 40, 84, 84];
export const UNTAXED_MARK = '*';

export const isUntaxed = (line, document) =>
  !line.taxable && document.taxRatePct !== '0';

const cellsOf = (line, document, {t, format}) => {
  const {amountMinor, unitPrice} = lineFigures(line, document, 'client');
  return [
    isUntaxed(line, document)
      ? `${line.description}\u00a0${UNTAXED_MARK}`
      : line.description,
    t(`kind.${line.kind}`),
    format.number(line.qty),
    format.amount(unitPrice, document),
    format.money(amountMinor, document),
  ];
};

/** One box for each line. The last stays with the totals that follow it. */
export const itemBoxes = (document, context) => {
  const {t} = context;
  const heads = [
    t('fields.description'),
    t('fields.kind'),
    t('pdf.qty'),
    t('pdf.unitPrice'),
    t('fields.amount'),
  ];
  const rows = document.lines.map(line => cellsOf(line, document, context));
  // No figure ever wraps: the description gets the width that they leave.
  const widths = [1, 2, 3, 4].map(column => {
    const cells = rows.map(row => row[column]);
    const head = widest([heads[column]], TEXT.strong);
    return (
      Math.max(LEAST_WIDTHS[column], head, widest(cells, TEXT.body)) +
      CELL_PADDING.x
    );
  });
  const descriptionWidth = widths.reduce(
    (left, width) => left - width,
    context.width - 2 * CELL_PADDING.x,
  );
  const head = heads.map(
    (text, column) =>
      markup`<th style="${
        column > 0 && `width:${widths[column - 1]}px`
      }">${text}</th>`,
  );
  const flow = {
    overhead: SECTION_GAP + TEXT.strong.line + ROW_EXTRA,
    render: body =>
      markup`<div class="section"><table><tr class="strong">${head}</tr>${body}</table></div>`,
  };
  return rows.map((cells, index) => ({
    flow,
    keepWithNext: index === rows.length - 1,
    height: textHeight(cells[0], descriptionWidth, TEXT.body) + ROW_EXTRA,
    html: markup`<tr>${cells.map(cell => markup`<td>${cell}</td>`)}</tr>`,
  }));
};
