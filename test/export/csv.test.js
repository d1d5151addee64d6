import Papa from 'papaparse';
import {saveClient} from '~services/clients';
import {shareCsv} from '~services/csv';
import {markPaid} from '~services/payments';
import {loadSample} from '../../dev/sample';
import {launch, line, openBusiness, png, refusal} from '../support/business';

const exported = async (business, filter = {}) => {
  await shareCsv(business.app, {filter});
  return business.lastShared().toString('utf8');
};
const rowsOf = text =>
  Papa.parse(text, {header: true, skipEmptyLines: true}).data;
const german = {currencyCode: 'EUR', locale: 'de-DE'};
const müller = {
  clientName: 'Müller, "Söhne"',
  lines: [line({unitPriceMinor: 123450})],
};

test('has a BOM, twelve columns, quoting and CRLF, whatever the locale', async () => {
  const business = await openBusiness(german);
  await markPaid(
    business.app,
    (
      await business.issued({...müller, type: 'invoice'})
    ).id,
  );
  expect(await exported(business)).toBe(
    '\uFEFFnumber,type,status,client,issue_date,due_or_valid_date,currency,subtotal,markup,tax,total,paid_at\r\n' +
      'INV-0001,invoice,paid,"Müller, ""Söhne""",2027-01-08,2027-01-22,EUR,1234.50,0.00,0.00,1234.50,2027-01-08\r\n',
  );
});

test('can have semicolons and decimal commas', async () => {
  const business = await openBusiness({...german, csvStyle: 'semicolon'});
  await business.draft(müller);
  const text = await exported(business);
  expect(text).toContain(';EUR;1234,50;0,00;');
  expect(rowsOf(text)).toMatchObject([
    {client: müller.clientName, total: '1234,50'},
  ]);
});

test.each(['+Plus Plumbing', '=1+1', '-x', '@home'])(
  'the client %s stays text',
  async clientName => {
    const business = await openBusiness();
    await business.renumber({quotePrefix: '='});
    await business.draft({clientName});
    expect(rowsOf(await exported(business))).toMatchObject([
      {number: "'=0001", client: `'${clientName}`},
    ]);
  },
);

test.each([
  ['JPY', 1127, '1240'],
  ['BHD', 12435, '13.679'],
])('%s has its own decimals', async (currencyCode, unitPriceMinor, total) => {
  const business = await openBusiness({currencyCode, taxRatePct: '10'});
  await business.draft({lines: [line({unitPriceMinor})]});
  expect(rowsOf(await exported(business))).toMatchObject([{total}]);
});

test('a discounted row adds up, under the frozen name', async () => {
  const business = await openBusiness({taxRatePct: '15', markupPct: '20'});
  const {id} = await business.issued({
    lines: [line(), line({kind: 'materials'})],
    discount: {pct: '10'},
  });
  await saveClient(business.app, {
    id: (await business.find(id)).clientId,
    name: 'Renamed',
  });
  expect(rowsOf(await exported(business))).toMatchObject([
    {
      client: 'Dana Okafor',
      subtotal: '180.00',
      markup: '18.00',
      tax: '29.70',
      total: '227.70',
    },
  ]);
});

test('holds the whole filter, not one page, and refuses an empty one', async () => {
  const business = await launch();
  await loadSample(business.device, {count: 1000, drawPng: () => png('')});
  await business.start();
  const rows = rowsOf(await exported(business, {type: 'quote'}));
  expect(new Set(rows.map(row => row.number)).size).toBe(
    (await business.dashboard()).quoteCount,
  );
  expect(rows.length).toBeGreaterThan(500);
  await expect(exported(business, {search: 'zzz'})).rejects.toEqual(
    refusal('nothingToExport'),
  );
});
