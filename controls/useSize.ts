import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** The size of the view that is given `onLayout`. Until the first layout it is a guess, or zero. */
export function useSize(likelyWidthDp = 0) {
  const [size, setSize] = useState({widthDp: likelyWidthDp, heightDp: 0});
  const onLayout = useCallback(({nativeEvent: {layout}}: LayoutChangeEvent) => {
    // A hidden screen measures zero. Keeping its size saves a redraw when it returns.
    if (layout.width > 0) {
      setSize(known =>
        known.widthDp === layout.width && known.heightDp === layout.height
          ? known
          : {widthDp: layout.width, heightDp: layout.height},
      );
    }
  }, []);
  return {...size, onLayout};
}
