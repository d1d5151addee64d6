// The range of each number that a user types, declared once for the forms,
// the services and a restore.
import {toFixedText, toScaled, toShortText} from './decimal';
import {MAX_MINOR, MAX_NEXT_NUMBER} from './limits';
import {QTY_DECIMALS, RATE_DECIMALS} from './totals';
import {fieldText, readNumber} from './typedNumber';

const decimalField = rule => ({
  min: '0',
  toValue: String,
  toText: String,
  ...rule,
});
const wholeField = (min, max) =>
  decimalField({decimals: 0, min: `${min}`, max: `${max}`, toValue: Number});
const rateField = max =>
  decimalField({decimals: RATE_DECIMALS, max, whenBlank: '0'});

export const QUANTITY = decimalField({
  decimals: QTY_DECIMALS,
  min: '0.01',
  max: '99999',
});
export const PERCENTAGE = rateField('100');
export const MARKUP = rateField('1000');
export const RATES = {taxRatePct: PERCENTAGE, markupPct: MARKUP};
export const VALIDITY_DAYS = wholeField(1, 365);
export const TERMS_DAYS = wholeField(0, 365);
export const NEXT_NUMBER = wholeField(1, MAX_NEXT_NUMBER);

/** Typed as an amount, held as minor units. */
export const moneyField = (decimals, whenBlank) =>
  decimalField({
    decimals,
    whenBlank,
    max: toFixedText(MAX_MINOR, decimals),
    toValue: text => Number(toScaled(text, decimals)),
    toText: minor => toFixedText(minor, decimals),
  });

/** Whether a stored value is one that the field could have produced. */
export const fitsField = (value, {decimals, min, max, toText, toValue}) => {
  const text = toText(value);
  if (!/^\d{1,16}(\.\d{1,4})?$/.test(text)) {
    return false;
  }
  const scaled = toScaled(text, decimals);
  return (
    toValue(toShortText(scaled, decimals)) === value &&
    scaled >= toScaled(min, decimals) &&
    scaled <= toScaled(max, decimals)
  );
};

export const showField = (value, field, locale) =>
  value === null || value === undefined
    ? ''
    : fieldText(field.toText(value), locale);

/** Returns `{value}`, or `{error, details}` with the numbers for the message. */
export const readField = (text, field, locale) => {
  const {decimals, min, max, whenBlank, toValue} = field;
  const {value, error, readings} = readNumber(text.trim() || whenBlank || '', {
    locale,
    decimals,
    max,
  });
  if (error === 'ambiguous') {
    const [first, second] = readings.map(found => fieldText(found, locale));
    return {error, details: {first, second}};
  }
  if (error) {
    return {error, details: {limit: error === 'tooLarge' ? max : decimals}};
  }
  return toScaled(value, decimals) < toScaled(min, decimals)
    ? {error: 'tooSmall', details: {limit: min}}
    : {value: toValue(value)};
};

/** Adds to a quantity, and leaves it alone if that would leave its range. */
export const stepQuantity = (qty, step, direction = 1) => {
  const scaled =
    toScaled(qty, QTY_DECIMALS) +
    toScaled(step, QTY_DECIMALS) * BigInt(direction);
  const next = scaled > 0n ? toShortText(scaled, QTY_DECIMALS) : qty;
  return fitsField(next, QUANTITY) ? next : qty;
};
