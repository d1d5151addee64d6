// Reads numbers as people type them. docs/regions.md states the rules.
import {toScaled, toShortText} from './decimal';
import {numberFormatter} from './intl';
import {CURRENCY_CODES, formatAmount} from './money';
import currencySigns from './tables/currencySigns.json';

const DIGIT = /\p{Nd}/u;
const SPACERS = /[\s'’‘ʼ´`٬]+/g;
const THOUSANDS = /^[1-9]\d{0,2}( \d{3})+$/;
const LAKHS = /^[1-9]\d?( \d{2})+ \d{3}$/;
// Currency signs somewhere, but after a number they read as "thousand" and so on.
const MULTIPLIER = /^[kmbgte]\.?$/i;

const localeMarks = new Map();

const marksOf = locale => {
  if (!localeMarks.has(locale)) {
    const marksIn = text =>
      text
        .split(/\p{Nd}+/u)
        .slice(1, -1)
        .reverse();
    const [decimal, group] = marksIn(numberFormatter(locale).format(1234567.5));
    // Austria, for one, groups money with another mark than plain numbers.
    const [, moneyGroup] = marksIn(
      formatAmount('1234567.5', {locale, currencyCode: 'EUR'}),
    );
    const decimalMark = decimal === ',' ? ',' : '.';
    localeMarks.set(locale, {
      decimalMark,
      groupMarks: [group, moneyGroup].filter(mark => mark !== decimalMark),
    });
  }
  return localeMarks.get(locale);
};

// Unicode keeps each script's digits in a run of ten, from zero.
const latinDigit = digit => {
  const code = digit.codePointAt(0);
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) {
    zero -= 1;
  }
  return (code - zero) % 10;
};

const toLatin = (text, decimalMark) =>
  text
    .replace(/\p{Cf}/gu, '')
    .replace(/(?![0-9])\p{Nd}/gu, latinDigit)
    .replace(/٫/g, decimalMark)
    .replace(/[，،]/g, ',')
    .replace(/[．。]/g, '.');

const isUnit = text => {
  const unit = text.replace(/\s/g, '');
  return (
    /^[%٪％\p{Sc}]?$/u.test(unit) ||
    currencySigns.includes(unit) ||
    CURRENCY_CODES.includes(unit.replace(/\p{Sc}/u, '').toUpperCase())
  );
};

/** The digits and marks between the units, or null when other text is there. */
const withoutUnits = text => {
  const parts = /^(\D*)(\d(?:.*\d)?[.,]?)(\D*)$/.exec(text);
  if (!parts) {
    return null;
  }
  const [, before, digits, after] = parts;
  if (!isUnit(after) || MULTIPLIER.test(after.trim())) {
    return null;
  }
  // The point in "Fr.5" belongs to the sign, and in "$.5" to the number.
  if (isUnit(before)) {
    return digits;
  }
  return /[.,]$/.test(before) && isUnit(before.slice(0, -1))
    ? before.slice(-1) + digits
    : null;
};

const reading = (whole, fraction = '') => {
  const grouped = whole.replace(/[.,]/g, ' ');
  const plausible =
    new Set(whole.match(/\D/g)).size <= 1 &&
    (/^\d*$/.test(whole) || THOUSANDS.test(grouped) || LAKHS.test(grouped)) &&
    /^\d*$/.test(fraction);
  return plausible ? [{whole: whole.replace(/\D/g, '') || '0', fraction}] : [];
};

const readingsOf = (body, groupMarks) => {
  const marks = body.match(/[.,]/g) ?? [];
  const last = marks[marks.length - 1];
  if (marks.filter(mark => mark === last).length !== 1) {
    return reading(body);
  }
  const asDecimal = reading(...body.split(last));
  return groupMarks.includes(last) && /^[1-9]\d{0,2}[.,]\d{3}$/.test(body)
    ? [...asDecimal, ...reading(body)]
    : asDecimal;
};

const judge = ({whole, fraction}, {decimals, max}) => {
  if (fraction.length > decimals) {
    return {error: decimals === 0 ? 'noDecimals' : 'tooManyDecimals'};
  }
  const scaled = toScaled(`${whole}.${fraction}`, decimals);
  return scaled > toScaled(max, decimals)
    ? {error: 'tooLarge'}
    : {value: toShortText(scaled, decimals)};
};

/** Returns `{value}`, a decimal string, or `{error}`, the cause. */
export const readNumber = (text, {locale, decimals, max}) => {
  const {decimalMark, groupMarks} = marksOf(locale);
  const typed = toLatin(text, decimalMark).trim();
  if (typed === '') {
    return {error: 'empty'};
  }
  if (/^\D*[-−–]\D*\d/.test(typed)) {
    return {error: 'negative'};
  }
  const body = withoutUnits(typed)?.replace(SPACERS, ' ');
  const results = (body ? readingsOf(body, groupMarks) : []).map(found =>
    judge(found, {decimals, max}),
  );
  const fitting = results.filter(result => !result.error);
  if (fitting.length > 1) {
    return {error: 'ambiguous', readings: fitting.map(({value}) => value)};
  }
  return fitting[0] ?? results[results.length - 1] ?? {error: 'notANumber'};
};

/** A decimal string as a field shows it: the locale's mark, no grouping. */
export const fieldText = (value, locale) =>
  value.replace('.', marksOf(locale).decimalMark);
