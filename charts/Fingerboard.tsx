import {range} from 'd3-array';
import React, {memo} from 'react';
import {View} from 'react-native';
import {G, Line, Path} from 'react-native-svg';
import styled, {useTheme} from 'styled-components/native';
import {Detail, Row, Stack, Touchable, type Tone} from '../controls';
import {intonationInWords} from '../format/findings';
import {useWords} from '../format/useWords';
import {OPEN_STRING_MIDIS} from '../pitch';
import {ChartFrame, ChartLabel} from './ChartFrame';
import {COLUMNS, placeOf, ROW_DP, rowCountFor, STRING_DP} from './fingerboardLayout';
import {FingerboardNotes, NAME_ABOVE_DP} from './FingerboardNotes';
import {describeNote, legendOf, toneOfIntonation, type NamedTotals} from './noteLook';

const STRINGS = OPEN_STRING_MIDIS.length;
const STRING_WIDTHS_DP = [3.5, 2.75, 2, 1.25];

interface NeckProps {
  rowCount: number;
  columnDp: number;
  played: readonly number[];
}

/** The strings, the nut, and a dot for each semitone. */
function Neck({rowCount, columnDp, played}: NeckProps) {
  const theme = useTheme();
  const {noteName, pitchName} = useWords();
  const yOf = (row: number) => (rowCount - 1 - row) * ROW_DP + STRING_DP;
  const dots = range(rowCount).flatMap(row =>
    range(1, COLUMNS).map(column => `M${(column + 0.5) * columnDp} ${yOf(row)}h0.01`),
  );
  return (
    <G>
      {range(rowCount).map(row => (
        <G key={row}>
          <Line
            x1={row < STRINGS ? 0 : columnDp}
            x2={COLUMNS * columnDp}
            y1={yOf(row)}
            y2={yOf(row)}
            stroke={theme.line}
            strokeWidth={STRING_WIDTHS_DP[Math.min(row, STRINGS - 1)]}
          />
          {row >= STRINGS && (
            <ChartLabel x={columnDp / 2} y={yOf(row) + 4}>
              {`${pitchName(OPEN_STRING_MIDIS[STRINGS - 1])} ↑`}
            </ChartLabel>
          )}
          {row < STRINGS && !played.includes(OPEN_STRING_MIDIS[row]) && (
            <ChartLabel x={columnDp / 2} y={yOf(row) - NAME_ABOVE_DP / 2}>
              {noteName(OPEN_STRING_MIDIS[row])}
            </ChartLabel>
          )}
        </G>
      ))}
      <Path d={dots.join('')} stroke={theme.line} strokeWidth={7} strokeLinecap="round" />
      <Path
        d={`M${columnDp} ${yOf(STRINGS - 1) - 20}V${yOf(0) + 20}`}
        stroke={theme.detail}
        strokeWidth={2}
      />
    </G>
  );
}

const Swatch = styled.View<{$tone: Tone}>`
  width: 12px;
  height: 12px;
  border-radius: 6px;
  background-color: ${({theme, $tone}) => theme[$tone]};
`;

const PartRing = styled(Swatch)`
  border-width: 2px;
  border-color: ${({theme, $tone}) => theme[$tone]};
  border-left-color: ${({theme}) => theme.line};
  background-color: transparent;
`;

const Keys = styled(Row)`
  justify-content: center;
  row-gap: 2px;
  column-gap: 14px;
`;

const Key = styled(Row)`
  gap: 5px;
  max-width: 100%;
`;

function Legend({rows, toleranceCents}: Pick<FingerboardProps, 'rows' | 'toleranceCents'>) {
  const words = useWords();
  return (
    <Keys $wrap aria-hidden>
      {legendOf(rows, toleranceCents).map(intonation => (
        <Key key={intonation}>
          <Swatch $tone={toneOfIntonation(intonation)} />
          <Detail>{intonationInWords(intonation, words)}</Detail>
        </Key>
      ))}
      <Key>
        <PartRing $tone="inTune" />
        <Detail>{words.t('charts.fingerboard.ring')}</Detail>
      </Key>
    </Keys>
  );
}

const Target = styled(Touchable)`
  position: absolute;
  min-width: 0;
  width: ${100 / COLUMNS}%;
  height: ${ROW_DP}px;
`;

interface FingerboardProps {
  rows: readonly NamedTotals[];
  toleranceCents: number;
  onPressNote?: (midi: number) => void;
}

export const Fingerboard = memo(function FingerboardMap({
  rows,
  toleranceCents,
  onPressNote,
}: FingerboardProps) {
  const words = useWords();
  const played = rows.map(row => row.midi);
  const rowCount = rowCountFor(played);
  const notes = rows.map(totals => {
    const {row, column} = placeOf(totals.midi);
    const description = describeNote(totals, toleranceCents, words);
    return {totals, column, topDp: (rowCount - 1 - row) * ROW_DP, description};
  });
  // Notes that are buttons speak for themselves.
  const spoken = onPressNote ? '' : notes.map(note => note.description).join(' ');
  return (
    <Stack>
      <View>
        <ChartFrame
          testID="fingerboard"
          heightDp={rowCount * ROW_DP}
          description={words.t('charts.fingerboard.description', {notes: spoken})}
        >
          {widthDp => (
            <>
              <Neck rowCount={rowCount} columnDp={widthDp / COLUMNS} played={played} />
              <FingerboardNotes
                toleranceCents={toleranceCents}
                notes={notes.map(({totals, column, topDp}) => ({
                  row: totals,
                  x: ((column + 0.5) * widthDp) / COLUMNS,
                  y: topDp + STRING_DP,
                }))}
              />
            </>
          )}
        </ChartFrame>
        {onPressNote &&
          notes.map(({totals: {midi}, column, topDp, description}) => (
            <Target
              key={midi}
              aria-label={description}
              style={{top: topDp, left: `${(100 * column) / COLUMNS}%`}}
              onPress={() => onPressNote(midi)}
            />
          ))}
      </View>
      <Legend {...{rows, toleranceCents}} />
    </Stack>
  );
});
