// What each record may hold. Forms, services and a restore all check with these.
import * as v from 'valibot';
import {AppError} from './errors';
import {MAX_LINES} from './limits';
import * as fields from './numberFields';
import {PAPERS} from './region';
import {TYPES} from './status';
import * as is from './values';

export const KINDS = ['labour', 'materials'];
export const CSV_STYLES = ['comma', 'semicolon'];

const percentage = is.number(fields.PERCENTAGE);
const portion = is.orNull(
  v.union([
    v.strictObject({pct: percentage}),
    v.strictObject({amountMinor: is.minor}),
  ]),
);

/** A business or a client, as a document prints it. */
export const partySchema = v.object({
  name: is.name,
  address: is.address,
  phone: is.optionalLine,
  email: is.email,
  taxId: is.optionalLine,
});

export const clientSchema = v.object({
  id: is.id,
  ...partySchema.entries,
  notes: is.notes,
});

/** The settings that a document freezes when it leaves draft. */
export const letterheadSchema = v.object({
  ...partySchema.entries,
  logoName: is.orNull(is.imageName),
  taxName: is.name,
  exemptionNote: is.notes,
  terms: is.notes,
  paymentInstructions: is.notes,
  iban: is.iban,
  accountHolder: is.optionalLine,
  paymentLink: is.link,
});

export const settingsSchema = v.object({
  ...letterheadSchema.entries,
  currencyCode: is.currencyCode,
  locale: is.locale,
  paper: is.orNull(v.picklist(PAPERS)),
  brandColor: is.colour,
  hideFooter: v.optional(is.flag, false),
  taxRatePct: v.optional(percentage, '0'),
  labourTaxable: v.optional(is.flag, true),
  materialsTaxable: v.optional(is.flag, true),
  markupPct: v.optional(is.number(fields.MARKUP), '0'),
  markupIncluded: v.optional(is.flag, false),
  showLabourShare: v.optional(is.flag, false),
  quoteValidityDays: v.optional(is.number(fields.VALIDITY_DAYS), 30),
  paymentTermsDays: v.optional(is.number(fields.TERMS_DAYS), 14),
  csvStyle: v.optional(v.picklist(CSV_STYLES), 'comma'),
});

export const PROFILE_FIELDS = [...Object.keys(partySchema.entries), 'logoName'];

export const settingsPart = keys => v.pick(settingsSchema, keys);

const nextSeq = is.number(fields.NEXT_NUMBER);

export const numberingSchema = v.object({
  quotePrefix: is.prefix,
  quoteRestartsYearly: is.flag,
  quoteNextSeq: nextSeq,
  invoicePrefix: is.prefix,
  invoiceRestartsYearly: is.flag,
  invoiceNextSeq: nextSeq,
});

const item = {
  id: is.id,
  description: is.name,
  kind: v.picklist(KINDS),
  unitPriceMinor: is.minor,
};

export const lineSchema = v.object({
  ...item,
  qty: is.number(fields.QUANTITY),
  taxable: is.flag,
});

export const presetSchema = v.object({
  ...item,
  defaultQty: is.number(fields.QUANTITY),
  currencyCode: is.currencyCode,
});

const particulars = {
  issueDate: is.day,
  dueOrValidDate: is.day,
  endDateChosen: v.optional(is.flag, false),
  serviceDate: is.orNull(is.day),
  jobAddress: is.address,
  notes: is.notes,
};

/** What the owner writes into a document. */
export const contentSchema = v.object({
  id: is.id,
  type: v.picklist(TYPES),
  clientId: is.orNull(is.id),
  ...particulars,
  currencyCode: is.currencyCode,
  currencyDecimals: v.picklist([0, 2, 3]),
  taxRatePct: percentage,
  markupPct: is.number(fields.MARKUP),
  markupIncluded: is.flag,
  showLabourShare: is.flag,
  discount: portion,
  deposit: portion,
  lines: v.pipe(v.array(lineSchema), v.maxLength(MAX_LINES)),
});

export const draftSchema = v.object({
  ...contentSchema.entries,
  clientName: is.optionalLine,
});

export const conversionSchema = v.object({
  ...particulars,
  clientAddress: is.address,
  clientTaxId: is.optionalLine,
});

export const paymentSchema = v.object({
  id: is.id,
  amountMinor: is.minor,
  paidOn: is.day,
  note: is.optionalLine,
});

export const signerSchema = v.object({signerName: is.name});

/** Returns `{value}`, cleaned, or `{problems}`: `{error, details}` by field. */
export const check = (schema, input) => {
  const {output, issues} = v.safeParse(schema, input, {
    abortPipeEarly: true,
    message: 'value',
  });
  if (!issues) {
    return {value: output};
  }
  const problems = issues.map(issue => [
    v.getDotPath(issue) ?? '',
    {
      error: issue.message,
      details: issue.message === 'tooLong' ? {limit: issue.requirement} : {},
    },
  ]);
  return {problems: Object.fromEntries(problems)};
};

/** The cleaned value. Throws `code`, naming the first field that is wrong. */
export const accept = (schema, input, code = 'invalidValue') => {
  const {value, problems} = check(schema, input);
  if (problems) {
    throw new AppError(code, {field: Object.keys(problems)[0]});
  }
  return value;
};

/** The entries of `record` that `schema` names, unchecked. */
export const fieldsOf = (schema, record) =>
  Object.fromEntries(
    Object.keys(schema.entries).map(key => [key, record[key]]),
  );
