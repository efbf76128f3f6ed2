import removeAccents from 'remove-accents';

export const MAX_LABEL_CHARACTERS = 60;

/** A label as it is stored: one line, single spaces, at most 60 characters. */
export function tidyLabel(typed: string): string {
  const characters = Array.from(typed.normalize('NFC').replace(/\s+/g, ' ').trim());
  return characters.slice(0, MAX_LABEL_CHARACTERS).join('').trimEnd();
}

/** Plain words between single spaces. Normalising them would change nothing, and is slow on Hermes. */
const PLAIN = /^[!-~]+( [!-~]+)*$/;

/** Labels or names with the same key are the same, whatever their case, accents, spacing or width. */
export const labelKey = (label: string): string =>
  label.length <= MAX_LABEL_CHARACTERS && PLAIN.test(label)
    ? label.toLowerCase()
    : removeAccents(tidyLabel(label).normalize('NFKC').toLowerCase())
        .replace(/♯/g, '#')
        .replace(/♭/g, 'b');
