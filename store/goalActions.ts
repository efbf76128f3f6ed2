import {createSelector} from '@reduxjs/toolkit';
import {max} from 'd3-array';
import uuid from 'react-native-uuid';
import {
  archived,
  begunAt,
  edited,
  isOpen,
  newGoal,
  resumed,
  unarchived,
  type Goal,
  type GoalTerms,
} from '../practice/goals/goal';
import {
  firstToMeet,
  inWeeksOf,
  settleEach,
  unmetOf,
  withoutSession,
} from '../practice/goals/goalOutcome';
import {localDayOf} from '../practice/calendar/localDay';
import type {Session} from '../practice/sessions/session';
import type {Stamp} from '../practice/calendar/timestamp';
import {inSlices} from './inSlices';
import {save} from './saving';
import {goalsReplaced} from './slices/goals';
import {nextStamp} from './stamps';
import type {RootState, Thunk} from './state';

export const selectGoalsMetBy = createSelector(
  [(state: RootState) => state.goals, (_: RootState, sessionId: string) => sessionId],
  (goals, sessionId) => goals.filter(goal => goal.metBySessionId === sessionId),
);

/**
 * Marks the goals that these sessions meet, and those whose deadline has passed. Before the history
 * has loaded nothing can be judged; loading then catches up.
 */
export const settleGoals =
  (arrived: readonly Session[] = []): Thunk =>
  (dispatch, getState) => {
    const {goals, history} = getState();
    if (history.loaded) {
      const mayMeetAny = arrived.length > 0 && unmetOf(goals).length > 0;
      const sessions = mayMeetAny ? inWeeksOf(arrived, history.sessions) : [];
      dispatch(goalsReplaced(settleEach(goals, sessions, localDayOf(new Date()))));
    }
  };

/** Settles the goals on the whole history, which is searched in slices. */
export const settleGoalsOnHistory = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const {goals, history} = getState();
  const metBy = await inSlices(firstToMeet(unmetOf(goals), history.sessions));
  dispatch(settleGoals([...(metBy?.values() ?? [])]));
};

export const reopenGoalsMetBy =
  (gone: Session): Thunk =>
  (dispatch, getState) => {
    const state = getState();
    const {goals, history} = state;
    dispatch(goalsReplaced(withoutSession(goals, gone, history.sessions, nextStamp(state))));
    dispatch(settleGoals());
  };

/** Sessions that another device stamped ahead of now were not played after this one's goals began. */
export const passOverSessionsAhead =
  (restored: readonly Session[]): Thunk =>
  (dispatch, getState) => {
    const now = nextStamp(getState());
    const latest = max(restored, ({stamp}) => stamp) ?? now;
    if (latest > now) {
      const passOver = (goal: Goal) => (isOpen(goal) ? resumed(archived(goal, now), latest) : goal);
      dispatch(goalsReplaced(getState().goals.map(passOver)));
    }
  };

/** Waits for the history, since the stamp must follow every session in it. */
const changeGoals =
  (change: (goals: Goal[], stamp: Stamp) => Goal[]): Thunk<Promise<void>> =>
  async (dispatch, getState, {opening}) => {
    if (!getState().history.loaded) {
      await opening;
    }
    dispatch(goalsReplaced(change(getState().goals, nextStamp(getState()))));
    dispatch(settleGoals());
    await dispatch(save());
  };

const changeGoal = (id: string, change: (goal: Goal, stamp: Stamp) => Goal) =>
  changeGoals((goals, stamp) => goals.map(goal => (goal.id === id ? change(goal, stamp) : goal)));

export const addGoal = (terms: GoalTerms) =>
  changeGoals((goals, stamp) => [...goals, newGoal(uuid.v4(), new Date(), terms, stamp)]);

export const editGoal = (id: string, terms: GoalTerms) =>
  changeGoal(id, (goal, stamp) => edited(goal, terms, stamp));

export const reopenGoal = (id: string) =>
  changeGoal(id, (goal, stamp) => (goal.metAt ? {...goal, ...begunAt(stamp)} : goal));

export const archiveGoal = (id: string) => changeGoal(id, archived);

export const unarchiveGoal = (id: string) => changeGoal(id, unarchived);

export const deleteGoal = (id: string) =>
  changeGoals(goals => goals.filter(goal => goal.id !== id));
