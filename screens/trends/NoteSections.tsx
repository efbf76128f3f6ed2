import React, {useState} from 'react';
import {FindingList} from '../../charts/FindingList';
import {Fingerboard} from '../../charts/Fingerboard';
import {NoteTable} from '../../charts/NoteTable';
import {Detail, Section} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Subject} from '../../practice/analysis';
import type {Trends} from '../../practice/trends';
import {MIN_PRACTICE_DAYS} from '../../practice/trends/likeWithLike';
import {practiceDaysOf} from '../../practice/trends/points';
import {isFixed} from '../../practice/trends/whatChanged';
import {weakestNotes} from '../../practice/report/weakestNotes';
import {LandingTrend} from './LandingTrend';
import {noteReportFor} from './noteReportFor';
import {SubjectDialog, SubjectTrend} from './SubjectTrend';
import {WhatChanged} from './WhatChanged';

const WEAKEST_COUNT = 5;

/** All about single notes, fingers and leaps. Each leads to a trend of its own. */
export function NoteSections({trends}: {trends: Trends}) {
  const {t, noteName} = useWords();
  const report = noteReportFor(trends);
  const {rows, toleranceCents, advice, landings} = report;
  const weakest = weakestNotes(rows, WEAKEST_COUNT);
  const fixedSince = weakest
    .filter(({midi}) => isFixed(report.changes, {kind: 'note', midi}))
    .map(({midi, spelled}) => noteName(midi, spelled));
  // Under the list or the map, its trend could open out of sight, so it has a dialog.
  const [tapped, setTapped] = useState<Subject | null>(null);

  if (rows.length === 0) {
    return null;
  }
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
      {practiceDaysOf(trends.dated).length >= MIN_PRACTICE_DAYS && (
        <WhatChanged report={report} onPress={setTapped} />
      )}
      {advice.length > 0 && (
        <Section title={t('summary.findings.title')} help={t('trends.advice.help')}>
          <Detail>{t('trends.advice.source')}</Detail>
          <FindingList findings={advice} />
        </Section>
      )}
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
          onPressNote={midi => setTapped({kind: 'note', midi})}
        />
      </Section>
      {tapped && (
        <SubjectDialog
          trends={trends}
          report={report}
          subject={tapped}
          onClose={() => setTapped(null)}
        />
      )}
    </>
  );
}
