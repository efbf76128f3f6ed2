import React, {useMemo} from 'react';
import {Histogram} from '../../charts/Histogram';
import {Figure, Figures, MessageBox} from '../../controls';
import {useWords} from '../../format/useWords';
import {meanAbsCents, meanCents, spreadCents, type NoteTotals} from '../../practice/noteTotals';
import type {ReadNote} from '../../practice/reading';

interface NoteSpreadProps {
  row: NoteTotals;
  toleranceCents: number;
  /** Those of the whole session, once they are loaded. */
  notes?: readonly ReadNote[];
}

/** What an expanded row shows: that note's own histogram and spread. */
export function NoteSpread({row, toleranceCents, notes}: NoteSpreadProps) {
  const {t, number, signed} = useWords();
  const own = useMemo(() => notes?.filter(({midi}) => midi === row.midi) ?? [], [notes, row.midi]);
  return (
    <MessageBox $tone="detail">
      {own.length > 0 && (
        <Histogram
          notes={own}
          toleranceCents={toleranceCents}
          reachCents={own.some(({cents}) => Math.abs(cents) > 50) ? 100 : 50}
          heightDp={110}
        />
      )}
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
