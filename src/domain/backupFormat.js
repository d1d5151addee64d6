// What a backup holds. docs/data-and-backup.md describes the format.
import * as v from 'valibot';
import {daysBetween} from './dates';
import {NEXT_NUMBER} from './numberFields';
import {formatNumber, samePrefix} from './numbering';
import * as schemas from './schemas';
import {STATUSES, TYPES} from './status';
import * as is from './values';

export const BACKUP_APP = 'Quotebelt';
export const BACKUP_FORMAT = 1;
export const MANIFEST_FILE = 'manifest.json';
export const MAX_BACKUP_GB = 2;
export const MAX_BACKUP_BYTES = MAX_BACKUP_GB * 1e9;
export const MAX_ENTRY_BYTES = 32e6;
export const MAX_ENTRIES = 65_000;
export const RECORDS_PER_FILE = 25;
const REMIND_AFTER_DAYS = 30;

export const pageFile = (list, page) => `${list}/${page}.json`;
export const imageFile = name => `images/${name}`;

export const isBackupDue = ({changedSince}, today) =>
  changedSince !== null &&
  daysBetween(changedSince.slice(0, 10), today) >= REMIND_AFTER_DAYS;

const type = v.picklist(TYPES);
const serial = v.pipe(is.count, v.minValue(1), v.maxValue(1e12));
const year = v.pipe(is.count, v.maxValue(9999));

const paymentRecord = v.object({
  ...schemas.paymentSchema.entries,
  quoteId: is.orNull(is.id),
  invoiceId: is.orNull(is.id),
  isDeposit: is.flag,
  settles: is.flag,
  createdAt: is.moment,
});

export const documentRecord = v.object({
  ...schemas.contentSchema.entries,
  status: v.picklist(STATUSES),
  totalMinor: is.minor,
  paidAt: is.orNull(is.day),
  sourceQuoteId: is.orNull(is.id),
  sourceQuoteNumber: is.optionalLine,
  letterheadId: is.orNull(serial),
  frozenClient: is.orNull(schemas.partySchema),
  signature: is.orNull(
    v.object({
      ...schemas.signerSchema.entries,
      imageName: is.imageName,
      signedAt: is.moment,
    }),
  ),
  payments: v.array(paymentRecord),
  createdAt: is.moment,
  updatedAt: is.moment,
});

/** A deposit that a quote shares with its invoice is listed with the invoice. */
export const isListedWith = (document, {quoteId, invoiceId}) =>
  document.type === 'quote'
    ? quoteId === document.id && invoiceId === null
    : invoiceId === document.id &&
      (quoteId === null || quoteId === document.sourceQuoteId);

const paymentsAgree = document => {
  const {status, payments, totalMinor} = document;
  const received = payments.reduce(
    (sum, {amountMinor}) => sum + amountMinor,
    0,
  );
  const covered = payments.length > 0 && received === totalMinor;
  const fitsStatus = {paid: covered, unpaid: !covered, signed: true};
  return (
    payments.every(payment => isListedWith(document, payment)) &&
    (fitsStatus[status] ?? payments.length === 0)
  );
};

const agreesWithItself = ({document, ...entry}) =>
  entry.number.endsWith(formatNumber({...entry, prefix: ''})) &&
  (document === null
    ? entry.removedAt !== null
    : entry.removedAt === null &&
      document.type === entry.type &&
      (document.status === 'draft' || document.lines.length > 0) &&
      (document.status === 'signed') === (document.signature !== null) &&
      paymentsAgree(document));

const listOf = entries => v.array(v.object(entries));

/** The lists of records, in the order in which they can be inserted. */
export const LIST_SCHEMAS = {
  clients: listOf({...schemas.clientSchema.entries, createdAt: is.moment}),
  presets: v.array(schemas.presetSchema),
  letterheads: listOf({id: serial, details: schemas.letterheadSchema}),
  numbers: v.array(
    v.pipe(
      v.object({
        serial,
        number: is.name,
        type,
        year,
        seq: serial,
        issuedAt: is.moment,
        removedAt: is.orNull(is.moment),
        removal: is.orNull(v.picklist(['deleted', 'replaced'])),
        document: is.orNull(documentRecord),
      }),
      v.check(agreesWithItself),
    ),
  ),
};

export const LISTS = Object.keys(LIST_SCHEMAS);

export const identitySchema = v.object({
  app: v.literal(BACKUP_APP),
  format: serial,
});

export const manifestSchema = v.object({
  createdAt: is.moment,
  files: v.object(v.entriesFromList(LISTS, is.count)),
  imageCount: is.count,
  settings: schemas.settingsSchema,
  series: v.pipe(
    listOf({type, prefix: is.prefix, restartsYearly: is.flag}),
    v.length(2),
    v.check(([a, b]) => a.type !== b.type && !samePrefix(a.prefix, b.prefix)),
  ),
  seriesStarts: listOf({type, year, seq: is.number(NEXT_NUMBER)}),
});

/** The names of the images that a page of records refers to. */
export const imagesIn = records =>
  records
    .map(
      record =>
        record.details?.logoName ?? record.document?.signature?.imageName,
    )
    .filter(Boolean);
