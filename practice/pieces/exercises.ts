import {greatest, least, range, sum} from 'd3-array';
import {degreeOf, KEYS, type Key} from '../music/key';
import type {Steps} from '../steps';
import type {Line} from '../tries/melodicLine';
import {sizeOf, type Span} from '../tries/spans';
import {legsOf, LONGEST_HALT_MS, type Leg} from './legs';
import type {Piece} from './piece';

/** A scale or an arpeggio, played once: one way, or there and back. */
export interface Exercise extends Span, Pick<Piece, 'id' | 'kind' | 'key'> {
  /** Of the notes played and the notes wanted, the share that are both. */
  fit: number;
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
const LEAST_FIT = 0.83;
/** One octave may lack a note, and a longer exercise may have a few slips. */
const CLEAR_FIT = {short: 0.92, long: 0.87};
const LONG_STEPS = 24;
/** A false start, or a turn at the end. */
const MOST_LOOSE_STEPS = 2;
/** One octave of a scale, or two of an arpeggio, there and back. */
const WHOLE_STEPS = 13;

/** Whether it could hardly be a few bars of other music. */
export const isClear = (exercise: Exercise): boolean =>
  exercise.fit >= CLEAR_FIT[sizeOf(exercise) < LONG_STEPS ? 'short' : 'long'];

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
  return {id, kind, key: key ?? null, from: legs[0].from, to: legs[legs.length - 1].to, fit: share};
}

/** The nearest breath or end of the line, at most a few steps from `step` in that direction. */
function breathNear(line: Line, step: number, direction: 1 | -1): number | undefined {
  const near = range(MOST_LOOSE_STEPS + 1).map(loose => step + direction * loose);
  return near.find(at => isBreak(line, at)) ?? near.find(at => line.opensPhrase[at]);
}

const isBreak = (line: Line, step: number) =>
  step === line.length || line.restsMs[step] > LONGEST_HALT_MS;

const tonicClassOf = (exercise?: Exercise) => exercise?.key && degreeOf(0, exercise.key);

/** The exercises that follow each other from a breath on, up to the last that ends at one. */
function* runFrom(line: Line, legs: Leg[], first: number, start: number): Steps<Exercise[]> {
  const run: Exercise[] = [];
  let endedCount = 0;
  for (let at = first, from = start; legs[at]?.from <= from + MOST_LOOSE_STEPS; at++) {
    const [leg, next] = [legs[at], legs[at + 1]];
    const comesBack = next?.from <= leg.to + MOST_LOOSE_STEPS && next.isRising !== leg.isRising;
    const pair = comesBack ? exerciseOf([leg, next]) : undefined;
    const exercise = pair ?? exerciseOf([leg]);
    yield;
    const isSequence =
      !line.opensPhrase[from] && tonicClassOf(exercise) !== tonicClassOf(run[run.length - 1]);
    if (!exercise || isSequence) {
      break;
    }
    at += pair ? 1 : 0;
    const end = breathNear(line, exercise.to, 1);
    const to = Math.max(from, end ?? exercise.to);
    const looseShare = Math.max(0, 1 - sizeOf(exercise) / (to - from));
    run.push({...exercise, from, to, fit: exercise.fit - looseShare / 2});
    from = to;
    endedCount = end === undefined ? endedCount : run.length;
    if (isBreak(line, from)) {
      break;
    }
  }
  return run.slice(0, endedCount);
}

/** Music is full of runs. An exercise stands between two breaks, or is whole and begins or ends at one. */
function standsAlone(line: Line, run: Exercise[]): boolean {
  const [{from}, {to}] = [run[0], run[run.length - 1]];
  const breakCount = Number(isBreak(line, from)) + Number(isBreak(line, to));
  const isWhole = run.some(exercise => isClear(exercise) && sizeOf(exercise) >= WHOLE_STEPS);
  return to - from >= LEAST_STEPS && breakCount >= (isWhole ? 1 : 2);
}

/** The scales and arpeggios of a line, in order. */
export function* exercisesOf(line: Line): Steps<Exercise[]> {
  const legs = yield* legsOf(line, LEAST_LEG_SEMITONES);
  const found: Exercise[] = [];
  for (let at = 0, floor = 0; at < legs.length; at++) {
    const start = legs[at].to > floor ? breathNear(line, legs[at].from, -1) : undefined;
    const run = start === undefined ? [] : yield* runFrom(line, legs, at, Math.max(floor, start));
    if (run.length > 0 && standsAlone(line, run)) {
      found.push(...run);
      floor = run[run.length - 1].to;
    }
  }
  // A poor try counts beside a clear one.
  const clearIds = new Set(found.filter(isClear).map(({id}) => id));
  return found.filter(({id}) => clearIds.has(id));
}
