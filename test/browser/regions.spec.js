import {sharePdf} from './support/pdf';
import {expect, test} from './support/phone';

const LAUNCHES = [
  ['en-GB', 'en', 'Set up your business', 'GBP · British Pound', 'New quote'],
  [
    'af-ZA',
    'af',
    'Stel jou besigheid op',
    'ZAR · Suid-Afrikaanse rand',
    'Nuwe kwotasie',
  ],
  [
    'es-MX',
    'es',
    'Configura tu negocio',
    'MXN · Peso mexicano',
    'Nuevo presupuesto',
  ],
  ['fr-CA', 'fr', 'Votre entreprise', 'CAD · Dollar canadien', 'Nouveau devis'],
  ['de', 'de', 'Betrieb einrichten', 'EUR · Euro', 'Neues Angebot'],
  [
    'pt-BR',
    'pt',
    'Configure sua empresa',
    'BRL · Real brasileiro',
    'Novo orçamento',
  ],
  ['ja-JP', 'en', 'Set up your business', 'JPY · Japanese Yen', 'New quote'],
];

for (const [locale, language, title, currency, newQuote] of LAUNCHES) {
  test.describe(() => {
    test.use({locale, language});

    test(`first launch in ${locale}`, async ({phone, page}) => {
      await page.goto('/');
      await phone.sees(title);
      await phone.sees(currency);
      await phone.fill(phone.t('fields.businessName'), 'Finch');
      await phone.tap(phone.t('setup.save'));
      await phone.sees(newQuote);
    });
  });
}

test.describe(() => {
  test.use({timezoneId: 'Africa/Johannesburg'});

  test('an en-US phone elsewhere is offered that country and its tax rate', async ({
    phone,
    page,
  }) => {
    await page.goto('/');
    await phone.sees('USD · US Dollar');
    await phone.tap('Use its settings (ZAR)');
    await phone.sees('English (South Africa)');
    await expect(phone.get('textbox', 'Tax rate (VAT)')).toHaveValue('');
    await phone.choose('Standard rate 15%');
    await expect(phone.get('textbox', 'Tax rate (VAT)')).toHaveValue('15');
    await phone.tap('Use device settings');
    await phone.sees('USD · US Dollar');
  });
});

for (const timezoneId of [
  'America/Los_Angeles',
  'America/New_York',
  'Pacific/Auckland',
]) {
  test.describe(() => {
    test.use({timezoneId, locale: 'de-DE', language: 'de'});

    test(`in ${timezoneId} saving again moves no date and no price`, async ({
      phone,
    }) => {
      await phone.setUp();
      await phone.writeQuote({
        lines: [{description: 'Anfahrt', price: '35,00'}],
      });
      await phone.row('Termine');
      await phone.pickDay('Datum,', '2027-03-01');
      for (let round = 0; round < 3; round += 1) {
        await phone.tap('Speichern');
        await phone.tap('Bearbeiten');
        await phone.row('Anfahrt');
        await expect(phone.get('textbox', 'Einzelpreis')).toHaveValue('35,00');
        await phone.tap('Fertig');
      }
      await phone.tap('Speichern');
      const {text, pages} = await sharePdf(phone);
      expect(text).toMatch(
        /Datum 01.03.2027 Gültig bis 31.03.2027.*Gesamt 35,00 €/,
      );
      expect(pages[0].size).toEqual([595, 842]);
    });
  });
}

const switchToYen = async phone => {
  await phone.tab('Settings');
  await phone.row('Currency and region');
  await phone.row('Currency,');
  await phone.search('yen');
  await phone.choose('JPY');
  await phone.tap('Save');
  await phone.tab('Dashboard');
};

test('a preset in another currency adds its line and asks for the price', async ({
  phone,
}) => {
  await phone.openSample();
  await switchToYen(phone);
  await phone.tap('New quote');
  await phone.row('12/2 cable');
  await phone.sees('Enter this preset’s price in JPY');
  await phone.fill('Unit price', '150');
  await phone.tap('Add');
  await phone.sees('Materials · 25 × ¥150');
});

test('a new currency reaches new documents only', async ({phone}) => {
  await phone.setUp({tax: '10'});
  await phone.writeQuote();
  await phone.tap('Save');
  await phone.sees('Draft');
  await phone.back();
  await switchToYen(phone);
  await phone.row('QT-0001');
  await phone.tap('Edit');
  await phone.tap('Save');
  expect((await sharePdf(phone)).text).toContain('Total $110.00');
  await phone.back();
  await phone.sees('+1 in other currencies');
  await phone.writeQuote({lines: [{description: 'Fuse', price: '1,127'}]});
  await phone.seesSum('Total', '¥1,240');
});
