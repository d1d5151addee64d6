// Writes the small region tables that the app bundles, because Hermes has no
// Intl.DisplayNames or Intl.Locale. Names and locales come from the Unicode
// CLDR data inside Node, decimals from ISO 4217, zones from the IANA database.
import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import zones from 'countries-and-timezones';
import countryCurrencies from 'country-to-currency';
import iso4217 from 'currency-codes';

const INTERFACE_LANGUAGES = ['en', 'af', 'es', 'fr', 'de', 'pt'];
// Widely used beside a country's main language.
const REGIONAL_LANGUAGES =
  'af ca cy eu ga gl gu kn lb ml mr no pa ta te xh zu'.split(' ');
// Current in ISO 4217, but no country's main currency.
const SECOND_CURRENCIES = ['SVC', 'VED'];
const RETIRED_CURRENCIES = ['ANG'];
// Typed by people, though CLDR prints something else.
const INFORMAL_SIGNS = ['r', 'Fr', 'Fr.', 'SFr.', 'Rs.', 'S/.', '円', '元'];

const unique = values => [...new Set(values)].sort();
const tableOf = (keys, valueOf) =>
  Object.fromEntries(keys.map(key => [key, valueOf(key)]));
const write = (path, data) => {
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, `${JSON.stringify(data)}\n`);
};
const isKnown = locale =>
  new Intl.DateTimeFormat(locale).resolvedOptions().locale === locale;

const countries = Object.keys(countryCurrencies)
  .filter(code => !RETIRED_CURRENCIES.includes(countryCurrencies[code]))
  .sort();
const currencies = unique([
  ...countries.map(country => countryCurrencies[country]),
  ...SECOND_CURRENCIES,
]);
const likelyLanguages = tableOf(
  countries,
  country => new Intl.Locale(`und-${country}`).maximize().language,
);
const languages = unique([
  ...Object.values(likelyLanguages),
  ...REGIONAL_LANGUAGES,
]).filter(language => language && isKnown(language));
const locales = languages
  .flatMap(language => countries.map(country => `${language}-${country}`))
  .filter(isKnown);

const signOf = (locale, currency, currencyDisplay) =>
  new Intl.NumberFormat(locale, {style: 'currency', currency, currencyDisplay})
    .formatToParts(1)
    .find(part => part.type === 'currency')
    ?.value.replace(/[\s\p{Cf}]/gu, '');
const signs = unique([
  ...locales.map(tag => signOf(tag, countryCurrencies[tag.slice(-2)])),
  ...INTERFACE_LANGUAGES.flatMap(language =>
    currencies.flatMap(code => [
      signOf(language, code),
      signOf(language, code, 'narrowSymbol'),
    ]),
  ),
  ...INFORMAL_SIGNS,
]).filter(sign => sign && !currencies.includes(sign));

const zoneCountries = Object.values(zones.getAllTimezones({deprecated: true}))
  .filter(zone => zone.name.includes('/') && zone.countries.length > 0)
  .map(zone => [zone.name, zone.countries[0]]);

write(
  'src/domain/tables/currencyDecimals.json',
  // currency-codes predates XCG, which has two decimals.
  tableOf(currencies, code => (code === 'XCG' ? 2 : iso4217.code(code).digits)),
);
write('src/domain/tables/currencySigns.json', signs);
write('src/domain/tables/locales.json', locales);
write('src/domain/tables/likelyLanguages.json', likelyLanguages);
write(
  'src/domain/tables/likelyCountries.json',
  tableOf(languages, language => new Intl.Locale(language).maximize().region),
);
write(
  'src/domain/tables/zoneCountries.json',
  Object.fromEntries(zoneCountries),
);

for (const language of INTERFACE_LANGUAGES) {
  const named = (type, codes) => {
    const names = new Intl.DisplayNames(language, {type});
    return tableOf(codes, code =>
      names.of(code).replace(/^./u, first => first.toUpperCase()),
    );
  };
  write(`src/translations/${language}/names.json`, {
    currency: named('currency', currencies),
    country: named('region', countries),
    language: named('language', languages),
  });
}
