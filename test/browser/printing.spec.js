// Prints the app's HTML in Chromium, and reads the pages back.
import {drawPng} from '../support/drawPng';
import {line, openBusiness} from '../support/business';
import {signQuote} from '../../src/services/documents';
import {readPdf} from './support/pdf';
import {expect, test} from './support/phone';

const FONTS = ['Helvetica', 'DejaVu Sans'];
const block = (width, height) =>
  drawPng(width, height, context =>
    context.fillRect(width / 4, height / 4, width / 2, height / 2),
  );
const items = count =>
  Array.from({length: count}, (_, at) =>
    line({description: `Item ${at + 1}.`, kind: 'materials'}),
  );

const signedHtml = async (business, content) => {
  const {id} = await business.draft(content);
  await signQuote(business.app, {
    id,
    signerName: 'D. Okafor',
    image: block(96, 36),
  });
  return business.html(id);
};

/** Lays the HTML out, and lists what reaches past its page or out of its box. */
const layOut = async (page, html, font = FONTS[0]) => {
  await page.setContent(
    html.replace('font-family:Helvetica', `font-family:"${font}"`),
  );
  return page.evaluate(() =>
    [...document.querySelectorAll('.page, p, td, th, .pair')]
      .filter(
        element =>
          element.scrollWidth > element.clientWidth + 1 ||
          element.offsetHeight >
            (parseFloat(getComputedStyle(element).minHeight) || Infinity),
      )
      .map(element => element.textContent.slice(0, 60)),
  );
};

/** Prints what is laid out, and checks that the printer made the pages that we did. */
const print = async page => {
  const pdf = await readPdf(
    await page.pdf({preferCSSPageSize: true, printBackground: true}),
  );
  pdf.pages.forEach(({text}, at) =>
    expect(text).toMatch(
      new RegExp(`Page ${at + 1} \\w+ ${pdf.pages.length}$`),
    ),
  );
  return pdf;
};

for (const paper of ['a4', 'letter']) {
  test(`1 to 60 signed lines break cleanly on ${paper}`, async ({page}) => {
    const business = await openBusiness({
      isPro: true,
      paper,
      taxRatePct: '15',
      markupPct: '20',
    });
    for (let count = 1; count <= 60; count += 1) {
      const html = await signedHtml(business, {lines: items(count)});
      expect(await layOut(page, html, FONTS[count % 2])).toEqual([]);
      const {text, pages} = await print(page);
      expect(text.match(/Item \d+\./g)).toEqual(
        items(count).map(item => item.description),
      );
      expect(text.match(/ Total \$/g)).toHaveLength(1);
      for (const one of pages) {
        expect(one.text).toContain('Unit price Amount Item');
      }
      expect(pages.at(-1).text).toContain('D. Okafor Accepted');
      expect(await pages.at(-1).images()).toHaveLength(1);
    }
  });
}

for (const font of FONTS) {
  test(`the longest texts and amounts all print in ${font}`, async ({page}) => {
    const words = length =>
      'Wärmepumpe MWM mounted on wall, ill-lit attic; '
        .repeat(200)
        .slice(0, length - 1) + '§';
    const business = await openBusiness({
      name: words(200),
      address: words(500),
      terms: 'Term §\n'.repeat(70),
      newLogo: block(600, 100),
      currencyCode: 'CHF',
      taxRatePct: '8.1',
    });
    const lines = Array.from({length: 19}, () =>
      line({description: words(200)}),
    );
    const html = await signedHtml(business, {
      clientName: words(200),
      notes: words(5000),
      lines: [
        ...lines,
        line({
          description: `${'W'.repeat(199)}§`,
          unitPriceMinor: 9_000_000_000_000,
        }),
      ],
    });
    expect(await layOut(page, html, font)).toEqual([]);
    const {text} = await print(page);
    expect(text.match(/§/g)).toHaveLength(94);
    expect(text.match(/W/g)).toHaveLength(
      html.replace(/<[^>]*>/g, '').match(/W/g).length,
    );
  });
}

test('French glyphs and the narrow space are drawn', async ({page}) => {
  const business = await openBusiness(
    {locale: 'fr-FR', currencyCode: 'EUR'},
    {locale: {languageTags: ['fr-FR']}},
  );
  await layOut(
    page,
    await signedHtml(business, {
      clientName: 'Zoë Łukasz',
      lines: [line({unitPriceMinor: 123450})],
    }),
  );
  expect((await print(page)).text).toMatch(
    /Zoë Łukasz.*Main-d’œuvre.*Total 1 234,50 €/,
  );
});

test('a logo of any shape fits its slot in proportion, with no black ground', async ({
  page,
}) => {
  for (const [width, height] of [
    [4000, 3000],
    [1200, 200],
    [200, 1200],
  ]) {
    const business = await openBusiness({newLogo: block(width, height)});
    expect(
      await layOut(page, await business.html((await business.issued()).id)),
    ).toEqual([]);
    const [first] = (await print(page)).pages;
    const [logo] = await first.images();
    const corner = await first.pixels({
      x: logo.x + 1,
      y: logo.y + 1,
      width: 0.5,
      height: 0.5,
    });
    expect(logo.width / logo.height).toBeCloseTo(width / height, 1);
    expect(Math.max(logo.width / 135, logo.height / 54)).toBeCloseTo(1, 1);
    expect([...corner.data]).toEqual([255, 255, 255, 255]);
  }
});
