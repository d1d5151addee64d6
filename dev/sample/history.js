// Up to ten years of seeded work, written through the repositories in batches:
// about eight lines a document, a client for every ten, and a third signed.
import {dayOf, daysAfter, yearOf} from '~domain/dates';
import {blankDraft, copyContent, startingDates} from '~domain/drafts';
import {newId} from '~domain/ids';
import {formatNumber} from '~domain/numbering';
import {accept, fieldsOf, letterheadSchema, partySchema} from '~domain/schemas';
import {calculateTotals} from '~domain/totals';
import {addRegister} from '~services/backup/unpack';
import {imagePath} from '~services/images';
import {ITEMS} from './catalogue';
import {createRandom} from './random';

const words = text => text.split(' ');
const GIVEN = words(
  'Dana Luis Priya Tom Nia Zoë André Inès Björn Thandi Pieter Chloé João Mei Omar Siobhán Kwame Renée Jürgen Lucía Ayşe Noah Fatima Iván Grace',
);
const STEMS = words(
  'Oka Bran Venn Ald Brook Müll Łuk Núñ Hart Lind Ash Cald Dun Ever Fair Gold Holm Kirk Mar Thorn',
);
const ENDINGS = words('for dão ous er asz ez well son ström ley ford ini');
const STREETS = words('Alder Harbor Linden Maple Quarry Ferry Kiln Orchard');
const ROOMS = words('kitchen garage basement attic hall porch office bathroom');
const PREFIXES = {quote: 'QT-', invoice: 'INV-'};
const BATCH = 500;
const OPEN_DAYS = 45;

const makeClient = ({pick, between}, createdAt) => ({
  ...accept(partySchema, {
    name: `${pick(GIVEN)} ${pick(STEMS)}${pick(ENDINGS)}`,
    address: `${between(1, 480)} ${pick(STREETS)} Street\nBrooklyn, NY 11215`,
    phone: `(718) 555-01${between(10, 99)}`,
  }),
  id: newId(),
  createdAt,
});

/** Half the lines repeat the catalogue. The others add ever more descriptions. */
export const makeLine = ({pick, between, chance}) => {
  const {kind, description, unitPriceMinor} = pick(Object.values(ITEMS));
  const place = `, ${pick(ROOMS)}, unit ${between(1, 900)}`;
  return {
    id: newId(),
    kind,
    description: description + (chance(0.5) ? place : ''),
    qty: String(between(2, 16) / 2),
    unitPriceMinor,
    taxable: chance(0.95),
  };
};

const makeDraft = (random, {settings, client, day}, lineCount) => {
  const {between} = random;
  const createdAt = `${day}T${between(10, 17)}:${between(10, 59)}:00-05:00`;
  const draft = {
    ...blankDraft('quote', settings, day),
    status: 'draft',
    clientId: client.id,
    lines: Array.from({length: lineCount}, () => makeLine(random)),
    payments: [],
    createdAt,
    updatedAt: createdAt,
  };
  return {...draft, totalMinor: calculateTotals(draft).totalMinor};
};

/** One job's documents: a quote, an invoice, or a signed quote with its invoice. */
const makeJob = (random, job) => {
  const {between, chance, pick} = random;
  const {settings, client, letterheadId, day, isRecent} = job;
  const draft = makeDraft(random, job, between(2, 14));
  const {createdAt} = draft;
  const issued = {
    ...draft,
    letterheadId,
    frozenClient: fieldsOf(partySchema, client),
  };
  const invoiceOf = source => {
    const dates = startingDates('invoice', settings, day);
    const invoice = {
      ...issued,
      ...copyContent(draft, {...dates, type: 'invoice'}),
      ...source,
    };
    const payment = {
      id: newId(),
      invoiceId: invoice.id,
      amountMinor: draft.totalMinor,
      paidOn: day,
      isDeposit: false,
      settles: true,
      createdAt,
    };
    return chance(isRecent ? 0.5 : 0.01)
      ? {...invoice, status: 'unpaid'}
      : {...invoice, status: 'paid', paidAt: day, payments: [payment]};
  };

  if (chance(0.5)) {
    const signature = {
      signerName: client.name,
      imageName: `${newId()}.png`,
      signedAt: createdAt,
    };
    const quote = {...issued, status: 'signed', signature};
    return isRecent && chance(0.4)
      ? [quote]
      : [quote, invoiceOf({sourceQuoteId: quote.id})];
  }
  const status = pick(
    words('draft sent sent declined declined invoice invoice'),
  );
  if (status === 'invoice') {
    return [invoiceOf({})];
  }
  return [status === 'draft' ? draft : {...issued, status}];
};

/** The oldest document, QT-0001, is a draft of 200 lines. */
const makeLongDraft = (random, job) => [makeDraft(random, job, 200)];

export const makeHistory = async (app, {settings, signatures, count, seed}) => {
  const {database, device} = app;
  const random = createRandom(seed);
  const today = dayOf(device.clock.now());
  const span = Math.min(3650, count);
  const clients = Array.from({length: Math.ceil(count / 10)}, () =>
    makeClient(random, `${daysAfter(today, -span)}T09:00:00-05:00`),
  );
  const names = new Map(clients.map(({id, name}) => [id, name]));
  const letterheadId = await database.write(async repositories => {
    await repositories.clients.add(clients);
    return repositories.letterheads.idOf(fieldsOf(letterheadSchema, settings));
  });

  const seqs = {quote: 0, invoice: 0};
  let serial = 0;
  let previous;
  const enter = document => {
    const {type, issueDate, createdAt: issuedAt, sourceQuoteId} = document;
    const entry = {serial: ++serial, type, seq: ++seqs[type], issuedAt};
    const sourceQuoteNumber = sourceQuoteId && previous.number;
    previous = {
      ...entry,
      year: yearOf(issueDate),
      number: formatNumber({prefix: PREFIXES[type], seq: entry.seq}),
      document: {...document, sourceQuoteNumber},
    };
    return previous;
  };

  while (serial < count) {
    const batch = [];
    while (batch.length < BATCH && serial < count) {
      const daysAgo = Math.floor(span * (1 - (serial + 1) / count));
      const make = serial === 0 ? makeLongDraft : makeJob;
      const job = make(random, {
        settings,
        letterheadId,
        client: random.pick(clients),
        day: daysAfter(today, -daysAgo),
        isRecent: daysAgo < OPEN_DAYS,
      });
      batch.push(...job.slice(0, count - serial).map(enter));
    }
    for (const {document} of batch.filter(entry => entry.document.signature)) {
      const path = imagePath(database, document.signature.imageName);
      await device.files.write(path, random.pick(signatures));
    }
    await database.write(repositories =>
      addRegister(repositories, batch, names),
    );
  }
};
