import {useMemo} from 'react';
import {runningFollower, useAppDispatch, useAppSelector} from '../../store';
import type {Judge} from './display';

/** What the running session judges a pitch by. It is a new object when the session, its key or its A changes. */
export function useJudge(): Judge | null {
  const dispatch = useAppDispatch();
  // The follower lives outside Redux, and is replaced only along with a change inside it.
  const follower = useAppSelector(() => dispatch(runningFollower()));
  const toleranceCents = useAppSelector(({live}) => live.session?.toleranceCents);
  const keyIsChosen = useAppSelector(({live}) => live.key !== null);
  return useMemo(
    () => (follower && toleranceCents ? {follower, toleranceCents, keyIsChosen} : null),
    [follower, toleranceCents, keyIsChosen],
  );
}
