import React, {useDeferredValue, useMemo, useState} from 'react';
import styled from 'styled-components/native';
import {Button, Dropdown, EmptyState, Loading, Row, ScrollColumn, TextField} from '../../controls';
import {useWords} from '../../format/useWords';
import {historyItems, SORT_ORDERS, type SortOrder} from '../../practice/historyList';
import {searchByLabel} from '../../practice/search';
import {sessionsInRange, type Range} from '../../practice/range';
import {textDp} from '../../theme';
import {openScreen} from '../shell/routes';
import {Screen} from '../shell/Screen';
import {Filters} from './Filters';
import {SessionList} from './SessionList';
import {useHistoryInView} from './useHistoryInView';
import {useOnNotice} from './useOnNotice';

/** More than a screenful, and than any week's. */
const FIRST_SESSIONS = 60;

const Search = styled.View`
  flex: 1 1 ${textDp(130)}px;
`;

const Sort = styled.View`
  max-width: 100%;
`;

export function HistoryScreen() {
  const {t} = useWords();
  const {loaded, sessions, today} = useHistoryInView();
  const [range, setRange] = useState<Range>('all');
  const [order, setOrder] = useState<SortOrder>('newest');
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);

  // The screen opens on the newest sessions, and the years before them follow a moment later.
  const isOpening = useDeferredValue(false, true);
  const listed = useMemo(
    () => (isOpening ? sessions.slice(-FIRST_SESSIONS) : sessions),
    [isOpening, sessions],
  );
  // The search comes first, so that a label outside the range is not swapped for one like it.
  const items = useMemo(
    () => historyItems(sessionsInRange(searchByLabel(listed, query), range, today), order),
    [listed, query, range, today, order],
  );

  function showAll() {
    setTyped('');
    setRange('all');
  }
  // An old search must not hide the session just played, nor outlive the labels that it names.
  useOnNotice('completed', () => setTyped(''));
  useOnNotice('allDeleted', showAll);

  const tools = sessions.length > 0 && (
    <Filters range={range} onRange={setRange}>
      <Row $wrap>
        <Search>
          <TextField
            label={t('history.search')}
            placeholder={t('history.search')}
            inputMode="search"
            returnKeyType="search"
            clearButtonMode="while-editing"
            autoCorrect={false}
            value={typed}
            onChangeText={setTyped}
          />
        </Search>
        <Sort>
          <Dropdown
            label={t('history.sort.label')}
            options={SORT_ORDERS.map(value => ({value, label: t(`history.sort.${value}`)}))}
            value={order}
            onChange={setOrder}
          />
        </Sort>
      </Row>
    </Filters>
  );

  return (
    <Screen title={t('screens.History')} tools={tools}>
      {!loaded ? (
        <Loading />
      ) : items.length > 0 ? (
        <SessionList
          // Another choice of sessions starts again at the top.
          key={`${range} ${order} ${query}`}
          items={items}
          today={today}
          latestToleranceCents={sessions[sessions.length - 1].toleranceCents}
        />
      ) : (
        <ScrollColumn>
          {sessions.length === 0 ? (
            <EmptyState
              icon="history"
              title={t('history.empty.title')}
              message={t('history.empty.message')}
            >
              <Button label={t('common.toLive')} icon="violin" onPress={() => openScreen('Live')} />
            </EmptyState>
          ) : (
            <EmptyState icon="magnify" title={t('history.noMatch')}>
              <Button label={t('history.showAll')} onPress={showAll} />
            </EmptyState>
          )}
        </ScrollColumn>
      )}
    </Screen>
  );
}
