import {groups} from 'd3-array';
import React, {Fragment} from 'react';
import {Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {useWords} from '../format/useWords';
import {roundedMeanCents, intonationOfNote} from '../practice/report/sessionFigures';
import {isRare} from '../practice/report/weakestNotes';
import {FONTS} from '../theme';
import {ChartLabel} from './ChartFrame';
import {toneOfIntonation, type NamedTotals} from './noteLook';

const DISC_DP = 14.5;
const RING_DP = 18;
export const NAME_ABOVE_DP = 24;
/** A longer name, such as соль♯5, would touch its neighbour on a small phone. */
const LONG_NAME = 5;

interface PlacedNote {
  row: NamedTotals;
  x: number;
  y: number;
}

/** That share of a circle, clockwise from the top. One arc can't close, so it takes two. */
function arcOf({x, y}: PlacedNote, radiusDp: number, share = 1): string {
  const arcTo = (turns: number) => {
    const angle = 2 * Math.PI * turns;
    const [endX, endY] = [x + radiusDp * Math.sin(angle), y - radiusDp * Math.cos(angle)];
    return `A${radiusDp} ${radiusDp} 0 0 1 ${endX.toFixed(2)} ${endY.toFixed(2)}`;
  };
  return share > 0 ? `M${x} ${y - radiusDp}${arcTo(share / 2)}${arcTo(share)}` : '';
}

interface FingerboardNotesProps {
  notes: readonly PlacedNote[];
  toleranceCents: number;
}

/**
 * For each note a disc with its mean cents, in a ring that closes as it is more often in tune.
 * Shapes of one colour share a path, which is much quicker to draw.
 */
export function FingerboardNotes({notes, toleranceCents}: FingerboardNotesProps) {
  const theme = useTheme();
  const {noteName, signed} = useWords();
  const colourOf = ({row}: PlacedNote) =>
    theme[toneOfIntonation(intonationOfNote(row, toleranceCents))];
  const filled = notes.filter(({row}) => !isRare(row));
  return (
    <>
      {groups(notes, ({row}) => (isRare(row) ? 1.5 : 3)).map(([widthDp, some]) => (
        <Fragment key={widthDp}>
          <Path
            d={some.map(note => arcOf(note, RING_DP)).join('')}
            fill={theme.page}
            stroke={theme.line}
            strokeWidth={widthDp}
          />
          <Path
            d={some
              .map(note => arcOf(note, RING_DP, note.row.inTuneCount / note.row.count))
              .join('')}
            fill="none"
            stroke={theme.inTune}
            strokeWidth={widthDp}
          />
        </Fragment>
      ))}
      {groups(filled, colourOf).map(([colour, some]) => (
        <Path key={colour} d={some.map(note => arcOf(note, DISC_DP)).join('')} fill={colour} />
      ))}
      {notes.map(note => {
        const {row, x, y} = note;
        const name = noteName(row.midi, row.spelled);
        return (
          <Fragment key={row.midi}>
            <ChartLabel
              x={x}
              y={y - NAME_ABOVE_DP}
              fontSize={name.length > LONG_NAME ? 10.5 : 12}
              fill={isRare(row) ? theme.detail : theme.text}
            >
              {name}
            </ChartLabel>
            <ChartLabel
              x={x}
              y={y + 4.3}
              fontFamily={FONTS.medium}
              fill={isRare(row) ? colourOf(note) : theme.onColour}
            >
              {signed(roundedMeanCents(row, toleranceCents))}
            </ChartLabel>
          </Fragment>
        );
      })}
    </>
  );
}
