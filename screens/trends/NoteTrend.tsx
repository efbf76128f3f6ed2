import React, {useMemo} from 'react';
import {SeriesChart} from '../../charts/time/SeriesChart';
import {Stack} from '../../controls';
import {useWords} from '../../format/useWords';
import {trendOfNote} from '../../practice/trends';
import type {TrendPoint} from '../../practice/trends/points';
import {VerdictText} from './VerdictText';

interface NoteTrendProps {
  points: TrendPoint[];
  /** A note that was played in at least one of the sessions. */
  midi: number;
  toleranceCents: number;
  onOpenSession: (sessionId: string) => void;
}

export function NoteTrend({points, midi, toleranceCents, onOpenSession}: NoteTrendProps) {
  const {t, spokenNote} = useWords();
  const {verdict, series} = useMemo(() => trendOfNote(points, midi), [points, midi]);
  return (
    <Stack testID="note-trend">
      <SeriesChart
        title={t('trends.note.title', {note: spokenNote(midi)})}
        series={series}
        bandCents={toleranceCents}
        onOpenSession={onOpenSession}
      />
      <VerdictText brief verdict={verdict} />
    </Stack>
  );
}
