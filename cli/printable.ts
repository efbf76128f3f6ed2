/** A file's name may hold line breaks or terminal escapes; they are shown, not obeyed. */
export const printable = (text: string): string =>
  text.replace(/\p{Cc}/gu, control => `\\x${control.charCodeAt(0).toString(16).padStart(2, '0')}`);
