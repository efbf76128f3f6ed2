// Hermes has no Intl.PluralRules, and without it i18next silently gets Russian wrong.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import de from './de';
import en from './en';
import es from './es';
import fr from './fr';
import it from './it';
import ja from './ja';
import ko from './ko';
import ptBR from './pt-BR';
import ru from './ru';
import zhHans from './zh-Hans';
import zhHant from './zh-Hant';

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
  resources: Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([language, translation]) => [language, {translation}]),
  ),
  // Nothing here is HTML, so a label such as "Bach & Co" must stay as typed.
  interpolation: {escapeValue: false},
});
