import React, {memo, useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';
import {Column, Detail, Dropdown, Footer, Loading, ScrollColumn} from '../../controls';
import {useWords} from '../../format/useWords';
import {piecesOf} from '../../practice/history/labels';
import type {Range} from '../../practice/history/range';
import {
  countedSessions,
  MIN_TREND_SESSIONS,
  rangeWithATrend,
  trendsOf,
} from '../../practice/trends';
import {selectPendingDigests, useAppSelector} from '../../store';
import {COLUMN_DP, GUTTER_DP, useTextScale} from '../../theme';
import {Filters} from '../history/Filters';
import {useHistoryInView, type HistoryInView} from '../history/useHistoryInView';
import {useOnNotice} from '../history/useOnNotice';
import {Screen} from '../shell/Screen';
import {NoTrend} from './NoTrend';
import {SharePeriod} from './SharePeriod';
import {TrendsReport} from './TrendsReport';

/** Capitals are in no label's key. */
const ALL_PIECES = 'ALL';
const USUAL_RANGE = 30;
/** On a lower screen, or in larger text, Share scrolls with the page. */
const HEIGHT_FOR_FOOTER_DP = 660;

const Pinned = styled(Column)`
  padding: 0;
  max-width: ${COLUMN_DP - 2 * GUTTER_DP}px;
`;

/** Shown while old sessions get their digests, which the verdict and the notes wait for. */
function StillReading() {
  const {t, number} = useWords();
  const pending = useAppSelector(selectPendingDigests);
  return pending > 0 && <Detail>{t('trends.reading', {sessions: number(pending)})}</Detail>;
}

const Trends = memo(function Page({loaded, sessions: history, today}: HistoryInView) {
  const {t} = useWords();
  const [chosenRange, setRange] = useState<Range | null>(null);
  const [chosenKey, setChosenKey] = useState(ALL_PIECES);
  useOnNotice('allDeleted', () => {
    setRange(null);
    setChosenKey(ALL_PIECES);
  });

  const counted = useMemo(() => countedSessions(history, null), [history]);
  const pieces = useMemo(() => piecesOf(counted), [counted]);
  // The chosen piece may since have been renamed, deleted or left out.
  const pieceKey = pieces.some(piece => piece.key === chosenKey) ? chosenKey : null;
  const sessions = useMemo(() => countedSessions(counted, pieceKey), [counted, pieceKey]);
  // Until the player chooses a period, it reaches back as far as it must.
  const leastRange = useMemo(
    () => rangeWithATrend(sessions, chosenRange ?? USUAL_RANGE, today),
    [sessions, chosenRange, today],
  );
  const range = chosenRange ?? leastRange ?? USUAL_RANGE;
  const trends = useMemo(
    () => (loaded && range === leastRange ? trendsOf(sessions, range, today) : null),
    [loaded, sessions, range, leastRange, today],
  );

  const hasEnough = counted.length >= MIN_TREND_SESSIONS;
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
  const hasFooter = useWindowDimensions().height / useTextScale() >= HEIGHT_FOR_FOOTER_DP;

  return (
    <Screen title={t('screens.Trends')} tools={tools}>
      <ScrollColumn>
        {!loaded ? (
          <Loading />
        ) : trends ? (
          <>
            <StillReading />
            <TrendsReport trends={trends} />
            {!hasFooter && <SharePeriod trends={trends} />}
          </>
        ) : (
          <NoTrend
            sessions={sessions}
            longerRange={leastRange}
            onRange={setRange}
            onAllPieces={hasEnough ? () => setChosenKey(ALL_PIECES) : undefined}
          />
        )}
      </ScrollColumn>
      {trends && hasFooter && (
        <Footer>
          <Pinned>
            <SharePeriod trends={trends} />
          </Pinned>
        </Footer>
      )}
    </Screen>
  );
});

export const TrendsScreen = () => <Trends {...useHistoryInView()} />;
