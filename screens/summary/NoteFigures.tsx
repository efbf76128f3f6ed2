import React, {useMemo} from 'react';
import {Fingerboard} from '../../charts/Fingerboard';
import {Histogram} from '../../charts/Histogram';
import {NoteTable} from '../../charts/NoteTable';
import {Detail, Section} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Key} from '../../practice/music/key';
import type {MeantTotals} from '../../practice/analysis';
import type {Report} from '../../practice/report';
import type {Session} from '../../practice/sessions/session';
import {worstFirst} from '../../practice/report/weakestNotes';
import {atA} from './atA';
import {KeyChoice} from './KeyChoice';
import {NoteSpread} from './NoteSpread';
import {Reference} from './Reference';
import type {Reported} from './useReport';

function Spread({session, report}: {session: Session; report: Report}) {
  const words = useWords();
  const {t} = words;
  const differsFromTable = report.referenceCents !== 0 || report.hasRenamed;
  return (
    <Section title={t('charts.histogram.title')} help={t('charts.histogram.help')}>
      {differsFromTable && <Detail>{t('summary.nearest', atA(session.a4Hz, words))}</Detail>}
      <Histogram bins={report.histogram} toleranceCents={session.toleranceCents} heightDp={150} />
    </Section>
  );
}

interface NoteFiguresProps {
  session: Session;
  reported: Reported;
  rows: readonly MeantTotals[];
  readKey: Key | null;
}

/** The session note by note: the fingerboard, the histogram and the table. */
export function NoteFigures({session, reported, rows, readKey}: NoteFiguresProps) {
  const {t} = useWords();
  const {toleranceCents} = session;
  const report = reported.report?.noteCount ? reported.report : null;
  const ranked = useMemo(() => worstFirst(rows), [rows]);
  return (
    <>
      <Section
        title={t('charts.fingerboard.title')}
        help={[
          t('charts.fingerboard.help'),
          t('summary.key.help'),
          t('charts.fingerboard.helpPosition'),
        ]}
      >
        <KeyChoice session={session} readKey={readKey} />
        <Reference report={report} />
        <Fingerboard rows={rows} toleranceCents={toleranceCents} />
      </Section>
      {report && <Spread session={session} report={report} />}
      <Section title={t('summary.table.title')} help={t('summary.table.help')}>
        <Reference report={report} />
        <NoteTable
          rows={ranked}
          toleranceCents={toleranceCents}
          renderDetail={row => (
            <NoteSpread
              row={row}
              toleranceCents={toleranceCents}
              notes={reported.analysis?.notes}
            />
          )}
        />
      </Section>
    </>
  );
}
