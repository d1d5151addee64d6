import {saveClient} from '~services/clients';
import {deleteDocument} from '~services/documents';
import {forEachPage} from '~services/pages';
import {markPaid} from '~services/payments';
import {line, openBusiness} from '../support/business';

const CLIENTS = [
  'Müller',
  '100% Clean',
  'A_B',
  'O’Neil',
  'Zoë Łukasz',
  'Strauß',
  'Ng',
];

let business;
const numbers = async filter =>
  (await business.list(filter)).map(row => row.number);

describe('search', () => {
  beforeAll(async () => {
    business = await openBusiness();
    for (const clientName of CLIENTS) {
      await business.issued({clientName});
    }
    await business.renumber({
      quoteNextSeq: 70,
      invoicePrefix: '{year}',
      invoiceNextSeq: 9,
    });
    await business.draft({clientName: 'Ng'});
    await business.draft({clientName: 'Ng', type: 'invoice'});
  });

  test.each([
    ['muller', 'QT-0001'],
    ['MÜLLER', 'QT-0001'],
    ['Mu\u0308ller', 'QT-0001'],
    ['100%', 'QT-0002'],
    ['%', 'QT-0002'],
    ['_', 'QT-0003'],
    ["o'neil", 'QT-0004'],
    ['lukasz zoe', 'QT-0005'],
    ['strauss', 'QT-0006'],
    ['qt-7', 'QT-0007'],
    ['QT 0007', 'QT-0007'],
    ['#7', 'QT-0007'],
    ['6', 'QT-0006'],
    ['20270009', '20270009'],
  ])('%s finds %s and nothing else', async (search, number) => {
    expect(await numbers({search})).toEqual([number]);
  });

  test('7 finds QT-0007 and not QT-0070', async () => {
    expect(await numbers({search: '7', type: 'quote'})).toEqual(['QT-0007']);
  });

  test('SQL in a search is only text', async () => {
    expect(await numbers({search: "' OR 1=1 --"})).toEqual([]);
  });

  test('a renamed client’s documents are found by either name', async () => {
    const [{id}] = await business.read(({clients}) => clients.named('Müller'));
    await saveClient(business.app, {id, name: 'Schmidt'});
    expect(await numbers({search: 'schmidt'})).toEqual(['QT-0001']);
    expect(await business.list({search: 'müller'})).toMatchObject([
      {clientName: 'Müller'},
    ]);
  });
});

describe('with documents of every kind', () => {
  beforeAll(async () => {
    business = await openBusiness();
    const old = {issueDate: '2026-12-01', dueOrValidDate: '2026-12-15'};
    await business.issued(old);
    await business.issued({type: 'invoice', ...old});
    await business.draft();
    await business.signed();
    await markPaid(business.app, (await business.issued({type: 'invoice'})).id);
    await business.issued({currencyCode: 'EUR'});
    await business.issued({type: 'invoice', currencyCode: 'GBP'});
  });

  test.each([
    [{type: 'invoice'}, ['INV-0003', 'INV-0002', 'INV-0001']],
    [{status: 'unpaid'}, ['INV-0003', 'INV-0001']],
    [{status: 'overdue'}, ['INV-0001']],
    [{status: 'expired', search: 'dana'}, ['QT-0001']],
    [{from: '2026-12-01', to: '2026-12-01'}, ['INV-0001', 'QT-0001']],
  ])('the filter %j', async (filter, expected) => {
    expect(await numbers(filter)).toEqual(expected);
  });

  test('pages neither skip nor repeat a row', async () => {
    const rows = [];
    await forEachPage(business.list, {limit: 2}, page => rows.push(...page));
    expect(rows).toEqual(await business.list());
  });

  test('the Dashboard sums the base currency and counts the others', async () => {
    expect(await business.dashboard()).toEqual({
      paid: {
        count: 1,
        totalMinor: 10000,
        receivedMinor: 10000,
        inOtherCurrencies: 0,
      },
      pending: {
        count: 3,
        totalMinor: 30000,
        receivedMinor: 0,
        inOtherCurrencies: 2,
      },
      byStatus: {draft: 1, sent: 2, signed: 1, declined: 0, unpaid: 2, paid: 1},
      overdueMinor: 10000,
      quoteCount: 4,
    });
  });
});

test('descriptions complete from lines in use, with their latest price', async () => {
  business = await openBusiness();
  const suggest = async (typed, currencyCode = 'USD') => {
    const items = await business.read(({lines}) =>
      lines.suggest({typed, currencyCode, limit: 4}),
    );
    return items.map(item => `${item.description} ${item.unitPriceMinor}`);
  };
  const lines = [
    line({description: 'GFCI outlet'}),
    line({description: 'Outlte'}),
  ];
  const {id} = await business.draft({lines});
  await business.draft({
    id,
    lines: [lines[0], line({description: 'Outlet', unitPriceMinor: 45})],
  });
  expect(await suggest('OUT')).toEqual(['Outlet 45', 'GFCI outlet 10000']);
  expect(await suggest('out', 'EUR')).toEqual([]);
  await deleteDocument(business.app, id);
  expect(await suggest('out')).toEqual([]);
});
