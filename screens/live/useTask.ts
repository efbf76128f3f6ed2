import {createSelector} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {recentOf, taskFor, type Task} from '../../practice/task';
import {useAppSelector} from '../../store';
import type {RootState} from '../../store/state';
import {useInSlices} from '../shell/useInSlices';

const selectRecent = createSelector(
  [({history}: RootState) => history.sessions, ({app}: RootState) => app.today],
  recentOf,
);

/** The task for the next session, or null if there is none. Undefined until that is known. */
export function useTask(isWanted: boolean): Task | null | undefined {
  const loaded = useAppSelector(({history}) => history.loaded);
  const recent = useAppSelector(selectRecent, shallowEqual);
  const localDay = useAppSelector(({app}) => app.today);
  const toleranceCents = useAppSelector(({settings}) => settings.toleranceCents);
  const work = useMemo(
    () =>
      function* findTask() {
        return {task: yield* taskFor(recent, {localDay, toleranceCents})};
      },
    [recent, localDay, toleranceCents],
  );
  return useInSlices(loaded && isWanted ? work : null)?.task;
}
