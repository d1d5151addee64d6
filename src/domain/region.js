import countryCurrencies from 'country-to-currency';
import {CURRENCY_CODES} from './money';
import likelyCountries from './tables/likelyCountries.json';
import likelyLanguages from './tables/likelyLanguages.json';
import locales from './tables/locales.json';
import zoneCountries from './tables/zoneCountries.json';

export const LANGUAGES = ['en', 'af', 'es', 'fr', 'de', 'pt'];
export const LOCALES = locales;
export const PAPERS = ['a4', 'letter'];

const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
// Codes that phones report for languages that the tables list under another.
const RENAMED_LANGUAGES = {nb: 'no', tl: 'fil'};
const TAG = /^([a-z]{2,3})(?:-[a-z]{4})?(?:-([a-z]{2}))?(?![a-z])/;

const isCountry = code => CURRENCY_CODES.includes(countryCurrencies[code]);

export const splitLocale = tag => {
  const [, language = 'en', country] =
    TAG.exec(tag.toLowerCase().replace(/_/g, '-')) ?? [];
  return {
    language: RENAMED_LANGUAGES[language] ?? language,
    country: country?.toUpperCase(),
  };
};

const regionFor = (language, country) => ({
  country,
  locale: `${language}-${country}`,
  currencyCode: countryCurrencies[country],
});

/** A country's settings, in `language` if that has a number format there. */
const homeRegion = (language, country) =>
  regionFor(
    [language, likelyLanguages[country]].find(code =>
      locales.includes(`${code}-${country}`),
    ) ?? language,
    country,
  );

/**
 * `byTimeZone` holds another country's settings when the phone's time zone
 * lies there: many Android phones say en-US wherever they are.
 */
export const detectRegion = ({languageTags, country, timeZone}) => {
  const [first = 'en'] = languageTags;
  const tag = splitLocale(first);
  const zoneCountry = zoneCountries[timeZone];
  const found = [
    country?.toUpperCase(),
    tag.country,
    // Latin American Spanish names no country, but it does rule out Spain.
    ...(/[-_]419/.test(first) ? [zoneCountry, 'MX'] : []),
    likelyCountries[tag.language],
    'US',
  ].find(isCountry);
  return {
    language: LANGUAGES.includes(tag.language) ? tag.language : 'en',
    ...regionFor(tag.language, found),
    byTimeZone:
      isCountry(zoneCountry) && zoneCountry !== found
        ? homeRegion(tag.language, zoneCountry)
        : null,
  };
};

export const paperFor = ({paper, locale}) =>
  paper ??
  (LETTER_COUNTRIES.includes(splitLocale(locale).country) ? 'letter' : 'a4');
