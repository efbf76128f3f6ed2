import {useEffect, useState} from 'react';
import {subscribeToReadings} from '../../store';
import {createFeed} from './direct/feed';
import {BLANK_DISPLAY, displayOf, type Judge} from './display';
import {createGlowTimer, type Side} from './glowTimer';
import {feedbackOf} from './wording';

/** Readings reach the screen through these feeds, past both Redux and React. They are blank without a judge. */
export function useDisplay(judge: Judge | null) {
  const [displays] = useState(() => createFeed(BLANK_DISPLAY));
  const [glows] = useState(() => createFeed<Side | null>(null));

  useEffect(() => {
    if (!judge) {
      return;
    }
    const glowAt = createGlowTimer();
    let shown = '';
    const unsubscribe = subscribeToReadings(reading => {
      const display = displayOf(reading, judge);
      // Most readings look like the one before, and need not be put into words again.
      const fingerprint = JSON.stringify(display);
      if (fingerprint !== shown) {
        shown = fingerprint;
        displays.show(display);
      }
      const {pitch} = display;
      const side = glowAt(reading.atMs, pitch && {midi: pitch.midi, intonation: feedbackOf(pitch)});
      if (side !== glows.current()) {
        glows.show(side);
      }
    });
    return () => {
      unsubscribe();
      displays.show(BLANK_DISPLAY);
      glows.show(null);
    };
  }, [displays, glows, judge]);

  return {displays, glows};
}
