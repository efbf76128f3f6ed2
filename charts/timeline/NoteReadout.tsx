import React from 'react';
import {Platform} from 'react-native';
import styled from 'styled-components/native';
import {Compact, Detail, IconButton, Row, Stack} from '../../controls';
import {moveInWords} from '../../format/places';
import {useWords} from '../../format/useWords';
import {isMove, nameOf} from '../../practice/findings/namedNote';
import {wholeCents} from '../../practice/music/intonation';
import {tailCentsOf} from '../../practice/report/timeline';
import type {MeantNote} from '../../practice/analysis';
import {endedCentsOf} from '../../practice/analysis/landings';
import {useTextScale} from '../../theme';
import {toneOfNote} from './Dots';

const MOST_TRIES_LISTED = 6;
/** Kept free, so that the chart stays under the finger when a name needs a second line. */
const TWO_LINES_DP = 42;

// The arrows' touch targets reach into the gutters, which leaves the note more room.
const Line = styled(Row)`
  margin: 0 -12px;
`;

const Middle = styled(Stack)`
  flex: 1;
  justify-content: center;
`;

interface ChosenProps {
  notes: readonly MeantNote[];
  toleranceCents: number;
}

interface NoteStepperProps extends ChosenProps {
  index: number | null;
  /** Stands in the note's place until one is chosen. */
  hint: string;
  onStep: (by: 1 | -1) => void;
}

function ChosenNote({notes, index, toleranceCents}: ChosenProps & {index: number}) {
  const {clock, signed, noteName, spokenNote} = useWords();
  const [note, before] = [notes[index], notes[index - 1]];
  const named = nameOf(note, isMove(note, before) ? before : undefined);
  const time = clock(note.heard.startMs);
  const cents = `${signed(wholeCents(note.cents, toleranceCents))}\u00a0¢`;
  // A browser allows no label on plain text.
  const spoken =
    Platform.OS === 'web' ? undefined : [time, moveInWords(named, spokenNote), cents].join(', ');
  return (
    <Compact $centred aria-label={spoken}>
      {`${time} · ${moveInWords(named, noteName)} · `}
      <Compact $tone={toneOfNote(note, toleranceCents)}>{cents}</Compact>
    </Compact>
  );
}

/** The note under the crosshair, and a way to neighbours too close to tap. */
export function NoteStepper({index, hint, onStep, ...chosen}: NoteStepperProps) {
  const {t} = useWords();
  const scale = useTextScale();
  return (
    <Line $gap={0}>
      <IconButton
        repeats
        label={t('charts.timeline.earlier')}
        icon="chevron-left"
        disabled={!index}
        onPress={() => onStep(-1)}
      />
      <Middle style={{minHeight: TWO_LINES_DP * scale}} aria-live="polite" testID="timeline-note">
        {index === null ? (
          <Detail $centred>{hint}</Detail>
        ) : (
          <ChosenNote index={index} {...chosen} />
        )}
      </Middle>
      <IconButton
        repeats
        label={t('charts.timeline.later')}
        icon="chevron-right"
        disabled={(index ?? -1) === chosen.notes.length - 1}
        onPress={() => onStep(1)}
      />
    </Line>
  );
}

interface NoteDetailsProps extends ChosenProps {
  index: number;
  /** The notes that played the same place of the music, this one among them. */
  place: readonly number[];
}

/** How the chosen note was reached, and how it went in the other tries. */
export function NoteDetails({notes, index, place, toleranceCents}: NoteDetailsProps) {
  const {t, signed, number} = useWords();
  const note = notes[index];
  const {settleMs} = note.heard;
  const tailCents = tailCentsOf(note, toleranceCents);
  const shown = (cents: number) => signed(wholeCents(cents, toleranceCents));
  const firstListed = Math.max(0, place.indexOf(index) + 1 - MOST_TRIES_LISTED);
  const listed = place.slice(firstListed, firstListed + MOST_TRIES_LISTED);
  const figures = [
    ...(firstListed > 0 ? ['…'] : []),
    ...listed.map(at => shown(notes[at].cents)),
    ...(firstListed + listed.length < place.length ? ['…'] : []),
  ];
  return (
    <Stack $gap={0} testID="timeline-details">
      {!note.isSure && <Detail $centred>{t('intonation.between')}</Detail>}
      {tailCents !== null && (
        <Detail $centred>
          {settleMs
            ? t('charts.timeline.corrected', {
                landed: shown(tailCents),
                ended: shown(endedCentsOf(note)),
                seconds: number(settleMs / 1000, 2),
              })
            : t('charts.timeline.landed', {cents: shown(tailCents)})}
        </Detail>
      )}
      {place.length > 1 && (
        <Detail $centred>{t('charts.timeline.tries', {cents: figures.join(' · ')})}</Detail>
      )}
    </Stack>
  );
}
