// Hermes has no Intl.PluralRules, and without it i18next silently gets Russian wrong.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import ja from './ja.json';
import ko from './ko.json';
import ptBR from './pt-BR.json';
import ru from './ru.json';
import zhHans from './zh-Hans.json';
import zhHant from './zh-Hant.json';

const TRANSLATIONS = {
  de,
  en,
  es,
  fr,
  it,
  ja,
  ko,
  'pt-BR': ptBR,
  ru,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
};

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Unless these are given, every lookup first guesses whether its key is a sentence.
  keySeparator: '.',
  nsSeparator: false,
  resources: Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([language, translation]) => [language, {translation}]),
  ),
  // Nothing here is HTML, so a label such as "Bach & Co" must stay as typed.
  interpolation: {escapeValue: false},
});
