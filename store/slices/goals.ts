import {createAction, type Action} from '@reduxjs/toolkit';
import type {Goal} from '../../practice/goals/goal';
import {allDeleted, recordsLoaded, withNewIds} from './shared';

export const goalsReplaced = createAction<Goal[]>('goals/goalsReplaced');

/** In the order they were added. The list stays the same object while every goal does. */
export function goals(state: Goal[] = [], action: Action): Goal[] {
  if (goalsReplaced.match(action)) {
    const {payload} = action;
    const isSame = payload.length === state.length && payload.every((goal, i) => goal === state[i]);
    return isSame ? state : payload;
  }
  if (recordsLoaded.match(action)) {
    return withNewIds(state, action.payload.goals);
  }
  return allDeleted.match(action) ? [] : state;
}
