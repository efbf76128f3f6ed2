import {useRef} from 'react';
import type {View} from 'react-native';

export interface KeyPress {
  nativeEvent: {key: string; shiftKey?: boolean};
  preventDefault(): void;
}

/** An `onKeyDown` that keeps the keys which it acts on from scrolling the page as well. */
export const onKeys =
  (actions: Partial<Record<string, (withShift: boolean) => void>>) => (event: KeyPress) => {
    const {key, shiftKey = false} = event.nativeEvent;
    if (actions[key]) {
      event.preventDefault();
      actions[key](shiftKey);
    }
  };

/** Moves the keyboard's focus round a group of controls, and tells `onMove` where it went. */
export function useFocusRing(count: number, onMove?: (index: number) => void) {
  const members = useRef<(View | null)[]>([]);

  function moveTo(place: number) {
    const index = (place + count) % count;
    members.current[index]?.focus();
    onMove?.(index);
  }

  return {
    moveTo,
    refAt: (index: number) => (view: View | null) => {
      members.current[index] = view;
    },
    arrowsAt: (index: number) => ({
      ArrowRight: () => moveTo(index + 1),
      ArrowDown: () => moveTo(index + 1),
      ArrowLeft: () => moveTo(index - 1),
      ArrowUp: () => moveTo(index - 1),
    }),
  };
}
