import type {FlashListRef} from '@shopify/flash-list';
import {useRef, useState, type RefObject} from 'react';

/** The first row in view, and how much of it has scrolled out of sight. */
export interface ScrollPlace {
  index: number;
  viewOffset: number;
}

/** Props that open a list at `place`, and keep `place` up to date for the next time it opens. */
export function useScrollPlace<Item>(place: RefObject<ScrollPlace | null>, itemCount: number) {
  const ref = useRef<FlashListRef<Item>>(null);
  const [start] = useState(
    () => place.current && {...place.current, index: Math.min(place.current.index, itemCount - 1)},
  );

  function onScroll() {
    const list = ref.current;
    if (list) {
      const index = Math.max(0, list.getFirstVisibleIndex());
      const viewOffset = list.getAbsoluteLastScrollOffset() - (list.getLayout(index)?.y ?? 0);
      place.current = {index, viewOffset};
    }
  }

  return {ref, onScroll, initialScrollIndex: start?.index, initialScrollIndexParams: start};
}
