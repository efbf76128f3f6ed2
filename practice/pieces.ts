import Fuse from 'fuse.js';
import {labelKey} from './label';
import type {Session} from './session';

/** The sessions that share a label. Its key is empty for those without one. */
export interface Piece {
  key: string;
  /** As it was last spelled. */
  label: string;
}

/** `labelKey`, worked out once for each label, since a long history repeats a few. */
export function cachedLabelKey(): (label: string) => string {
  const keys = new Map<string, string>();
  return label => {
    const key = keys.get(label) ?? labelKey(label);
    keys.set(label, key);
    return key;
  };
}

/** Takes sessions oldest first, and gives the piece played last first. */
export function piecesOf(sessions: readonly Session[]): Piece[] {
  const labels = new Set(sessions.map(session => session.label).reverse());
  const pieces = new Map<string, Piece>();
  for (const label of labels) {
    const key = labelKey(label);
    pieces.set(key, pieces.get(key) ?? {key, label});
  }
  return [...pieces.values()];
}

export function sessionsOfPiece(sessions: readonly Session[], key: string): Session[] {
  const keyOf = cachedLabelKey();
  return sessions.filter(session => keyOf(session.label) === key);
}

/** About one wrong letter in three. */
const TYPO_THRESHOLD = 0.34;

/** A slip is forgiven only when no label holds the word as typed. */
function keysWithWord(keys: string[], word: string): string[] {
  const search = (threshold: number) =>
    new Fuse(keys, {threshold, ignoreLocation: true, ignoreDiacritics: true}).search(word);
  const exact = search(0);
  return (exact.length > 0 ? exact : search(TYPO_THRESHOLD)).map(hit => hit.item);
}

/** The sessions whose label holds every word, so that "Kreutzer 2" does not find "Kreutzer 3". */
export function searchByLabel(sessions: readonly Session[], typed: string): readonly Session[] {
  const query = labelKey(typed);
  if (query === '') {
    return sessions;
  }
  const keys = piecesOf(sessions).map(piece => piece.key);
  const found = new Set(query.split(' ').reduce(keysWithWord, keys));
  const keyOf = cachedLabelKey();
  return sessions.filter(session => found.has(keyOf(session.label)));
}
