// RFC 4180 text. Headers, types and statuses stay English for importers.
import {toFixedText} from '~domain/decimal';
import {netOfDiscount} from '~domain/totals';

const COLUMNS = [
  'number',
  'type',
  'status',
  'client',
  'issue_date',
  'due_or_valid_date',
  'currency',
  'subtotal',
  'markup',
  'tax',
  'total',
  'paid_at',
];
const STYLES = {
  comma: {separator: ',', decimalMark: '.'},
  semicolon: {separator: ';', decimalMark: ','},
};

/** A leading apostrophe keeps a spreadsheet from running the text as a formula. */
const textCell = text => {
  const inert = /^[=+\-@\t\r]/.test(text) ? `'${text}` : text;
  return /[",;\r\n]/.test(inert) ? `"${inert.replace(/"/g, '""')}"` : inert;
};

const record = (cells, style) => `${cells.join(STYLES[style].separator)}\r\n`;

const cellsOf = (document, style) => {
  const {subtotalMinor, markupMinor} = netOfDiscount(document);
  const {taxMinor, totalMinor, currencyDecimals} = document;
  const {decimalMark} = STYLES[style];
  return [
    textCell(document.number),
    document.type,
    document.status,
    textCell(document.clientName ?? ''),
    document.issueDate,
    document.dueOrValidDate,
    document.currencyCode,
    ...[subtotalMinor, markupMinor, taxMinor, totalMinor].map(minor =>
      toFixedText(minor, currencyDecimals).replace('.', decimalMark),
    ),
    document.paidAt ?? '',
  ];
};

export const csvHeader = style => `\uFEFF${record(COLUMNS, style)}`;

export const csvRows = (documents, style) =>
  documents.map(document => record(cellsOf(document, style), style)).join('');
