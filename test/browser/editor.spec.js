import {sharePdf} from './support/pdf';
import {expect, test} from './support/phone';

test('a three-preset quote for a new client is signed and shared in nine taps', async ({
  phone,
  page,
}) => {
  await phone.openSample();
  await page.evaluate(() => {
    window.taps = 0;
    const count = ({target}) =>
      (window.taps += target.closest('[role=img]') ? 0 : 1);
    window.addEventListener('pointerdown', count, true);
  });
  await phone.tap('New quote');
  await expect(phone.get('textbox', 'Client')).toBeFocused();
  await page.keyboard.type('Ada Byrne');
  for (const name of [
    'Add “Ada Byrne”',
    'Electrician',
    '12/2 cable',
    'AFCI breaker',
  ]) {
    await phone.row(name);
  }
  await phone.tap('Save and sign');
  await phone.draw();
  await phone.tap('Sign as Ada Byrne');
  await phone.tap('Accept');
  expect((await sharePdf(phone)).text).toMatch(
    /Electrician.*cable.*AFCI.*Total \$203.38.*Ada Byrne Accepted/,
  );
  expect(await page.evaluate(() => window.taps)).toBe(9);
});

test('lines are added in a row, edited, reordered, removed and brought back', async ({
  phone,
  page,
}) => {
  const lines = page.getByRole('button', {name: /×/});
  await phone.setUp();
  await phone.tap('New quote');
  await phone.tap('Add line');
  for (const name of ['First', 'Second', 'Third']) {
    await expect(phone.get('textbox', 'Description')).toBeFocused();
    await page.keyboard.type(`${name}\n`);
    await expect(phone.get('textbox', 'Unit price')).toBeFocused();
    await page.keyboard.type('10');
    await phone.tap('Add another');
  }
  await expect(page.getByRole('alert')).toHaveCount(0);
  await phone.tap('Close');
  await phone.tap('Reorder');
  await phone.tap('Move Third up');
  await phone.tap('Done');
  await phone.row('Third');
  await phone.tap('Save as preset');
  await phone.sees('Preset saved');
  await phone.tap('Remove');
  await expect(lines).toHaveText([/First/, /Second/]);
  await phone.tap('Undo');
  await expect(lines).toHaveText([/First/, /Third/, /Second/]);
  await phone.tap('Third $10.00');
  await phone.seesSum('Total', '$40.00');
});

test('an empty draft that is filled in and signed shows the pad its new content', async ({
  phone,
}) => {
  await phone.setUp();
  await phone.tap('New quote');
  await phone.tap('Save');
  await phone.tap('Edit');
  await phone.addClient('Dana Okafor');
  await phone.addLine({description: 'Call-out', price: '85'});
  await phone.tap('Save and sign');
  await phone.tap('Sign as Dana Okafor');
  await phone.sees('$85.00');
});

test('a description completes from earlier lines, with its kind and price', async ({
  phone,
}) => {
  await phone.openSample();
  await phone.tap('New quote');
  await phone.tap('Add line');
  await phone.fill('Description', 'gfci');
  await phone.row('GFCI outlet');
  await phone.tap('Add');
  await phone.sees('Materials · 1 × $24.50');
});

test('errors appear beside their field, and nothing typed is lost', async ({
  phone,
}) => {
  await phone.setUp();
  await phone.tap('New quote');
  await phone.tap('Save and sign');
  await phone.sees('Choose a client and add at least one line first');
  await phone.tap('Close');
  await phone.tap('Add line');
  await phone.fill('Description', 'x'.repeat(201));
  await phone.sees('At most 200 characters');
  await phone.fill('Description', 'Pipe');
  await phone.fill('Unit price', '12k');
  await phone.tap('Add');
  await phone.sees('This is not a number');
  await phone.fill('Unit price', ' $1,250.5');
  await phone.tap('Add');

  await phone.row('Dates, rates and notes');
  await phone.fill('Discount', '101');
  await phone.seesSum('Total', '–');
  await phone.row('Dates, rates and notes');
  await phone.tap('Save');
  await expect(phone.text('At most 100')).toBeInViewport();
  await phone.choose('Amount');
  await phone.seesSum('Total', '$1,149.50');
});

