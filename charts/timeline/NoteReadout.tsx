import React from 'react';
import {Platform} from 'react-native';
import styled from 'styled-components/native';
import {Detail, IconButton, Row, Stack, Strong} from '../../controls';
import {moveInWords} from '../../format/places';
import {useWords} from '../../format/useWords';
import {isMove, nameOf} from '../../practice/findings/namedNote';
import {wholeCents} from '../../practice/intonation';
import {landingOf} from '../../practice/landings';
import type {ReadNote} from '../../practice/reading';
import {toneOfNote} from './Dots';

const MOST_TRIES_LISTED = 6;

// The arrows' touch targets reach into the gutters, which leaves the note more room.
const Line = styled(Row)`
  margin: 0 -12px;
`;

const Middle = styled(Stack)`
  flex: 1;
`;

interface NoteReadoutProps {
  notes: readonly ReadNote[];
  index: number;
  /** The notes that played the same place of the music, this one among them. */
  place: readonly number[];
  toleranceCents: number;
  onChoose: (index: number) => void;
}

/** The note under the crosshair, and a way to neighbours too close to tap. */
export function NoteReadout({notes, index, place, toleranceCents, onChoose}: NoteReadoutProps) {
  const {t, clock, signed, noteName, spokenNote} = useWords();
  const [note, before] = [notes[index], notes[index - 1]];
  const shown = (cents: number) => signed(wholeCents(cents, toleranceCents));
  const named = nameOf(note, isMove(note, before) ? before : undefined);
  const [time, cents] = [clock(note.heard.startMs), `${shown(note.cents)}\u00a0¢`];
  const firstListed = Math.max(0, place.indexOf(index) + 1 - MOST_TRIES_LISTED);
  const listed = place.slice(firstListed, firstListed + MOST_TRIES_LISTED);
  const details = [
    !note.isSure && t('intonation.between'),
    note.landedCents !== null &&
      landingOf(note, toleranceCents) === 'corrected' &&
      t('charts.timeline.landed', {cents: shown(note.landedCents)}),
    listed.length > 1 &&
      t('charts.timeline.tries', {cents: listed.map(at => shown(notes[at].cents)).join(' · ')}),
  ].filter(detail => detail !== false);
  // A browser allows no label on plain text.
  const spoken =
    Platform.OS === 'web'
      ? undefined
      : [time, moveInWords(named, spokenNote), cents, ...details].join(', ');
  return (
    <Line $gap={0}>
      <IconButton
        repeats
        label={t('charts.timeline.earlier')}
        icon="chevron-left"
        disabled={index === 0}
        onPress={() => onChoose(index - 1)}
      />
      <Middle $gap={0} accessible aria-label={spoken} aria-live="polite" testID="timeline-note">
        <Strong $centred>
          {`${time} · ${moveInWords(named, noteName)} · `}
          <Strong $tone={toneOfNote(note, toleranceCents)}>{cents}</Strong>
        </Strong>
        {details.map(detail => (
          <Detail key={detail} $centred>
            {detail}
          </Detail>
        ))}
      </Middle>
      <IconButton
        repeats
        label={t('charts.timeline.later')}
        icon="chevron-right"
        disabled={index === notes.length - 1}
        onPress={() => onChoose(index + 1)}
      />
    </Line>
  );
}
