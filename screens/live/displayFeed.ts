import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, useSyncExternalStore} from 'react';
import {subscribeToReadings, useAppSelector} from '../../store';
import {BLANK_DISPLAY, createDisplay, type Display} from './display';

function createFeed() {
  const views = new Set<() => void>();
  let shown = BLANK_DISPLAY;
  return {
    current: () => shown,
    subscribe(onChange: () => void) {
      views.add(onChange);
      return () => {
        views.delete(onChange);
      };
    },
    show(display: Display) {
      shown = display;
      views.forEach(onChange => onChange());
    },
  };
}

export type DisplayFeed = ReturnType<typeof createFeed>;

/** Readings bypass Redux. The newest is shown at most once a frame, so a late thread skips to the present. */
export function useDisplayFeed(toleranceCents: number): DisplayFeed {
  const [feed] = useState(createFeed);
  const listening = useAppSelector(({live}) => live.session?.state === 'recording');
  const focused = useIsFocused();

  useEffect(() => {
    if (!listening || !focused) {
      return;
    }
    const displayOf = createDisplay(toleranceCents);
    let newest = BLANK_DISPLAY;
    let frame: number | null = null;
    const showNewest = () => {
      frame = null;
      feed.show(newest);
    };
    const unsubscribe = subscribeToReadings(reading => {
      const before = newest;
      newest = displayOf(reading);
      if (newest.pitch !== before.pitch || newest.hint !== before.hint) {
        frame ??= requestAnimationFrame(showNewest);
      }
    });
    return () => {
      unsubscribe();
      if (frame !== null) {
        cancelAnimationFrame(frame);
      }
      feed.show(BLANK_DISPLAY);
    };
  }, [feed, listening, focused, toleranceCents]);

  return feed;
}

/** One part of the display. The view renders only when that part changes. */
export const useShown = <Part>(feed: DisplayFeed, pick: (display: Display) => Part): Part =>
  useSyncExternalStore(feed.subscribe, () => pick(feed.current()));
