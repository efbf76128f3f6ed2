import {range} from 'd3-array';
import React, {memo} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {useWords} from '../../format/useWords';
import {timeSlicesOf} from '../../practice/report/distribution';
import type {TimelineData} from '../../practice/report/timeline';
import {ChartLabel} from '../ChartFrame';
import {BARS, Bars} from './Bars';
import {Dots} from './Dots';
import {GRID_CENTS, heightOf, LEFT_DP, MARGIN_DP, type Scales} from './layout';
import {TryMarks} from './TryMarks';
import {notesIn, spanOf, type View} from './view';

/** More dots than this merge into a smear, so bars are drawn. */
const MOST_DOTS = 1200;
/** A try that is shorter than this share of the view would be only a speck. */
const LEAST_SEEN_SHARE = 1 / 80;
/** With less room, every other grid line goes. */
const LEAST_GRID_DP = 16;

export function showsBars({played}: TimelineData, view: View): boolean {
  const [from, to] = notesIn(played, view);
  return to - from > MOST_DOTS;
}

interface PlotProps {
  data: TimelineData;
  view: View;
  scales: Scales;
}

/** All that stays as it is while a finger scrubs. */
export const Plot = memo(function NotesInView({data, view, scales}: PlotProps) {
  const theme = useTheme();
  const {signed, clock} = useWords();
  const {notes, played, toleranceCents} = data;
  const {x, y, plotDp} = scales;
  const widthDp = x.range()[1] + MARGIN_DP;
  const footDp = heightOf(data, plotDp) - 4;
  const gridCents = GRID_CENTS * (y(0) - y(GRID_CENTS) < LEAST_GRID_DP ? 2 : 1);
  const [lowCents, highCents] = y.domain();
  const grid = range(gridCents * Math.ceil(lowCents / gridCents), highCents + 1, gridCents);
  const tries = data.tries.filter(
    ({fromMs, toMs}) =>
      Math.min(toMs, view.toMs) - Math.max(fromMs, view.fromMs) >= LEAST_SEEN_SHARE * spanOf(view),
  );
  return (
    <>
      <Rect
        x={LEFT_DP}
        y={y(toleranceCents)}
        width={widthDp - LEFT_DP}
        height={y(-toleranceCents) - y(toleranceCents)}
        fill={theme.band}
      />
      {grid.map(cents => (
        <G key={cents}>
          <Path d={`M${LEFT_DP} ${y(cents)}H${widthDp}`} stroke={theme.line} strokeWidth={0.5} />
          <ChartLabel x={LEFT_DP - 3} y={y(cents) + 4} textAnchor="end">
            {signed(cents)}
          </ChartLabel>
        </G>
      ))}
      {showsBars(data, view) ? (
        <Bars
          slices={timeSlicesOf(played, view, BARS)}
          toleranceCents={toleranceCents}
          {...scales}
        />
      ) : (
        <Dots
          notes={notes.slice(...notesIn(played, view))}
          toleranceCents={toleranceCents}
          {...scales}
        />
      )}
      <TryMarks tries={tries} {...scales} />
      <ChartLabel x={LEFT_DP} y={footDp} textAnchor="start">
        {clock(view.fromMs)}
      </ChartLabel>
      <ChartLabel x={widthDp} y={footDp} textAnchor="end">
        {clock(view.toMs)}
      </ChartLabel>
    </>
  );
});
