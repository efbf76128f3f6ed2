import {useEffect, useMemo, useState} from 'react';
import {REST_MS} from '../../practice/tries';
import {subscribeToReadings, useAppSelector} from '../../store';
import {inSlices} from '../../store/inSlices';
import {selectInterruption} from '../../store/slices/live';
import {createCoach, type RestNews} from './coach';
import type {Judge} from './display';

/** Whether the microphone has given no pitch for as long as a rest. */
function useIsSilent(isListening: boolean): boolean {
  const [isSilent, setSilent] = useState(false);
  useEffect(() => {
    if (!isListening) {
      return;
    }
    let wasSilent = false;
    let playedAtMs = Infinity;
    const unsubscribe = subscribeToReadings(({kind, hint, atMs}) => {
      // A hint means that something is being played. After a new A, time counts from zero again.
      if (kind === 'pitch' || typeof hint === 'string' || atMs < playedAtMs) {
        playedAtMs = atMs;
      }
      if (wasSilent !== atMs - playedAtMs >= REST_MS) {
        wasSilent = !wasSilent;
        setSilent(wasSilent);
      }
    });
    return () => {
      unsubscribe();
      setSilent(false);
    };
  }, [isListening]);
  return isSilent;
}

/**
 * Whether the player rests or has paused, and what there is to say then. It renders only in a rest.
 * Nothing is said, or counts as said, while the stage can't be seen.
 */
export function useRest(judge: Judge | null, isInView: boolean) {
  const sessionId = useAppSelector(({live}) => live.session?.id);
  const state = useAppSelector(({live}) => live.session?.state);
  const hasBanner = useAppSelector(selectInterruption) !== null;
  const isResting = useIsSilent(state === 'recording') || state === 'paused';
  const maySpeak = isResting && isInView && !hasBanner;
  // A busy thread may hear a whole phrase between two renders, and so miss that a rest ended.
  const noteCount = useAppSelector(({live}) => (maySpeak ? live.session?.noteCount : 0));
  const coach = useMemo(() => (sessionId ? createCoach() : null), [sessionId]);
  const [news, setNews] = useState<RestNews | null>(null);

  useEffect(() => {
    if (!coach || !judge || !noteCount) {
      return;
    }
    let isWanted = true;
    // A fault in the analysis must not take the running session off the screen.
    inSlices(coach.newsOf(judge), () => isWanted).then(found => {
      if (isWanted) {
        coach.show(found?.offer ?? null, Date.now());
        setNews(found);
      }
    }, console.error);
    return () => {
      isWanted = false;
      coach.show(null, Date.now());
      setNews(null);
    };
  }, [coach, judge, noteCount]);

  return {isResting, news: maySpeak ? news : null};
}
