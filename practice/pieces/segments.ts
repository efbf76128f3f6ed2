import {bisector} from 'd3-array';
import {isOpenString} from '../music/fingerboard';
import type {Steps} from '../steps';
import type {SessionLine} from '../tries/SessionLine';
import {cutSpan, overlapOf, sizeOf, type Span} from '../tries/spans';
import {exercisesIn, type Exercise} from './exercises';
import type {Quote} from './quotes';
import {findPiece, newPiece, type KnownPiece, type Repertoire} from './repertoire';

/** A stretch with no breath in it, all of which is of one piece. */
export interface Segment extends Span {
  /** The piece that it is beyond doubt: a scale, an arpeggio, or the player's choice. */
  piece: KnownPiece | null;
}

/** Alignments end a few steps before or after the place where two pieces meet. */
const SEAM_STEPS = 8;
/** Open strings for this long are tuning. A tune like "Twinkle" leaves them sooner. */
const LEAST_TUNING_MS = 5000;

const byEnd = bisector((quote: Quote) => quote.own.to);

/** Those of the runs that are played as exercises, and not as a few bars of a piece. */
function* trueExercises(
  runs: Exercise[],
  quotes: readonly Quote[],
  repertoire: Repertoire,
): Steps<Exercise[]> {
  const practised = new Set(quotes.filter(quote => quote.isSure).map(quote => quote.piece));
  const provenIds = new Set<string>();
  const exercises: Exercise[] = [];
  for (const run of runs) {
    const holders = quotes
      .slice(byEnd.right(quotes, run.from), byEnd.left(quotes, run.to) + 1)
      .filter(({own, piece}) => piece && 2 * overlapOf(own, run) > sizeOf(run));
    const goesOn = holders.some(
      ({own, isSure}) => isSure && sizeOf(own) > sizeOf(run) + SEAM_STEPS,
    );
    const wasSplitOff = holders.some(({piece}) => piece?.apartFrom.includes(run.id));
    const mayBeDrill = holders.some(({piece}) => practised.has(piece));
    if (!goesOn && !wasSplitOff && (run.isClear || !mayBeDrill)) {
      exercises.push(run);
      if (run.isClear && (run.isComplete || !mayBeDrill || findPiece(repertoire, run.id))) {
        provenIds.add(run.id);
      }
    }
    yield;
  }
  // A poor try counts only if the session has a good one of the same exercise.
  return exercises.filter(({id}) => provenIds.has(id));
}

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
  const betweenTunings = cutSpan(
    {from: 0, to: line.length},
    step => owners[step] !== owners[step - 1],
  );
  const runs = yield* exercisesIn(line, betweenTunings);
  const exercises = yield* trueExercises(runs, quotes, repertoire);
  const met = new Map<string, KnownPiece>();
  for (const {id, kind, key, from, to} of exercises) {
    const piece = findPiece(repertoire, id) ?? met.get(id) ?? newPiece({id, kind, key});
    met.set(id, piece);
    owners.fill(piece, from, to);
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
