// The PDF's HTML. test/browser checks how it prints.
import fc from 'fast-check';
import {calculateTotals} from '~domain/totals';
import {paymentCodeFor} from '~export/pdf/paymentCode';
import {viewDocument} from '~services/documents';
import {markPaid} from '~services/payments';
import {htmlFor, sharePdf} from '~services/pdf';
import {pricedContent, SEEDED} from '../support/arbitraries';
import {line, openBusiness, png} from '../support/business';

const IBAN = 'DE89370400440532013000';
const RATES = {taxRatePct: '15', markupPct: '20'};
const JOB = {
  lines: [
    line({qty: '2', unitPriceMinor: 5000}),
    line({description: 'Pipe', kind: 'materials'}),
  ],
};

const printed = async (settings, content, language = 'en') => {
  const business = await openBusiness(settings, {
    locale: {languageTags: [language]},
  });
  return business.text((await business.issued(content)).id);
};

test('prints a sent quote in order, with a line to sign on and no signer', async () => {
  const settings = {
    ...RATES,
    address: '240 Kiln Street\nBrooklyn',
    phone: '555',
    taxId: '00-1',
  };
  expect((await printed(settings, {...JOB, notes: 'One\nTwo'})).trim()).toBe(
    [
      'Finch Electrical 240 Kiln Street, Brooklyn 555 Tax ID 00-1 QUOTE QT-0001',
      'PREPARED FOR Dana Okafor Issued Jan 8, 2027 Valid until Feb 7, 2027 Status Sent',
      'Description Kind Qty Unit price Amount',
      'Call-out Labour 2 $50.00 $100.00 Pipe Materials 1 $100.00 $100.00',
      'Subtotal $200.00 Materials markup 20% $20.00 Sales tax 15% on $220.00 $33.00 Total $253.00',
      'NOTES One\nTwo To accept: name, date and signature',
      'Made with Quotebelt QT-0001 · Page 1 of 1',
    ].join(' '),
  );
});

test('without tax or markup it has neither row, and prints the exemption note', async () => {
  const exemptionNote = 'Exempt under § 19 UStG';
  expect(await printed({exemptionNote, markupPct: '20'})).toContain(
    `Subtotal $100.00 Total $100.00 ${exemptionNote}`,
  );
  expect(await printed({exemptionNote, ...RATES})).not.toContain(exemptionNote);
});

test('marks untaxed lines', async () => {
  const text = await printed(RATES, {
    lines: [line(), line({description: 'Permit', taxable: false})],
  });
  expect(text).toMatch(
    /Call-out Labour.*Permit \* Labour.*on \$100.00.*\* Sales tax does not apply/,
  );
});

test('German numbers have decimal commas', async () => {
  const settings = {
    locale: 'de-DE',
    currencyCode: 'EUR',
    taxName: 'USt.',
    taxRatePct: '5.5',
  };
  const text = await printed(settings, {lines: [line({qty: '1.5'})]}, 'de');
  expect(text).toMatch(
    /ANGEBOT.*Arbeit 1,5 100,00 € 150,00 €.*USt. 5,5 % auf 150,00 € 8,25 €/,
  );
});

test('yen have no decimals', async () => {
  const lines = [line({unitPriceMinor: 1127})];
  expect(
    await printed({currencyCode: 'JPY', taxRatePct: '10'}, {lines}),
  ).toContain('Total ¥1,240 ');
});

test('user text is escaped everywhere, and the page may load nothing', async () => {
  const text = '<script>"&\'';
  const fields = names =>
    Object.fromEntries(names.split(' ').map(name => [name, text]));
  const business = await openBusiness({
    ...fields(
      'name address phone taxId taxName terms paymentInstructions accountHolder',
    ),
    ...RATES,
    iban: IBAN,
  });
  await business.renumber({invoicePrefix: text});
  const {id} = await business.issued({
    ...fields('clientName notes jobAddress'),
    type: 'invoice',
    lines: [line({description: text})],
  });
  await business.pay(id, 1, {note: text});
  const html = await business.html(id);
  expect(html).not.toContain('<script');
  expect(html.split('&lt;script&gt;&quot;&amp;&#39;').length).toBeGreaterThan(
    15,
  );
  expect(html).toContain("default-src 'none'; img-src data:;");
});

