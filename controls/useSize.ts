import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** The size of the view that is given `onLayout`. It is zero until the first layout. */
export function useSize() {
  const [size, setSize] = useState({widthDp: 0, heightDp: 0});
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