test('the focused field stays in view when a keyboard takes half the screen', async ({
  phone,
  page,
}) => {
  await phone.setUp();
  await phone.writeQuote();
  await phone.row('Dates, rates and notes');
  await phone.get('textbox', 'Job address').click();
  await page.setViewportSize({width: 390, height: 440});
  await expect(phone.get('textbox', 'Job address')).toBeInViewport({ratio: 1});
  await expect(phone.get('group', 'Total, $100.00')).toBeInViewport({ratio: 1});
});

test('a failed write says so, keeps the form and takes no number', async ({
  phone,
}) => {
  await phone.setUp();
  await phone.writeQuote();
  await phone.control('failNextWrite', true);
  await phone.tap('Save');
  await phone.sees('Could not save, nothing was changed');
  await phone.tap('Close');
  await phone.sees('Call-out');
  await phone.tap('Save');
  await phone.sees('QT-0001');
});

test('unsaved work outlives the app, a half-typed line too', async ({
  phone,
  page,
}) => {
  await phone.setUp();
  await phone.writeQuote();
  await phone.tap('Add line');
  await phone.fill('Description', 'Half a li');
  await page.waitForTimeout(1000);
  await page.reload();
  await phone.sees('0 of 20 quotes');
  await phone.tap('Continue');
  await expect(phone.get('textbox', 'Description')).toHaveValue('Half a li');
  await phone.fill('Unit price', '5');
  await phone.tap('Add');
  await phone.tap('Save');
  await phone.sees('QT-0001');
  await phone.sees('Dana Okafor');
  await phone.seesSum('Total', '$105.00');
  await phone.back();
  await phone.sees('1 of 20 quotes');
  await expect(phone.get('button', 'Continue')).toHaveCount(0);
});

test('a duplicate shows that its rate is not today’s, and resets it in one tap', async ({
  phone,
}) => {
  await phone.openSample();
  await phone.tab('Settings');
  await phone.row(/^Tax/);
  await phone.fill('Tax rate', '10');
  await phone.seesSum('Sales tax 10% on $1,400.00', '$140.00');
  await phone.row('New labour lines', 'switch');
  await phone.tap('Save');
  await phone.tab('Dashboard');
  await phone.row('QT-0008');
  await phone.menu('Duplicate');
  await phone.sees('Edit quote');
  await phone.seesSum('Total', '$398.48');
  await phone.tap('Use the defaults');
  await phone.addLine({description: 'Untaxed by default', price: '100'});
  await phone.seesSum('Total', '$502.60');
});

test('only a share that went through marks a draft as sent', async ({
  phone,
}) => {
  await phone.setUp();
  await phone.writeQuote();
  await phone.tap('Save');
  await phone.control('shareOutcome', 'fail');
  await phone.tap('Share PDF');
  await phone.sees('Could not open the share sheet');
  await phone.control('shareOutcome', 'cancelled');
  await phone.tap('Try again');
  await expect(phone.get('button', 'Share PDF')).toHaveAttribute(
    'aria-busy',
    'false',
  );
  await phone.control('shareOutcome', 'unknown');
  await phone.tap('Share PDF');
  await phone.sees('Was QT-0001 sent?');
  await phone.tap('Not yet');
  await phone.sees('Draft');
  await phone.control('shareOutcome', 'shared');
  expect((await sharePdf(phone)).text).toContain('Status Sent');
  await phone.sees('Sent');
});

test('text that looks like markup is shown and printed as typed', async ({
  phone,
}) => {
  const client = '{{count}} $t(x) Ltd';
  const description = '1/2" pipe & elbow <3 m>';
  await phone.setUp();
  await phone.writeQuote({client, lines: [{description, price: '1'}]});
  await phone.tap('Save');
  const {text} = await sharePdf(phone);
  for (const typed of [client, description]) {
    await phone.sees(typed);
    expect(text).toContain(typed);
  }
});
