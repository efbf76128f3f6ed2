import React, {memo} from 'react';
import {Fingerboard} from '../../charts/Fingerboard';
import {Histogram} from '../../charts/Histogram';
import {NoteTableHead} from '../../charts/NoteCells';
import {MOST_DOTS, Timeline} from '../../charts/Timeline';
import {Column, Detail, Section} from '../../controls';
import {notesInWords} from '../../format/findings';
import {useWords} from '../../format/useWords';
import type {HeardNote} from '../../pitch';
import {MAX_STORED_NOTES, type Session} from '../../practice/session';
import {GoalsMet} from '../goals/GoalsMet';
import {Findings} from './Findings';
import {Score} from './Score';
import type {StoredNotes} from './useNotes';

function NoteCharts({session, notes}: {session: Session; notes: readonly HeardNote[]}) {
  const words = useWords();
  const {t} = words;
  const {toleranceCents, noteCount, listenedMs} = session;
  const isCutShort = noteCount > MAX_STORED_NOTES;
  const last = notes[notes.length - 1];
  const endMs = Math.max(last.startMs + last.durationMs, isCutShort ? 0 : listenedMs);
  const timelineHelp = notes.length > MOST_DOTS ? 'helpBars' : 'helpDots';
  return (
    <>
      <Section title={t('charts.histogram.title')} help={t('charts.histogram.help')}>
        <Histogram notes={notes} toleranceCents={toleranceCents} heightDp={150} />
      </Section>
      <Section title={t('charts.timeline.title')} help={t(`charts.timeline.${timelineHelp}`)}>
        <Timeline notes={notes} toleranceCents={toleranceCents} endMs={endMs} />
        {isCutShort && (
          <Detail>
            {t('summary.firstNotesOnly', {notes: notesInWords(MAX_STORED_NOTES, words)})}
          </Detail>
        )}
      </Section>
    </>
  );
}

interface OverviewProps {
  session: Session;
  stored: StoredNotes | null;
}

/** All that stands above the rows of the note table. */
export const Overview = memo(function SessionOverview({session, stored}: OverviewProps) {
  const {t} = useWords();
  return (
    <Column $gap={20}>
      <Score session={session} />
      <GoalsMet sessionId={session.id} />
      <Findings session={session} stored={stored} />
      <Section
        title={t('charts.fingerboard.title')}
        help={[t('charts.fingerboard.help'), t('charts.fingerboard.helpPosition')]}
      >
        <Fingerboard rows={session.noteTotals} toleranceCents={session.toleranceCents} />
      </Section>
      {stored && stored.notes.length > 0 && <NoteCharts session={session} notes={stored.notes} />}
      <Section title={t('summary.table.title')} help={t('summary.table.help')}>
        <NoteTableHead />
      </Section>
    </Column>
  );
});
