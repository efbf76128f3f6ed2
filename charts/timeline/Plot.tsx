import {range} from 'd3-array';
import React, {memo} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {useWords} from '../../format/useWords';
import {timeSlicesOf} from '../../practice/report/distribution';
import type {Analysis} from '../../practice/analysis';
import {BARS, MOST_DOTS, tryMarksIn, type Outline} from '../../practice/report/outline';
import {triesOfAnalysis} from '../../practice/tries/ofAnalysis';
import {ChartLabel} from '../ChartFrame';
import {Bars} from './Bars';
import {Dots} from './Dots';
import {centsScale, GRID_CENTS, heightOf, LEFT_DP, timeScale} from './layout';
import {TryMarks} from './TryMarks';
import {notesIn, spanOf, type View} from './view';

interface PlotProps {
  outline: Outline;
  analysis: Analysis | null;
  toleranceCents: number;
  view: View;
  widthDp: number;
}

/** The outline has the whole of a long session, and all else comes from the notes. */
function contentsOf({outline, analysis, view}: PlotProps) {
  if (!analysis || (outline.bars && spanOf(view) >= outline.endMs)) {
    return {bars: outline.bars, dots: [], tries: outline.tries};
  }
  const {played} = triesOfAnalysis(analysis);
  const [from, to] = notesIn(played, view);
  const tries = tryMarksIn(analysis, view.fromMs, view.toMs);
  return to - from > MOST_DOTS
    ? {bars: timeSlicesOf(played.slice(from, to), view.toMs, BARS, view.fromMs), dots: [], tries}
    : {bars: null, dots: analysis.notes.slice(from, to), tries};
}

/** All that stays as it is while a finger scrubs. */
export const Plot = memo(function NotesInView(props: PlotProps) {
  const {outline, toleranceCents, view, widthDp} = props;
  const theme = useTheme();
  const {signed, clock} = useWords();
  const [x, y] = [timeScale(view, widthDp), centsScale(outline)];
  const {bars, dots, tries} = contentsOf(props);
  const footDp = heightOf(outline) - 4;
  return (
    <>
      <Rect
        x={LEFT_DP}
        y={y(toleranceCents)}
        width={widthDp - LEFT_DP}
        height={y(-toleranceCents) - y(toleranceCents)}
        fill={theme.band}
      />
      {range(outline.lowCents, outline.highCents + 1, GRID_CENTS).map(cents => (
        <G key={cents}>
          <Path d={`M${LEFT_DP} ${y(cents)}H${widthDp}`} stroke={theme.line} strokeWidth={0.5} />
          <ChartLabel x={LEFT_DP - 3} y={y(cents) + 4} textAnchor="end">
            {signed(cents)}
          </ChartLabel>
        </G>
      ))}
      {bars ? (
        <Bars slices={bars} toleranceCents={toleranceCents} x={x} y={y} />
      ) : (
        <Dots notes={dots} toleranceCents={toleranceCents} x={x} y={y} />
      )}
      <TryMarks tries={tries} x={x} />
      <ChartLabel x={LEFT_DP} y={footDp} textAnchor="start">
        {clock(view.fromMs)}
      </ChartLabel>
      <ChartLabel x={widthDp} y={footDp} textAnchor="end">
        {clock(view.toMs)}
      </ChartLabel>
    </>
  );
});
