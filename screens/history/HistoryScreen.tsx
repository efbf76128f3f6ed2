import React, {memo, useDeferredValue, useState} from 'react';
import styled from 'styled-components/native';
import {Button, Dropdown, EmptyState, Loading, Row, ScrollColumn, TextField} from '../../controls';
import {useWords} from '../../format/useWords';
import {SORT_ORDERS, type SortOrder} from '../../practice/history/historyList';
import {firstDayOf, type Range} from '../../practice/history/range';
import {isLoadedFrom} from '../../store';
import {textDp} from '../../theme';
import {BackupReminder} from '../settings/BackupReminder';
import {openScreen} from '../shell/routes';
import {Screen} from '../shell/Screen';
import {ChosenSessions} from './ChosenSessions';
import {Filters} from './Filters';
import {useHistoryInView, type HistoryInView} from './useHistoryInView';
import {useOnNotice} from './useOnNotice';

const Search = styled.View`
  flex: 1 1 ${textDp(130)}px;
`;

const Sort = styled.View`
  max-width: 100%;
`;

const History = memo(function Page(history: HistoryInView) {
  const {sessions, today} = history;
  const {t} = useWords();
  const [range, setRange] = useState<Range>('all');
  const [order, setOrder] = useState<SortOrder>('newest');
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);

  function showAll() {
    setTyped('');
    setRange('all');
  }
  // An old search must not hide the session just played, nor outlive the labels that it names.
  useOnNotice('completed', () => setTyped(''));
  useOnNotice('allDeleted', showAll);

  // A long history loads from its latest sessions, which can be shown before the rest.
  const showsLatest = sessions.length > 0 && order === 'newest' && range === 'all' && !query;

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
      <BackupReminder />
      {!isLoadedFrom(firstDayOf(range, today), history) && !showsLatest ? (
        <Loading />
      ) : sessions.length > 0 ? (
        <ChosenSessions {...{sessions, today, query, range, order}} onShowAll={showAll} />
      ) : (
        <ScrollColumn>
          <EmptyState
            icon="history"
            title={t('history.empty.title')}
            message={t('history.empty.message')}
          >
            <Button label={t('common.toLive')} icon="violin" onPress={() => openScreen('Live')} />
          </EmptyState>
        </ScrollColumn>
      )}
    </Screen>
  );
});

export const HistoryScreen = () => <History {...useHistoryInView()} />;
