import {createSelector} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {taskSentences} from '../../format/task';
import {useWords} from '../../format/useWords';
import {LOOK_BACK_DAYS, recentOf, taskFor} from '../../practice/task';
import {isLoadedFrom, useAppSelector} from '../../store';
import type {RootState} from '../../store/state';
import {usePieceNamer} from '../pieces/usePieceNamer';
import {useInSlices} from '../shell/useInSlices';

const selectRecent = createSelector(
  [({history}: RootState) => history.sessions, ({app}: RootState) => app.today],
  recentOf,
);

/** Null if there is no task, and undefined until that is known. */
export type ShownTask = ReturnType<typeof taskSentences> | null | undefined;

/** The task for the next session, in words. While it is not wanted anew, the last one stands. */
export function useTask(isWanted: boolean): ShownTask {
  const words = useWords();
  const nameOfPiece = usePieceNamer();
  const loaded = useAppSelector(({app, history}) =>
    isLoadedFrom(app.today - LOOK_BACK_DAYS, history),
  );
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
  const task = useInSlices(loaded && isWanted ? work : null)?.task;
  return useMemo(() => task && taskSentences(task, words, nameOfPiece), [task, words, nameOfPiece]);
}
