import * as v from 'valibot';
import {keySchema} from '../music/key';
import {lineOfPhrases, type Line} from '../tries/melodicLine';
import type {Piece, TimeSpan} from './piece';

/** A part of a session that the player gave to a piece. */
export interface Pin extends TimeSpan {
  sessionId: string;
}

/** A piece with what the app knows it by, and the player's choices about it. It is stored as it is. */
export interface KnownPiece extends Piece {
  /** The stretches that were heard, between spaces. A character's code is a step's MIDI number. */
  melody: string;
  /** False while its name is empty, or comes from the sessions' labels. */
  isNamedByPlayer: boolean;
  /** Of the pieces that were joined into it. */
  formerIds: string[];
  /** The pieces that the player split it from. Only the player joins them again. */
  apartFrom: string[];
  pins: Pin[];
}

/** In the order in which the pieces were met. */
export type Repertoire = readonly KnownPiece[];

/** About twenty minutes of quick notes with no repeat. More is recognised, but not learnt. */
const MOST_MELODY_STEPS = 6000;
export const OPENING_STEPS = 16;

const idSchema = v.pipe(v.string(), v.nonEmpty());
const msSchema = v.pipe(v.number(), v.finite());

export const knownPieceSchema: v.GenericSchema<unknown, KnownPiece> = v.object({
  id: idSchema,
  name: v.string(),
  kind: v.picklist(['scale', 'arpeggio', 'music']),
  key: v.nullable(keySchema),
  opening: v.array(v.pipe(v.number(), v.integer())),
  melody: v.pipe(v.string(), v.maxLength(MOST_MELODY_STEPS)),
  isNamedByPlayer: v.boolean(),
  formerIds: v.array(idSchema),
  apartFrom: v.array(idSchema),
  pins: v.array(v.object({sessionId: idSchema, fromMs: msSchema, toMs: msSchema})),
});

export const newPiece = (piece: Pick<Piece, 'id'> & Partial<KnownPiece>): KnownPiece => ({
  name: '',
  kind: 'music',
  key: null,
  opening: [],
  melody: '',
  isNamedByPlayer: false,
  formerIds: [],
  apartFrom: [],
  pins: [],
  ...piece,
});

export const packMidis = (midis: readonly number[]): string => String.fromCharCode(...midis);

export const stretchesOf = (melody: string): string[] => melody.split(' ').filter(Boolean);

export function unpackMidis(stretch: string): number[] {
  const midis: number[] = [];
  for (let at = 0; at < stretch.length; at++) {
    midis[at] = stretch.charCodeAt(at);
  }
  return midis;
}

export const lineOfMelody = (melody: string, addedTo?: Line): Line =>
  lineOfPhrases(stretchesOf(melody).map(unpackMidis), addedTo);

export const melodyOf = (stretches: readonly string[]): string =>
  stretches.filter(Boolean).join(' ').slice(0, MOST_MELODY_STEPS);

const lookUps = new WeakMap<Repertoire, Map<string, KnownPiece>>();

/** The piece that has this id, or that took it over in a join. */
export function findPiece(repertoire: Repertoire, id: string): KnownPiece | undefined {
  const byId = lookUps.get(repertoire) ?? new Map<string, KnownPiece>();
  if (byId.size === 0) {
    repertoire.forEach(piece => piece.formerIds.forEach(former => byId.set(former, piece)));
    repertoire.forEach(piece => byId.set(piece.id, piece));
    lookUps.set(repertoire, byId);
  }
  return byId.get(id);
}

/**
 * An id from where a piece was first heard, so that no two devices give the same one to different
 * music.
 */
export function freshId(repertoire: Repertoire, sessionId: string, fromMs: number): string {
  let id = `${sessionId}@${Math.round(fromMs)}`;
  while (findPiece(repertoire, id)) {
    id += '+';
  }
  return id;
}

const wasSplitFrom = (piece: KnownPiece, other: KnownPiece) =>
  piece.apartFrom.some(id => id === other.id || other.formerIds.includes(id));

export const wereSplit = (a: KnownPiece, b: KnownPiece): boolean =>
  wasSplitFrom(a, b) || wasSplitFrom(b, a);

/** Whether the app may join two pieces unasked. Two names, like a split, say that they are two. */
export const mayJoin = (a: KnownPiece, b: KnownPiece): boolean =>
  a.kind === 'music' &&
  b.kind === 'music' &&
  !(a.isNamedByPlayer && b.isNamedByPlayer && a.name !== b.name) &&
  !wereSplit(a, b);

const union = <Item>(a: readonly Item[], b: readonly Item[]) => Array.from(new Set([...a, ...b]));

/** One piece with the music and the choices of both. */
export function joined(kept: KnownPiece, other: KnownPiece): KnownPiece {
  const keepsName = kept.name !== '' && (kept.isNamedByPlayer || !other.isNamedByPlayer);
  const {name, isNamedByPlayer} = keepsName || other.name === '' ? kept : other;
  const ids = union([kept.id, ...kept.formerIds], [other.id, ...other.formerIds]);
  const isNewPin = ({sessionId, fromMs}: Pin) =>
    !kept.pins.some(pin => pin.sessionId === sessionId && pin.fromMs === fromMs);
  return {
    ...kept,
    name,
    isNamedByPlayer,
    melody: melodyOf(union(stretchesOf(kept.melody), stretchesOf(other.melody))),
    formerIds: ids.slice(1),
    apartFrom: union(kept.apartFrom, other.apartFrom).filter(id => !ids.includes(id)),
    pins: [...kept.pins, ...other.pins.filter(isNewPin)],
  };
}

export function joinPieces(repertoire: Repertoire, keptId: string, otherId: string): Repertoire {
  const [kept, other] = [findPiece(repertoire, keptId), findPiece(repertoire, otherId)];
  return !kept || !other || kept === other
    ? repertoire
    : repertoire
        .filter(piece => piece !== other)
        .map(piece => (piece === kept ? joined(kept, other) : piece));
}
