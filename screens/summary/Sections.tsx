import React, {memo, useDeferredValue, type RefObject} from 'react';
import {View, type ScrollView} from 'react-native';
import {Timeline} from '../../charts/timeline/Timeline';
import {Section, Stack} from '../../controls';
import {useWords} from '../../format/useWords';
import type {MeantTotals} from '../../practice/analysis';
import {wasMostlyFaint} from '../../practice/report/sessionFigures';
import type {Session} from '../../practice/sessions/session';
import {GoalsMet} from '../goals/GoalsMet';
import {SinceLastTime} from '../trends/SinceLastTime';
import {Findings} from './Findings';
import {Landings} from './Landings';
import {NotesOnViolin, Spread, WorstNotes} from './NoteSections';
import {OpenStrings} from './OpenStrings';
import {Reference} from './Reference';
import {Score} from './Score';
import {SessionFigures} from './SessionFigures';
import type {Reported} from './useReport';
import {useShowMe} from './useShowMe';

const TIMELINE_HELP = ['helpDots', 'helpBars', 'helpTouch', 'helpTries'] as const;

/** The digest needs no notes. Where there is none and some notes are lost, the totals are whole. */
function rowsOf({digest, noteTotals}: Session, {report, damaged}: Reported): MeantTotals[] | null {
  if (digest) {
    return digest.rows;
  }
  return damaged
    ? noteTotals.map(row => ({...row, spelled: null, unsureCount: 0}))
    : (report?.analysis.rows ?? null);
}

interface SectionsProps extends Reported {
  session: Session;
  page: RefObject<ScrollView | null>;
}

/** The answer first: the score, what to practise and the pieces. Then the figures behind it. */
export const Sections = memo(function SummarySections(props: SectionsProps) {
  const {session, report, damaged, page} = props;
  const {t} = useWords();
  const {column, timeline, shown, show} = useShowMe(page);
  // What lies below the first screenful is drawn after it, in slices.
  const isOpening = useDeferredValue(false, true);
  const rows = isOpening ? null : rowsOf(session, props);
  const charted = report?.analysis.notes.length ? report : null;
  return (
    <Stack $gap={20} ref={column} collapsable={false}>
      <Stack>
        <Score session={session} analysis={report?.analysis} />
        {!wasMostlyFaint(session) && <SinceLastTime session={session} />}
        <GoalsMet sessionId={session.id} />
      </Stack>
      <Findings {...{session, report, damaged}} onShow={show} />
      <SessionFigures {...{session, report}} />
      {rows && <WorstNotes {...{session, report, rows}} />}
      {charted && (
        <>
          <Spread session={session} report={charted} />
          <Section
            title={t(`charts.timeline.${charted.timeline.tries.length ? 'titleTries' : 'title'}`)}
            help={TIMELINE_HELP.map(key => t(`charts.timeline.${key}`))}
          >
            <Reference report={charted} />
            <View ref={timeline} collapsable={false}>
              <Timeline data={charted.timeline} shown={shown} />
            </View>
          </Section>
          <Landings report={charted} />
        </>
      )}
      {rows && <NotesOnViolin {...{session, report, rows}} />}
      {rows && charted && <OpenStrings analysis={charted.analysis} rows={rows} />}
    </Stack>
  );
});
