import {bisector} from 'd3-array';
import {isOpenString} from '../music/fingerboard';
import type {Steps} from '../steps';
import type {SessionLine} from '../tries/SessionLine';
import {cutSpan, overlapOf, sizeOf, type Span} from '../tries/spans';
import {exercisesOf, isClear, type Exercise} from './exercises';
import type {Quote} from './quotes';
import {findPiece, newPiece, type KnownPiece, type Repertoire} from './repertoire';

/** A stretch with no breath in it, all of which is of one piece. */
export interface Segment extends Span {
  /** The piece that it is beyond doubt: a scale, an arpeggio, or the player's choice. */
  piece: KnownPiece | null;
}

/** Alignments end a few steps before or after the place where two pieces meet. */
const SEAM_STEPS = 8;
/** Twinkle begins on open strings too, but not for so long. */
const LEAST_TUNING_MS = 5000;

const byEnd = bisector((quote: Quote) => quote.own.to);

/**
 * A run belongs to a piece if the piece goes on from it, if the player split it from the scale, or
 * if it is not quite a scale and is found in a piece that is being practised.
 */
const isPartOfPiece = (exercise: Exercise, quote: Quote, practised: Set<KnownPiece | null>) =>
  quote.piece !== null &&
  2 * overlapOf(quote.own, exercise) > sizeOf(exercise) &&
  ((quote.isSure && sizeOf(quote.own) > sizeOf(exercise) + SEAM_STEPS) ||
    quote.piece.apartFrom.includes(exercise.id) ||
    (!isClear(exercise) &&
      sizeOf(quote.own) >= sizeOf(exercise) - 2 &&
      practised.has(quote.piece)));

/** Open strings alone, from rest to rest or for a long time. */
function tuningsOf(line: SessionLine): Span[] {
  const {midis, restsMs, length} = line;
  const isEdge = (step: number) =>
    restsMs[step] > 0 || isOpenString(midis[step]) !== isOpenString(midis[step - 1]);
  return cutSpan({from: 0, to: length}, isEdge).filter(span => {
    if (!isOpenString(midis[span.from])) {
      return false;
    }
    const {fromMs, toMs} = line.timesOf(span);
    const isAlone = restsMs[span.from] > 0 && restsMs[span.to] !== 0;
    return line.noteOf(span.from).isTuning && (isAlone || toMs - fromMs >= LEAST_TUNING_MS);
  });
}

/** Where one known piece runs into another with no breath. */
function seamsOf({opensPhrase}: SessionLine, quotes: readonly Quote[]): number[] {
  const sure = quotes.filter(quote => quote.isSure && quote.piece);
  return sure.flatMap(({own, piece}, index) => {
    const before = sure[index - 1];
    const hasBreath = () =>
      opensPhrase.slice(before.own.to - SEAM_STEPS, own.from + SEAM_STEPS).includes(true);
    return before && before.piece !== piece && !hasBreath() ? [own.from] : [];
  });
}

/** Cuts a session at its breaths, and leaves out the tuning. */
export function* segmentsOf(
  line: SessionLine,
  quotes: readonly Quote[],
  repertoire: Repertoire,
  sessionId: string,
): Steps<{segments: Segment[]; exercises: Exercise[]}> {
  const owners = new Array<KnownPiece | 'tuning' | null>(line.length).fill(null);
  tuningsOf(line).forEach(({from, to}) => owners.fill('tuning', from, to));
  const practised = new Set(quotes.filter(quote => quote.isSure).map(quote => quote.piece));
  const exercises: Exercise[] = [];
  const met = new Map<string, KnownPiece>();
  for (const exercise of yield* exercisesOf(line)) {
    const {id, kind, key, from, to} = exercise;
    const near = quotes.slice(byEnd.right(quotes, from), byEnd.left(quotes, to) + 1);
    if (!near.some(quote => isPartOfPiece(exercise, quote, practised))) {
      const piece = findPiece(repertoire, id) ?? met.get(id) ?? newPiece({id, kind, key});
      met.set(id, piece);
      owners.fill(piece, from, to);
      exercises.push(exercise);
    }
    yield;
  }
  for (const piece of repertoire.filter(({pins}) => pins.length > 0)) {
    for (const pin of piece.pins.filter(one => one.sessionId === sessionId)) {
      const {from, to} = line.stepsBetween(pin.fromMs, pin.toMs);
      owners.fill(piece, from, to);
    }
  }
  yield;
  const seams = new Set(seamsOf(line, quotes));
  const isCut = (step: number) =>
    line.opensPhrase[step] || owners[step] !== owners[step - 1] || seams.has(step);
  const segments = cutSpan({from: 0, to: line.length}, isCut).flatMap(({from, to}) => {
    const piece = owners[from];
    return piece === 'tuning' ? [] : [{from, to, piece}];
  });
  return {segments, exercises};
}
