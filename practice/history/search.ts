// Searches sessions' labels and pieces' names word by word, forgiving typos.
import Fuse from 'fuse.js';
import type {Piece, PlayedPiece} from '../pieces/piece';
import {labelKey} from '../sessions/label';
import type {Session} from '../sessions/session';

/** A number, a run of Latin, Greek or Cyrillic letters with its ♯, or a run of any other script. */
const WORD = /\d+|[a-z\u00df-\u052f]+#?|[^\0-\u052f\u2000-\u206f\u3000-\u303f]+/g;
const ALPHABETIC = /^[a-z\u00df-\u052f]/;

/** Up to this length a word may name a key or a movement: "mi", "до", "III". */
const SHORT_WORD_LETTERS = 3;
/** About one wrong letter in three. */
const TYPO_THRESHOLD = 0.34;

const wordsOf = (key: string) => (key.match(WORD) ?? []).map(word => word.replace(/^0+\B/, ''));

const beginningWith = (word: string, known: string[]) =>
  known.filter(other => other.startsWith(word));

const withTypo = (word: string, known: string[]) =>
  new Fuse(known, {threshold: TYPO_THRESHOLD, ignoreLocation: true})
    .search(word)
    .map(hit => hit.item);

/** The known words that a finished word stands for. A looser match counts only when no closer one exists. */
function meaningsOf(word: string, known: string[]): string[] {
  if (/^\d/.test(word)) {
    return [word];
  }
  if (ALPHABETIC.test(word) && word.length <= SHORT_WORD_LETTERS) {
    return word.length === 1 || known.includes(word) ? [word] : beginningWith(word, known);
  }
  const holding = known.filter(other => other.includes(word));
  return holding.length > 0 ? holding : withTypo(word, known);
}

function indexOf(names: readonly string[]) {
  const entries = [...new Set(names)].map(name => {
    const key = labelKey(name);
    return {name, key, words: wordsOf(key)};
  });
  return {entries, known: [...new Set(entries.flatMap(({words}) => words))]};
}

function matchesIn({entries, known}: ReturnType<typeof indexOf>, typed: string) {
  const typedWords = wordsOf(labelKey(typed));
  const last = typedWords.pop();
  if (last === undefined) {
    return entries.filter(({key}) => key.includes(labelKey(typed)));
  }
  function holding(some: typeof entries, meanings: string[]) {
    const wanted = new Set(meanings);
    return some.filter(({words}) => words.some(word => wanted.has(word)));
  }
  const withOthers = typedWords.reduce(
    (some, word) => holding(some, meaningsOf(word, known)),
    entries,
  );
  const meanings = meaningsOf(last, known);
  const whole = holding(withOthers, meanings);
  // "K" may be the start of "Kreutzer", but "Kreutzer 2" is not that of "Kreutzer 23" if both exist.
  const isFinished = /\s$/.test(typed) || (typedWords.length > 0 && whole.length > 0);
  return isFinished ? whole : holding(withOthers, [...meanings, ...beginningWith(last, known)]);
}

/**
 * Gives the names that hold every typed word, or null if nothing is typed. Numbers and single
 * letters match whole, unless they are still being typed. The names are asked for when first needed.
 */
export function nameSearch(namesOf: () => readonly string[]) {
  let index: ReturnType<typeof indexOf> | undefined;
  return (typed: string): Set<string> | null =>
    labelKey(typed) === ''
      ? null
      : new Set(matchesIn((index ??= indexOf(namesOf())), typed).map(({name}) => name));
}

/** Finds sessions by their label, or by the name of a piece that they hold. */
export function sessionSearch(
  sessions: readonly Session[],
  pieces: readonly Pick<Piece, 'id'>[],
  nameOf: (pieceId: string) => string,
) {
  const search = nameSearch(() => [
    ...sessions.map(({label}) => label).filter(Boolean),
    ...pieces.map(({id}) => nameOf(id)),
  ]);
  return (typed: string): readonly Session[] => {
    const names = search(typed);
    if (!names) {
      return sessions;
    }
    const ids = new Set(pieces.map(({id}) => id).filter(id => names.has(nameOf(id))));
    const isFound = (played: PlayedPiece) => ids.has(played.pieceId);
    return sessions.filter(session => names.has(session.label) || session.pieces?.some(isFound));
  };
}
