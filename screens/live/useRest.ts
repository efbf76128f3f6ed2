import {useEffect, useMemo, useState} from 'react';
import {REST_MS} from '../../practice/tries';
import {
  runningMeter,
  subscribeToNotes,
  subscribeToReadings,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import {selectInterruption} from '../../store/slices/live';
import {createCoach, type RestNews} from './coach';
import type {Judge} from './display';

/**
 * Whether the player rests or has paused, and what there is to say then. It renders only as a rest
 * begins and ends. Nothing is said, or counts as said, while the stage can't be seen.
 */
export function useRest(judge: Judge | null, isInView: boolean) {
  const dispatch = useAppDispatch();
  const sessionId = useAppSelector(({live}) => live.session?.id);
  const paused = useAppSelector(({live}) => live.session?.state === 'paused');
  const coach = useMemo(
    () => (sessionId ? createCoach(() => dispatch(runningMeter())?.notes ?? []) : null),
    [dispatch, sessionId],
  );
  const hasBanner = useAppSelector(selectInterruption) !== null;
  const [current, setCurrent] = useState<{news: RestNews | null} | null>(null);

  useEffect(() => (coach ? subscribeToNotes(coach.hear) : undefined), [coach]);

  useEffect(() => {
    if (!coach || !judge || !isInView || hasBanner) {
      return;
    }
    let resting = false;
    let playedAtMs: number | null = null;
    const rest = (isResting: boolean) => {
      if (isResting !== resting) {
        resting = isResting;
        coach.endRest(Date.now());
        setCurrent(resting ? {news: coach.beginRest(judge, Date.now())} : null);
      }
    };

    rest(paused);
    const unsubscribe = subscribeToReadings(({kind, hint, atMs}) => {
      // A hint needs the stage, and means that something is being played.
      if (
        kind === 'pitch' ||
        typeof hint === 'string' ||
        playedAtMs === null ||
        atMs < playedAtMs
      ) {
        playedAtMs = atMs;
      }
      rest(atMs - playedAtMs >= REST_MS);
    });
    return () => {
      unsubscribe();
      rest(false);
    };
  }, [coach, judge, paused, isInView, hasBanner]);

  return {isResting: paused || current !== null, news: current?.news ?? null};
}