test('a slash in a number prints, and becomes a dash in the file name', async () => {
  const business = await openBusiness();
  await business.renumber({quotePrefix: '2027/'});
  await sharePdf(business.app, (await business.draft()).id);
  expect(business.state.printed[0]).toMatchObject({
    html: expect.stringContaining('2027/0001'),
    path: expect.stringMatching(/\/2027-0001 Finch Electrical\.pdf$/),
    width: 612,
    height: 792,
  });
});

test('a missing logo does not stop it', async () => {
  const business = await openBusiness({newLogo: png('logo')});
  const {id} = await business.issued();
  business.state.disk.remove('documents/vaults/1/images');
  expect(await business.html(id)).not.toContain('<img');
});

test('an included markup is in the prices, and nowhere else', async () => {
  const text = await printed(RATES, {
    ...JOB,
    markupIncluded: true,
    showLabourShare: true,
  });
  expect(text).toContain(
    'Pipe Materials 1 $120.00 $120.00 Subtotal $220.00 Sales tax 15% on $220.00 $33.00 Total $253.00 ' +
      'Labour makes up $115.00 of the total (including $15.00 Sales tax).',
  );
  expect(text).not.toMatch(/markup|20%/i);
});

test('printed amounts add up under every mix of markup display, discount and untaxed lines', async () => {
  const business = await openBusiness();
  const base = await viewDocument(business.app, (await business.issued()).id);
  const amounts = (html, pattern) =>
    [...html.matchAll(pattern)].map(([, text]) =>
      Number(text.replace('−', '-').replace(/[$,.]/g, '')),
    );
  const sum = values => values.reduce((all, value) => all + value, 0);
  await fc.assert(
    fc.asyncProperty(pricedContent, async content => {
      const totals = calculateTotals(content);
      const {html} = await htmlFor(business.app, {
        ...base,
        ...content,
        ...totals,
      });
      const rows = amounts(html, /<span class="">(−?\$[\d,.]+)</g);
      expect(rows.pop()).toBe(totals.totalMinor);
      expect(sum(rows)).toBe(totals.totalMinor);
      expect(sum(amounts(html, /<td>([^<]+)<\/td><\/tr>/g))).toBe(rows[0]);
      expect(/markup/i.test(html)).toBe(
        !content.markupIncluded && totals.markupMinor > 0,
      );
    }),
    SEEDED,
  );
});

describe('getting paid', () => {
  const settings = {
    currencyCode: 'EUR',
    iban: IBAN,
    paymentLink: 'https://pay.example/finch',
  };

  test('a deposit is asked for, carried to the invoice, and leaves a balance', async () => {
    const business = await openBusiness(settings);
    const quote = await business.signed({deposit: {pct: '30'}});
    expect(await business.text(quote.id)).toMatch(
      /Total €100.00 Deposit on acceptance, 30% €30.00 HOW TO PAY[^]*DE89 3704 0044/,
    );
    await business.pay(quote.id, 3000);
    const {id} = await business.convert(quote.id);
    expect(await business.text(id)).toContain(
      'Deposit · Jan 8, 2027 −€30.00 Balance due €70.00',
    );
    expect(await business.html(id)).toContain('<svg');
    await markPaid(business.app, id);
    expect(await business.html(id)).not.toMatch(/<svg|HOW TO PAY/);
  });

  test('an invoice that was simply marked paid has a paid mark and no list of payments', async () => {
    const business = await openBusiness();
    const {id} = await business.issued({type: 'invoice'});
    await markPaid(business.app, id);
    expect(await business.text(id)).toMatch(
      /INVOICE INV-0001 PAID.*Due date Jan 22, 2027 Paid on Jan 8, 2027.*Total \$100.00 Made with/,
    );
  });

  test.each([
    [{}, 'transfer'],
    [{currencyCode: 'CHF'}, 'link'],
    [{letterhead: {paymentLink: settings.paymentLink}}, 'link'],
    [{letterhead: {}}, undefined],
    [{type: 'quote'}, undefined],
  ])('the code for %j is %s', (changes, kind) => {
    const invoice = {
      type: 'invoice',
      currencyCode: 'EUR',
      totalMinor: 100,
      receivedMinor: 0,
      letterhead: {...settings, name: 'Finch'},
    };
    expect(paymentCodeFor({...invoice, ...changes})?.kind).toBe(kind);
  });
});
