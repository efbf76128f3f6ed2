import {weakMapMemoize} from '@reduxjs/toolkit';
import {max, range} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import React, {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {useWords} from '../../format/useWords';
import {wholeCents} from '../../practice/music/intonation';
import {RECENT_NOTE_COUNT} from '../../store';
import type {RecentNote} from '../../store/slices/live';
import {FONTS, useTextScale} from '../../theme';
import {inside, type Box} from './box';
import type {Feed} from './direct/feed';
import {DirectLabel, DirectText, DirectView} from './direct/views';
import {meantNoteOf, type Judge} from './display';
import {LINE_EM, widthEm} from './fit';
import {layOutStrip} from './stripLayout';
import type {LiveState} from './useLiveState';
import {EVERY_NAME, nameOf} from './wording';

const RING_DP = 3;

/** The row starts again after this many notes, so that its places stay small numbers. */
const ROW_NOTES = 100;

const oldestOf = ({recentNotes}: LiveState) => recentNotes[0]?.ordinal ?? 0;

interface RecentNotesProps {
  feed: Feed<LiveState>;
  box: Box;
  toleranceCents: number;
  judge: Judge | null;
}

/**
 * The last notes, raised or lowered by their cents, so that a fast run can be read afterwards. A
 * ring is a note outside the chosen key.
 */
export const RecentNotes = memo(function Strip({
  feed,
  box,
  toleranceCents,
  judge,
}: RecentNotesProps) {
  const theme = useTheme();
  const words = useWords();
  const {t, spokenNote, signed} = words;
  const nameEm = max(EVERY_NAME, note => widthEm(nameOf(note, words))) ?? 1;
  const strip = layOutStrip(box, RECENT_NOTE_COUNT, nameEm, useTextScale());
  const {firstDp, stepDp, dotDp, dotsHeightDp, nameDp, nameWidthDp, nameRows, turns} = strip;
  const yOf = scaleLinear([50, -50], [dotDp / 2, dotsHeightDp - dotDp / 2]).clamp(true);
  const lineDp = LINE_EM * nameDp;

  // A note is judged once, and keeps its views and their place on a row that slides as a whole.
  const meantAs = weakMapMemoize((note: RecentNote) => judge && meantNoteOf(note, judge));
  const leftOf = (ordinal: number, live: LiveState) =>
    stepDp * (ordinal - ROW_NOTES * Math.floor(oldestOf(live) / ROW_NOTES));
  function noteIn(slot: number, live: LiveState) {
    const note = live.recentNotes.find(({ordinal}) => ordinal % RECENT_NOTE_COUNT === slot);
    const meant = note && meantAs(note);
    return meant && {meant, shiftDp: leftOf(note.ordinal, live), row: note.ordinal % turns};
  }

  // A screen reader would talk into the microphone, so the list is worded only for a pause.
  function spoken({session, recentNotes}: LiveState) {
    const notes = (session?.state === 'paused' ? recentNotes : [])
      .flatMap(note => meantAs(note) ?? [])
      .map(
        ({midi, spelled, cents}) =>
          `${spokenNote(midi, spelled)}: ${signed(wholeCents(cents, toleranceCents))}`,
      );
    return notes.length > 0
      ? t('live.recentNotesList', {notes: notes.join(', ')})
      : t('live.recentNotes');
  }

  const band = {top: yOf(toleranceCents), height: yOf(-toleranceCents) - yOf(toleranceCents)};
  return (
    <DirectLabel testID="live-recent" feed={feed} look={spoken} box={box}>
      <View style={[styles.band, band, {backgroundColor: theme.band}]} />
      <DirectView
        feed={feed}
        look={live => ({shiftDp: -leftOf(oldestOf(live), live)})}
        box={inside(box)}
      >
        {range(RECENT_NOTE_COUNT).map(slot => (
          <React.Fragment key={slot}>
            <DirectView
              feed={feed}
              look={live => {
                const note = noteIn(slot, live);
                if (!note) {
                  return {hidden: true};
                }
                const {cents, intonation, isInKey} = note.meant;
                const outline = theme[intonation];
                return {
                  shiftDp: note.shiftDp,
                  dropDp: yOf(cents),
                  outline,
                  colour: isInKey ? outline : theme.page,
                };
              }}
              box={{left: firstDp - dotDp / 2, top: -dotDp / 2, width: dotDp, height: dotDp}}
              radiusDp={dotDp / 2}
              outlineDp={RING_DP}
            />
            <DirectText
              feed={feed}
              look={live => {
                const note = noteIn(slot, live);
                const type = {colour: theme.detail, sizeDp: nameDp};
                return note && note.row < nameRows
                  ? {
                      ...type,
                      text: nameOf(note.meant, words),
                      shiftDp: note.shiftDp,
                      dropDp: note.row * lineDp,
                    }
                  : {...type, text: ''};
              }}
              box={{
                left: firstDp - nameWidthDp / 2,
                top: dotsHeightDp,
                width: nameWidthDp,
                height: lineDp,
              }}
              font={FONTS.regular}
              align="center"
            />
          </React.Fragment>
        ))}
      </DirectView>
    </DirectLabel>
  );
});

const styles = StyleSheet.create({band: {position: 'absolute', width: '100%'}});
