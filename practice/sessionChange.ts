import {mean, pairs} from 'd3-array';
import {sumTotals} from './noteTotals';
import {cachedLabelKey} from './pieces';
import {sessionAccuracy, type Session} from './session';
import {CHANCE_LEVEL, chanceOfEstimate, TOTALS_DEPENDENCE} from './significance';

interface SessionChange {
  previous: Session;
  /** `otherA4`: the two were measured from different pitches, so neither is called better. */
  verdict: 'better' | 'worse' | 'unclear' | 'otherA4';
  /** Accuracies at different tolerances can't be compared; mean absolute cents can. */
  measure: 'accuracy' | 'cents';
}

/** The share by which a player's mean error differs from day to day, at the least. */
const LEAST_DAILY_VARIATION = 0.06;
/** The player's own variation is read from so many earlier sessions, and from no fewer than 4. */
const REMEMBERED_SESSIONS = 12;
const LEAST_REMEMBERED = 4;
/** Keeps a perfect test tone from making any other session infinitely worse. */
const MEASURING_ERROR_CENTS = 1;

/** The log of the mean absolute cents, with its squared error from the number of notes. */
function levelOf({noteTotals}: Session) {
  const {count, sumAbsCents, sumSquaredCents} = sumTotals(noteTotals);
  const meanCents = sumAbsCents / count;
  const variance = Math.max(0, sumSquaredCents / count - meanCents ** 2);
  const cents = Math.max(MEASURING_ERROR_CENTS, meanCents);
  return {log: Math.log(cents), squaredError: variance / Math.max(1, count - 1) / cents ** 2};
}

/** The variance that the day adds to a level: what the number of notes leaves unexplained. */
function dailyVariance(earlier: readonly Session[]): number {
  const excesses = pairs(
    earlier.map(levelOf),
    (a, b) => ((a.log - b.log) ** 2 - a.squaredError - b.squaredError) / 2,
  );
  const own = earlier.length >= LEAST_REMEMBERED ? (mean(excesses) ?? 0) : 0;
  return Math.max(LEAST_DAILY_VARIATION ** 2, own);
}

/** The last sessions with the same label before this one, newest first. */
function earlierOfPiece(session: Session, sessions: readonly Session[]): Session[] {
  const keyOf = cachedLabelKey();
  const key = keyOf(session.label);
  const earlier: Session[] = [];
  let index = sessions.findIndex(({id}) => id === session.id);
  while (key !== '' && --index >= 0 && earlier.length < REMEMBERED_SESSIONS) {
    if (keyOf(sessions[index].label) === key) {
      earlier.push(sessions[index]);
    }
  }
  return earlier;
}

/** Takes the history oldest first. Null without a label, or with no earlier session under it. */
export function changeSinceLast(
  session: Session,
  sessions: readonly Session[],
): SessionChange | null {
  const earlier = earlierOfPiece(session, sessions);
  if (earlier.length === 0) {
    return null;
  }
  const [previous] = earlier;
  const measure = previous.toleranceCents === session.toleranceCents ? 'accuracy' : 'cents';
  if (previous.a4Hz !== session.a4Hz) {
    return {previous, measure, verdict: 'otherA4'};
  }

  const [before, now] = [previous, session].map(levelOf);
  const gain = before.log - now.log;
  const error = Math.sqrt(
    TOTALS_DEPENDENCE * (before.squaredError + now.squaredError) + 2 * dailyVariance(earlier),
  );
  const freedom = Math.min(previous.noteCount, session.noteCount) - 1;
  const figureAgrees =
    measure === 'cents' || gain * (sessionAccuracy(session) - sessionAccuracy(previous)) > 0;
  if (!figureAgrees || chanceOfEstimate(gain, error, freedom) >= CHANCE_LEVEL) {
    return {previous, measure, verdict: 'unclear'};
  }
  return {previous, measure, verdict: gain > 0 ? 'better' : 'worse'};
}
