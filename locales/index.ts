// Hermes has no Intl.PluralRules, and without it i18next silently gets Russian wrong.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import en from './english';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: {en: {translation: en}},
  // Nothing here is HTML, so a label such as "Bach & Co" must stay as typed.
  interpolation: {escapeValue: false},
});
