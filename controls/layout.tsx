import React, {type PropsWithChildren, type Ref} from 'react';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {COLUMN_DP, GUTTER_DP} from '../theme';

export const Fill = styled.View`
  flex: 1;
`;

export const Stack = styled.View<{$gap?: number}>`
  gap: ${({$gap = 8}) => $gap}px;
`;

export const Row = styled.View<{$gap?: number; $wrap?: boolean; $spread?: boolean}>`
  flex-direction: row;
  align-items: center;
  gap: ${({$gap = 8}) => $gap}px;
  flex-wrap: ${({$wrap}) => ($wrap ? 'wrap' : 'nowrap')};
  justify-content: ${({$spread}) => ($spread ? 'space-between' : 'flex-start')};
`;

/** The width that content keeps to: gutters on a phone, centred on a tablet. */
export const Column = styled(Stack)`
  width: 100%;
  max-width: ${COLUMN_DP}px;
  align-self: center;
  padding: 0 ${GUTTER_DP}px;
`;

export const Rule = styled.View`
  height: 1px;
  background-color: ${({theme}) => theme.line};
`;

/** A scrolling column of sections, clear of the home bar. */
export function ScrollColumn({ref, children}: PropsWithChildren<{ref?: Ref<ScrollView>}>) {
  const {bottom} = useSafeAreaInsets();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{paddingTop: GUTTER_DP, paddingBottom: GUTTER_DP + bottom}}
    >
      <Column $gap={20}>{children}</Column>
    </ScrollView>
  );
}

const Edge = styled.View<{$bottomDp: number}>`
  padding: 4px ${GUTTER_DP}px ${({$bottomDp}) => $bottomDp + 8}px;
`;

/** Keeps a screen's main buttons in view under whatever scrolls, and clear of the home bar. */
export function Footer({children}: PropsWithChildren) {
  return <Edge $bottomDp={useSafeAreaInsets().bottom}>{children}</Edge>;
}
