import {range} from 'd3-array';
import React, {memo} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {useWords} from '../../format/useWords';
import type {TimedCents} from '../../practice/distribution';
import type {ReadNote} from '../../practice/reading';
import type {Try} from '../../practice/tries';
import {ChartLabel} from '../ChartFrame';
import {Bars} from './Bars';
import {Dots} from './Dots';
import {GRID_CENTS, LEFT_DP, timeScale, type Scale} from './layout';
import {TryMarks} from './TryMarks';
import {notesIn, type View} from './view';

/** More dots than this merge into a smear, so they give way to bars. */
export const MOST_DOTS = 1200;

interface PlotProps {
  notes: readonly ReadNote[];
  /** The same notes. */
  timed: readonly TimedCents[];
  tries: readonly Try[];
  toleranceCents: number;
  view: View;
  y: Scale;
  widthDp: number;
  heightDp: number;
}

/** All that stays as it is while a finger scrubs. */
export const Plot = memo(function NotesInView(props: PlotProps) {
  const {notes, timed, tries, toleranceCents, view, y, widthDp, heightDp} = props;
  const theme = useTheme();
  const {signed, clock} = useWords();
  const x = timeScale(view, widthDp);
  const [from, to] = notesIn(timed, view);
  const [lowCents, highCents] = y.domain();
  return (
    <>
      <Rect
        x={LEFT_DP}
        y={y(toleranceCents)}
        width={widthDp - LEFT_DP}
        height={y(-toleranceCents) - y(toleranceCents)}
        fill={theme.band}
      />
      {range(lowCents, highCents + 1, GRID_CENTS).map(cents => (
        <G key={cents}>
          <Path d={`M${LEFT_DP} ${y(cents)}H${widthDp}`} stroke={theme.line} strokeWidth={0.5} />
          <ChartLabel x={LEFT_DP - 3} y={y(cents) + 4} textAnchor="end">
            {signed(cents)}
          </ChartLabel>
        </G>
      ))}
      {to - from > MOST_DOTS ? (
        <Bars notes={timed.slice(from, to)} toleranceCents={toleranceCents} x={x} y={y} />
      ) : (
        <Dots notes={notes.slice(from, to)} toleranceCents={toleranceCents} x={x} y={y} />
      )}
      {tries.length > 0 && <TryMarks tries={tries} notes={notes} x={x} />}
      <ChartLabel x={LEFT_DP} y={heightDp - 4} textAnchor="start">
        {clock(view.fromMs)}
      </ChartLabel>
      <ChartLabel x={widthDp} y={heightDp - 4} textAnchor="end">
        {clock(view.toMs)}
      </ChartLabel>
    </>
  );
});
