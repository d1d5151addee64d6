import {yearOf} from './dates';
import {dateFormatter, numberFormatter} from './intl';
import {formatAmount, formatMoney} from './money';
import {splitLocale} from './region';
import {RATE_DECIMALS} from './totals';

const RIGHT_TO_LEFT = /[\u0590-\u08ff]|\u200f/;

/** Keeps an Arabic or Hebrew number from reordering the text around it. */
const isolated = text =>
  RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text;

/**
 * How the screens and the PDF print values. Numbers follow the profile's
 * locale. Dates follow the interface language with the profile's region.
 * `owner` is whatever carries the currency: a document, a preset, the settings.
 */
export const createFormat = ({locale, language}) => {
  const dateLocale = `${language}-${splitLocale(locale).country}-u-ca-gregory`;
  // The stored wall-clock time is printed as UTC, so no time zone shifts it.
  const printDate = (wallClock, options) =>
    dateFormatter(dateLocale, {...options, timeZone: 'UTC'}).format(
      new Date(`${wallClock}Z`),
    );
  const printNumber = (value, style) =>
    numberFormatter(locale, {
      style,
      minimumFractionDigits: 0,
      maximumFractionDigits: RATE_DECIMALS,
    }).format(value);
  const day = value => printDate(`${value}T12:00:00`, {dateStyle: 'medium'});

  return {
    money: (minor, {currencyCode, currencyDecimals: decimals}) =>
      isolated(formatMoney(minor, {locale, currencyCode, decimals})),
    amount: (text, {currencyCode}) =>
      isolated(formatAmount(text, {locale, currencyCode})),
    number: value => isolated(printNumber(Number(value), 'decimal')),
    percent: pct => isolated(printNumber(Number(`${pct}e-2`), 'percent')),
    day,
    shortDay: (value, today) =>
      yearOf(value) === yearOf(today)
        ? printDate(`${value}T12:00:00`, {month: 'short', day: 'numeric'})
        : day(value),
    moment: value =>
      printDate(value.slice(0, 19), {dateStyle: 'medium', timeStyle: 'short'}),
  };
};
