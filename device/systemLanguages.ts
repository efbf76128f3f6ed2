import {getLocales} from 'react-native-localize';

/** The player's languages as BCP 47 tags, the most wanted first. */
export function systemLanguageTags(): string[] {
  return getLocales().map(locale => locale.languageTag);
}
