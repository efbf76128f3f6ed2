import {lruMemoize} from '@reduxjs/toolkit';
import {useEffect, useState} from 'react';
import {shallowEqual} from 'react-redux';
import type {Reading} from '../../pitch';
import {subscribeToReadings} from '../../store';
import {createFeed} from './direct/feed';
import {BLANK_DISPLAY, displayOf, showsTheSame, type Judge} from './display';
import {createGlowTimer, type Side} from './glowTimer';

/** Readings reach the screen through these feeds, past both Redux and React. They are blank without a judge. */
export function useDisplay(judge: Judge | null) {
  const [displays] = useState(() => createFeed(BLANK_DISPLAY));
  const [glows] = useState(() => createFeed<Side | null>(null));

  useEffect(() => {
    if (!judge) {
      return;
    }
    const glowAt = createGlowTimer();
    // The engine steadies its readings, so most of them show the same as the one before.
    const displayFor = lruMemoize((reading: Reading) => displayOf(reading, judge), {
      equalityCheck: showsTheSame,
      resultEqualityCheck: (a, b) => a.hint === b.hint && shallowEqual(a.pitch, b.pitch),
    });
    const unsubscribe = subscribeToReadings(reading => {
      const display = displayFor(reading);
      if (display !== displays.current()) {
        displays.show(display);
      }
      const side = glowAt(reading.atMs, display.pitch);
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
