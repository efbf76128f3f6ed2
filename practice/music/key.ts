import {range} from 'd3-array';
import * as v from 'valibot';

const MODES = ['major', 'minor'] as const;
const MOST_ACCIDENTALS = 6;

export const keySchema = v.object({
  /** The number of sharps, or below zero of flats. */
  signature: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(-MOST_ACCIDENTALS),
    v.maxValue(MOST_ACCIDENTALS),
  ),
  mode: v.picklist(MODES),
});

export type Key = v.InferOutput<typeof keySchema>;

/** A note's letter and accidental, as its place on the line of fifths: F −1, C 0, G 1, F♯ 6. */
export type Spelled = number;

/** Majors and then minors, each from six flats to six sharps. */
export const KEYS: readonly Key[] = MODES.flatMap(mode =>
  range(-MOST_ACCIDENTALS, MOST_ACCIDENTALS + 1).map(signature => ({signature, mode})),
);

export const isSameKey = (a: Key | null, b: Key | null): boolean =>
  a?.signature === b?.signature && a?.mode === b?.mode;

export const tonicOf = ({signature, mode}: Key): Spelled => signature + (mode === 'minor' ? 3 : 0);

/** The name of this pitch among the twelve that begin at `flattest`. */
export const spellFrom = (midi: number, flattest: Spelled): Spelled =>
  flattest + ((((7 * midi - flattest) % 12) + 12) % 12);

/** Twelve names from here hold the scale and its usual accidentals: E♭ to G♯ in C, B♭ to D♯ in A minor. */
const FLATTEST_FROM_SIGNATURE = {major: -3, minor: -2};
const C_FLAT = -7;
const B_SHARP = 12;

/** As the key writes it, except that a double sharp or flat takes its plainer name. */
export function spell(midi: number, {signature, mode}: Key): Spelled {
  const spelled = spellFrom(midi, signature + FLATTEST_FROM_SIGNATURE[mode]);
  return spelled > B_SHARP ? spelled - 12 : spelled < C_FLAT ? spelled + 12 : spelled;
}

/** In semitones above the tonic, from 0 to 11. */
export const degreeOf = (midi: number, key: Key): number => (midi - 7 * tonicOf(key) + 120) % 12;

/** A minor key has both its sixths and both its sevenths. */
const DEGREES = {major: [0, 2, 4, 5, 7, 9, 11], minor: [0, 2, 3, 5, 7, 8, 9, 10, 11]};

export const isInKey = (midi: number, key: Key): boolean =>
  DEGREES[key.mode].includes(degreeOf(midi, key));

/** The letter, from C 0 to B 6. */
export const stepOf = (spelled: Spelled): number => (((4 * spelled) % 7) + 7) % 7;

/** 1 for a sharp, −1 for a flat and 0 for a natural. */
export const alterationOf = (spelled: Spelled): number => Math.floor((spelled + 1) / 7);

export const isSpellingOf = (midi: number, spelled: Spelled): boolean =>
  spelled >= C_FLAT && spelled <= B_SHARP && spellFrom(midi, spelled) === spelled;
