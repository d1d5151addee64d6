// How drafts and their lines start, and the rules that span several fields.
import {daysAfter, daysBetween} from './dates';
import {newId} from './ids';
import {MAX_MINOR} from './limits';
import {decimalsOf} from './money';
import {contentSchema, fieldsOf} from './schemas';

export const startingDates = (type, settings, today) => ({
  issueDate: today,
  dueOrValidDate: daysAfter(
    today,
    type === 'quote' ? settings.quoteValidityDays : settings.paymentTermsDays,
  ),
  endDateChosen: false,
});

/** The end date follows the issue date until the user has set it. */
export const endDateFor = (dates, issueDate) =>
  dates.endDateChosen
    ? dates.dueOrValidDate
    : daysAfter(issueDate, daysBetween(dates.issueDate, dates.dueOrValidDate));

export const blankDraft = (type, settings, today) => ({
  id: newId(),
  type,
  clientId: null,
  ...startingDates(type, settings, today),
  serviceDate: null,
  jobAddress: null,
  notes: null,
  currencyCode: settings.currencyCode,
  currencyDecimals: decimalsOf(settings.currencyCode),
  taxRatePct: settings.taxRatePct,
  markupPct: settings.markupPct,
  markupIncluded: settings.markupIncluded,
  showLabourShare: settings.showLabourShare,
  discount: null,
  deposit: null,
  lines: [],
});

/** A document's content under new ids, with `changes` applied. */
export const copyContent = (document, changes) => ({
  ...fieldsOf(contentSchema, {...document, ...changes}),
  id: newId(),
  lines: document.lines.map(line => ({...line, id: newId()})),
});

export const startsTaxable = (kind, settings) =>
  kind === 'labour' ? settings.labourTaxable : settings.materialsTaxable;

export const blankLine = (kind, settings) => ({
  id: newId(),
  description: '',
  kind,
  qty: '1',
  unitPriceMinor: null,
  taxable: startsTaxable(kind, settings),
});

/** A preset in another currency than the document brings no price. */
export const lineFromPreset = (preset, currencyCode, settings) => ({
  ...blankLine(preset.kind, settings),
  description: preset.description,
  qty: preset.defaultQty,
  unitPriceMinor:
    preset.currencyCode === currencyCode ? preset.unitPriceMinor : null,
});

const found = conflicts =>
  Object.fromEntries(Object.entries(conflicts).filter(([, code]) => code));

export const dateConflicts = ({issueDate, dueOrValidDate}) =>
  found({dueOrValidDate: dueOrValidDate < issueDate && 'endsTooEarly'});

export const isTooLarge = ({subtotalMinor, markupMinor, totalMinor}) =>
  Math.max(totalMinor, subtotalMinor + markupMinor) > MAX_MINOR;

/** Error codes by field, for content whose fields are each valid alone. */
export const conflictsIn = (content, totals) => {
  const exceeds = (portion, taken) => portion?.amountMinor > taken;
  return found({
    ...dateConflicts(content),
    discount:
      exceeds(content.discount, totals.discountMinor) && 'discountTooLarge',
    deposit: exceeds(content.deposit, totals.depositMinor) && 'depositTooLarge',
    lines: isTooLarge(totals) && 'totalTooLarge',
  });
};
