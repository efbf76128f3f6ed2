// Keeps the repertoire in order: merges in a backup, drops unused pieces, names pieces from labels.
import {greatest, rollups, sum} from 'd3-array';
import {labelKey} from '../sessions/label';
import type {Session} from '../sessions/session';
import type {Steps} from '../steps';
import {
  findPiece,
  joined,
  joinPieces,
  wereSplit,
  type KnownPiece,
  type Repertoire,
} from './repertoire';
import {sameMusicAs} from './sameMusic';

/** The device's pieces with those of a backup. Where the two disagree, the device's choice stays. */
export function* mergeRepertoires(own: Repertoire, restored: Repertoire): Steps<Repertoire> {
  const unmatched = own.filter(piece => !findPiece(restored, piece.id));
  let merged = own;
  const added: KnownPiece[] = [];
  for (const piece of restored) {
    const byId = [piece.id, ...piece.formerIds].flatMap(id => findPiece(merged, id) ?? []);
    const byMusic = byId.length > 0 ? [] : yield* sameMusicAs(piece, unmatched);
    const [kept, ...joinedThere] = byId.concat(
      byMusic
        .flatMap(({id}) => findPiece(merged, id) ?? [])
        .filter(twin => !wereSplit(twin, piece)),
    );
    if (kept) {
      const isSplitHere = (one: KnownPiece) => !findPiece(own, one.id);
      // Only a split makes a piece forget music, and the side that knows of it has the right melody.
      const wasSplitThere = restored.some(
        one => one.apartFrom.includes(piece.id) && isSplitHere(one),
      );
      const both = {...joined(kept, piece), melody: (wasSplitThere ? piece : kept).melody};
      if (JSON.stringify(both) !== JSON.stringify(kept)) {
        const before = merged;
        merged = joinedThere
          .reduce((all, other) => joinPieces(all, kept.id, other.id), before)
          .map(one => (one.id !== kept.id ? one : one === kept ? both : joined(both, one)));
      }
    } else {
      added.push(piece);
    }
    yield;
  }
  return added.length > 0 ? [...merged, ...added] : merged;
}

/** A label fits a piece that has this share of the notes under it, scales and arpeggios aside. */
const LABEL_SHARE = 0.7;
const SESSIONS_A_PAUSE = 256;

interface Labelled {
  /** As it was last typed. */
  label: string;
  noteCounts: Map<KnownPiece, number>;
}

/** The name that each piece takes from the labels. */
function namesFrom(labels: Labelled[]): Map<KnownPiece, string> {
  const fits = labels.flatMap(({label, noteCounts}) => {
    const all = Array.from(noteCounts, ([piece, count]) => ({label, piece, count}));
    // A scale to warm up with doesn't make "Kreutzer 2" the name of two pieces.
    const music = all.filter(({piece}) => piece.kind === 'music');
    const musicCount = sum(music, fit => fit.count);
    return 2 * musicCount < sum(all, fit => fit.count)
      ? []
      : music.filter(({count}) => count >= LABEL_SHARE * musicCount);
  });
  const commonest = (some: typeof fits) => greatest(some, (a, b) => a.count - b.count)?.label ?? '';
  return new Map(rollups(fits, commonest, fit => fit.piece));
}

/**
 * Drops the pieces that no session holds, and names pieces by the labels that fit them. Nothing is
 * dropped while a session waits to be recognised. It gives the same array if nothing changes.
 */
export function* tidyRepertoire(
  repertoire: Repertoire,
  sessions: readonly Pick<Session, 'label' | 'pieces'>[],
): Steps<Repertoire> {
  const held = new Set<KnownPiece>();
  const labels = new Map<string, Labelled>();
  for (let index = 0; index < sessions.length; index++) {
    const {label, pieces} = sessions[index];
    const key = label && labelKey(label);
    const noteCounts = labels.get(key)?.noteCounts ?? new Map<KnownPiece, number>();
    labels.set(key, {label, noteCounts});
    for (const {pieceId, figures} of pieces ?? []) {
      const piece = findPiece(repertoire, pieceId);
      if (piece) {
        held.add(piece);
        noteCounts.set(piece, (noteCounts.get(piece) ?? 0) + figures.all.count);
      }
    }
    if (index % SESSIONS_A_PAUSE === 0) {
      yield;
    }
  }
  labels.delete('');
  const names = namesFrom(Array.from(labels.values()));
  const isWaiting = sessions.some(session => session.pieces === null);
  const tidied = repertoire
    .filter(piece => isWaiting || held.has(piece))
    .map(piece => {
      const name = piece.isNamedByPlayer ? piece.name : (names.get(piece) ?? '');
      return name === piece.name ? piece : {...piece, name};
    });
  return repertoire.every((piece, index) => piece === tidied[index]) ? repertoire : tidied;
}
