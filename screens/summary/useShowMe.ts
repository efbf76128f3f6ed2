import {useCallback, useEffect, useRef, useState, type RefObject} from 'react';
import type {ScrollView, View} from 'react-native';
import type {TimeSpan} from '../../practice/pieces/piece';
import {spanOfPlace, type NamedPlace} from '../../practice/report/placeSpan';
import type {Session} from '../../practice/sessions/session';
import {GUTTER_DP} from '../../theme';
import type {Report} from './useReport';

export interface ShowMeProps extends Report {
  session: Session;
  page: RefObject<ScrollView | null>;
  /** The place that another screen asked to be shown. */
  place?: NamedPlace;
}

/** Whenever a place is shown, scrolls `timeline`, which lies in `column`, to the top of the page. */
export function useShowMe({session, advice, charts, page, place}: ShowMeProps) {
  const column = useRef<View>(null);
  const timeline = useRef<View>(null);
  const [shown, setShown] = useState<TimeSpan | null>(null);
  const isDrawn = charts !== null;

  const show = useCallback(
    (named: NamedPlace) => {
      const span = advice && spanOfPlace(named, advice, session);
      // A copy, so that the same place can be asked for again.
      setShown(span ? {...span} : null);
    },
    [advice, session],
  );
  // Only once: a later change of the session must not scroll the page again.
  const answered = useRef<NamedPlace>(undefined);
  useEffect(() => {
    if (place && isDrawn && answered.current !== place) {
      answered.current = place;
      show(place);
    }
  }, [place, isDrawn, show]);

  useEffect(() => {
    if (shown && isDrawn && column.current) {
      timeline.current?.measureLayout(column.current, (_, downDp) =>
        page.current?.scrollTo({y: GUTTER_DP + downDp}),
      );
    }
  }, [shown, isDrawn, page]);
  return {column, timeline, shown, show};
}
