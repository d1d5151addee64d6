import fc from 'fast-check';
import {lineFigures} from '~domain/figures';
import {calculateTotals, labourShareOf, netOfDiscount} from '~domain/totals';
import cases from '../cases/totals.json';
import {pricedContent, SEEDED} from '../support/arbitraries';

const labour = {kind: 'labour', qty: '2', unitPriceMinor: 5000, taxable: true};
const parts = {
  kind: 'materials',
  qty: '1',
  unitPriceMinor: 10000,
  taxable: true,
};
const job = {lines: [labour, parts], taxRatePct: '15', markupPct: '20'};
const priced = content => ({...content, ...calculateTotals(content)});

test.each(cases)('$name', ({expected, ...document}) => {
  expect(calculateTotals(document)).toMatchObject(expected);
});

test.each([
  ['a percentage of subtotal plus markup', {pct: '10'}, [2200, 2970, 22770]],
  ['a percentage that rounds half-up', {pct: '0.025'}, [6, 3299, 25293]],
  ['an amount', {amountMinor: 2000}, [2000, 3000, 23000]],
  ['everything', {pct: '100'}, [22000, 0, 0]],
  ['no more than there is', {amountMinor: 99999}, [22000, 0, 0]],
])('a discount takes %s before tax', (_, discount, expected) => {
  const {discountMinor, taxMinor, totalMinor} = calculateTotals({
    ...job,
    discount,
  });
  expect([discountMinor, taxMinor, totalMinor]).toEqual(expected);
});

test('the taxable sum falls by its share of the discount', () => {
  const lines = [{...labour, taxable: false}, parts];
  expect(
    calculateTotals({...job, lines, discount: {amountMinor: 1000}}),
  ).toMatchObject({
    taxableMinor: 12000 - 545,
    taxMinor: 1718,
    totalMinor: 22718,
  });
});

test('a document worth nothing has no discount', () => {
  const totals = calculateTotals({
    ...job,
    lines: [],
    discount: {amountMinor: 5},
  });
  expect(totals).toMatchObject({discountMinor: 0, totalMinor: 0});
});

test('a deposit is a part of the total with tax, and changes no total', () => {
  expect(calculateTotals({...job, deposit: {pct: '33.5'}})).toMatchObject({
    depositMinor: 8476,
    totalMinor: 25300,
  });
});

test('the labour share carries its part of the discount and of the tax', () => {
  expect(labourShareOf(priced({...job, discount: {pct: '10'}}))).toEqual({
    totalMinor: 10350,
    taxMinor: 1350,
  });
});

test('the labour share never passes the total, and is all of it without materials', () => {
  fc.assert(
    fc.property(pricedContent, content => {
      const mixed = priced(content);
      const lines = content.lines.map(line => ({...line, kind: 'labour'}));
      const labourOnly = priced({...content, lines});
      expect(labourShareOf(mixed).totalMinor).toBeLessThanOrEqual(
        mixed.totalMinor,
      );
      expect(labourShareOf(labourOnly).totalMinor).toBe(labourOnly.totalMinor);
    }),
    SEEDED,
  );
});

test('net subtotal, net markup and tax add up to the total', () => {
  fc.assert(
    fc.property(pricedContent.map(priced), document => {
      const {subtotalMinor, markupMinor} = netOfDiscount(document);
      expect(subtotalMinor + markupMinor + document.taxMinor).toBe(
        document.totalMinor,
      );
      expect(Math.min(subtotalMinor, markupMinor)).toBeGreaterThanOrEqual(0);
    }),
    SEEDED,
  );
});

test.each([
  ['60', 95, '20', 2, {amountMinor: 6840, unitPrice: '1.14'}],
  ['3', 333, '15', 2, {amountMinor: 1149, unitPrice: '3.83'}],
  ['7', 101, '15', 2, {amountMinor: 813, unitPrice: '1.1614'}],
  ['2', 500, '20', 0, {amountMinor: 1200, unitPrice: '600'}],
  ['2', 5, '10', 0, {amountMinor: 11, unitPrice: '5.5'}],
])(
  '%s × %d with %s%% markup included',
  (qty, unitPriceMinor, markupPct, currencyDecimals, expected) => {
    const document = {markupPct, markupIncluded: true, currencyDecimals};
    expect(
      lineFigures({...parts, qty, unitPriceMinor}, document, 'client'),
    ).toEqual(expected);
  },
);
