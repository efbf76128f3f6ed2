import {useEffect, useState} from 'react';
import {subscribeToReadings} from '../../store';
import {createFeed, type Feed} from './direct/feed';
import {BLANK_DISPLAY, displayOf, type Display, type Judge} from './display';

/** Readings reach the screen through this feed, past both Redux and React. It is blank without a judge. */
export function useDisplay(judge: Judge | null): Feed<Display> {
  const [feed] = useState(() => createFeed(BLANK_DISPLAY));

  useEffect(() => {
    if (!judge) {
      return;
    }
    let shown = '';
    const unsubscribe = subscribeToReadings(reading => {
      const display = displayOf(reading, judge);
      // Most readings look like the one before, and need not be put into words again.
      const fingerprint = JSON.stringify(display);
      if (fingerprint !== shown) {
        shown = fingerprint;
        feed.show(display);
      }
    });
    return () => {
      unsubscribe();
      feed.show(BLANK_DISPLAY);
    };
  }, [feed, judge]);

  return feed;
}
