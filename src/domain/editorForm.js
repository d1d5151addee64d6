// The editor's fields. A discount or deposit is typed as a number beside a
// choice of unit, 'pct' or 'amountMinor'. Lines are held apart from the fields.
import {conflictsIn} from './drafts';
import {moneyField, PERCENTAGE, RATES} from './numberFields';
import {contentSchema, draftSchema, fieldsOf} from './schemas';
import {calculateTotals} from './totals';
import {checkForm, readNumbers, showNumbers} from './typedForm';

const PORTIONS = ['discount', 'deposit'];

export const PRICING_FIELDS = [
  'currencyCode',
  'currencyDecimals',
  'taxRatePct',
  'markupPct',
  'markupIncluded',
  ...PORTIONS.flatMap(name => [name, `${name}Unit`]),
];

const numbersOf = fields => {
  const portion = unit =>
    unit === 'pct' ? PERCENTAGE : moneyField(fields.currencyDecimals, '0');
  return {
    ...RATES,
    discount: portion(fields.discountUnit),
    deposit: portion(fields.depositUnit),
  };
};

export const editorFields = (draft, locale) => {
  const fields = {
    ...fieldsOf(contentSchema, draft),
    lines: [],
    clientName: draft.client?.name ?? '',
    jobAddress: draft.jobAddress ?? '',
    notes: draft.notes ?? '',
  };
  for (const name of PORTIONS) {
    const [unit, value] = Object.entries(draft[name] ?? {pct: null})[0];
    fields[`${name}Unit`] = unit;
    fields[name] = value;
  }
  return showNumbers(fields, numbersOf(fields), locale);
};

const readFields = (fields, locale) => {
  const read = readNumbers(fields, numbersOf(fields), locale);
  for (const name of PORTIONS) {
    const value = read.values[name];
    read.values[name] = Number(value) ? {[fields[`${name}Unit`]]: value} : null;
  }
  return read;
};

/** The draft to save as `{value}`, or `{problems}`. Lines were checked as they came. */
export const readEditor = (fields, lines, locale) => {
  const {value, problems} = checkForm(readFields(fields, locale), {
    schema: draftSchema,
    conflicts: draft => conflictsIn(draft, calculateTotals({...draft, lines})),
  });
  return problems ? {problems} : {value: {...value, lines}};
};

/** Totals for what is typed so far. `isExact` is false while a rate is unreadable. */
export const priceEditor = (fields, lines, locale) => {
  const {values, problems} = readFields(fields, locale);
  const draft = {
    ...values,
    taxRatePct: values.taxRatePct ?? '0',
    markupPct: values.markupPct ?? '0',
    lines,
  };
  const isExact = Object.keys(problems).length === 0;
  return {...draft, ...calculateTotals(draft), isExact};
};
