// A business on real services and real SQLite, with short ways to act as its owner.
import initSqlJs from 'sql.js';
import {dayOf} from '~domain/dates';
import {blankDraft, startingDates} from '~domain/drafts';
import {newId} from '~domain/ids';
import {convertQuote} from '~services/convert';
import {issueDocument, signQuote, viewDocument} from '~services/documents';
import {saveDraft} from '~services/drafts';
import {openData, sweepFiles} from '~services/launch';
import {readNumbering, saveNumbering} from '~services/numbering';
import {savePayment} from '~services/payments';
import {htmlFor} from '~services/pdf';
import {buyPro} from '~services/pro';
import {saveSettings} from '~services/settings';
import {createApp} from '../../src/createApp';
import {createDevice} from '../standIns/device';

export const engineReady = initSqlJs();

/** Bytes that start as a PNG does, and differ by `name`. */
export const png = name =>
  Buffer.from(`\x89PNG\r\n\x1a\n${name}`, 'latin1').toString('base64');

export const line = (changes = {}) => ({
  id: newId(),
  description: 'Call-out',
  kind: 'labour',
  qty: '1',
  unitPriceMinor: 10000,
  taxable: true,
  ...changes,
});

export const refusal = (code, details) =>
  expect.objectContaining({code, ...(details && {details})});

/** What a reader of the HTML sees, with one space between elements. */
export const textOf = html =>
  html
    .replace(/^[^]*<body[^>]*>/, '')
    .replace(/(<[^>]+>)+/g, ' ')
    .replace(/\u00a0/g, ' ');

/** Launches the app on a new device, or on the `disk` of an earlier one. */
export const launch = async options => {
  const device = createDevice(await engineReady, options);
  const connections = new Map();
  const open = async path => {
    connections.set(path, await device.sql.open(path));
    return connections.get(path);
  };
  const app = createApp({...device, sql: {open}});
  const {state} = device;
  const {read} = app.database;
  const settings = () => read(repositories => repositories.settings.get());
  const today = () => dayOf(state.now);

  const business = {
    app,
    device,
    state,
    read,
    settings,
    /** The open connection, for what no repository would do. */
    raw: () => connections.get(`${app.database.folder()}/quotebelt.db`),
    images: () => state.disk.list(`${app.database.folder()}/images`),
    find: id => read(({documents}) => documents.find(id)),
    list: filter =>
      read(({documentLists}) =>
        documentLists.page({limit: 100, today: today(), ...filter}),
      ),
    dashboard: async () => {
      const {currencyCode} = await settings();
      return read(({sums}) => sums.dashboard({currencyCode, today: today()}));
    },
    html: async id => (await htmlFor(app, await viewDocument(app, id))).html,
    text: async id => textOf(await business.html(id)),
    lastShared: () => Buffer.from(state.disk.get(state.shared.at(-1).path)),

    blank: async ({type = 'quote', ...changes} = {}) => ({
      ...blankDraft(type, await settings(), today()),
      clientName: 'Dana Okafor',
      lines: [line()],
      ...changes,
    }),
    draft: async changes => saveDraft(app, await business.blank(changes)),
    issued: async changes => {
      const document = await business.draft(changes);
      await issueDocument(app, document.id);
      return document;
    },
    sign: id => signQuote(app, {id, signerName: 'D. Okafor', image: png(id)}),
    signed: async changes => {
      const quote = await business.draft(changes);
      await business.sign(quote.id);
      return quote;
    },
    convert: async (id, changes) => {
      const dates = startingDates('invoice', await settings(), today());
      return convertQuote(app, {id, ...dates, ...changes});
    },
    pay: async (documentId, amountMinor, changes) => {
      const payment = {id: newId(), amountMinor, paidOn: today(), ...changes};
      await savePayment(app, {...payment, documentId});
      return payment;
    },
    renumber: async changes => {
      const year = state.now.getFullYear();
      const current = await read(all => readNumbering(all, year));
      return saveNumbering(app, {...current, ...changes});
    },

    start: async () => {
      await openData(app);
      await sweepFiles(app);
      return business;
    },
    /** Stops where it is, and starts again on the same disk. */
    relaunch: async () => {
      await app.database.close();
      const {disk, now, store, locale} = state;
      return (await launch({disk, now, store, locale})).start();
    },
  };
  return business;
};

export const openBusiness = async ({isPro, ...settings} = {}, options = {}) => {
  const business = await (await launch(options)).start();
  await saveSettings(business.app, {
    name: 'Finch Electrical',
    currencyCode: 'USD',
    locale: 'en-US',
    taxName: 'Sales tax',
    ...settings,
  });
  if (isPro) {
    await buyPro(business.app);
  }
  return business;
};
