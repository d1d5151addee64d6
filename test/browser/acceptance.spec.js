import Papa from 'papaparse';
import {inkedWidth, sharePdf} from './support/pdf';
import {expect, test} from './support/phone';

const RATES = {tax: '15', markup: '20'};
const JOB = {
  lines: [
    {description: 'Install', qty: '2', price: '50.00'},
    {description: 'Panel', kind: 'materials', price: '100.00'},
  ],
};

const saveQuote = async (phone, client = 'Dana Okafor') => {
  await phone.tap('New quote');
  await phone.fill('Client', client);
  await phone.tap('Save');
  await phone.sees('Quote for');
};
const seesTile = (phone, start) =>
  expect(phone.page.getByRole('group', {name: start})).toBeVisible();

const invoiceFor253 = async phone => {
  await phone.setUp(RATES);
  await phone.writeQuote(JOB);
  await phone.tap('Save and sign');
  await phone.sign();
  await phone.tap('Convert to invoice');
  await phone.tap('Create invoice');
  await phone.sees('INV-0001');
};
const backToDashboard = async phone => {
  await phone.back();
  await phone.sees('View invoice');
  await phone.back();
};

test.describe(() => {
  test.use({locale: 'de-DE', timezoneId: 'Europe/Berlin'});

  test('first launch on a German phone', async ({phone, page}) => {
    await page.goto('/');
    await phone.sees('Betrieb einrichten');
    await phone.sees('EUR · Euro');
    await phone.fill('Firmenname', 'Elektro Lindner');
    await phone.tap('Speichern und loslegen');
    await phone.sees('Noch keine Angebote');
    await phone.sees('0 von 20 Angeboten');
  });
});

test('labour and materials totals', async ({phone}) => {
  const seesTotals = async () => {
    await phone.seesSum('Subtotal', '$200.00');
    await phone.seesSum('Materials markup 20%', '$20.00');
    await phone.seesSum('Sales tax 15%', '$33.00');
    await phone.seesSum('Total', '$253.00');
  };
  await phone.setUp(RATES);
  await phone.writeQuote(JOB);
  await seesTotals();
  await phone.tap('Save');
  await phone.sees('Draft');
  await seesTotals();
  expect((await sharePdf(phone)).text).toContain(
    'Subtotal $200.00 Materials markup 20% $20.00 Sales tax 15% on $220.00 $33.00 Total $253.00',
  );
});

test('quote numbering', async ({phone}) => {
  await phone.setUp();
  await phone.tap('New quote');
  await phone.sees('Will be QT-0001');
  for (const number of ['QT-0001', 'QT-0002', 'QT-0003']) {
    await phone.back();
    await saveQuote(phone);
    await phone.sees(number);
  }
  await phone.menu('Delete');
  await phone.tap('Delete');
  await saveQuote(phone);
  await phone.sees('QT-0004');
});

test('signature', async ({phone, page}) => {
  await page.clock.setFixedTime('2027-01-08T14:41:00-05:00');
  await phone.setUp();
  await phone.writeQuote();
  await phone.tap('Save');
  await expect(phone.get('button', 'Edit')).toBeVisible();
  await phone.menu('Mark sent');
  await phone.sees('Sent');
  await phone.tap('Capture signature');
  await phone.sign('D. Okafor', {from: [0.55, 0.9], size: 0.4});
  await phone.sees('Signed');
  await expect(phone.get('button', 'Edit')).toHaveCount(0);

  const {name, text, pages} = await sharePdf(phone);
  const [image] = await pages[0].images();
  expect(name).toBe('QT-0001 Finch Electrical.pdf');
  expect(text).toMatch(
    /Status Signed.*D. Okafor Accepted Jan 8, 2027, 2:41 PM/,
  );
  expect(image.pixelsWide / (image.width / 72)).toBeGreaterThan(280);
  expect(
    inkedWidth(await pages[0].pixels(image)) * image.width,
  ).toBeGreaterThan(150);
});

