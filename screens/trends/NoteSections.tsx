import React from 'react';
import {Fingerboard} from '../../charts/Fingerboard';
import {NoteTable} from '../../charts/NoteTable';
import {Detail, Section} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Subject} from '../../practice/analysis';
import type {Trends} from '../../practice/trends';
import type {NoteReport} from '../../practice/trends/noteReport';
import {isFixed} from '../../practice/trends/whatChanged';
import {weakestNotes} from '../../practice/report/weakestNotes';
import {LandingTrend} from './LandingTrend';
import {SubjectTrend} from './SubjectTrend';

const WEAKEST_COUNT = 5;

interface NoteSectionsProps {
  trends: Trends;
  report: NoteReport;
  onPress: (subject: Subject) => void;
}

/** All about single notes. Each leads to a trend of its own. */
export function NoteSections({trends, report, onPress}: NoteSectionsProps) {
  const {t, noteName} = useWords();
  const {rows, toleranceCents, landings} = report;
  const weakest = weakestNotes(rows, WEAKEST_COUNT);
  const fixedSince = weakest
    .filter(({midi}) => isFixed(report.changes, {kind: 'note', midi}))
    .map(({midi, spelled}) => noteName(midi, spelled));
  return (
    <>
      <Section title={t('trends.weakest.title')} help={t('trends.weakest.help')}>
        {weakest.length > 0 ? (
          <NoteTable
            rows={weakest}
            toleranceCents={toleranceCents}
            renderDetail={({midi}) => (
              <SubjectTrend trends={trends} report={report} subject={{kind: 'note', midi}} />
            )}
          />
        ) : (
          <Detail>{t('trends.weakest.none')}</Detail>
        )}
        {fixedSince.length > 0 && (
          <Detail>{t('trends.weakest.fixed', {notes: fixedSince.join(', ')})}</Detail>
        )}
      </Section>
      {landings && <LandingTrend averages={landings} />}
      <Section
        title={t('charts.fingerboard.title')}
        help={[
          t('trends.fingerboardHelp'),
          t('charts.fingerboard.help'),
          t('charts.fingerboard.helpPosition'),
        ]}
      >
        <Fingerboard
          rows={rows}
          toleranceCents={toleranceCents}
          onPressNote={midi => onPress({kind: 'note', midi})}
        />
      </Section>
    </>
  );
}
