// Follows a habit of the left hand from session to session, on the very notes that it was named for:
// a low 2nd finger is not mended by a day in a key that has only high ones.
import {groups, mean, variance} from 'd3-array';
import type {Digest, Estimate} from '../analysis';
import {pooled} from '../analysis/storedTerms';
import {midisOf, subjectsOf, type Finding} from '../findings/finding';
import {tableOf} from '../findings/shownTable';
import type {Session} from '../sessions/session';
import {isGoodNews, NOTICEABLE_SHARE, outcomeOf} from '../trends/outcome';
import {overlap} from '../trends/subjects';
import type {Habit, TaskResult} from './task';

export const isHabit = (finding: Finding): finding is Habit =>
  ['handPosition', 'finger', 'biasedNote'].includes(finding.kind);

/** No player's habit is taken to vary less from day to day, however alike a few days look. */
const LEAST_DAY_TO_DAY_CENTS = 2;

const widened = ({cents, standardError}: Estimate, byCents: number): Estimate => ({
  cents,
  standardError: Math.hypot(standardError, byCents),
});

const termsOf = (midis: readonly number[], digest: Digest | null) =>
  (digest?.terms ?? []).flatMap(term => (midis.includes(term.midi) ? term : []));

/**
 * Where these notes lay in a session, or with no notes the whole hand. It is counted from the open
 * strings if they can be told from the hand, and otherwise from the hand's centre.
 */
function leanIn(midis: readonly number[], {digest}: Session): Estimate | null {
  const hand = digest?.hand ?? null;
  const terms = termsOf(midis, digest);
  if (terms.length === 0) {
    return midis.length === 0 ? hand : null;
  }
  const own = pooled(terms);
  return hand ? widened({...own, cents: own.cents + hand.cents}, hand.standardError) : own;
}

/** One lean for each day that tells it, oldest first. */
const dailyLeans = (midis: readonly number[], sessions: readonly Session[]): Estimate[] =>
  groups(sessions, session => session.localDay)
    .map(([, ofDay]) => ofDay.flatMap(session => leanIn(midis, session) ?? []))
    .filter(leans => leans.length > 0)
    .map(pooled);

const isMiss = (habit: Habit, lean: Estimate | null, toleranceCents: number) =>
  lean !== null && Math.sign(habit.cents) * lean.cents >= NOTICEABLE_SHARE * toleranceCents;

/** For each day on which its notes were played, oldest first: whether the habit showed. */
export const missedDaysOf = (habit: Habit, sessions: readonly Session[], toleranceCents: number) =>
  dailyLeans(midisOf(habit), sessions).map(lean => isMiss(habit, lean, toleranceCents));

/** What the rest of the Summary shows of a habit, which the task's line must not contradict. */
function shownOf(habit: Habit, digest: Digest, toleranceCents: number) {
  const midis = midisOf(habit);
  const table = tableOf(digest.rows, toleranceCents);
  const rows = digest.rows.filter(row => midis.length === 0 || midis.includes(row.midi));
  return {
    isAdvised: digest.named.some(subject => subjectsOf(habit).some(own => overlap(own, subject))),
    /** The share of its notes that the table has off to the side of `cents`. */
    shareOff: (cents: number) => mean(rows, row => Number(table.agrees(row.midi, cents))) ?? 0,
  };
}

/** How a habit went in a session, beside the last so many earlier days that had its notes. */
export function resultOfHabit(
  habit: Habit,
  earlier: readonly Session[],
  session: Session,
  dayCount = Infinity,
): TaskResult {
  const {digest, toleranceCents} = session;
  const midis = termsOf(midisOf(habit), digest).map(term => term.midi);
  const now = leanIn(midis, session);
  const days = dailyLeans(midis, earlier).slice(-dayCount);
  if (!digest || !now || days.length === 0 || 2 * midis.length < midisOf(habit).length) {
    return habit.kind === 'handPosition' ? 'noStrings' : 'unheard';
  }

  const samplingVariance = mean(days, day => day.standardError ** 2) ?? 0;
  const dayVariance = (variance(days, day => day.cents) ?? 0) - samplingVariance;
  const dayCents = Math.sqrt(Math.max(LEAST_DAY_TO_DAY_CENTS ** 2, dayVariance));
  const before = pooled(days.map(day => widened(day, dayCents)));
  const outcome = outcomeOf(before, widened(now, dayCents), toleranceCents);

  const {isAdvised, shareOff} = shownOf(habit, digest, toleranceCents);
  const isShownOff = isAdvised || shareOff(habit.cents) >= 1 / 2;
  if (outcome && now.cents * habit.cents < 0 && shareOff(now.cents) >= 1 / 2) {
    return 'overshot';
  }
  if (isGoodNews(outcome)) {
    return isShownOff ? 'better' : outcome;
  }
  return isShownOff && isMiss(habit, now, toleranceCents) ? 'persists' : 'unclear';
}

/** A session has found it fixed or overdone, and it has not shown since. */
export function isMended(habit: Habit, sessions: readonly Session[]): boolean {
  for (let index = sessions.length - 1; index > 0; index--) {
    const session = sessions[index];
    if (isMiss(habit, leanIn(midisOf(habit), session), session.toleranceCents)) {
      return false;
    }
    if (['fixed', 'overshot'].includes(resultOfHabit(habit, sessions.slice(0, index), session))) {
      return true;
    }
  }
  return false;
}
