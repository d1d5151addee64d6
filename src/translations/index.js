// Hermes has no Intl.PluralRules, without which i18next guesses at plurals.
import 'intl-pluralrules';
import {createInstance} from 'i18next';

// Each language is read when it is first used.
const LOADERS = {
  en: () => [require('./en/text.json'), require('./en/names.json')],
  af: () => [require('./af/text.json'), require('./af/names.json')],
  es: () => [require('./es/text.json'), require('./es/names.json')],
  fr: () => [require('./fr/text.json'), require('./fr/names.json')],
  de: () => [require('./de/text.json'), require('./de/names.json')],
  pt: () => [require('./pt/text.json'), require('./pt/names.json')],
};

const bundledFiles = {
  type: 'backend',
  read: (language, _, done) => {
    const [text, names] = LOADERS[language]();
    done(null, {...text, names});
  },
};

// i18next would take a "{{count}}" in a client's name for its own placeholder.
// Braces in values are masked with a noncharacter until the text is complete.
const MASK = '\uFDD0';
const unmask = {
  type: 'postProcessor',
  name: 'unmask',
  process: text => text.split(MASK).join('{'),
};

export const createTranslator = language => {
  const translator = createInstance().use(bundledFiles).use(unmask);
  translator.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    postProcess: unmask.name,
    interpolation: {escape: value => String(value).replace(/\{/g, MASK)},
  });
  return translator;
};
