import {greatest, least, sum} from 'd3-array';
import {degreeOf, KEYS, type Key} from '../music/key';
import type {Steps} from '../steps';
import type {Line} from '../tries/melodicLine';
import {sizeOf, type Span} from '../tries/spans';
import {legsOf, type Leg} from './legs';
import type {Piece} from './piece';

/** A scale or an arpeggio, played once or several times on end. */
export interface Exercise extends Span, Pick<Piece, 'id' | 'kind' | 'key'> {
  tries: number;
}

interface Pattern {
  kind: Piece['kind'];
  mode: Key['mode'] | null;
  /** In semitones above the tonic. The way up and the way down may take different forms. */
  forms: number[][];
}

/** The first of those that fit equally well is taken. */
const PATTERNS: Pattern[] = [
  {kind: 'scale', mode: 'major', forms: [[0, 2, 4, 5, 7, 9, 11]]},
  {
    kind: 'scale',
    mode: 'minor',
    forms: [
      [0, 2, 3, 5, 7, 8, 10],
      [0, 2, 3, 5, 7, 8, 11],
      [0, 2, 3, 5, 7, 9, 11],
    ],
  },
  {kind: 'arpeggio', mode: 'major', forms: [[0, 4, 7]]},
  {kind: 'arpeggio', mode: 'minor', forms: [[0, 3, 7]]},
  {kind: 'scale', mode: null, forms: [[0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]]},
];

/** An octave with a note lost at one end. */
const LEAST_LEG_SEMITONES = 8;
const LEAST_STEPS = 7;
/** Of the notes played and the notes wanted, so many are both. */
const LEAST_FIT = 0.8;
/** A false start, or a turn at the end. */
const MOST_LOOSE_STEPS = 2;
/** Two octaves up and down. So long a scale needs a breath on one side only. */
const PLAIN_STEPS = 26;

/** How many notes of the form, from tonic to tonic, the leg wants and how many of them it has. */
function countIn({midis, low, high}: Leg, tonic: number, form: number[]) {
  const bottom = tonic + 12 * Math.round((low - tonic) / 12);
  const octaves = Math.max(1, Math.round((high - bottom) / 12));
  let found = 0;
  for (let midi = bottom; midi <= bottom + 12 * octaves; midi++) {
    found += midis.has(midi) && form.includes((midi - bottom) % 12) ? 1 : 0;
  }
  return {found, wanted: octaves * form.length + 1};
}

/** The pattern and tonic that fit these legs best, by Dice's coefficient. */
function bestFitOf(legs: Leg[]) {
  const tonics = new Set(legs.flatMap(({low, high}) => [low % 12, high % 12]));
  const fits = PATTERNS.flatMap(pattern =>
    Array.from(tonics, tonic => {
      const shareOf = (leg: Leg) =>
        Math.max(
          ...pattern.forms.map(form => {
            const {found, wanted} = countIn(leg, tonic, form);
            // A note that was gone back to counts as half a stray one.
            return (2 * found) / (wanted + (leg.midis.size + sizeOf(leg)) / 2);
          }),
        );
      return {pattern, tonic, share: sum(legs, shareOf) / legs.length};
    }),
  );
  return greatest(fits, (fit: (typeof fits)[number]) => fit.share) ?? fits[0];
}

function exerciseOf(legs: Leg[]): Exercise | undefined {
  const {pattern, tonic, share} = bestFitOf(legs);
  if (share < LEAST_FIT) {
    return undefined;
  }
  const {kind, mode} = pattern;
  // Of two spellings, the one with sharps.
  const key = least(
    KEYS.filter(one => one.mode === mode && degreeOf(tonic, one) === 0),
    (one: Key) => -one.signature,
  );
  const id = key ? `${kind}:${key.signature}:${mode}` : 'scale:chromatic';
  return {id, kind, key: key ?? null, from: legs[0].from, to: legs[legs.length - 1].to, tries: 1};
}

/** The nearest breath or end of the line, at most a few steps from `step` in that direction. */
function breathNear(line: Line, step: number, direction: 1 | -1): number | undefined {
  for (let loose = 0; loose <= MOST_LOOSE_STEPS; loose++) {
    const at = step + direction * loose;
    if (at === line.length || line.opensPhrase[at]) {
      return at;
    }
  }
  return undefined;
}

/** The exercises in a chain of long legs. Music is full of runs, so they must stand between breaths. */
function* exercisesIn(line: Line, chain: Leg[]): Steps<Exercise[]> {
  const found: Exercise[] = [];
  let run: Exercise[] = [];
  for (let at = 0; at < chain.length; at++) {
    const from = run[run.length - 1]?.to ?? breathNear(line, chain[at].from, -1);
    if (from === undefined) {
      continue;
    }
    yield;
    const [leg, next] = [chain[at], chain[at + 1]];
    const comesBack = next && next.isRising !== leg.isRising;
    const pair = comesBack ? exerciseOf([leg, next]) : undefined;
    const exercise = pair ?? exerciseOf([leg]);
    if (!exercise) {
      run = [];
      continue;
    }
    at += pair ? 1 : 0;
    const end = breathNear(line, exercise.to, 1);
    const floor = found[found.length - 1]?.to ?? 0;
    run.push({...exercise, from: Math.max(from, floor), to: end ?? exercise.to});
    const isPlain = exercise.kind === 'scale' && exercise.key && sizeOf(exercise) >= PLAIN_STEPS;
    if (isPlain || (end !== undefined && exercise.to - run[0].from >= LEAST_STEPS)) {
      found.push(...run.filter(one => one.from >= floor));
    }
    run = end === undefined ? run.slice(isPlain ? -1 : 0) : [];
  }
  return found;
}

/** The scales and arpeggios of a line, in order. */
export function* exercisesOf(line: Line): Steps<Exercise[]> {
  const chains: Leg[][] = [];
  let end = -Infinity;
  for (const leg of yield* legsOf(line, LEAST_LEG_SEMITONES)) {
    if (leg.from > end + MOST_LOOSE_STEPS) {
      chains.push([]);
    }
    chains[chains.length - 1].push(leg);
    end = leg.to;
  }
  const found: Exercise[] = [];
  for (const chain of chains) {
    found.push(...(yield* exercisesIn(line, chain)));
  }
  return found;
}
