import React, {memo, useRef, useState} from 'react';
import {View} from 'react-native';
import {Timeline} from '../../charts/timeline/Timeline';
import {Detail, Section, Stack} from '../../controls';
import {notesInWords} from '../../format/findings';
import {useWords} from '../../format/useWords';
import type {MeantTotals} from '../../practice/analysis';
import {MAX_STORED_NOTES, type Session} from '../../practice/sessions/session';
import {GoalsMet} from '../goals/GoalsMet';
import {Findings} from './Findings';
import {Landings} from './Landings';
import {OpenStrings} from './OpenStrings';
import {Reference} from './Reference';
import {Score} from './Score';
import type {Reported} from './useReport';

interface OverviewProps {
  session: Session;
  reported: Reported;
  rows: readonly MeantTotals[];
  /** Takes a distance from the top of the overview. */
  onScrollTo: (downDp: number) => void;
}

/** The score, the findings and how the session went. */
export const Overview = memo(function SessionOverview(props: OverviewProps) {
  const {session, reported, rows, onScrollTo} = props;
  const {toleranceCents} = session;
  const words = useWords();
  const {t} = words;
  const report = reported.report?.noteCount ? reported.report : null;
  const column = useRef<View>(null);
  const timeline = useRef<View>(null);
  const [shown, setShown] = useState<{atMs: number} | null>(null);

  function show(atMs: number) {
    setShown({atMs});
    if (column.current) {
      timeline.current?.measureLayout(column.current, (_, downDp) => onScrollTo(downDp));
    }
  }

  return (
    <Stack $gap={20} ref={column} collapsable={false}>
      <Score session={session} tuning={report?.tuning} />
      <GoalsMet sessionId={session.id} />
      <Findings session={session} reported={reported} onShow={show} />
      {session.noteCount > MAX_STORED_NOTES && (
        <Detail>
          {t('summary.firstNotesOnly', {notes: notesInWords(MAX_STORED_NOTES, words)})}
        </Detail>
      )}
      {report && (
        <>
          <OpenStrings session={session} tuning={report.tuning} rows={rows} />
          <Landings report={report} />
          <View ref={timeline} collapsable={false}>
            <Section
              title={t(`charts.timeline.${report.outline.hasTries ? 'titleTries' : 'title'}`)}
              help={[
                t(`charts.timeline.${report.outline.bars ? 'helpBars' : 'helpDots'}`),
                t('charts.timeline.helpTouch'),
                t('charts.timeline.helpTries'),
              ]}
            >
              <Reference report={report} />
              <Timeline
                outline={report.outline}
                analysis={reported.analysis}
                toleranceCents={toleranceCents}
                shown={shown}
              />
            </Section>
          </View>
        </>
      )}
    </Stack>
  );
});
