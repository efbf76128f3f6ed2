import React, {type PropsWithChildren, type Ref} from 'react';
import type {ScrollView} from 'react-native';
import {useScrollHandlers} from 'react-native-actions-sheet';
import {LegacyScrollView} from 'react-native-gesture-handler';

/**
 * On a phone the sheet's pan gesture takes every drag, even with its gestures off, unless a scroll
 * view may run beside it. The sheet's own ScrollView asks for that with a prop that only Gesture
 * Handler's legacy one still reads.
 */
export function SheetScrollView(props: PropsWithChildren<{ref: Ref<ScrollView>}>) {
  const {simultaneousHandlers} = useScrollHandlers();
  return (
    <LegacyScrollView
      {...props}
      simultaneousHandlers={simultaneousHandlers}
      keyboardShouldPersistTaps="handled"
    />
  );
}
