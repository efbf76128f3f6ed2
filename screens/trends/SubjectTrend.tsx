import React, {useCallback} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import {SeriesChart} from '../../charts/time/SeriesChart';
import {Button, Detail, Dialog, Loading, Stack} from '../../controls';
import {findingSentences} from '../../format/findings';
import {subjectInWords, type NameOf} from '../../format/trends';
import {useWords} from '../../format/useWords';
import type {Subject} from '../../practice/analysis';
import type {Trends} from '../../practice/trends';
import {findingOfChange} from '../../practice/trends/advice';
import type {NoteReport} from '../../practice/trends/noteReport';
import {verdictOfSubject} from '../../practice/trends/subjectVerdict';
import {speaksFor} from '../../practice/trends/whatChanged';
import {openSummary} from '../shell/routes';
import {useInSlices} from '../shell/useInSlices';
import {VerdictText} from './VerdictText';

interface SubjectTrendProps {
  trends: Trends;
  report: NoteReport;
  subject: Subject;
  onOpenSession?: (sessionId: string) => void;
}

/** The verdict and the chart of one note, finger or leap. */
export function SubjectTrend({
  trends,
  report,
  subject,
  onOpenSession = openSummary,
}: SubjectTrendProps) {
  const words = useWords();
  const {rows, toleranceCents} = report;
  const verdict = useInSlices(
    useCallback(
      () => verdictOfSubject(trends, subject, toleranceCents),
      [trends, subject, toleranceCents],
    ),
  );
  if (!verdict) {
    return <Loading />;
  }
  const {series} = verdict;
  const change = report.changes.find(each => speaksFor(each, subject));
  const finding = change && findingOfChange(change, trends, report);
  const isLean = series.measure === 'lean';
  const titleBy = (nameOf: NameOf) =>
    words.t(isLean ? 'trends.subject.lean' : 'trends.subject.distance', {
      subject: subjectInWords(subject, rows, words, nameOf),
    });

  return (
    <Stack testID="note-trend">
      <VerdictText small verdict={verdict} today={trends.today} />
      {finding && <Detail>{findingSentences(finding, words).advice}</Detail>}
      {series.points.length > 0 && (
        <>
          <Detail>{titleBy(words.noteName)}</Detail>
          <SeriesChart
            title={titleBy(words.spokenNote)}
            series={series}
            bandCents={isLean ? toleranceCents : undefined}
            onOpenSession={onOpenSession}
          />
        </>
      )}
    </Stack>
  );
}

// On Android a dialog is a window of its own, whose gestures need their own root.
const DialogGestures = styled(GestureHandlerRootView)`
  flex-grow: 1;
`;

export function SubjectDialog({onClose, ...props}: SubjectTrendProps & {onClose: () => void}) {
  const words = useWords();
  function openSession(sessionId: string) {
    onClose();
    openSummary(sessionId);
  }
  return (
    <Dialog title={subjectInWords(props.subject, props.report.rows, words)} onClose={onClose}>
      <DialogGestures>
        <SubjectTrend {...props} onOpenSession={openSession} />
      </DialogGestures>
      <Button label={words.t('common.done')} onPress={onClose} />
    </Dialog>
  );
}
