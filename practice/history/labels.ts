import {labelKey} from '../sessions/label';
import type {Session} from '../sessions/session';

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
