import {createSelector} from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';
import {isOpen, newGoal, type Goal, type GoalTerms} from '../practice/goal';
import {settleGoal} from '../practice/goalProgress';
import {localDayOf} from '../practice/localDay';
import {save} from './saving';
import {goalsReplaced} from './slices/goals';
import type {RootState, Thunk} from './state';

export const selectGoalsMetBy = createSelector(
  [(state: RootState) => state.goals, (_: RootState, sessionId: string) => sessionId],
  (goals, sessionId) => goals.filter(goal => goal.metBySessionId === sessionId),
);

/** Before the history has loaded nothing can be judged; `loadHistory` then catches up. */
const settled = ({history}: RootState, goal: Goal) =>
  history.loaded ? settleGoal(goal, history.sessions, localDayOf(new Date())) : goal;

const putGoals =
  (goals: Goal[]): Thunk<Promise<void>> =>
  async (dispatch, _, {database}) => {
    if (goals.length > 0) {
      goals.forEach(goal => database.goals.put(goal));
      dispatch(goalsReplaced(database.goals.all()));
      await dispatch(save());
    }
  };

/** Marks the goals that a session has met, or whose deadline has passed. */
export const settleGoals = (): Thunk<Promise<void>> => (dispatch, getState) => {
  const state = getState();
  const goals = state.goals.map(goal => settled(state, goal));
  return dispatch(putGoals(goals.filter((goal, index) => goal !== state.goals[index])));
};

export const addGoal = (terms: GoalTerms) => putGoals([newGoal(uuid.v4(), new Date(), terms)]);

/** The sessions played since the goal was made are judged again after any change. */
const changeGoal =
  (id: string, change: (goal: Goal) => Goal): Thunk<Promise<void>> =>
  (dispatch, getState) => {
    const goal = getState().goals.find(other => other.id === id);
    return dispatch(putGoals(goal ? [settled(getState(), change(goal))] : []));
  };

export const editGoal = (id: string, terms: GoalTerms) =>
  changeGoal(id, goal => (isOpen(goal) ? {...goal, ...terms} : goal));

export const archiveGoal = (id: string) => changeGoal(id, goal => ({...goal, status: 'archived'}));

export const unarchiveGoal = (id: string) =>
  changeGoal(id, goal => ({...goal, status: goal.metAt ? 'met' : 'active'}));

export const deleteGoal =
  (id: string): Thunk<Promise<void>> =>
  async (dispatch, _, {database}) => {
    database.goals.remove(id);
    dispatch(goalsReplaced(database.goals.all()));
    await dispatch(save());
  };
