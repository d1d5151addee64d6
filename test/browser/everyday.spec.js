import {sharePdf} from './support/pdf';
import {expect, test} from './support/phone';

test('the list pages as it scrolls, and keeps its place on return', async ({
  phone,
  page,
}) => {
  await phone.openSample(300);
  await phone.tab('Documents');
  const deep = page.getByRole('button', {name: /INV-0085/});
  await page
    .getByRole('button', {name: /(INV|QT)-/})
    .nth(3)
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 900);
    await expect(deep).toBeAttached({timeout: 150});
  }).toPass({intervals: [0]});
  await deep.click();
  await phone.menu('Mark unpaid');
  await phone.sees('Marked as unpaid');
  await phone.back();
  await expect(deep).toBeInViewport();
  await expect(deep).toContainText('Overdue');
  expect(
    await page.getByRole('button', {name: /(INV|QT)-/}).count(),
  ).toBeLessThan(110);
});

test('a count on the Dashboard opens its documents, and filters combine', async ({
  phone,
  page,
}) => {
  const rows = page.getByRole('button', {name: /(INV|QT)-/});
  await page.clock.setFixedTime('2027-01-08T14:41:00-05:00');
  await phone.openSample();
  await phone.tap('2 Unpaid');
  await expect(rows).toHaveText([/INV-0004.*Unpaid/, /INV-0002.*Overdue/]);
  await phone.choose('Quotes');
  await phone.tap('Period');
  await phone.choose('Last year');
  await expect(rows).toHaveCount(4);
  await phone.search('MULLER');
  await expect(rows).toHaveText([/Zoë Müller.*Expired/]);
});

test('typing a name that exists offers that client', async ({phone}) => {
  await phone.openSample();
  await phone.tab('Clients');
  await phone.tap('New client');
  await phone.fill('Name', 'harbor street cafe');
  await phone.tap('View client');
  await phone.sees('$1,208.90');
  await phone.tap('New quote');
  await phone.sees('7 Harbor Street, Brooklyn, NY 11231');
});

test('the Paywall says how each attempt ended, and then goes on to branding', async ({
  phone,
}) => {
  await phone.openSample();
  await phone.tab('Settings');
  await phone.row('Branding');
  await phone.sees('$29.99');
  await phone.tap('Restore purchases');
  await phone.sees('This store account has no purchase to restore.');
  for (const [behaviour, key] of [
    ['cancel', 'pro.outcome.cancelled'],
    ['pending', 'pro.outcome.pending'],
    ['succeed', 'pro.welcome'],
  ]) {
    await phone.control('behaviour', behaviour);
    await phone.tap('Buy Pro');
    await phone.sees(phone.t(key));
  }
  await phone.tap('Continue');
  await phone.row('Remove', 'switch');
  await phone.tap('Save');
  await phone.tab('Dashboard');
  await phone.row('QT-0008');
  expect((await sharePdf(phone)).text).not.toContain('Made with Quotebelt');
});

test('a store that hangs delays no launch, and is unavailable within ten seconds', async ({
  phone,
  page,
}) => {
  await page.clock.install();
  await phone.setUp();
  await phone.sees('No quotes yet');
  await phone.control('behaviour', 'hang');
  await page.reload();
  await phone.tap('Upgrade');
  await phone.sees('Asking the store…');
  await page.clock.runFor(9000);
  await expect(
    phone.text('Store unavailable, try again when online'),
  ).toBeVisible({timeout: 1000});
});

test('a backup moves everything to a new phone, and a later restore can be undone', async ({
  phone,
  page,
}) => {
  const openBackup = async () => {
    await phone.tab('Settings');
    await phone.row(/^Backup/);
  };
  await phone.setUp();
  await phone.writeQuote();
  await phone.tap('Save and sign');
  await phone.sign();
  const original = await sharePdf(phone);
  await phone.back();
  await openBackup();
  await phone.control('shareOutcome', 'unknown');
  const backup = await phone.shared(() => phone.tap('Back up now'));
  await phone.tap('Not yet');
  await phone.sees('No backup yet');
  expect(backup.name).toMatch(/^Quotebelt backup \d{4}-\d\d-\d\d\.zip$/);

  const restore = async nextQuote => {
    await phone.row('Restore from backup');
    await phone.pickFile('Choose backup file', backup);
    await phone.sees('1 quote · 0 invoices · 1 client');
    await phone.tap('Restore');
    await phone.sees(nextQuote);
    await phone.tap('Done');
  };
  await page.goto('/?reset');
  await restore('QT-0002');
  await phone.row('QT-0001');
  const restored = await sharePdf(phone);
  expect(restored.text).toBe(original.text);
  expect(await restored.pages[0].images()).toHaveLength(1);

  await phone.menu('Duplicate');
  await phone.sees('QT-0002');
  await page.reload();
  await openBackup();
  await restore('QT-0003');
  await phone.sees('1 of 20 quotes');
  await openBackup();
  await phone.row('Undo restore');
  await phone.tap('Switch data');
  await phone.tap('Done');
  await page.reload();
  await phone.sees('2 of 20 quotes');
});

test('a sent quote is revised, and work left unsaved on the copy is discarded', async ({
  phone,
  page,
}) => {
  await phone.openSample();
  await phone.row('QT-0006');
  await phone.menu('Revise');
  await phone.tap('Decline the original');
  await phone.addLine({description: 'Extra', price: '1'});
  await page.waitForTimeout(1000);
  await page.reload();
  await phone.tap('Discard');
  await phone.sees('Discard your changes?');
  await phone.tap('Discard');
  await expect(phone.get('button', '2 Declined')).toBeVisible();
  await expect(phone.get('button', 'Continue')).toHaveCount(0);
});

test('a preset is deleted, and the register shows a deleted number', async ({
  phone,
}) => {
  await phone.openSample();
  await phone.row('QT-0006');
  await phone.menu('Delete');
  await phone.tap('Delete');
  await phone.tab('Settings');
  await phone.row('Presets');
  await phone.row('Call-out');
  await phone.tap('Delete');
  await phone.sees('Delete Call-out?');
  await phone.tap('Delete');
  await phone.sees('Panel check');
  await expect(phone.text('Call-out')).toHaveCount(0);
  await phone.back();
  await phone.row('Numbering');
  await phone.row('Number register');
  await phone.sees(/^Created .* · deleted /);
});
