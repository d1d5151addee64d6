// Three businesses, each from first launch to getting paid.
import jsQR from 'jsqr';
import {drawPng} from '../support/drawPng';
import {sharePdf} from './support/pdf';
import {expect, test} from './support/phone';

const changeSettings = async (phone, page, fields) => {
  await phone.tab('Settings');
  await phone.row(new RegExp(`^${page}`));
  for (const [label, text] of Object.entries(fields)) {
    await phone.fill(label, text);
  }
  await phone.tap(phone.t('common.save'));
};

test('a US electrician takes a deposit and invoices from 1043', async ({
  phone,
}) => {
  await phone.setUp({tax: '8.875', markup: '20'});
  await changeSettings(phone, 'Numbering', {
    'Invoice prefix': 'qt-',
    'Next invoice': '1,043',
  });
  await phone.sees('Quotes and invoices need different prefixes');
  await phone.fill('Invoice prefix', 'INV-');
  await phone.sees('The next invoice will be INV-1043');
  await phone.tap('Save');
  await phone.row('Business profile');
  const logo = drawPng(4000, 3000, context =>
    context.fillRect(0, 0, 4000, 3000),
  );
  await phone.pickFile('Add logo', {
    name: 'logo.png',
    bytes: Buffer.from(logo, 'base64'),
  });
  await phone.sees('Remove logo');
  await phone.tap('Save');
  await phone.tab('Dashboard');
  await phone.writeQuote({
    lines: [{kind: 'materials', description: 'Panel', price: '1000'}],
  });
  await phone.row('Dates, rates and notes');
  await phone.fill('Deposit', '30');
  await phone.choose('Include it in material prices');
  await phone.tap('Save and sign');

  await phone.seesSum('Deposit on acceptance, 30%', '$391.95');
  await phone.tap('Review 1 item');
  await phone.sees('Materials · 1 × $1,200.00');
  await expect(
    phone.page.getByText(/markup/i).filter({visible: true}),
  ).toHaveCount(0);
  await phone.tap('Close');
  await phone.sign();
  await phone.tap('Done');
  await phone.seesSum('Markup 20% (private)', '$200.00');

  await phone.tap('Record deposit');
  await phone.tap('Save');
  await phone.tap('Convert to invoice');
  await phone.tap('Create invoice');
  await phone.seesSum('Balance due', '$914.55');
  await phone.tap('Record payment');
  await phone.fill('Amount', '914.56');
  await phone.tap('Save');
  await phone.sees('This is more than is still owed');
  await phone.fill('Amount', '914.55');
  await phone.tap('Save');
  await phone.pickDay('Change date', '2099-05-04');
  await phone.sees('Paid on May 4, 2099');
  const {name, text, pages} = await sharePdf(phone);
  expect(name).toBe('INV-1043 Finch Electrical.pdf');
  expect(text).toMatch(
    /Deposit.*\$391.95.*Payment.*\$914.55 Balance due \$0.00/,
  );
  expect(await pages[0].images()).toMatchObject([{pixelsWide: 320}]);
  await phone.menu('Mark unpaid');
  await phone.seesSum('Balance due', '$914.55');
});

test.describe(() => {
  test.use({locale: 'de-DE', language: 'de', timezoneId: 'Europe/Berlin'});

  test('a German business prints a bank code and exports for its accountant', async ({
    phone,
  }) => {
    await phone.setUp({name: 'Elektro Müller', tax: '19'});
    await changeSettings(phone, 'Zahlung', {
      IBAN: 'de89 3704 0044 0532 0130 00',
    });
    await phone.row('CSV-Format');
    await phone.choose('Semikolons');
    await phone.tab('Dashboard');
    await phone.writeQuote({
      lines: [{description: 'Montage', qty: '1,5', price: '1.250'}],
    });
    await phone.tap('Zur Unterschrift');
    await phone.sign();
    await phone.menu('Anzahlung erfassen');
    await phone.fill('Betrag', '231,25');
    await phone.tap('Speichern');
    await phone.tap('Rechnung erstellen');
    await phone.fill('Anschrift des Kunden', 'Lindenallee 4');
    await phone.fill('Steuernummer des Kunden', 'DE999999999');
    await phone.pickDay('Leistungsdatum', '2026-12-18');
    await phone.tap('Rechnung ausstellen');
    await phone.sees('Offen');

    const {text, pages} = await sharePdf(phone);
    const {data, width, height} = await pages[0].pixels();
    expect(text).toMatch(
      /Lindenallee 4.*DE999999999.*Leistungsdatum 18.12.2026/,
    );
    expect(jsQR(data, width, height).data).toBe(
      'BCD\n002\n1\nSCT\n\nElektro Müller\nDE89370400440532013000\nEUR2000.00\n\n\nINV-0001',
    );

    await phone.page.reload();
    await phone.tab('Documents');
    const csv = await phone.shared(() => phone.tap('CSV-Export'));
    expect(csv.bytes.toString()).toContain(';EUR;1875,00;0,00;356,25;2231,25;');
  });
});

test.describe(() => {
  test.use({
    locale: 'af-ZA',
    language: 'af',
    timezoneId: 'Africa/Johannesburg',
  });

  test('a cleaner invoices without a quote, and chases it', async ({phone}) => {
    await phone.setUp({name: 'Blink Skoon'});
    await phone.tab('Documents');
    await phone.tap('Nuwe dokument');
    await phone.tap('Nuwe faktuur');
    await phone.addClient('Mev. Du Toit');
    await phone.addLine({description: 'Vensters', price: 'R 450'});
    await phone.row('Datums');
    await phone.pickDay('Uitreikdatum', '2020-01-06');
    await phone.tap('Stoor');
    await phone.get('button', 'Reik uit').dblclick({delay: 40});
    await phone.sees('Agterstallig');
    const reminder = await phone.shared(() => phone.tap('Stuur aanmaning'));
    expect(reminder.bytes.toString()).toMatch(
      /Mev. Du Toit[^]*INV-0001.*20.*2020.*450[^]*Blink Skoon/,
    );
    await phone.tap('Merk as betaal');
    await phone.sees('Betaal');
  });
});
