export const PLURAL_ENDING = /_(zero|one|two|few|many|other)$/;

/** Each text of a locale, with its dotted key. */
export const flatten = (tree: object, prefix = ''): [key: string, text: string][] =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
