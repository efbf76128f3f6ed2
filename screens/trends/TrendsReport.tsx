import React, {memo, useDeferredValue, useState} from 'react';
import {FindingList} from '../../charts/FindingList';
import {PieceLanes} from '../../charts/time/PieceLanes';
import {SeriesChart} from '../../charts/time/SeriesChart';
import {WeeklyMinutes} from '../../charts/time/WeeklyMinutes';
import {Detail, Loading, MessageBox, Prose, Section} from '../../controls';
import {practiceInWords} from '../../format/trends';
import {useWords} from '../../format/useWords';
import type {Subject} from '../../practice/analysis';
import type {Trends} from '../../practice/trends';
import type {NoteReport} from '../../practice/trends/noteReport';
import {selectPieces, useAppSelector} from '../../store';
import {usePieceNamer} from '../pieces/usePieceNamer';
import {openSummary} from '../shell/routes';
import {usePrecedence} from '../shell/useInSlices';
import {NoteSections} from './NoteSections';
import {Pieces} from './Pieces';
import {SubjectDialog} from './SubjectTrend';
import {VerdictText} from './VerdictText';
import {WhatChanged} from './WhatChanged';

function VerdictChart({trends: {verdict, pieces}}: {trends: Trends}) {
  const {t, keyName} = useWords();
  const nameOf = usePieceNamer();
  const known = useAppSelector(selectPieces);
  // Cut short, every "Piece in …" would read alike.
  function namesOf(pieceId: string) {
    const piece = known.find(({id}) => id === pieceId);
    const name = nameOf(pieceId);
    return {name, short: piece?.key && !piece.name ? keyName(piece.key) : name};
  }
  const title = t('trends.fingers.title');
  return (
    <Section title={title} help={[t('trends.fingers.help'), t('trends.fingers.helpVerdict')]}>
      <SeriesChart
        title={title}
        series={verdict.series}
        onOpenSession={openSummary}
        renderUnder={scales => <PieceLanes pieces={pieces} namesOf={namesOf} scales={scales} />}
      />
    </Section>
  );
}

function AccuracyChart({trends}: {trends: Trends}) {
  const {t} = useWords();
  const title = t('trends.accuracy.title');
  return (
    <Section title={title} help={[t('trends.accuracy.help'), t('trends.accuracy.helpTouch')]}>
      <SeriesChart title={title} series={trends.accuracy} onOpenSession={openSummary} />
    </Section>
  );
}

interface ReportProps<Report> {
  trends: Trends;
  report: Report;
  onPiece: (pieceId: string) => void;
}

const LowerSections = memo(function Lower({trends, report, onPiece}: ReportProps<NoteReport>) {
  const words = useWords();
  const {t} = words;
  const hasVerdict = trends.verdict.kind !== 'tooEarly';
  const centsTitle = t('trends.centsOff.title');
  // Under a list or the map, a subject's trend could open out of sight, so it has a dialog.
  const [tapped, setTapped] = useState<Subject | null>(null);
  return (
    <>
      {(hasVerdict || report.changes.length > 0) && (
        <WhatChanged report={report} onPress={setTapped} />
      )}
      {trends.pieces.length > 0 && <Pieces trends={trends} onPress={onPiece} />}
      {hasVerdict && !trends.pieceId && <Detail>{t('trends.followsMusic')}</Detail>}
      {hasVerdict && <AccuracyChart trends={trends} />}
      <Section title={centsTitle} help={t('trends.centsOff.help')}>
        <SeriesChart title={centsTitle} series={trends.meanAbsCents} onOpenSession={openSummary} />
      </Section>
      {report.rows.length > 0 && (
        <NoteSections trends={trends} report={report} onPress={setTapped} />
      )}
      <Section title={t('trends.practice.title')} help={t('trends.minutes.help')}>
        <Prose>{practiceInWords(trends.dated, words)}</Prose>
        <Detail>{t('trends.minutes.title')}</Detail>
        <WeeklyMinutes weeks={trends.weeks} />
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
});

/** Takes two sessions or more. The report is null while it is being made. */
export const TrendsReport = memo(function Report(props: ReportProps<NoteReport | null>) {
  const {trends, report} = props;
  const {t} = useWords();
  const pieceNameOf = usePieceNamer();
  const FirstChart = trends.verdict.kind === 'tooEarly' ? AccuracyChart : VerdictChart;
  // What lies below the first screenful follows a moment later.
  const lower = useDeferredValue(props, {...props, report: null});
  usePrecedence(lower.report !== report);
  return (
    <>
      <MessageBox testID="verdict">
        <VerdictText verdict={trends.verdict} today={trends.today} />
      </MessageBox>
      <FirstChart trends={trends} />
      {report && report.rows.length > 0 && (
        <Section title={t('summary.findings.title')} help={t('trends.advice.help')}>
          {report.advice.length > 0 ? (
            <FindingList
              findings={report.advice}
              pieceNameOf={pieceNameOf}
              onShow={place => place.sessionId && openSummary(place.sessionId, place)}
            />
          ) : (
            <Detail>{t('trends.advice.none')}</Detail>
          )}
        </Section>
      )}
      {lower.report ? <LowerSections {...lower} report={lower.report} /> : <Loading />}
    </>
  );
});
