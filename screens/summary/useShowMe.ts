import {useCallback, useEffect, useRef, useState, type RefObject} from 'react';
import type {ScrollView, View} from 'react-native';
import type {TimeSpan} from '../../practice/pieces/piece';
import {GUTTER_DP} from '../../theme';

/** Scrolls `timeline`, which lies in `column`, to the top of the page whenever a span is shown. */
export function useShowMe(page: RefObject<ScrollView | null>) {
  const column = useRef<View>(null);
  const timeline = useRef<View>(null);
  const [shown, setShown] = useState<TimeSpan | null>(null);
  useEffect(() => {
    if (shown && column.current) {
      timeline.current?.measureLayout(column.current, (_, downDp) =>
        page.current?.scrollTo({y: GUTTER_DP + downDp}),
      );
    }
  }, [shown, page]);
  // A copy, so that the same place can be asked for again.
  const show = useCallback((span: TimeSpan) => setShown({...span}), []);
  return {column, timeline, shown, show};
}
