import React, {memo, useRef, useState} from 'react';
import {View} from 'react-native';
import {Fingerboard} from '../../charts/Fingerboard';
import {Histogram} from '../../charts/Histogram';
import {NoteTableHead} from '../../charts/NoteCells';
import {Timeline} from '../../charts/timeline/Timeline';
import {Column, Detail, Section} from '../../controls';
import {notesInWords} from '../../format/findings';
import {useWords} from '../../format/useWords';
import type {Key} from '../../practice/key';
import type {MeantTotals} from '../../practice/reading';
import type {Report} from '../../practice/report';
import {MAX_STORED_NOTES, type Session} from '../../practice/session';
import {GoalsMet} from '../goals/GoalsMet';
import {atA} from './atA';
import {Findings} from './Findings';
import {KeyChoice} from './KeyChoice';
import {Landings} from './Landings';
import {OpenStrings} from './OpenStrings';
import {Score} from './Score';
import type {Reported} from './useReport';

/** Says so where cents are counted from the violin's A and not the session's. */
function Reference({report}: {report: Report | null}) {
  const words = useWords();
  return (
    report &&
    report.referenceCents !== 0 && (
      <Detail>{words.t('summary.countedAt', atA(Math.round(report.tuning.a4Hz), words))}</Detail>
    )
  );
}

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

interface OverviewProps {
  session: Session;
  reported: Reported;
  rows: readonly MeantTotals[];
  readKey: Key | null;
  /** Takes a distance from the top of the overview. */
  onScrollTo: (downDp: number) => void;
}

/** All that stands above the rows of the note table. */
export const Overview = memo(function SessionOverview(props: OverviewProps) {
  const {session, reported, rows, readKey, onScrollTo} = props;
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
    <Column $gap={20} ref={column} collapsable={false}>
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
                reading={reported.reading}
                toleranceCents={toleranceCents}
                shown={shown}
              />
            </Section>
          </View>
        </>
      )}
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
        <NoteTableHead />
      </Section>
    </Column>
  );
});
