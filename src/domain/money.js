import {toFixedText} from './decimal';
import {numberFormatter} from './intl';
import currencyDecimals from './tables/currencyDecimals.json';

export const CURRENCY_CODES = Object.keys(currencyDecimals);

/** A currency's decimals by ISO 4217, whatever the phone believes. */
export const decimalsOf = currencyCode => currencyDecimals[currencyCode] ?? 2;

/**
 * Prints a decimal string with exactly its own decimals. Intl rounds nothing
 * here: a double holds every amount of up to 15 digits.
 */
export const formatAmount = (text, {locale, currencyCode}) => {
  const decimals = text.split('.')[1]?.length ?? 0;
  return numberFormatter(locale, {
    style: 'currency',
    currency: currencyCode,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  }).format(Number(text));
};

export const formatMoney = (
  minor,
  {locale, currencyCode, decimals = decimalsOf(currencyCode)},
) => formatAmount(toFixedText(minor, decimals), {locale, currencyCode});

/** The currency's sign as `{prefix}` or `{suffix}`, as the locale places it. */
export const currencyAffix = ({locale, currencyCode}) => {
  const [prefix, suffix] = formatAmount('1', {locale, currencyCode})
    .replace(/\p{Cf}/gu, '')
    .split(/\p{Nd}/u)
    .map(part => part.trim());
  return prefix ? {prefix} : {suffix};
};
