import React, {useMemo} from 'react';
import {Fingerboard} from '../../charts/Fingerboard';
import {Histogram} from '../../charts/Histogram';
import {NoteTable} from '../../charts/NoteTable';
import {Detail, Section} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Analysis, MeantTotals} from '../../practice/analysis';
import type {Charts} from '../../practice/report/charts';
import type {Session} from '../../practice/sessions/session';
import {worstFirst} from '../../practice/report/weakestNotes';
import {atA} from '../../format/tuning';
import {KeyChoice} from './KeyChoice';
import {NoteSpread} from './NoteSpread';
import {Reference} from './Reference';

export function Spread({session, charts}: {session: Session; charts: Charts}) {
  const words = useWords();
  const {t} = words;
  return (
    <Section title={t('charts.histogram.title')} help={t('charts.histogram.help')}>
      {charts.differsFromTable && <Detail>{t('summary.nearest', atA(session.a4Hz, words))}</Detail>}
      <Histogram bins={charts.histogram} toleranceCents={session.toleranceCents} heightDp={150} />
    </Section>
  );
}

interface NotesProps {
  session: Session;
  analysis: Analysis | null;
  rows: readonly MeantTotals[];
}

export function WorstNotes({session: {toleranceCents}, analysis, rows}: NotesProps) {
  const {t} = useWords();
  const ranked = useMemo(() => worstFirst(rows), [rows]);
  return (
    <Section title={t('summary.table.title')} help={t('summary.table.help')}>
      <Reference analysis={analysis} />
      <NoteTable
        rows={ranked}
        toleranceCents={toleranceCents}
        renderDetail={row => (
          <NoteSpread row={row} toleranceCents={toleranceCents} notes={analysis?.notes} />
        )}
      />
    </Section>
  );
}

export function NotesOnViolin({session, analysis, rows}: NotesProps) {
  const {t} = useWords();
  return (
    <Section
      title={t('charts.fingerboard.title')}
      help={[
        t('charts.fingerboard.help'),
        t('summary.key.help'),
        t('charts.fingerboard.helpPosition'),
      ]}
    >
      <KeyChoice session={session} heardKey={(analysis ?? session.digest)?.key ?? null} />
      <Reference analysis={analysis} />
      <Fingerboard rows={rows} toleranceCents={session.toleranceCents} />
    </Section>
  );
}
