import {scaleLinear} from 'd3-scale';
import React from 'react';
import {Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import type {MeantNote} from '../../practice/analysis';
import {intonationOf, INTONATIONS} from '../../practice/music/intonation';
import {tailCentsOf} from '../../practice/report/timeline';
import type {Scales} from './layout';
import {DOT_DP, TAIL_DP} from './placeNames';

const TONES = [...INTONATIONS, 'detail'] as const;
const dotDpFor = scaleLinear([20, 400], [DOT_DP, 3.2]).clamp(true);

export const toneOfNote = ({isSure, cents}: MeantNote, toleranceCents: number) =>
  isSure ? intonationOf(cents, toleranceCents) : 'detail';

interface DotsProps extends Scales {
  notes: readonly MeantNote[];
  toleranceCents: number;
}

/** For each corrected note, a foot where the finger came down and a line from there to its dot. */
export function Tails({notes, toleranceCents, x, y}: DotsProps) {
  const tails = notes.map(note => {
    const [cents, xDp] = [tailCentsOf(note, toleranceCents), x(note.heard.startMs)];
    return cents === null ? '' : `M${xDp - TAIL_DP - 3} ${y(cents)}h5L${xDp} ${y(note.cents)}`;
  });
  return <Path d={tails.join('')} fill="none" stroke={useTheme().text} strokeWidth={1.5} />;
}

/** A dot is a line of no length with round ends, so each colour takes one path. */
export function Dots({notes, toleranceCents, x, y}: DotsProps) {
  const theme = useTheme();
  const paths = {flat: '', inTune: '', sharp: '', detail: ''};
  for (const note of notes) {
    paths[toneOfNote(note, toleranceCents)] +=
      `M${x(note.heard.startMs).toFixed(1)} ${y(note.cents).toFixed(1)}h0.01`;
  }
  return TONES.map(tone => (
    <Path
      key={tone}
      d={paths[tone]}
      stroke={theme[tone]}
      strokeWidth={dotDpFor(notes.length)}
      strokeLinecap="round"
    />
  ));
}
