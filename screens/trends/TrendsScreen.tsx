import React, {useMemo, useState} from 'react';
import {Button, Dropdown, EmptyState, Loading, ScrollColumn} from '../../controls';
import {useWords} from '../../format/useWords';
import {piecesOf} from '../../practice/pieces';
import type {Range} from '../../practice/range';
import {MIN_TREND_SESSIONS, trendsOf} from '../../practice/trends';
import {Filters} from '../history/Filters';
import {useHistoryInView} from '../history/useHistoryInView';
import {openScreen} from '../shell/routes';
import {Screen} from '../shell/Screen';
import {TrendsReport} from './TrendsReport';

/** Capitals are in no label's key. */
const ALL_PIECES = 'ALL';

export function TrendsScreen() {
  const {t} = useWords();
  const {loaded, sessions, today} = useHistoryInView();
  const [range, setRange] = useState<Range>(30);
  const [chosenKey, setChosenKey] = useState(ALL_PIECES);

  const pieces = useMemo(() => piecesOf(sessions), [sessions]);
  // The chosen piece may since have been renamed or deleted.
  const pieceKey = pieces.some(piece => piece.key === chosenKey) ? chosenKey : null;
  const trends = useMemo(
    () => trendsOf(sessions, {range, today, pieceKey}),
    [sessions, range, today, pieceKey],
  );

  function showAll() {
    setRange('all');
    setChosenKey(ALL_PIECES);
  }

  const hasEnough = sessions.length >= MIN_TREND_SESSIONS;
  const tools = hasEnough && (
    <Filters range={range} onRange={setRange}>
      <Dropdown
        label={t('trends.piece.label')}
        options={[
          {value: ALL_PIECES, label: t('trends.piece.all')},
          ...pieces.map(({key, label}) => ({value: key, label: label || t('common.noLabel')})),
        ]}
        value={pieceKey ?? ALL_PIECES}
        onChange={setChosenKey}
      />
    </Filters>
  );

  return (
    <Screen title={t('screens.Trends')} tools={tools}>
      <ScrollColumn>
        {!loaded ? (
          <Loading />
        ) : trends.points.length >= MIN_TREND_SESSIONS ? (
          <TrendsReport trends={trends} manyPieces={pieceKey === null && pieces.length > 1} />
        ) : (
          <EmptyState
            icon="chart-line"
            title={t('trends.tooFew.title')}
            message={hasEnough ? t('trends.tooFew.filtered') : undefined}
          >
            {hasEnough ? (
              <Button label={t('history.showAll')} onPress={showAll} />
            ) : (
              <Button label={t('common.toLive')} icon="violin" onPress={() => openScreen('Live')} />
            )}
          </EmptyState>
        )}
      </ScrollColumn>
    </Screen>
  );
}
