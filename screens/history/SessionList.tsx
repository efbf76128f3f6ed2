import {useIsFocused} from '@react-navigation/native';
import {FlashList, type ListRenderItem} from '@shopify/flash-list';
import React, {memo, useCallback, useRef, useState, type RefObject} from 'react';
import {Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {Column} from '../../controls';
import type {HistoryItem} from '../../practice/history/historyList';
import type {LocalDay} from '../../practice/calendar/localDay';
import {GUTTER_DP, useTextScale} from '../../theme';
import {SessionRow} from './SessionRow';
import {useScrollPlace, type ScrollPlace} from './useScrollPlace';
import {useTabOrder} from './useTabOrder';
import {WeekHeading} from './WeekHeading';

// Rows keep their own gutters, so that they slide from edge to edge.
const Line = styled(Column)`
  padding: 0;
  gap: 0px;
  overflow: hidden;
`;

const LINE_ID = 'history-line';

const keyOf = (item: HistoryItem) =>
  item.kind === 'week' ? String(item.week.monday) : item.session.id;
const kindOf = (item: HistoryItem) => item.kind;

/** A new or restored session at the top must come into view, not be held above it. */
const UNANCHORED = {disabled: true};

/** How far beyond the screen rows are drawn. Until the list scrolls, only Tab needs one: the next. */
const AHEAD_DP = {atRest: 50, scrolled: 250};

interface SessionListProps {
  items: HistoryItem[];
  today: LocalDay;
  latestToleranceCents: number;
}

const Rows = memo(function List({
  items,
  today,
  latestToleranceCents,
  place,
}: SessionListProps & {place: RefObject<ScrollPlace | null>}) {
  const {onScroll, ...opening} = useScrollPlace<HistoryItem>(place, items.length);
  const [hasScrolled, setHasScrolled] = useState(false);
  const textScale = useTextScale();
  useTabOrder(LINE_ID);
  const {bottom} = useSafeAreaInsets();
  const renderItem: ListRenderItem<HistoryItem> = useCallback(
    ({item}) => (
      <Line testID={LINE_ID}>
        {item.kind === 'week' ? (
          <WeekHeading week={item.week} today={today} />
        ) : (
          <SessionRow session={item.session} usualToleranceCents={latestToleranceCents} />
        )}
      </Line>
    ),
    [today, latestToleranceCents],
  );
  return (
    <FlashList
      {...opening}
      onScroll={() => {
        onScroll();
        setHasScrolled(true);
      }}
      drawDistance={textScale * (hasScrolled ? AHEAD_DP.scrolled : AHEAD_DP.atRest)}
      testID="history-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={kindOf}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{paddingBottom: GUTTER_DP + bottom}}
    />
  );
});

export function SessionList(props: SessionListProps) {
  const place = useRef<ScrollPlace>(null);
  // In a browser, the rows of a hidden screen measure zero, and FlashList would draw thousands
  // of them to fill its height. So there the list is taken down, and later put back in its place.
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return isHidden ? null : <Rows {...props} place={place} />;
}
