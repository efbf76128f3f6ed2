import Fuse from 'fuse.js';
import {labelKey} from '../sessions/label';
import {cachedLabelKey, piecesOf} from './labels';
import type {Session} from '../sessions/session';

/** A number, a run of Latin, Greek or Cyrillic letters with its ♯, or a run of any other script. */
const WORD = /\d+|[a-z\u00df-\u052f]+#?|[^\0-\u052f\u2000-\u206f\u3000-\u303f]+/g;
const ALPHABETIC = /^[a-z\u00df-\u052f]/;

/** Up to this length a word may name a key or a movement: "mi", "до", "III". */
const SHORT_WORD_LETTERS = 3;
/** About one wrong letter in three. */
const TYPO_THRESHOLD = 0.34;

const wordsOf = (key: string) => (key.match(WORD) ?? []).map(word => word.replace(/^0+\B/, ''));

const withSlip = (word: string, known: string[]) =>
  new Fuse(known, {threshold: TYPO_THRESHOLD, ignoreLocation: true})
    .search(word)
    .map(hit => hit.item);

/** The labels' words that a typed word stands for. A looser match counts only when no closer one exists. */
function meaningsOf(word: string, known: string[]): string[] {
  const holding = known.filter(other => other.includes(word));
  if (/^\d/.test(word)) {
    return [word];
  }
  if (ALPHABETIC.test(word) && word.length <= SHORT_WORD_LETTERS) {
    const isWhole = word.length === 1 || known.includes(word);
    return isWhole ? [word] : holding.filter(other => other.startsWith(word));
  }
  return holding.length > 0 ? holding : withSlip(word, known);
}

/** The sessions whose label holds every word. Numbers and single letters must match whole. */
export function searchByLabel(sessions: readonly Session[], typed: string): readonly Session[] {
  const query = labelKey(typed);
  if (query === '') {
    return sessions;
  }
  const labels = piecesOf(sessions).map(({key}) => ({key, words: wordsOf(key)}));
  const known = [...new Set(labels.flatMap(({words}) => words))];
  const wanted = wordsOf(query).map(word => new Set(meaningsOf(word, known)));
  const matches = labels.filter(({key, words}) =>
    wanted.length === 0
      ? key.includes(query)
      : wanted.every(meanings => words.some(word => meanings.has(word))),
  );
  const found = new Set(matches.map(({key}) => key));
  const keyOf = cachedLabelKey();
  return sessions.filter(session => found.has(keyOf(session.label)));
}
