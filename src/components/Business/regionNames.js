import {createFormat} from '~domain/format';
import {decimalsOf} from '~domain/money';
import {splitLocale} from '~domain/region';
import {joinFacts} from '~domain/text';

const nameIn = (group, code, t) =>
  t(`names.${group}.${code}`, {defaultValue: code});

export const countryName = (code, t) => nameIn('country', code, t);

export const languageName = (code, t) => nameIn('language', code, t);

export const currencyName = (code, t) =>
  joinFacts(code, nameIn('currency', code, t));

export const localeName = (locale, t) => {
  const {language, country} = splitLocale(locale);
  return `${languageName(language, t)} (${countryName(country, t)})`;
};

/** An amount and, if a `day` is given, a date, as these settings print them. */
export const regionSample = ({locale, currencyCode, language, day}) => {
  const format = createFormat({locale, language});
  const minor = Math.round(1234.5 * 10 ** decimalsOf(currencyCode));
  return joinFacts(format.money(minor, {currencyCode}), day && format.day(day));
};
