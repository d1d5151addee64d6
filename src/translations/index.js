// Hermes has no Intl.PluralRules, without which i18next guesses at plurals.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import afNames from './af/names.json';
import af from './af/text.json';
import deNames from './de/names.json';
import de from './de/text.json';
import enNames from './en/names.json';
import en from './en/text.json';
import esNames from './es/names.json';
import es from './es/text.json';
import frNames from './fr/names.json';
import fr from './fr/text.json';
import ptNames from './pt/names.json';
import pt from './pt/text.json';

const resources = {
  en: {translation: {...en, names: enNames}},
  af: {translation: {...af, names: afNames}},
  es: {translation: {...es, names: esNames}},
  fr: {translation: {...fr, names: frNames}},
  de: {translation: {...de, names: deNames}},
  pt: {translation: {...pt, names: ptNames}},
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
  const translator = createInstance().use(unmask);
  translator.init({
    lng: language,
    resources,
    fallbackLng: 'en',
    initAsync: false,
    postProcess: unmask.name,
    interpolation: {escape: value => String(value).replace(/\{/g, MASK)},
  });
  return translator;
};
