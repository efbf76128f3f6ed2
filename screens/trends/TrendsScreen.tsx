import {useIsFocused} from '@react-navigation/native';
import {lruMemoize} from '@reduxjs/toolkit';
import React, {memo, useMemo, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {Detail, Dropdown, IconButton, Loading, ScrollColumn} from '../../controls';
import {useWords} from '../../format/useWords';
import type {LocalDay} from '../../practice/calendar/localDay';
import type {Range} from '../../practice/history/range';
import type {Piece} from '../../practice/pieces/piece';
import type {Session} from '../../practice/sessions/session';
import {latestDaysOf, MIN_TREND_SESSIONS, rangeWithATrend} from '../../practice/trends';
import {firstNeededDay, isMisdated} from '../../practice/trends/period';
import {isLoadedFrom, selectPendingDigests, selectPieces, useAppSelector} from '../../store';
import {Filters} from '../history/Filters';
import {useHistoryInView, type HistoryInView} from '../history/useHistoryInView';
import {useOnNotice} from '../history/useOnNotice';
import {usePieceNamer} from '../pieces/usePieceNamer';
import {Screen} from '../shell/Screen';
import {NoTrend} from './NoTrend';
import {SharePeriod} from './SharePeriod';
import {TrendsReport} from './TrendsReport';
import {useTrends} from './useTrends';

/** No piece has this id. */
const ALL_PIECES = 'ALL';
const USUAL_RANGE = 90;

/** Shown while old sessions get their digests and pieces, which the verdict and the notes wait for. */
function StillAnalysing() {
  const {t, number} = useWords();
  const pending = useAppSelector(selectPendingDigests);
  return pending > 0 && <Detail>{t('trends.reading', {sessions: number(pending)})}</Detail>;
}

/** It stays the same list while older sessions load, so that nothing is worked out twice. */
const sessionsFrom = lruMemoize(
  (day: LocalDay, history: readonly Session[]) => history.filter(each => each.localDay >= day),
  {resultEqualityCheck: shallowEqual},
);

const Trends = memo(function Page(props: HistoryInView & {pieces: readonly Piece[]}) {
  const {sessions: history, pieces, today} = props;
  const {t} = useWords();
  const nameOf = usePieceNamer();
  const [chosenRange, setRange] = useState<Range | null>(null);
  const [chosenId, setChosenId] = useState(ALL_PIECES);
  const [isSharing, setSharing] = useState(false);
  useOnNotice('allDeleted', () => {
    setRange(null);
    setChosenId(ALL_PIECES);
  });

  // The chosen piece may since have been joined to another, or lost its sessions.
  const pieceId = pieces.some(({id}) => id === chosenId) ? chosenId : null;
  const latestDays = useMemo(
    () => latestDaysOf(history, {pieceId, today}),
    [history, pieceId, today],
  );
  // Until the player chooses a period, it reaches back as far as it must.
  const leastRange = rangeWithATrend(latestDays, chosenRange ?? USUAL_RANGE, today);
  const range = chosenRange ?? leastRange ?? USUAL_RANGE;
  const neededFrom = firstNeededDay(range, today);
  const loaded = isLoadedFrom(neededFrom, props);
  const needed = sessionsFrom(neededFrom, history);
  const hasTrend = loaded && range === leastRange;
  const filter = useMemo(
    () => (hasTrend ? {range, pieceId, today} : null),
    [hasTrend, range, pieceId, today],
  );
  const {shown, isCurrent} = useTrends(needed, pieces, filter);

  // Years of practice leave hundreds of pieces. Those long put aside are listed under All.
  const options = useMemo(() => {
    const listed = new Set([pieceId]);
    needed.forEach(session => session.pieces?.forEach(piece => listed.add(piece.pieceId)));
    return [
      {value: ALL_PIECES, label: t('trends.piece.all')},
      ...pieces.flatMap(({id}) => (listed.has(id) ? {value: id, label: nameOf(id)} : [])).reverse(),
    ];
  }, [needed, pieceId, pieces, nameOf, t]);
  const hasEnough = latestDaysOf(history, {pieceId: null, today}).length >= MIN_TREND_SESSIONS;
  const tools = hasEnough && (
    <Filters range={range} onRange={setRange}>
      <Dropdown
        label={t('trends.piece.label')}
        options={options}
        value={pieceId ?? ALL_PIECES}
        onChange={setChosenId}
      />
    </Filters>
  );
  const share = shown && (
    <IconButton
      label={t('trends.share.title')}
      icon="share-variant"
      onPress={() => setSharing(true)}
    />
  );
  const hasMisdated = history.slice(-1).some(last => isMisdated(last, today));

  return (
    <Screen title={t('screens.Trends')} tools={tools} corner={share}>
      {/* A piece that is chosen from its row is shown from the top. */}
      <ScrollColumn key={shown?.trends.pieceId ?? ALL_PIECES}>
        {shown ? (
          <>
            <StillAnalysing />
            <TrendsReport trends={shown.trends} report={shown.report} onPiece={setChosenId} />
          </>
        ) : hasTrend || !loaded ? (
          <Loading />
        ) : (
          <NoTrend
            lastDay={latestDays[0]}
            longerRange={leastRange}
            onRange={setRange}
            onAllPieces={hasEnough ? () => setChosenId(ALL_PIECES) : undefined}
          />
        )}
        {hasMisdated && <Detail>{t('trends.misdated')}</Detail>}
      </ScrollColumn>
      {shown && isSharing && (
        <SharePeriod
          trends={shown.trends}
          report={isCurrent ? shown.report : null}
          onClose={() => setSharing(false)}
        />
      )}
    </Screen>
  );
});

export function TrendsScreen() {
  const inView = useIsFocused();
  const pieces = useAppSelector(selectPieces, (shown, latest) => shown === latest || !inView);
  return <Trends {...useHistoryInView()} pieces={pieces} />;
}
