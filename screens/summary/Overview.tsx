import React, {memo, useRef} from 'react';
import {View} from 'react-native';
import {Fingerboard} from '../../charts/Fingerboard';
import {Histogram} from '../../charts/Histogram';
import {NoteTableHead} from '../../charts/NoteCells';
import {MOST_DOTS} from '../../charts/timeline/Plot';
import {Timeline, type TimelineHandle} from '../../charts/timeline/Timeline';
import {Column, Detail, Section} from '../../controls';
import {notesInWords} from '../../format/findings';
import {useWords} from '../../format/useWords';
import type {Key} from '../../practice/key';
import type {MeantTotals, SessionReading} from '../../practice/reading';
import {MAX_STORED_NOTES, type Session} from '../../practice/session';
import {triesOfReading} from '../../practice/tries/ofReading';
import {GoalsMet} from '../goals/GoalsMet';
import {atA} from './atA';
import {Findings} from './Findings';
import {KeyChoice} from './KeyChoice';
import {Landings} from './Landings';
import {OpenStrings} from './OpenStrings';
import {Score} from './Score';
import type {ReadSession} from './useReading';

/** Says so where cents are counted from the violin's A and not the session's. */
function Reference({reading}: {reading?: SessionReading}) {
  const words = useWords();
  return (
    reading &&
    reading.referenceCents !== 0 && (
      <Detail>{words.t('summary.countedAt', atA(Math.round(reading.tuning.a4Hz), words))}</Detail>
    )
  );
}

interface ChartProps {
  session: Session;
  reading: SessionReading;
}

function Passages({session, reading, ref}: ChartProps & {ref: React.Ref<TimelineHandle>}) {
  const {t} = useWords();
  const {notes} = reading;
  const {startMs, durationMs} = notes[notes.length - 1].heard;
  const isWhole = session.noteCount <= MAX_STORED_NOTES;
  const endMs = Math.max(startMs + durationMs, isWhole ? session.listenedMs : 0);
  const hasTries = triesOfReading(reading).passages.length > 0;
  const help = [
    t('charts.timeline.helpDots'),
    ...(notes.length > MOST_DOTS ? [t('charts.timeline.helpBars')] : []),
    t('charts.timeline.helpTouch'),
    t('charts.timeline.helpTries'),
  ];
  return (
    <Section title={t(`charts.timeline.${hasTries ? 'titleTries' : 'title'}`)} help={help}>
      <Reference reading={reading} />
      <Timeline ref={ref} reading={reading} endMs={endMs} />
    </Section>
  );
}

function Spread({session, reading}: ChartProps) {
  const words = useWords();
  const {t} = words;
  const {scored, notes, referenceCents} = reading;
  const differsFromTable =
    referenceCents !== 0 || notes.some(({midi, heard}) => midi !== heard.midi);
  return (
    <Section title={t('charts.histogram.title')} help={t('charts.histogram.help')}>
      {differsFromTable && <Detail>{t('summary.nearest', atA(session.a4Hz, words))}</Detail>}
      <Histogram notes={scored} toleranceCents={session.toleranceCents} heightDp={150} />
    </Section>
  );
}

interface OverviewProps {
  session: Session;
  read: ReadSession | null;
  rows: readonly MeantTotals[];
  readKey: Key | null;
  /** Takes a distance from the top of the overview. */
  onScrollTo: (downDp: number) => void;
}

/** All that stands above the rows of the note table. */
export const Overview = memo(function SessionOverview(props: OverviewProps) {
  const {session, read, rows, readKey, onScrollTo} = props;
  const words = useWords();
  const {t} = words;
  const reading = read?.reading.notes.length ? read.reading : undefined;
  const column = useRef<View>(null);
  const passages = useRef<View>(null);
  const timeline = useRef<TimelineHandle>(null);

  function show(atMs: number) {
    timeline.current?.show(atMs);
    if (column.current) {
      passages.current?.measureLayout(column.current, (_, downDp) => onScrollTo(downDp));
    }
  }

  return (
    <Column $gap={20} ref={column} collapsable={false}>
      <Score session={session} tuning={reading?.tuning} />
      <GoalsMet sessionId={session.id} />
      <Findings session={session} read={read} onShow={show} />
      {session.noteCount > MAX_STORED_NOTES && (
        <Detail>
          {t('summary.firstNotesOnly', {notes: notesInWords(MAX_STORED_NOTES, words)})}
        </Detail>
      )}
      {reading && (
        <>
          <OpenStrings reading={reading} />
          <Landings reading={reading} />
          <View ref={passages} collapsable={false}>
            <Passages ref={timeline} session={session} reading={reading} />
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
        <Reference reading={reading} />
        <Fingerboard rows={rows} toleranceCents={session.toleranceCents} />
      </Section>
      {reading && <Spread session={session} reading={reading} />}
      <Section title={t('summary.table.title')} help={t('summary.table.help')}>
        <Reference reading={reading} />
        <NoteTableHead />
      </Section>
    </Column>
  );
});
