import {useEffect, useMemo, useState} from 'react';
import {REST_MS} from '../../practice/tries';
import {
  runningMeter,
  subscribeToNotes,
  subscribeToReadings,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import {createCoach, type RestNews} from './coach';
import type {Judge} from './display';

/** What there is to say while the player rests or has paused. It renders only as such a rest begins and ends. */
export function useRestNews(judge: Judge | null, isInView: boolean): RestNews | null {
  const dispatch = useAppDispatch();
  const sessionId = useAppSelector(({live}) => live.session?.id);
  const paused = useAppSelector(({live}) => live.session?.state === 'paused');
  const coach = useMemo(
    () => (sessionId ? createCoach(() => dispatch(runningMeter())?.notes ?? []) : null),
    [dispatch, sessionId],
  );
  const [news, setNews] = useState<RestNews | null>(null);

  useEffect(() => (coach ? subscribeToNotes(coach.hear) : undefined), [coach]);

  useEffect(() => {
    if (!coach || !judge || !isInView) {
      return;
    }
    let resting = false;
    let playedAtMs: number | null = null;
    const rest = (isResting: boolean) => {
      if (isResting !== resting) {
        resting = isResting;
        coach.endRest(Date.now());
        setNews(resting ? coach.beginRest(judge, Date.now()) : null);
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
  }, [coach, judge, paused, isInView]);

  return news;
}
