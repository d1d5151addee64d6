import {statusLabel} from '~domain/status';
import {deleteClient, reassignDocuments, saveClient} from '~services/clients';
import {
  declineQuote,
  deleteDocument,
  issueDocument,
  updateDetails,
} from '~services/documents';
import {duplicateDocument, openDraft, saveDraft} from '~services/drafts';
import {previewPdf, sharePdf} from '~services/pdf';
import {savePreset} from '~services/presets';
import {saveSettings} from '~services/settings';
import {line, openBusiness, png, refusal, textOf} from '../support/business';

let business;
let app;
beforeEach(async () => {
  business = await openBusiness({
    taxRatePct: '15',
    markupPct: '20',
    newLogo: png('old'),
  });
  app = business.app;
});

const rewriteHistory = async id => {
  const {clientId} = await business.find(id);
  await saveClient(app, {
    id: clientId,
    name: 'Dana Smith',
    address: '9 New Road',
  });
  await saveSettings(app, {
    name: 'Wren Ltd',
    taxName: 'GST',
    terms: 'New terms',
    newLogo: png('new'),
  });
};

describe('leaving draft', () => {
  const WAYS_OUT = {
    share: id => sharePdf(app, id),
    issue: id => issueDocument(app, id),
    sign: id => business.sign(id),
  };

  test.each(Object.keys(WAYS_OUT))('%s says what is missing', async way => {
    for (const [changes, code] of [
      [{clientName: ''}, 'needsClient'],
      [{lines: []}, 'needsLines'],
      [{clientName: '', lines: []}, 'needsClientAndLines'],
    ]) {
      const {id} = await business.draft(changes);
      await expect(WAYS_OUT[way](id)).rejects.toEqual(refusal(code));
    }
    expect(business.images()).toHaveLength(1);
  });

  test.each([
    ['quote', 'Sent', 'QT-0001 Finch Electrical.pdf'],
    ['invoice', 'Unpaid', 'INV-0001 Finch Electrical.pdf'],
  ])(
    'a shared draft %s prints as %s, and its preview as Draft',
    async (type, status, name) => {
      const {id} = await business.draft({type});
      await previewPdf(app, id);
      await sharePdf(app, id);
      const [preview, shared] = business.state.printed;
      expect(textOf(preview.html)).toContain('Status Draft');
      expect(textOf(shared.html)).toContain(`Status ${status}`);
      expect(shared.path.split('/').pop()).toBe(name);
    },
  );

  test('locks the document, in the services and in the database', async () => {
    const {id} = await business.signed();
    await expect(business.draft({id})).rejects.toEqual(refusal('locked'));
    await expect(business.sign(id)).rejects.toEqual(refusal('wrongStatus'));
    await expect(declineQuote(app, id)).rejects.toEqual(refusal('wrongStatus'));
    for (const statement of [
      "UPDATE documents SET notes = 'x'",
      "UPDATE documents SET status = 'sent'",
      "UPDATE documents SET frozenClient = '{}'",
      'UPDATE lines SET unitPriceMinor = 1',
      'DELETE FROM lines',
      'DELETE FROM numbers',
      'DELETE FROM clients',
    ]) {
      await expect(business.raw().exec(statement)).rejects.toThrow(
        /constraint/,
      );
    }
  });

  test('a signed PDF keeps its client, business and logo', async () => {
    const {id} = await business.signed();
    const before = await business.html(id);
    await rewriteHistory(id);
    await expect(updateDetails(app, id)).rejects.toEqual(
      refusal('wrongStatus'),
    );
    business = await business.relaunch();
    expect(await business.html(id)).toBe(before);
    expect(before).toContain(png('old'));
  });

  test('"Update details" takes them afresh, and lets the old logo go', async () => {
    const {id} = await business.issued();
    await rewriteHistory(id);
    expect(business.images()).toHaveLength(2);
    await updateDetails(app, id);
    expect(await business.text(id)).toMatch(
      /Wren Ltd.*Dana Smith 9 New Road.*GST.*New terms/,
    );
    expect(business.images()).toHaveLength(1);
  });
});

describe('defaults', () => {
  test('a rate keeps its decimals over a restart', async () => {
    await saveSettings(app, {taxRatePct: '9.975'});
    business = await business.relaunch();
    const {id} = await business.draft({
      lines: [line({unitPriceMinor: 100000})],
    });
    expect(await business.text(id)).toContain(
      'Sales tax 9.975% on $1,000.00 $99.75',
    );
  });

  test('a new rate or currency alters no document, not even a draft saved again', async () => {
    const {id} = await business.draft();
    await saveSettings(app, {taxRatePct: '19', currencyCode: 'EUR'});
    await saveDraft(app, await business.find(id));
    expect(await business.text(id)).toContain('Total $115.00');
  });
});

