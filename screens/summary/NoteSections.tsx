import React, {useMemo} from 'react';
import {Fingerboard} from '../../charts/Fingerboard';
import {Histogram} from '../../charts/Histogram';
import {NoteTable} from '../../charts/NoteTable';
import {Detail, Section} from '../../controls';
import {useWords} from '../../format/useWords';
import type {MeantTotals} from '../../practice/analysis';
import type {Report} from '../../practice/report';
import type {Session} from '../../practice/sessions/session';
import {worstFirst} from '../../practice/report/weakestNotes';
import {atA} from '../../format/tuning';
import {KeyChoice} from './KeyChoice';
import {NoteSpread} from './NoteSpread';
import {Reference} from './Reference';

export function Spread({session, report}: {session: Session; report: Report}) {
  const words = useWords();
  const {t} = words;
  const differsFromTable = report.analysis.referenceCents !== 0 || report.hasRenamed;
  return (
    <Section title={t('charts.histogram.title')} help={t('charts.histogram.help')}>
      {differsFromTable && <Detail>{t('summary.nearest', atA(session.a4Hz, words))}</Detail>}
      <Histogram bins={report.histogram} toleranceCents={session.toleranceCents} heightDp={150} />
    </Section>
  );
}

interface NotesProps {
  session: Session;
  report: Report | null;
  rows: readonly MeantTotals[];
}

export function WorstNotes({session: {toleranceCents}, report, rows}: NotesProps) {
  const {t} = useWords();
  const ranked = useMemo(() => worstFirst(rows), [rows]);
  return (
    <Section title={t('summary.table.title')} help={t('summary.table.help')}>
      <Reference report={report} />
      <NoteTable
        rows={ranked}
        toleranceCents={toleranceCents}
        renderDetail={row => (
          <NoteSpread row={row} toleranceCents={toleranceCents} notes={report?.analysis.notes} />
        )}
      />
    </Section>
  );
}

export function NotesOnViolin({session, report, rows}: NotesProps) {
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
      <KeyChoice session={session} heardKey={(report?.analysis ?? session.digest)?.key ?? null} />
      <Reference report={report} />
      <Fingerboard rows={rows} toleranceCents={session.toleranceCents} />
    </Section>
  );
}
