import React, {useDeferredValue, useMemo} from 'react';
import {Button, EmptyState, ScrollColumn} from '../../controls';
import {useWords} from '../../format/useWords';
import {historyItems, type SortOrder} from '../../practice/history/historyList';
import type {LocalDay} from '../../practice/calendar/localDay';
import {sessionsInRange, type Range} from '../../practice/history/range';
import {sessionSearch} from '../../practice/history/search';
import type {Session} from '../../practice/sessions/session';
import {selectPieces, useAppSelector} from '../../store';
import {usePieceNamer} from '../pieces/usePieceNamer';
import {SessionList} from './SessionList';

/** More than a screenful, and than any week's. */
const FIRST_SESSIONS = 60;

interface ChosenSessionsProps {
  /** At least one, oldest first. */
  sessions: readonly Session[];
  today: LocalDay;
  query: string;
  range: Range;
  order: SortOrder;
  onShowAll: () => void;
}

/** The sessions that the header's tools let through, or a way out if there are none. */
export function ChosenSessions({
  sessions,
  today,
  query,
  range,
  order,
  onShowAll,
}: ChosenSessionsProps) {
  const {t} = useWords();
  // The screen opens on the newest sessions, and the years before them follow a moment later.
  const isOpening = useDeferredValue(false, true);
  const listed = useMemo(
    () => (isOpening ? sessions.slice(-FIRST_SESSIONS) : sessions),
    [isOpening, sessions],
  );
  const pieces = useAppSelector(selectPieces);
  const pieceName = usePieceNamer();
  const search = useMemo(
    () => sessionSearch(listed, pieces, pieceName),
    [listed, pieces, pieceName],
  );
  const found = useMemo(() => search(query), [search, query]);
  // The search comes first, so that a name outside the range is not swapped for one like it.
  const items = useMemo(
    () => historyItems(sessionsInRange(found, range, today), order),
    [found, range, today, order],
  );

  return items.length > 0 ? (
    <SessionList
      // Another choice of sessions starts again at the top.
      key={`${range} ${order} ${query}`}
      items={items}
      today={today}
      latestToleranceCents={sessions[sessions.length - 1].toleranceCents}
    />
  ) : (
    <ScrollColumn>
      <EmptyState icon="magnify" title={t('history.noMatch')}>
        <Button label={t('history.showAll')} onPress={onShowAll} />
      </EmptyState>
    </ScrollColumn>
  );
}
