import removeAccents from 'remove-accents';

export const MAX_LABEL_CHARACTERS = 60;

/** A label as it is stored: one line, single spaces, at most 60 characters. */
export function tidyLabel(typed: string): string {
  const characters = Array.from(typed.normalize('NFC').replace(/\s+/g, ' ').trim());
  return characters.slice(0, MAX_LABEL_CHARACTERS).join('').trimEnd();
}

/** Labels with the same key name the same piece, whatever their case, accents, spacing or width. */
export const labelKey = (label: string): string =>
  removeAccents(tidyLabel(label).normalize('NFKC').toLowerCase())
    .replace(/♯/g, '#')
    .replace(/♭/g, 'b');
