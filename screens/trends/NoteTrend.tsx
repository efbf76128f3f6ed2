import React, {useMemo} from 'react';
import {SeriesChart} from '../../charts/time/SeriesChart';
import {Detail, Stack} from '../../controls';
import {useWords} from '../../format/useWords';
import {trendOfNote} from '../../practice/trends';
import type {TrendPoint} from '../../practice/trends/points';
import {openSummary} from '../shell/routes';
import {VerdictText} from './VerdictText';

interface NoteTrendProps {
  points: TrendPoint[];
  /** A note that was played in at least one of the sessions. */
  midi: number;
  toleranceCents: number;
}

export function NoteTrend({points, midi, toleranceCents}: NoteTrendProps) {
  const {t, noteName, spokenNote} = useWords();
  const {verdict, series} = useMemo(() => trendOfNote(points, midi), [points, midi]);
  return (
    <Stack testID="note-trend">
      <Detail>{t('trends.note.title', {note: noteName(midi)})}</Detail>
      <SeriesChart
        title={t('trends.note.title', {note: spokenNote(midi)})}
        series={series}
        bandCents={toleranceCents}
        onOpenSession={openSummary}
      />
      <VerdictText brief verdict={verdict} />
    </Stack>
  );
}
