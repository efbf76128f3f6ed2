import {mean, pairs} from 'd3-array';
import {meanAbsCents, meanCents, type Totals} from '../statistics/noteTotals';
import {cachedLabelKey} from '../history/labels';
import type {Digest, Subject} from '../analysis';
import type {Session} from '../sessions/session';
import {verdictOfNote} from '../report/sessionFigures';
import {SIGNIFICANCE_LEVEL, pValueOf, TOTALS_DEPENDENCE} from '../statistics/significance';
import type {MeantMeasure} from './series';
import {subjectKey, totalsOfSubject} from './subjects';

interface Pair {
  before: Totals;
  now: Totals;
}

/** The fingered notes, each against its own day's tuning, so that a retuned violin is no progress. */
export interface FingerChange extends Pair {
  verdict: 'better' | 'worse' | 'unclear' | 'tooFew';
}

/** Something that the last Summary named, and that has clearly come closer. */
export interface Gain extends Pair {
  subject: Subject;
  outcome: 'fixed' | 'better';
  /** A fault that leant one way is quoted by its lean, and a scattered one by its distance. */
  measure: MeantMeasure;
}

export interface SessionChange {
  /** Null without a label, since the music may have been another. */
  fingers: FingerChange | null;
  gains: Gain[];
}

/** The share by which a player's mean error differs from day to day, at the least. */
const LEAST_DAILY_VARIATION = 0.06;
/** The player's own variation is read from so many earlier sessions, and from no fewer than 4. */
const REMEMBERED_SESSIONS = 12;
const LEAST_REMEMBERED = 4;
/** Keeps a perfect test tone from making any other session infinitely worse. */
const MEASURING_ERROR_CENTS = 1;
/** With fewer fingered notes nothing is compared, and with fewer tries no one note. */
const LEAST_NOTES = 15;
const LEAST_TRIES = 3;
/** About ten points of accuracy. Players see such a difference, and need to know why it isn't named. */
const PLAIN_TO_SEE = 0.2;
/** What was named was picked for being off, so it tends to look better next time by chance alone. */
const GAIN_CHANCE = SIGNIFICANCE_LEVEL / 2;
const LEAST_GAIN_CENTS = 5;

/** The log of the mean absolute cents, with its squared error from the number of notes. */
function levelOf(totals: Totals) {
  const {count, sumSquaredCents} = totals;
  const variance = Math.max(0, sumSquaredCents / count - meanAbsCents(totals) ** 2);
  const cents = Math.max(MEASURING_ERROR_CENTS, meanAbsCents(totals));
  return {log: Math.log(cents), squaredError: variance / Math.max(1, count - 1) / cents ** 2};
}

/** The variance that the day adds to a level: what the number of notes leaves unexplained. */
function dailyVariance(earlier: readonly Totals[]): number {
  const excesses = pairs(
    earlier.map(levelOf),
    (a, b) => ((a.log - b.log) ** 2 - a.squaredError - b.squaredError) / 2,
  );
  const own = earlier.length >= LEAST_REMEMBERED ? (mean(excesses) ?? 0) : 0;
  return Math.max(LEAST_DAILY_VARIATION ** 2, own);
}

function compare({before, now}: Pair, ofDays: number, dependence: number) {
  const [from, to] = [before, now].map(levelOf);
  const gain = from.log - to.log;
  const ofNotes = dependence * (from.squaredError + to.squaredError);
  // Welch and Satterthwaite's degrees of freedom.
  const freedom =
    (ofNotes + 2 * ofDays) ** 2 /
    ((dependence * from.squaredError) ** 2 / (before.count - 1) +
      (dependence * to.squaredError) ** 2 / (now.count - 1) +
      (2 * ofDays) ** 2 / (before.count + now.count));
  const chance = pValueOf(gain, Math.sqrt(ofNotes + 2 * ofDays), freedom);
  return {gain, chance, lacksNotes: ofNotes > 2 * ofDays};
}

function fingerVerdictOf(pair: Pair, ofDays: number): FingerChange['verdict'] {
  if (Math.min(pair.before.count, pair.now.count) < LEAST_NOTES) {
    return 'tooFew';
  }
  const {gain, chance, lacksNotes} = compare(pair, ofDays, TOTALS_DEPENDENCE);
  if (chance < SIGNIFICANCE_LEVEL) {
    return gain > 0 ? 'better' : 'worse';
  }
  return lacksNotes && Math.abs(gain) >= PLAIN_TO_SEE ? 'tooFew' : 'unclear';
}

function gainsOf(last: Digest, digest: Digest, toleranceCents: number, ofDays: number): Gain[] {
  const namedAgain = digest.named.map(subjectKey);
  return last.named.flatMap(subject => {
    const [before, now] = [last, digest].map(each => totalsOfSubject(each, subject));
    if (!before || !now || Math.min(before.count, now.count) < LEAST_TRIES) {
      return [];
    }
    const isCloser =
      meanAbsCents(before) - meanAbsCents(now) >= LEAST_GAIN_CENTS &&
      compare({before, now}, ofDays, 1).chance < GAIN_CHANCE;
    const isFixed =
      verdictOfNote(now, toleranceCents) === 'inTune' && !namedAgain.includes(subjectKey(subject));
    const leantBy = Math.abs(meanCents(before)) - Math.abs(meanCents(now));
    const gain: Gain = {
      subject,
      before,
      now,
      outcome: isFixed ? 'fixed' : 'better',
      measure: leantBy >= LEAST_GAIN_CENTS ? 'lean' : 'distance',
    };
    return isCloser ? gain : [];
  });
}

/** The last sessions of the same piece before this one, newest first. Without a label, of any piece. */
function earlierOf(session: Session, sessions: readonly Session[]): Digest[] {
  const keyOf = cachedLabelKey();
  const key = keyOf(session.label);
  const earlier: Digest[] = [];
  let index = sessions.findIndex(({id}) => id === session.id);
  while (--index >= 0 && earlier.length < REMEMBERED_SESSIONS) {
    const {label, leftOut, temperament, digest} = sessions[index];
    if (!leftOut && temperament === session.temperament && (key === '' || keyOf(label) === key)) {
      // One that is still to be read must not be passed over for an older "last time".
      if (!digest) {
        break;
      }
      earlier.push(digest);
    }
  }
  return earlier;
}

/** Takes the history oldest first. Null if the session is left out, or has nothing before it. */
export function changeSinceLast(
  session: Session,
  sessions: readonly Session[],
): SessionChange | null {
  const {digest, leftOut, label, toleranceCents} = session;
  const earlier = earlierOf(session, sessions);
  if (!digest || leftOut || earlier.length === 0) {
    return null;
  }
  const ofDays = dailyVariance(
    earlier.map(each => each.fingered).filter(({count}) => count >= LEAST_NOTES),
  );
  const pair = {before: earlier[0].fingered, now: digest.fingered};
  return {
    fingers: label === '' ? null : {...pair, verdict: fingerVerdictOf(pair, ofDays)},
    gains: gainsOf(earlier[0], digest, toleranceCents, ofDays),
  };
}
