import {LANGUAGES, type Language, type Settings} from '../practice/sessions/settings';

/** Each in its own words, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  ja: '日本語',
  ko: '한국어',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  'pt-BR': 'Português (Brasil)',
  it: 'Italiano',
  ru: 'Русский',
};

const TRADITIONAL_CHINESE_MARKS = ['hant', 'tw', 'hk', 'mo'];

function languageOfTag(tag: string): Language | undefined {
  const [base, ...marks] = tag.toLowerCase().split(/[-_]/);
  if (base === 'zh') {
    // A script comes before a region, and overrules it.
    return TRADITIONAL_CHINESE_MARKS.includes(marks[0]) ? 'zh-Hant' : 'zh-Hans';
  }
  return LANGUAGES.find(language => language.split('-')[0] === base);
}

/** The language to show: the chosen one, or the first of the system's that the app speaks. */
export function resolveLanguage(
  choice: Settings['language'],
  systemTags: readonly string[],
): Language {
  return choice === 'system' ? (systemTags.map(languageOfTag).find(Boolean) ?? 'en') : choice;
}
