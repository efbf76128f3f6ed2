import React, {useMemo, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import {FindingList} from '../../charts/FindingList';
import {Fingerboard} from '../../charts/Fingerboard';
import {NoteTable} from '../../charts/NoteTable';
import {Button, Detail, Dialog, Section} from '../../controls';
import {useWords} from '../../format/useWords';
import {noteHabitsOf} from '../../practice/findings';
import type {NoteTotals} from '../../practice/noteTotals';
import type {Trends} from '../../practice/trends';
import {weakestNotes} from '../../practice/weakestNotes';
import {openSummary} from '../shell/routes';
import {NoteTrend} from './NoteTrend';

const WEAKEST_COUNT = 5;

// On Android a dialog is a window of its own, whose gestures need their own root.
const DialogGestures = styled(GestureHandlerRootView)`
  flex-grow: 1;
`;

/** What to practise: the weakest notes and the fingerboard, each leading to a note's own trend. */
export function NoteSections({trends: {points, noteTotals}}: {trends: Trends}) {
  const {t, noteName} = useWords();
  const {toleranceCents} = points[points.length - 1].session;
  const habits = useMemo(() => noteHabitsOf(noteTotals), [noteTotals]);

  const [tappedMidi, setTappedMidi] = useState<number | null>(null);
  const tapped = noteTotals.find(row => row.midi === tappedMidi);
  const closeNote = () => setTappedMidi(null);

  function openSession(sessionId: string) {
    closeNote();
    openSummary(sessionId);
  }

  const titleOf = ({midi}: NoteTotals) => t('trends.note.title', {note: noteName(midi)});
  const trendOf = ({midi}: NoteTotals) => (
    <NoteTrend
      points={points}
      midi={midi}
      toleranceCents={toleranceCents}
      onOpenSession={openSession}
    />
  );
  return (
    <>
      {habits.length > 0 && (
        <Section title={t('summary.findings.title')} help={t('summary.findings.help')}>
          <FindingList findings={habits} />
        </Section>
      )}
      <Section title={t('trends.weakest.title')} help={t('trends.weakest.help')}>
        <NoteTable
          rows={weakestNotes(noteTotals, WEAKEST_COUNT)}
          toleranceCents={toleranceCents}
          renderDetail={row => (
            <>
              <Detail>{titleOf(row)}</Detail>
              {trendOf(row)}
            </>
          )}
        />
      </Section>
      <Section
        title={t('charts.fingerboard.title')}
        help={[
          t('trends.fingerboardHelp'),
          t('charts.fingerboard.help'),
          t('charts.fingerboard.helpPosition'),
        ]}
      >
        <Fingerboard
          rows={noteTotals}
          toleranceCents={toleranceCents}
          onPressNote={setTappedMidi}
        />
      </Section>
      {tapped && (
        // Under the map, the trend could open out of sight.
        <Dialog title={titleOf(tapped)} onClose={closeNote}>
          <DialogGestures>{trendOf(tapped)}</DialogGestures>
          <Button label={t('common.done')} onPress={closeNote} />
        </Dialog>
      )}
    </>
  );
}
