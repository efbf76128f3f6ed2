import {mean} from 'd3-array';
import {midisOf, subjectsOf, type Finding} from '../findings/finding';
import {tableOf} from '../findings/shownTable';
import type {Estimate} from '../analysis';
import type {Session} from '../sessions/session';
import {dailyLeans, followUp, leanIn} from '../trends/followUp';
import {isGoodNews, NOTICEABLE_SHARE} from '../trends/outcome';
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

/** The Summary's table has half of the habit's notes, or more, off to the side of `cents`. */
function isShownOff(habit: Habit, cents: number, {digest, toleranceCents}: Session): boolean {
  const rows = (digest?.rows ?? []).filter(
    row => habit.kind === 'handPosition' || midisOf(habit).includes(row.midi),
  );
  const table = tableOf(rows, toleranceCents);
  return (mean(rows, row => Number(table.agrees(row.midi, cents))) ?? 0) >= 1 / 2;
}

/** How a habit went in a session, beside earlier ones. It never contradicts that session's table. */
export function resultOfHabit(
  habit: Habit,
  earlier: readonly Session[],
  session: Session,
): TaskResult {
  const followed = followUp(subjectOf(habit), earlier, session);
  if (!followed) {
    return habit.kind === 'handPosition' ? 'noStrings' : 'unheard';
  }
  const {outcome, now} = followed;
  const isStillOff = isShownOff(habit, habit.cents, session);
  if (outcome && now.cents * habit.cents < 0 && isShownOff(habit, now.cents, session)) {
    return 'overshot';
  }
  if (isGoodNews(outcome)) {
    return isStillOff ? 'better' : outcome;
  }
  return isStillOff && isMiss(habit, now, session.toleranceCents) ? 'persists' : 'unclear';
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
