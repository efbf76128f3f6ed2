import React from 'react';
import {Circle, G} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {useWords} from '../format/useWords';
import {roundedMeanCents, verdictOfNote} from '../practice/sessionFigures';
import {isRare} from '../practice/weakestNotes';
import {FONTS} from '../theme';
import {ChartLabel} from './ChartFrame';
import {toneOfVerdict, type NamedTotals} from './noteLook';

const DISC_DP = 14.5;
const RING_DP = 18;
const RING_LENGTH_DP = 2 * Math.PI * RING_DP;
export const NAME_ABOVE_DP = 24;
/** A longer name, such as соль♯5, would touch its neighbour on a small phone. */
const LONG_NAME = 5;

interface FingerboardNoteProps {
  row: NamedTotals;
  toleranceCents: number;
  x: number;
  y: number;
}

/** A disc with the note's mean cents, in a ring that closes as the note is more often in tune. */
export function FingerboardNote({row, toleranceCents, x, y}: FingerboardNoteProps) {
  const theme = useTheme();
  const {noteName, signed} = useWords();
  const colour = theme[toneOfVerdict(verdictOfNote(row, toleranceCents))];
  const rare = isRare(row);
  const name = noteName(row.midi, row.spelled);
  const ring = {r: RING_DP, fill: 'none', strokeWidth: rare ? 1.5 : 3};
  return (
    <G transform={`translate(${x} ${y})`}>
      <ChartLabel
        y={-NAME_ABOVE_DP}
        fontSize={name.length > LONG_NAME ? 10.5 : 12}
        fill={rare ? theme.detail : theme.text}
      >
        {name}
      </ChartLabel>
      <Circle {...ring} fill={theme.page} stroke={theme.line} />
      {row.inTuneCount > 0 && (
        <Circle
          {...ring}
          stroke={theme.inTune}
          strokeDasharray={[(RING_LENGTH_DP * row.inTuneCount) / row.count, RING_LENGTH_DP]}
          transform="rotate(-90)"
        />
      )}
      {!rare && <Circle r={DISC_DP} fill={colour} />}
      <ChartLabel y={4.3} fontFamily={FONTS.medium} fill={rare ? colour : theme.onColour}>
        {signed(roundedMeanCents(row, toleranceCents))}
      </ChartLabel>
    </G>
  );
}
