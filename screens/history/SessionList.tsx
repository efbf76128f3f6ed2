import {FlashList, type ListRenderItem} from '@shopify/flash-list';
import React, {memo, useCallback} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {Column} from '../../controls';
import type {HistoryItem} from '../../practice/historyList';
import type {LocalDay} from '../../practice/localDay';
import {GUTTER_DP} from '../../theme';
import {SessionRow} from './SessionRow';
import {WeekHeading} from './WeekHeading';

// Rows keep their own gutters, so that they slide from edge to edge.
const Line = styled(Column)`
  padding: 0;
  overflow: hidden;
`;

const keyOf = (item: HistoryItem) =>
  item.kind === 'week' ? String(item.week.monday) : item.session.id;
const kindOf = (item: HistoryItem) => item.kind;

/** A new or restored session at the top must come into view, not be held above it. */
const UNANCHORED = {disabled: true};

interface SessionListProps {
  items: HistoryItem[];
  today: LocalDay;
  latestToleranceCents: number;
}

export const SessionList = memo(function List({
  items,
  today,
  latestToleranceCents,
}: SessionListProps) {
  const {bottom} = useSafeAreaInsets();
  const renderItem: ListRenderItem<HistoryItem> = useCallback(
    ({item}) => (
      <Line>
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
