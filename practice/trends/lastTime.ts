// Compares a session with the last time: each piece's mean error, and the faults named then.
import {mean, pairs} from 'd3-array';
import type {Subject} from '../analysis/digest';
import type {Figures} from '../analysis/figures';
import type {PlayedPiece} from '../pieces/piece';
import type {Session} from '../sessions/session';
import type {Totals} from '../statistics/noteTotals';
import {pValueOf, SIGNIFICANCE_LEVEL, TOTALS_DEPENDENCE} from '../statistics/significance';
import {DISTANCE, noteVarianceOf} from './course/measures';
import {followUp, type FollowUp} from './followUp';
import {isGoodNews} from './outcome';
import {isCounted} from './period';
import {overlap} from './subjects';

/** A year or more of practice. A piece last played before that counts as new. */
const SESSIONS_SEARCHED = 1000;

/** So many of the counted sessions before this one that pass a test, newest first. */
function earlierOf(
  session: Session,
  sessions: readonly Session[],
  most: number,
  isWanted: (other: Session) => unknown = () => true,
): Session[] {
  const earlier: Session[] = [];
  let index = sessions.length - 1;
  while (index >= 0 && sessions[index].id !== session.id) {
    index--;
  }
  const first = Math.max(0, index - SESSIONS_SEARCHED);
  while (--index >= first && earlier.length < most) {
    if (isWanted(sessions[index]) && isCounted(sessions[index])) {
      earlier.push(sessions[index]);
    }
  }
  return earlier;
}

// A plain loop: for a new piece it is asked of every session, and `find` is slow on Hermes.
function figuresIn({pieces}: Session, pieceId: string): Figures | undefined {
  for (let at = 0; pieces && at < pieces.length; at++) {
    if (pieces[at].pieceId === pieceId) {
      return pieces[at].figures;
    }
  }
}

/** The share by which a piece's mean error differs from one time to the next, at the least. */
const LEAST_VARIATION = 0.06;
/** The player's own variation is read from so many earlier times. */
const REMEMBERED = {least: 4, most: 12};
const LEAST_NOTES = 15;

/** A t-test of the last two times of one piece. Takes its figures newest first. */
function changeOf(times: readonly Figures[]): 'closer' | 'further' | 'unclear' {
  const origin = times[0].fromStrings && times[1].fromStrings ? 'fromStrings' : 'fromHand';
  const isEnough = (totals: Totals) => totals.count >= LEAST_NOTES;
  const all = times.flatMap(figures => figures[origin] ?? []);
  if (!all.slice(0, 2).every(isEnough)) {
    return 'unclear';
  }
  const noteVariance = noteVarianceOf(all.filter(isEnough), DISTANCE);
  const [now, ...earlier] = all.filter(isEnough).map(totals => ({
    value: DISTANCE.valueOf(totals, noteVariance / totals.count),
    variance: (TOTALS_DEPENDENCE * noteVariance) / totals.count,
  }));
  const excesses = pairs(
    earlier,
    (a, b) => ((a.value - b.value) ** 2 - a.variance - b.variance) / 2,
  );
  const ownVariance = earlier.length >= REMEMBERED.least ? (mean(excesses) ?? 0) : 0;
  const dayVariance = Math.max(LEAST_VARIATION ** 2, ownVariance);
  const move = now.value - earlier[0].value;
  const standardError = Math.sqrt(now.variance + earlier[0].variance + 2 * dayVariance);
  const isClear =
    pValueOf(move, standardError, all[0].count + all[1].count - 2) < SIGNIFICANCE_LEVEL;
  return !isClear ? 'unclear' : move < 0 ? 'closer' : 'further';
}

/** How a piece's stopped notes went beside its last time. Null for its first. Takes the history oldest first. */
export function besideLastTime(
  session: Session,
  {pieceId, figures}: PlayedPiece,
  sessions: readonly Session[],
): {last: Session; change: ReturnType<typeof changeOf>} | null {
  const earlier = earlierOf(session, sessions, REMEMBERED.most, other => figuresIn(other, pieceId));
  if (earlier.length === 0) {
    return null;
  }
  const alike = earlier.filter(other => other.temperament === session.temperament);
  const times = [figures, ...alike.flatMap(other => figuresIn(other, pieceId) ?? [])];
  return {
    last: earlier[0],
    change: isCounted(session) && alike[0] === earlier[0] ? changeOf(times) : 'unclear',
  };
}

/** The last time of each of a session's pieces, and the session before it. */
function lastTimesOf(session: Session, sessions: readonly Session[]): Session[] {
  const ofPieces = (session.pieces ?? []).flatMap(({pieceId}) =>
    earlierOf(session, sessions, 1, other => figuresIn(other, pieceId)),
  );
  return isCounted(session) ? [...new Set([...ofPieces, ...earlierOf(session, sessions, 1)])] : [];
}

export interface Gain extends FollowUp {
  subject: Subject;
  outcome: 'fixed' | 'better';
}

/** What was named last time and has clearly come closer. Takes the history oldest first. */
export function gainsSinceLastTime(session: Session, sessions: readonly Session[]): Gain[] {
  const seen: Subject[] = [];
  return lastTimesOf(session, sessions).flatMap(last =>
    (last.digest?.named ?? []).flatMap(subject => {
      const told =
        !seen.some(other => overlap(other, subject)) && followUp(subject, [last], session);
      seen.push(subject);
      return told && isGoodNews(told.outcome) ? {...told, subject, outcome: told.outcome} : [];
    }),
  );
}
