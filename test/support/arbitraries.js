import fc from 'fast-check';
import {toShortText} from '~domain/decimal';

export const SEEDED = {seed: 20270108, numRuns: 300};

const decimal = (min, max, decimals) =>
  fc.integer({min, max}).map(scaled => toShortText(scaled, decimals));

/** A document's lines and rates, with any mix of markup display, discount and tax. */
export const pricedContent = fc.record({
  lines: fc.array(
    fc.record({
      description: fc.constant('Item'),
      kind: fc.constantFrom('labour', 'materials'),
      qty: decimal(1, 50_000, 2),
      unitPriceMinor: fc.nat(2_000_000),
      taxable: fc.boolean(),
    }),
    {minLength: 1, maxLength: 8},
  ),
  taxRatePct: fc.oneof(fc.constant('0'), decimal(0, 300_000, 4)),
  markupPct: fc.oneof(fc.constant('0'), decimal(0, 2_000_000, 4)),
  markupIncluded: fc.boolean(),
  discount: fc.oneof(
    fc.constant(null),
    fc.record({pct: decimal(1, 1_000_000, 4)}),
    fc.record({amountMinor: fc.nat(500_000)}),
  ),
});
