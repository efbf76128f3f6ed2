import {createAction} from '@reduxjs/toolkit';
import type {Records} from '../storage/Database';

/** What the database has read since it last handed anything over. */
export const recordsLoaded = createAction<Records>('recordsLoaded');

export const allDeleted = createAction('allDeleted');

/** `own`, and those of `more` whose id is new. The same list if there are none. */
export function withNewIds<T extends {id: string}>(own: T[], more: readonly T[]): T[] {
  if (more.length === 0) {
    return own;
  }
  const ids = new Set(own.map(({id}) => id));
  const added = more.filter(({id}) => !ids.has(id) && ids.add(id));
  return added.length === 0 ? own : [...own, ...added];
}
