import React, {useMemo} from 'react';
import {Histogram} from '../../charts/Histogram';
import {Figure, Figures, MessageBox} from '../../controls';
import {useWords} from '../../format/useWords';
import {histogramOf} from '../../practice/report/distribution';
import {
  meanAbsCents,
  meanCents,
  spreadCents,
  type NoteTotals,
} from '../../practice/statistics/noteTotals';
import type {MeantNote} from '../../practice/analysis';

interface NoteSpreadProps {
  row: NoteTotals;
  toleranceCents: number;
  /** Those of the whole session, once they are loaded. */
  notes?: readonly MeantNote[];
}

/** What an expanded row shows: that note's own histogram and spread. */
export function NoteSpread({row, toleranceCents, notes}: NoteSpreadProps) {
  const {t, number, signed} = useWords();
  const bins = useMemo(() => {
    const named = notes?.filter(({midi}) => midi === row.midi) ?? [];
    // The row leaves out strokes played while tuning, unless nothing else was played.
    const own = named.length > row.count ? named.filter(({isTuning}) => !isTuning) : named;
    // A meant note can lie nearer to its neighbour.
    const reachCents = own.some(({cents}) => Math.abs(cents) > 50) ? 100 : 50;
    return own.length > 0 && histogramOf(own, toleranceCents, reachCents);
  }, [notes, row, toleranceCents]);
  return (
    <MessageBox $tone="detail">
      {bins && <Histogram bins={bins} toleranceCents={toleranceCents} heightDp={110} />}
      <Figures>
        <Figure value={signed(meanCents(row), 1)} caption={t('summary.table.mean')} />
        <Figure
          testID="note-spread"
          value={row.count > 1 ? `±${number(spreadCents(row), 1)}` : '–'}
          caption={t('summary.table.spread')}
        />
        <Figure value={number(meanAbsCents(row), 1)} caption={t('summary.centsOff')} />
      </Figures>
    </MessageBox>
  );
}
