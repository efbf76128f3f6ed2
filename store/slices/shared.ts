import {createAction} from '@reduxjs/toolkit';
import type {Repertoire} from '../../practice/pieces';
import type {Session} from '../../practice/sessions/session';
import type {Records} from '../storage/Database';

/** What the database has read since it last handed anything over. */
export const recordsLoaded = createAction<Records>('recordsLoaded');

/** The known pieces, and the whole history as it stands with them. */
export const repertoireChanged = createAction<{repertoire: Repertoire; sessions: Session[]}>(
  'repertoireChanged',
);

export const allDeleted = createAction('allDeleted');

/** `own`, and those of `more` whose id is new. The same list if there are none. */
export function withNewIds<T extends {id: string}, List extends readonly T[]>(
  own: List,
  more: readonly T[],
): List | T[] {
  if (more.length === 0) {
    return own;
  }
  const newIds = new Set(more.map(({id}) => id));
  own.forEach(({id}) => newIds.delete(id));
  const added = more.filter(({id}) => newIds.delete(id));
  return added.length === 0 ? own : own.concat(added);
}
