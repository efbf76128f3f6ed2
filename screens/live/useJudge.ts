import {useLayoutEffect, useState} from 'react';
import {runningMeter, selectLiveKey, useAppDispatch, useAppSelector} from '../../store';
import type {RootState} from '../../store/state';
import type {Judge} from './display';

// A running session keeps its own tolerance and A, whatever happens in Settings.
export const selectTolerance = ({live, settings}: RootState): number =>
  (live.session ?? settings).toleranceCents;
export const selectA4Hz = ({live, settings}: RootState): number => (live.session ?? settings).a4Hz;

/** What the running session judges a pitch by. It is a new object when the session, its key or its A changes. */
export function useJudge(): Judge | null {
  const dispatch = useAppDispatch();
  const sessionId = useAppSelector(({live}) => live.session?.id);
  const a4Hz = useAppSelector(selectA4Hz);
  const toleranceCents = useAppSelector(selectTolerance);
  const key = useAppSelector(selectLiveKey);
  const [judge, setJudge] = useState<Judge | null>(null);

  useLayoutEffect(() => {
    const meter = dispatch(runningMeter());
    setJudge(
      meter && {
        get follower() {
          return meter.follower;
        },
        get notes() {
          return meter.notes;
        },
        toleranceCents,
        key,
      },
    );
  }, [dispatch, sessionId, a4Hz, toleranceCents, key]);

  return judge;
}