test('signature incomplete', async ({phone}) => {
  await phone.setUp();
  await phone.writeQuote();
  await phone.tap('Save and sign');
  const accept = phone.get('button', 'Accept');
  await expect(phone.get('textbox', 'Signer’s name')).toHaveValue('');
  await expect(accept).toBeDisabled();
  await phone.draw();
  await phone.fill('Signer’s name', '   ');
  await expect(accept).toBeDisabled();
  await phone.fill('Signer’s name', 'Dana');
  await expect(accept).toBeEnabled();
  await phone.tap('Clear');
  await expect(accept).toBeDisabled();
});

test('convert to invoice', async ({phone}) => {
  await invoiceFor253(phone);
  for (const text of [
    'Unpaid',
    'Labour · 2 × $50.00',
    'Materials · 1 × $100.00',
  ]) {
    await phone.sees(text);
  }
  await phone.seesSum('Total', '$253.00');
  await backToDashboard(phone);
  await seesTile(phone, 'Pending, $253.00');
});

test('mark paid', async ({phone}) => {
  await invoiceFor253(phone);
  await phone.tap('Mark paid');
  await phone.sees('Paid');
  await backToDashboard(phone);
  await seesTile(phone, 'Paid, $253.00');
  await seesTile(phone, 'Pending, $0.00');
});

test('presets', async ({phone}) => {
  await phone.setUp();
  await phone.tab('Settings');
  await phone.row('Presets');
  await phone.tap('New preset');
  await phone.fill('Description', 'Outlet install');
  await phone.fill('Unit price', '45.00');
  await phone.tap('One more');
  await phone.tap('Save');
  await phone.sees('$45.00');
  await phone.back();
  await phone.tab('Dashboard');
  await phone.tap('New quote');
  await phone.tap('Add from preset');
  await phone.row('Outlet install');
  await phone.sees('Labour · 2 × $45.00');
  await phone.tap('Outlet install $45.00');
  await phone.sees('Labour · 4 × $45.00');
});

test('CSV export', async ({phone}) => {
  const clients = ['Zoë Łukasz', 'Müller, "Söhne"', 'João Brandão'];
  await phone.setUp();
  for (const client of clients) {
    await saveQuote(phone, client);
    await phone.back();
  }
  await phone.tab('Documents');
  const {bytes} = await phone.shared(() => phone.tap('Export CSV'));
  const {data, meta} = Papa.parse(bytes.toString(), {
    header: true,
    skipEmptyLines: true,
  });
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(meta.fields.join()).toBe(
    'number,type,status,client,issue_date,due_or_valid_date,currency,subtotal,markup,tax,total,paid_at',
  );
  expect(data.map(row => row.client).reverse()).toEqual(clients);

  await phone.choose('Invoices');
  await phone.tap('Export CSV');
  await phone.sees('Nothing to export');
});

test('free limit', async ({phone}) => {
  await phone.openSample();
  for (let used = 8; used < 20; used += 1) {
    await saveQuote(phone);
    await phone.back();
  }
  await phone.tap('New quote');
  await phone.sees('You have used 20 of 20 free quotes');
  await phone.tap('Close');
  await phone.sees('20 of 20 quotes');

  await phone.tap('New quote');
  await phone.sees('$29.99');
  await phone.tap('Buy Pro');
  await phone.tap('Continue');
  await phone.sees('Will be QT-0021');
});

test('offline', async ({phone, page, context, request}) => {
  await phone.setUp();
  // The printer is part of the phone, so it stays within reach.
  await page.route('**/print', async route =>
    route.fulfill({response: await request.fetch(route.request())}),
  );
  await context.setOffline(true);
  await phone.writeQuote();
  await phone.tap('Save and sign');
  await phone.sign();
  expect((await sharePdf(phone)).text).toContain('Status Signed');
  await phone.back();
  await phone.tap('Upgrade');
  await phone.sees('Store unavailable, try again when online');
});

test('client delete', async ({phone}) => {
  await phone.openSample();
  await phone.tab('Clients');
  await phone.row('Dana Okafor');
  await phone.tap('Delete client');
  await phone.sees('Remove or reassign its documents first');

  await phone.tap('Reassign documents');
  await phone.row('Nia Brook');
  await phone.tap('Reassign');
  await phone.sees('0 documents');
  await phone.tap('Delete client');
  await phone.tap('Delete');
  await phone.sees('Nia Brook');
  await expect(phone.page.getByRole('button', {name: 'Dana'})).toHaveCount(0);
});
