import {useMemo} from 'react';
import {runningFollower, useAppDispatch, useAppSelector} from '../../store';
import type {RootState} from '../../store/state';
import type {Judge} from './display';

export const selectTolerance = ({live, settings}: RootState): number =>
  (live.session ?? settings).toleranceCents;

/** What the running session judges a pitch by. It is a new object when the session, its key or its A changes. */
export function useJudge(): Judge | null {
  const dispatch = useAppDispatch();
  // The follower lives outside Redux, and is replaced only along with a change inside it.
  const follower = useAppSelector(() => dispatch(runningFollower()));
  const toleranceCents = useAppSelector(selectTolerance);
  const keyIsChosen = useAppSelector(({live}) => live.key !== null);
  return useMemo(
    () => follower && {follower, toleranceCents, keyIsChosen},
    [follower, toleranceCents, keyIsChosen],
  );
}
