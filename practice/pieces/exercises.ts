// Finds scales and arpeggios: playing that walks from tonic to tonic, one degree at a time.
import {greatest, least} from 'd3-array';
import {degreeOf, KEYS, type Key} from '../music/key';
import type {Steps} from '../steps';
import type {Line} from '../tries/melodicLine';
import {cutSpan, sizeOf, type Span} from '../tries/spans';
import type {Piece} from './piece';

/** A scale or an arpeggio, played once: one way, or there and back. */
export interface Exercise extends Span, Pick<Piece, 'id' | 'kind' | 'key'> {
  tonic: number;
  /** It has few slips. */
  isClear: boolean;
  /** It begins, turns and ends on the tonic. */
  isComplete: boolean;
}

/** `degrees` has the degree of each semitone from the tonic up, or a dot if it has none. */
function patternOf(kind: Piece['kind'], mode: Key['mode'] | null, degrees: string) {
  const ofSemitone = Array.from(degrees, digit => parseInt(digit, 12));
  return {
    kind,
    mode,
    ofSemitone,
    degreesPerOctave: 1 + Math.max(...ofSemitone.filter(Number.isFinite)),
  };
}
type Pattern = ReturnType<typeof patternOf>;

/** The first of those that fit equally well is taken. A minor scale may be of any of its three forms. */
const PATTERNS = [
  patternOf('scale', 'major', '0.1.23.4.5.6'),
  patternOf('scale', 'minor', '0.12.3.45566'),
  patternOf('arpeggio', 'major', '0...1..2....'),
  patternOf('arpeggio', 'minor', '0..1...2....'),
  patternOf('scale', null, '0123456789ab'),
];

/** An octave with a note lost at one end. */
const LEAST_SEMITONES = 10;
const LEAST_STEPS = 7;
const LEAST_STEPS_A_TURN = 4;
/** Four chromatic octaves, there and back, with stumbles. */
const MOST_STEPS = 128;
/** An arpeggio leaps a fourth, or a sixth if a note is lost. */
const WIDEST_SEMITONES = {clean: 5, withLoss: 9};
const FIT = {poor: 0.65, clear: 0.8};
/** An end that is not on the tonic costs as much as so many wrong moves. */
const LOOSE_END_MOVES = 2;
/** One octave of a scale, or two of an arpeggio, there and back. */
const WHOLE_STEPS = 13;

/** The share of the moves that go on to the next degree. A degree that is left out costs half a move. */
function fitOf(
  midis: number[],
  tonic: number,
  {ofSemitone, degreesPerOctave, mode}: Pattern,
): number {
  const degreeAt = (midi: number) =>
    degreesPerOctave * Math.floor((midi - tonic) / 12) + ofSemitone[(midi - tonic) % 12];
  const ends = [Math.min(...midis), Math.max(...midis)];
  let points = 0;
  for (let at = 1; at < midis.length; at++) {
    const [from, to] = [midis[at - 1], midis[at]];
    const turnsEarly = (to - from) * (from - midis[at - 2]) < 0 && !ends.includes(from);
    // No form of the minor has its raised sixth beside its lowered seventh.
    const isDorian =
      mode === 'minor' && (Math.min(from, to) - tonic) % 12 === 9 && Math.abs(to - from) === 1;
    const degrees = Math.abs(degreeAt(to) - degreeAt(from));
    points += turnsEarly || isDorian ? 0 : degrees <= 1 ? 1 : degrees === 2 ? 0.5 : 0;
  }
  for (const degree of ends.map(degreeAt)) {
    points -= Math.abs(degree - degreesPerOctave * Math.round(degree / degreesPerOctave)) / 2 || 0;
  }
  return points / (midis.length - 1);
}

