// Judges a task that is a habit: on which days it showed, and how it went in a session.
import {mean} from 'd3-array';
import {LEAST_PLACINGS, midisOf, subjectsOf, type Finding} from '../findings/finding';
import {tableOf} from '../findings/shownTable';
import type {Estimate} from '../analysis';
import type {Session} from '../sessions/session';
import {sumTotals} from '../statistics/noteTotals';
import {dailyLeans, followUp, leanIn} from '../trends/followUp';
import {isGoodNews, LEAST_MOVE_CENTS, NOTICEABLE_SHARE} from '../trends/outcome';
import type {Habit, TaskResult} from './task';

export const isHabit = (finding: Finding): finding is Habit =>
  ['handPosition', 'finger', 'biasedNote'].includes(finding.kind);

const subjectOf = (habit: Habit) => subjectsOf(habit)[0];

/** The lean is to the habit's side, and large enough to put many tries out of tune. */
const isMiss = (habit: Habit, lean: Estimate | null, toleranceCents: number) =>
  lean !== null && Math.sign(habit.cents) * lean.cents >= NOTICEABLE_SHARE * toleranceCents;

/** For each day on which its notes were played, oldest first: whether the habit showed. */
export const missedDaysOf = (habit: Habit, sessions: readonly Session[], toleranceCents: number) =>
  dailyLeans(subjectOf(habit), sessions).map(lean => isMiss(habit, lean, toleranceCents));

/** The habit's notes, as the Summary's table shows them. */
function shownIn({digest, toleranceCents}: Session, habit: Habit) {
  const rows = (digest?.rows ?? []).filter(
    row => habit.kind === 'handPosition' || midisOf(habit).includes(row.midi),
  );
  const {agrees, ratingOf} = tableOf(rows, toleranceCents);
  const halfAre = (isSo: (midi: number) => boolean) =>
    (mean(rows, row => Number(isSo(row.midi))) ?? 0) >= 1 / 2;
  const totals = sumTotals(rows);
  return {
    isStillOff: halfAre(midi => agrees(midi, habit.cents)),
    isOffOtherWay: halfAre(midi => agrees(midi, -habit.cents)),
    isUnsteady:
      totals.count >= LEAST_PLACINGS &&
      halfAre(midi => ['unsteady', 'between'].includes(ratingOf(midi))),
    isCloser:
      Math.sqrt(totals.sumSquaredCents / totals.count) <= Math.abs(habit.cents) - LEAST_MOVE_CENTS,
  };
}

/** How a habit went in a session, beside earlier ones. It never contradicts that session's table. */
export function resultOfHabit(
  habit: Habit,
  earlier: readonly Session[],
  session: Session,
): TaskResult {
  const followed = followUp(subjectOf(habit), earlier, session);
  const {isStillOff, isOffOtherWay, isUnsteady, isCloser} = shownIn(session, habit);
  if (!followed) {
    return habit.kind === 'handPosition' ? 'noStrings' : isUnsteady ? 'unsteady' : 'unheard';
  }
  const {outcome, now} = followed;
  if (outcome && now.cents * habit.cents < 0 && isOffOtherWay) {
    return 'overshot';
  }
  // Misses to both sides cancel in the mean, which is no gain unless they are smaller too.
  if (isGoodNews(outcome) && (isCloser || !isUnsteady)) {
    return isStillOff || isUnsteady ? 'better' : outcome;
  }
  if (isStillOff && isMiss(habit, now, session.toleranceCents)) {
    return 'persists';
  }
  return isUnsteady ? 'unsteady' : 'unclear';
}

/** A session has found it fixed or overdone, and it has not shown since. */
export function isMended(habit: Habit, sessions: readonly Session[]): boolean {
  for (let index = sessions.length - 1; index > 0; index--) {
    const session = sessions[index];
    if (isMiss(habit, leanIn(subjectOf(habit), session), session.toleranceCents)) {
      return false;
    }
    if (['fixed', 'overshot'].includes(resultOfHabit(habit, sessions.slice(0, index), session))) {
      return true;
    }
  }
  return false;
}
