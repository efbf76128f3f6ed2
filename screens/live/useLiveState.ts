import {useEffect, useState} from 'react';
import {useStore} from 'react-redux';
import type {RootState} from '../../store/state';
import {createFeed, type Feed} from './direct/feed';

export type LiveState = RootState['live'];

/** The session as a feed. In a fast run it changes ten times a second, which is too often to render all of Live. */
export function useLiveState(): Feed<LiveState> {
  const store = useStore<RootState>();
  const [feed] = useState(() => createFeed(store.getState().live));
  useEffect(() => {
    const follow = () => feed.show(store.getState().live);
    follow();
    return store.subscribe(follow);
  }, [store, feed]);
  return feed;
}
