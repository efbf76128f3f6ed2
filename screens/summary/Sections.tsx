import React, {memo, useDeferredValue} from 'react';
import {View} from 'react-native';
import {Timeline} from '../../charts/timeline/Timeline';
import {Section, Stack} from '../../controls';
import {useWords} from '../../format/useWords';
import type {MeantTotals} from '../../practice/analysis';
import {doubtOf} from '../../practice/report/sessionFigures';
import type {Session} from '../../practice/sessions/session';
import {GoalsMet} from '../goals/GoalsMet';
import {Findings} from './Findings';
import {Landings} from './Landings';
import {NotesOnViolin, Spread, WorstNotes} from './NoteSections';
import {OpenStrings} from './OpenStrings';
import {Pieces} from './Pieces';
import {Progress} from './Progress';
import {Reference} from './Reference';
import {Score} from './Score';
import {SessionFigures} from './SessionFigures';
import type {Report} from './useReport';
import {useShowMe, type ShowMeProps} from './useShowMe';

const TIMELINE_HELP = ['helpDots', 'helpBars', 'helpTouch', 'helpTries'] as const;

/** The digest needs no notes. Where there is none and some notes are lost, the totals are whole. */
function rowsOf({digest, noteTotals}: Session, {analysis, damaged}: Report): MeantTotals[] | null {
  if (digest) {
    return digest.rows;
  }
  return damaged
    ? noteTotals.map(row => ({...row, spelled: null, unsureCount: 0}))
    : (analysis?.rows ?? null);
}

/** The answer first: the score, what to practise and the pieces. Then the figures behind it. */
export const Sections = memo(function SummarySections(props: ShowMeProps) {
  const {session, analysis, advice, charts, pieces, damaged} = props;
  const {t} = useWords();
  const {column, timeline, shown, show} = useShowMe(props);
  // What lies below the first screenful is drawn after it, in slices.
  const isOpening = useDeferredValue(false, true);
  const rows = isOpening ? null : rowsOf(session, props);
  const charted = charts?.timeline.notes.length ? charts : null;
  return (
    <Stack $gap={20} ref={column} collapsable={false}>
      <Stack>
        <Score session={session} analysis={analysis} />
        {advice && !doubtOf(session) && <Progress session={session} {...advice} />}
        <GoalsMet sessionId={session.id} />
      </Stack>
      <Findings {...{session, advice, damaged}} onShow={show} />
      {/* Shown any sooner, the rows would move under the finger. */}
      {advice && <Pieces sessionId={session.id} {...{pieces, analysis, damaged}} />}
      <SessionFigures {...{session, advice}} />
      {rows && <WorstNotes {...{session, analysis, rows}} />}
      {charted && (
        <>
          <Spread session={session} charts={charted} />
          <Section
            title={t(`charts.timeline.${charted.timeline.tries.length ? 'titleTries' : 'title'}`)}
            help={TIMELINE_HELP.map(key => t(`charts.timeline.${key}`))}
          >
            <Reference analysis={analysis} />
            <View ref={timeline} collapsable={false}>
              <Timeline data={charted.timeline} shown={shown} />
            </View>
          </Section>
          <Landings charts={charted} />
        </>
      )}
      {rows && <NotesOnViolin {...{session, analysis, rows}} />}
      {rows && analysis && <OpenStrings analysis={analysis} rows={rows} />}
    </Stack>
  );
});
