// Two months of a small business, made through the real services.
import {subDays} from 'date-fns/subDays';
import {dayOf} from '~domain/dates';
import {blankDraft, startingDates} from '~domain/drafts';
import {newId} from '~domain/ids';
import {saveClient} from '~services/clients';
import {convertQuote} from '~services/convert';
import {declineQuote, issueDocument, signQuote} from '~services/documents';
import {saveDraft} from '~services/drafts';
import {markPaid, savePayment} from '~services/payments';
import {CLIENTS, ITEMS} from './catalogue';

const JOBS = [
  {daysAgo: 58, client: 'zoe', items: {hour: 6, downlight: 12}, steps: 'send'},
  {
    daysAgo: 44,
    client: 'nia',
    items: {hour: 9, panel: 1, breaker: 6},
    steps: 'sign convert pay',
  },
  {
    daysAgo: 28,
    client: 'tom',
    items: {callOut: 1, panelCheck: 1, gfci: 1},
    steps: 'send',
    type: 'invoice',
  },
  {
    daysAgo: 21,
    client: 'luis',
    items: {hour: 14, panel: 1, charger: 1},
    steps: 'send decline',
  },
  {daysAgo: 10, client: 'priya', items: {hour: 4, downlight: 8}, steps: ''},
  {
    daysAgo: 4,
    client: 'lofts',
    items: {hour: 28, downlight: 40, cable: 350},
    steps: 'sign convert pay',
    discount: {pct: '5'},
  },
  {
    daysAgo: 2,
    client: 'luis',
    items: {hour: 7.5, charger: 1, cable: 80},
    steps: 'send',
    markupIncluded: true,
  },
  {
    daysAgo: 1,
    client: 'cafe',
    items: {hour: 12, gfci: 6, breaker: 4},
    steps: 'sign deposit convert',
    deposit: {amountMinor: 50000},
  },
  {
    daysAgo: 0,
    client: 'dana',
    items: {outlet: 4, gfci: 4, cable: 60},
    steps: 'sign',
    notes:
      'Power will be off in the kitchen for about two hours.\nPatching and painting are not included.',
  },
];

const STEPS = {
  send: (app, job) => issueDocument(app, job.id),
  decline: (app, job) => declineQuote(app, job.id),
  sign: signQuote,
  deposit: (app, {id, deposit, today}) =>
    savePayment(app, {id: newId(), documentId: id, paidOn: today, ...deposit}),
  convert: async (app, job) => {
    const dates = startingDates('invoice', job.settings, job.today);
    job.id = (await convertQuote(app, {id: job.id, ...dates})).id;
  },
  pay: (app, job) => markPaid(app, job.id),
};

export const tellStory = async (app, {settings, signatures, setNow}) => {
  const now = app.device.clock.now();
  const clients = {};
  for (const [key, client] of Object.entries(CLIENTS)) {
    clients[key] = await saveClient(app, {...client, id: newId()});
  }
  for (const [index, entry] of JOBS.entries()) {
    const {daysAgo, client, items, steps, type = 'quote', ...content} = entry;
    setNow(subDays(now, daysAgo));
    const today = dayOf(app.device.clock.now());
    const {id} = await saveDraft(app, {
      ...blankDraft(type, settings, today),
      ...content,
      clientId: clients[client].id,
      lines: Object.entries(items).map(([key, qty]) => ({
        ...ITEMS[key],
        id: newId(),
        qty: String(qty),
        taxable: true,
      })),
    });
    const signerName = clients[client].name;
    const image = signatures[index % signatures.length];
    const job = {...content, id, today, settings, signerName, image};
    for (const step of steps.split(' ').filter(Boolean)) {
      await STEPS[step](app, job);
    }
  }
};