describe('duplicating and converting', () => {
  const extras = {
    notes: 'Mind the dog',
    discount: {pct: '10'},
    markupIncluded: true,
    jobAddress: 'Pier 4',
  };
  const dated = {issueDate: '2027-01-04', serviceDate: '2027-01-05'};

  test('a duplicate has the content, and a new number and dates', async () => {
    const quote = await business.signed({
      ...extras,
      ...dated,
      deposit: {pct: '30'},
    });
    await business.pay(quote.id, 1000);
    await saveSettings(app, {taxRatePct: '19'});
    const copy = await business.find((await duplicateDocument(app, quote)).id);
    expect(copy).toMatchObject({
      ...extras,
      deposit: {pct: '30'},
      number: 'QT-0002',
      status: 'draft',
      issueDate: '2027-01-08',
      serviceDate: null,
      taxRatePct: '15',
      totalMinor: 10350,
      signature: null,
      payments: [],
    });
  });

  test('revising declines the original in the same step', async () => {
    const {id} = await business.issued();
    await duplicateDocument(app, {id, declineOriginal: true});
    expect((await business.list()).map(row => row.status)).toEqual([
      'draft',
      'declined',
    ]);
  });

  test('an invoice takes the quote’s content, and today’s dates and blocks', async () => {
    const quote = await business.signed({...extras, ...dated});
    await saveSettings(app, {name: 'Wren Ltd', taxRatePct: '0'});
    business.state.now = new Date('2027-02-10T09:00');
    const {id} = await business.convert(quote.id, {
      clientAddress: '9 New Road',
    });
    expect(await business.find(id)).toMatchObject({
      status: 'unpaid',
      issueDate: '2027-02-10',
      dueOrValidDate: '2027-02-24',
      totalMinor: 10350,
      markupIncluded: true,
      letterhead: {name: 'Wren Ltd'},
      frozenClient: {address: '9 New Road'},
    });
    expect((await business.find(quote.id)).invoice).toEqual({
      id,
      number: 'INV-0001',
    });
  });

  test('a quote converts once, and only when signed', async () => {
    const {id} = await business.issued();
    await expect(business.convert(id)).rejects.toEqual(refusal('wrongStatus'));
    await business.sign(id);
    const [first, second] = await Promise.all([
      business.convert(id),
      business.convert(id),
    ]);
    expect(second).toEqual(first);
    expect((await business.dashboard()).pending).toMatchObject({
      count: 1,
      totalMinor: 11500,
    });
  });

  test('deleting the invoice frees the quote, and deleting the quote leaves the invoice', async () => {
    const quote = await business.signed();
    await deleteDocument(app, (await business.convert(quote.id)).id);
    expect((await business.dashboard()).pending.totalMinor).toBe(11500);
    const invoice = await business.convert(quote.id);
    await deleteDocument(app, quote.id);
    expect(await business.text(invoice.id)).toMatch(
      /INV-0002.*From quote QT-0001.*Call-out/,
    );
    expect(business.images()).toHaveLength(1);
  });
});

test('expired and overdue are labels from the day after the end date', () => {
  const label = (status, today) =>
    statusLabel({status, dueOrValidDate: '2027-01-08'}, today);
  expect(label('unpaid', '2027-01-08')).toBe('unpaid');
  expect(
    ['sent', 'unpaid', 'signed', 'paid'].map(status =>
      label(status, '2027-01-09'),
    ),
  ).toEqual(['expired', 'overdue', 'signed', 'paid']);
});

test.each([
  [{dueOrValidDate: '2027-01-07'}, 'endsTooEarly'],
  [{discount: {amountMinor: 10001}}, 'discountTooLarge'],
  [{deposit: {amountMinor: 11501}}, 'depositTooLarge'],
  [{lines: [line({unitPriceMinor: 9_999_999_999_999})]}, 'totalTooLarge'],
  [{lines: [line({qty: '1.234'})]}, 'invalidValue'],
  [{lines: Array.from({length: 501}, () => line())}, 'invalidValue'],
])(
  'a refused draft uses no number and adds no client (%#)',
  async (changes, code) => {
    await expect(business.draft(changes)).rejects.toEqual(refusal(code));
    expect(await business.read(({clients}) => clients.count())).toBe(0);
    expect((await business.draft()).number).toBe('QT-0001');
  },
);

describe('clients and presets', () => {
  test('a typed name finds its client, whatever its case and accents', async () => {
    await business.draft({clientName: 'Zoë Müller'});
    await business.draft({clientName: 'zoe  muller '});
    expect(await business.read(({clients}) => clients.count())).toBe(1);
  });

  test('a client with documents goes only after they are reassigned', async () => {
    const {id, clientId} = await business.find((await business.issued()).id);
    const other = await business.find(
      (
        await business.draft({clientName: 'Luis'})
      ).id,
    );
    await expect(deleteClient(app, clientId)).rejects.toEqual(
      refusal('clientHasDocuments'),
    );
    await reassignDocuments(app, {fromId: clientId, toId: other.clientId});
    await deleteClient(app, clientId);
    expect(await business.find(id)).toMatchObject({
      client: {name: 'Luis'},
      frozenClient: {name: 'Dana Okafor'},
    });
  });

  test('saving a line as a preset twice updates it, and alters no document', async () => {
    const {id} = await business.draft();
    const preset = {
      description: 'Call-out',
      kind: 'labour',
      defaultQty: '1',
      currencyCode: 'USD',
    };
    await savePreset(app, {
      ...preset,
      description: 'Aerial',
      unitPriceMinor: 1,
    });
    await savePreset(app, {...preset, unitPriceMinor: 10000});
    await savePreset(app, {...preset, unitPriceMinor: 12000});
    const mostUsed = await business.read(({presets}) => presets.mostUsed(8));
    expect(mostUsed.map(found => found.unitPriceMinor)).toEqual([12000, 1]);
    expect((await business.find(id)).subtotalMinor).toBe(10000);
  });
});

test('unsaved work on a document that was locked meanwhile becomes a new one', async () => {
  const {id} = await business.issued();
  const work = {fields: {id, type: 'quote'}, lines: [line()]};
  await app.database.housekeep(({unsavedWork}) =>
    unsavedWork.keep(work, 'then'),
  );
  const opened = await openDraft(app, id);
  expect(opened.work.lines).toEqual(work.lines);
  expect(
    await business.read(({unsavedWork}) => unsavedWork.list()),
  ).toMatchObject([{documentId: opened.work.fields.id}]);
  expect(opened.work.fields.id).not.toBe(id);
});
