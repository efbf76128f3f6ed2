import {meanCents, NO_TOTALS, spreadCents, type Totals} from '../statistics/noteTotals';
import type {Subject} from '../analysis/digest';
import {verdictOfNote} from '../report/sessionFigures';
import {pValueOf, TOTALS_DEPENDENCE} from '../statistics/significance';
import type {Attempt} from './attempts';
import {changeOf, type Change} from './change';
import {comparableOf} from './likeWithLike';
import {pointsOf, type Dated, type TrendPoint} from './points';
import type {MeantMeasure} from './series';
import {verdictOf, type Verdict, type VerdictKind} from './verdict';
import {LEAN} from './centsMeasures';

/** What became of a lean, from the best news to the worst. */
export const OUTCOMES = ['fixed', 'better', 'persists', 'worse', 'new'] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** A lean of this share of the tolerance already puts many tries out of tune. */
const NOTICEABLE_SHARE = 0.7;

const LEAN_CHANCE = 0.005;

/** A widely scattered note can be out to one side twice by chance. */
function leansClearly(totals: Totals, side: number): boolean {
  const cents = meanCents(totals);
  const error = spreadCents(totals) * Math.sqrt(TOTALS_DEPENDENCE / totals.count);
  return cents * side > 0 && pValueOf(cents, error, totals.count - 1) < LEAN_CHANCE;
}

/** A level rests on so many attempts at the least. */
const LEVEL_ATTEMPTS = 3;

/** Every outcome begins or ends with a noticeable lean. Most notes never have one. */
function everLeans(attempts: readonly Attempt[], toleranceCents: number): boolean {
  let [sumCents, count] = [0, 0];
  return attempts.some(({totals}, place) => {
    const dropped = attempts[place - LEVEL_ATTEMPTS]?.totals ?? NO_TOTALS;
    sumCents += totals.sumCents - dropped.sumCents;
    count += totals.count - dropped.count;
    return Math.abs(sumCents) >= NOTICEABLE_SHARE * toleranceCents * count;
  });
}

function outcomeOf({moves, averages, whole}: Change, toleranceCents: number): Outcome | null {
  const [before, now] = averages.slice(-2).map(average => average.totals);
  const [from, to] = [meanCents(before), meanCents(now)];
  const [wasOut, isOut] = [from, to].map(cents => Math.abs(cents) > toleranceCents);
  const stayedOut = wasOut && isOut && from * to > 0;
  if (moves.length === 0 || Math.abs(to - from) < LEAN.leastChange) {
    return stayedOut && leansClearly(whole.totals, to) ? 'persists' : null;
  }
  if (stayedOut) {
    return Math.abs(to) < Math.abs(from) ? 'better' : 'worse';
  }
  if (isOut) {
    return 'new';
  }
  if (wasOut && verdictOfNote(now, toleranceCents) === 'inTune') {
    return 'fixed';
  }
  const wasNoticeable = Math.abs(from) >= NOTICEABLE_SHARE * toleranceCents;
  return wasNoticeable && Math.abs(from) - Math.abs(to) >= LEAN.leastChange ? 'better' : null;
}

export interface SubjectVerdict extends Verdict<VerdictKind | Outcome> {
  /** What its averages are quoted and drawn in. */
  measure: MeantMeasure;
}

/** What became of a note's, a finger's or a leap's lean. Null if it never had one. */
export function leanVerdictOf(
  comparable: readonly TrendPoint[],
  toleranceCents: number,
): Verdict<Outcome> | null {
  const change = changeOf(comparable, LEAN, attempts => everLeans(attempts, toleranceCents));
  const kind = change && outcomeOf(change, toleranceCents);
  return (
    kind && {
      kind,
      averages: change.averages.slice(-2),
      points: change.points,
      pieceLabel: change.pieceLabel,
    }
  );
}

/** Its lean, if that is a story. Otherwise, whether it is getting closer. */
export function verdictOfSubject(
  dated: readonly Dated[],
  subject: Subject,
  toleranceCents: number,
): SubjectVerdict {
  const all = () => pointsOf(dated, [subject])[0];
  const [current] = pointsOf(comparableOf(dated).points, [subject]);
  // A note of a piece that was put aside still has its story.
  const points = current.length > 0 ? current : comparableOf(all()).points;
  const lean = leanVerdictOf(points, toleranceCents);
  if (lean) {
    return {...lean, measure: 'lean'};
  }
  const verdict = verdictOf(points);
  return verdict.kind === 'tooEarly'
    ? {...verdict, points: all(), measure: 'lean'}
    : {...verdict, measure: 'distance'};
}