function exerciseIn(line: Line, {from, to}: Span): Exercise | undefined {
  // With no breath between two rounds, the bottom note belongs to both.
  const midis =
    to - from > MOST_STEPS ? [] : line.midis.slice(line.opensPhrase[from] ? from : from - 1, to);
  const [low, high] = [Math.min(...midis), Math.max(...midis)];
  const turns = midis.filter((midi, at) => (midi - midis[at - 1]) * (midis[at + 1] - midi) < 0);
  if (
    midis.length < Math.max(LEAST_STEPS, LEAST_STEPS_A_TURN * turns.length) ||
    high - low < LEAST_SEMITONES
  ) {
    return undefined;
  }
  const fits = PATTERNS.flatMap(pattern =>
    Array.from(new Set([low % 12, high % 12]), tonic => ({
      pattern,
      tonic,
      fit: fitOf(midis, tonic, pattern),
    })),
  );
  const {pattern, tonic, fit} = greatest(fits, (a, b) => a.fit - b.fit) ?? fits[0];
  if (fit < FIT.poor) {
    return undefined;
  }
  const {kind, mode} = pattern;
  const spellings = KEYS.filter(one => one.mode === mode && degreeOf(tonic, one) === 0);
  const key =
    least(
      spellings,
      (a, b) => Math.abs(a.signature) - Math.abs(b.signature) || b.signature - a.signature,
    ) ?? null;
  const id = key ? `${kind}:${key.signature}:${mode}` : 'scale:chromatic';
  // A run in a study may lie between two tonics by chance, but seldom begins and ends on them.
  const looseEnds = [midis[0], midis[midis.length - 1]].filter(midi => midi % 12 !== tonic).length;
  const isClear = fit - (LOOSE_END_MOVES * looseEnds) / midis.length >= FIT.clear;
  return {
    id,
    kind,
    key,
    tonic,
    from,
    to,
    isClear,
    isComplete: looseEnds === 0 && (high - low) % 12 === 0,
  };
}

/** Cuts a phrase where it is back at the bottom, and at a breath after which it starts elsewhere. */
function roundsOf({midis, opensPhrase, restsMs}: Line, phrase: Span): Span[] {
  let first = midis[phrase.from];
  let [low, high] = [first, first];
  return cutSpan(phrase, step => {
    const last = midis[step - 1];
    const move = midis[step] - last;
    low = last < low ? last : low;
    high = last > high ? last : high;
    const isWide = high - low >= LEAST_SEMITONES;
    const isAtBottom =
      isWide && last <= low + 2 && (move >= 0 || (opensPhrase[step] && last === first));
    const widest = WIDEST_SEMITONES[isWide && last === high && move < 0 ? 'clean' : 'withLoss'];
    const leavesTop = isWide && last === high && last - midis[step - 2] <= 2 && Math.abs(move) > 2;
    const isCut =
      isAtBottom ||
      (leavesTop && restsMs[step] > 0) ||
      (opensPhrase[step] && Math.abs(move) > widest);
    if (isCut) {
      first = low = high = opensPhrase[step] ? midis[step] : last;
    }
    return isCut;
  });
}

/**
 * Music is full of runs. Exercises fill their phrase, or are whole and begin or end it, with a
 * breath before the rest.
 */
function standAlone({opensPhrase}: Line, series: Exercise[], phrase: Span): boolean {
  const [{from}, {to}] = [series[0], series[series.length - 1]];
  const [begins, ends] = [
    from === phrase.from,
    to >= phrase.to - Math.min(2, (to - from) / LEAST_STEPS / 2),
  ];
  const isWhole = series.some(exercise => exercise.isClear && sizeOf(exercise) >= WHOLE_STEPS);
  return (begins && ends) || (isWhole && (begins ? opensPhrase[to] : ends && opensPhrase[from]));
}

/** The scales and arpeggios in these spans of a line, in order. */
export function* exercisesIn(line: Line, spans: readonly Span[]): Steps<Exercise[]> {
  const found: Exercise[][] = [];
  for (const phrase of line.phrasesIn(spans)) {
    const allSeries: Exercise[][] = [];
    let last: Exercise | undefined;
    for (const round of roundsOf(line, phrase)) {
      const exercise = exerciseIn(line, round);
      // Runs that go on in a new key with no breath are a study.
      if (exercise && last && (line.opensPhrase[round.from] || exercise.tonic === last.tonic)) {
        allSeries[allSeries.length - 1].push(exercise);
      } else if (exercise) {
        allSeries.push([exercise]);
      }
      last = exercise;
      yield;
    }
    found.push(...allSeries.filter(series => standAlone(line, series, phrase)));
  }
  return found.flat();
}
