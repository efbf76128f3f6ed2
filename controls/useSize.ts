import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** One side of the view that is given `onLayout`. A change of the other side redraws nothing. */
function useSide(side: 'width' | 'height', likelyDp: number) {
  const [lengthDp, setLength] = useState(likelyDp);
  const onLayout = useCallback(
    ({nativeEvent: {layout}}: LayoutChangeEvent) => {
      // A hidden screen measures zero. Keeping its size saves a redraw when it returns.
      if (layout.width > 0) {
        setLength(layout[side]);
      }
    },
    [side],
  );
  return [lengthDp, onLayout] as const;
}

/** The width of the view that is given `onLayout`. Until the first layout it is a guess, or zero. */
export function useWidth(likelyDp = 0) {
  const [widthDp, onLayout] = useSide('width', likelyDp);
  return {widthDp, onLayout};
}

/** The size of the view that is given `onLayout`. Until the first layout it is zero. */
export function useSize() {
  const [widthDp, measureWidth] = useSide('width', 0);
  const [heightDp, measureHeight] = useSide('height', 0);
  function onLayout(event: LayoutChangeEvent) {
    measureWidth(event);
    measureHeight(event);
  }
  return {widthDp, heightDp, onLayout};
}
