import {useEffect, useState} from 'react';
import {useStore} from 'react-redux';
import type {RootState} from '../../store/state';
import {createFeed, type Feed} from './direct/feed';

export type LiveState = RootState['live'];

/** A fast run changes the counters and the dots ten times a second, which nobody can read. */
const LEAST_GAP_MS = 220;

/** The session as a feed. A change shows at once, unless another has just shown. */
export function useLiveState(): Feed<LiveState> {
  const store = useStore<RootState>();
  const [feed] = useState(() => createFeed(store.getState().live));
  useEffect(() => {
    let wait: ReturnType<typeof setTimeout> | undefined;
    function follow() {
      const {live} = store.getState();
      wait = undefined;
      if (live !== feed.current()) {
        feed.show(live);
        wait = setTimeout(follow, LEAST_GAP_MS);
      }
    }
    follow();
    const unsubscribe = store.subscribe(() => wait === undefined && follow());
    return () => {
      unsubscribe();
      clearTimeout(wait);
    };
  }, [store, feed]);
  return feed;
}
