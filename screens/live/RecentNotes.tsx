import {weakMapMemoize} from '@reduxjs/toolkit';
import {range} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import React, {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {useWords} from '../../format/useWords';
import {wholeCents} from '../../practice/music/intonation';
import {RECENT_NOTE_COUNT, useAppSelector} from '../../store';
import type {RecentNote} from '../../store/slices/live';
import {useTextScale} from '../../theme';
import {inside, rowsOf, type Box} from './box';
import type {Feed} from './direct/feed';
import {DirectLabel, DirectView} from './direct/views';
import {meantNoteOf, type Judge} from './display';
import {placeNames} from './dotNames';
import {LINE_EM} from './fit';
import {FittedText} from './FittedText';
import type {LiveState} from './useLiveState';
import {nameOf} from './wording';

const DOT_DP = 18;
const RING_DP = 3;
const NAME_DP = 14;
const NAMES_MOST_SHARE = 0.36;

/** The row starts again after this many notes, so that its places stay small numbers. */
const ROW_NOTES = 100;

const oldestOf = ({recentNotes}: LiveState) => recentNotes[0]?.ordinal ?? 0;

interface RecentNotesProps {
  feed: Feed<LiveState>;
  box: Box;
  judge: Judge;
  isResting: boolean;
}

/**
 * The last notes, raised or lowered by their cents. A ring is a note outside the key. They are put
 * into words only in a rest, when the player can look, and a screen reader can talk.
 */
export const RecentNotes = memo(function Strip({feed, box, judge, isResting}: RecentNotesProps) {
  const theme = useTheme();
  const words = useWords();
  const {t, spokenNote, signed} = words;
  const nameDp = Math.min(NAME_DP * useTextScale(), (NAMES_MOST_SHARE * box.height) / LINE_EM);
  const namesDp = Math.ceil(LINE_EM * nameDp);
  const [dots, names] = rowsOf(inside(box), [box.height - namesDp, namesDp]);
  const stepDp = box.width / RECENT_NOTE_COUNT;
  const dotDp = Math.min(DOT_DP, stepDp - 4, dots.height / 2);
  const yOf = scaleLinear([50, -50], [0, dots.height - dotDp]).clamp(true);

  // A note is judged once, and keeps its view and its place on a row that slides as a whole.
  const meantAs = useMemo(
    () => weakMapMemoize((note: RecentNote) => meantNoteOf(note, judge)),
    [judge],
  );
  const leftOf = (ordinal: number, live: LiveState) =>
    stepDp * (ordinal - ROW_NOTES * Math.floor(oldestOf(live) / ROW_NOTES));
  function dotIn(slot: number, live: LiveState) {
    const note = live.recentNotes.find(({ordinal}) => ordinal % RECENT_NOTE_COUNT === slot);
    if (!note) {
      return {hidden: true};
    }
    const {cents, intonation, isInKey} = meantAs(note);
    const outline = theme[intonation];
    const colour = isInKey ? outline : theme.page;
    return {shiftDp: leftOf(note.ordinal, live), dropDp: yOf(cents), outline, colour};
  }

  const atRest = useAppSelector(({live}) => (isResting ? live.recentNotes : null));
  const notes = (atRest ?? []).map((note, index) => {
    const meant = meantAs(note);
    return {...meant, name: nameOf(meant, words), middleDp: (index + 0.5) * stepDp};
  });
  const list = notes.map(
    ({midi, spelled, cents}) =>
      `${spokenNote(midi, spelled)}: ${signed(wholeCents(cents, judge.toleranceCents))}`,
  );
  const spoken =
    list.length > 0 ? t('live.recentNotesList', {notes: list.join(', ')}) : t('live.recentNotes');

  return (
    <DirectLabel testID="live-recent" feed={feed} look={() => spoken} box={box}>
      <View style={[styles.line, {top: dots.height / 2, backgroundColor: theme.line}]} />
      <DirectView feed={feed} look={live => ({shiftDp: -leftOf(oldestOf(live), live)})} box={dots}>
        {range(RECENT_NOTE_COUNT).map(slot => (
          <DirectView
            key={slot}
            feed={feed}
            look={live => dotIn(slot, live)}
            box={{left: (stepDp - dotDp) / 2, top: 0, width: dotDp, height: dotDp}}
            radiusDp={dotDp / 2}
            outlineDp={RING_DP}
          />
        ))}
      </DirectView>
      {placeNames(notes, nameDp, box.width).map(({name, left, width, intonation}) => (
        <FittedText
          key={left}
          text={name}
          box={{...names, left, width}}
          wantedDp={nameDp}
          tone={intonation}
        />
      ))}
    </DirectLabel>
  );
});

const styles = StyleSheet.create({line: {position: 'absolute', width: '100%', height: 1}});
