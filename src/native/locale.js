import {Platform} from 'react-native';
import {getCountry, getLocales, getTimeZone} from 'react-native-localize';
import {splitLocale} from '~domain/region';

// For a locale without a region, such as a bare "de", the library says US.
const isMadeUp = country =>
  Platform.OS === 'android' &&
  country === 'US' &&
  !splitLocale(new Intl.DateTimeFormat().resolvedOptions().locale).country;

// The library's name for Latin America, which BCP 47 calls 419.
const LATIN_AMERICA = 'UN';

export const readLocale = () => {
  const country = getCountry();
  const madeUp = isMadeUp(country);
  return {
    languageTags: getLocales().map(({languageCode, languageTag}) =>
      madeUp ? languageCode : languageTag.replace(LATIN_AMERICA, '419'),
    ),
    country: madeUp || country === LATIN_AMERICA ? null : country,
    timeZone: getTimeZone(),
  };
};
