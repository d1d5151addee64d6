import fc from 'fast-check';
import {toShortText} from '~domain/decimal';
import {MAX_MINOR} from '~domain/limits';
import {decimalsOf, formatMoney} from '~domain/money';
import {
  MARKUP,
  moneyField,
  PERCENTAGE,
  QUANTITY,
  readField,
  showField,
  stepQuantity,
} from '~domain/numberFields';
import {detectRegion, LOCALES} from '~domain/region';
import {readNumber} from '~domain/typedNumber';
import cases from '../cases/typed-numbers.json';
import {SEEDED} from '../support/arbitraries';

const CAUSES = {
  'could be 1.250 or 1250': 'ambiguous',
  'too many decimals': 'tooManyDecimals',
  'no decimals in this currency': 'noDecimals',
  negative: 'negative',
  'above the maximum': 'tooLarge',
  'not a number': 'notANumber',
  empty: 'empty',
};

test.each(cases)('"$text" in $locale', ({text, value, refused, ...field}) => {
  const result = readNumber(text, field);
  expect([result.value, result.error]).toEqual([value, CAUSES[refused]]);
});

const price = (text, locale) =>
  readNumber(text, {locale, decimals: 2, max: '99999999'});

test.each([
  ['R$ 1.250,50', 'pt-BR', '1250.5'],
  ['1250.5 eur', 'en-IE', '1250.5'],
  ['Fr. 1’250.50', 'de-CH', '1250.5'],
  ['Fr.5', 'de-CH', '5'],
  ['$.5', 'en-US', '0.5'],
  ['12,50 zł', 'pl-PL', '12.5'],
  ['1.250', 'de-AT', '1250'],
  ['1.250.000', 'en-US', '1250000'],
  ['１２．５', 'ja-JP', '12.5'],
  ['१२.५', 'hi-IN', '12.5'],
  ['\u200f12.50\u00a0', 'he-IL', '12.5'],
  ['007', 'en-US', '7'],
  ['100', 'en-US', '100'],
  ['0', 'en-US', '0'],
])('"%s" in %s reads as %s', (text, locale, value) => {
  expect(price(text, locale)).toEqual({value});
});

test.each([
  '12K',
  '5 M',
  '1 2',
  '12 50',
  '1,25,0',
  '1,250 000.5',
  '2²',
  '1/2',
  '.',
  '$',
  '3x4',
  '1-2',
])('"%s" is not a number', text =>
  expect(price(text, 'en-US')).toEqual({error: 'notANumber'}),
);

test('"0,250" has no reading as thousands', () => {
  expect(price('0,250', 'en-US')).toEqual({error: 'tooManyDecimals'});
});

const amount = fc.oneof(
  fc.nat(2_000_000),
  fc.integer({min: 0, max: MAX_MINOR}),
);

test('any value, as a field shows it in any offered locale, reads back the same', () => {
  fc.assert(
    fc.property(amount, fc.integer({min: 1, max: 999_990}), (minor, scaled) => {
      const fields = [
        ...[0, 2, 3].map(decimals => [moneyField(decimals), minor]),
        [QUANTITY, toShortText(scaled, 2)],
        [MARKUP, toShortText(scaled, 3)],
        [PERCENTAGE, toShortText(scaled, 4)],
      ];
      const misread = LOCALES.filter(locale =>
        fields.some(
          ([field, value]) =>
            readField(showField(value, field, locale), field, locale).value !==
            value,
        ),
      );
      expect(misread).toEqual([]);
    }),
    {...SEEDED, numRuns: 30},
  );
});

test('an amount pasted as any offered locale prints it reads back the same', () => {
  const unread = LOCALES.flatMap(locale => {
    const {currencyCode} = detectRegion({languageTags: [locale]});
    const text = formatMoney(123456789, {locale, currencyCode});
    const {value, error} = readField(
      text,
      moneyField(decimalsOf(currencyCode)),
      locale,
    );
    return value === 123456789 ? [] : [`${locale} ${error}`];
  });
  // Haiti's G and Myanmar's K read as multipliers. Cape Verde's $ is its decimal mark.
  expect(unread).toEqual([
    'fr-HT notANumber',
    'my-MM notANumber',
    'pt-CV notANumber',
  ]);
});

test('a blank rate is 0, and a quantity must be above it', () => {
  expect(readField(' ', PERCENTAGE, 'en-US')).toEqual({value: '0'});
  expect(readField('0', QUANTITY, 'en-US').error).toBe('tooSmall');
});

test.each([
  ['1.5', 1, '2.5'],
  ['1.5', -1, '0.5'],
  ['1', -1, '1'],
  ['99999', 1, '99999'],
])('stepping %s by %d gives %s', (qty, direction, expected) => {
  expect(stepQuantity(qty, '1', direction)).toBe(expected);
});
