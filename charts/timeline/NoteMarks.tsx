import {range} from 'd3-array';
import React, {Fragment} from 'react';
import {Circle, Path, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {useWords} from '../../format/useWords';
import {tailCentsOf, type TimelineData} from '../../practice/report/timeline';
import {ChartLabel} from '../ChartFrame';
import {Dots, Tails} from './Dots';
import {MARGIN_DP, type Scales} from './layout';
import {placeNames, RING_DP} from './placeNames';
import {notesIn, type View} from './view';

/** With less room than this for each note, names and tails would hide the dots. */
const DETAILED_DP = 13;

interface NoteMarksProps {
  data: TimelineData;
  view: View;
  scales: Scales;
  chosen: number | null;
  /** The chosen note, and those that played the same place in other tries. */
  place: readonly number[];
}

/**
 * What lies over the plot: the crosshair and its rings, then tails and names. The chosen note has
 * them at every zoom, and the others once there is room.
 */
export function NoteMarks({data, view, scales, chosen, place}: NoteMarksProps) {
  const theme = useTheme();
  const {noteName} = useWords();
  const {played, toleranceCents} = data;
  const {x, y, plotDp} = scales;
  const [from, to] = notesIn(played, view);
  const isSeen = (index: number | null): index is number =>
    index !== null && index >= from && index < to;
  const isDetailed = (to - from) * DETAILED_DP <= x.range()[1] - x.range()[0];
  const marked = new Set([chosen, ...(isDetailed ? range(from, to) : [])].filter(isSeen));
  const notes = [...marked].map(index => data.notes[index]);
  const dots = notes.map(note => {
    const tailCents = tailCentsOf(note, toleranceCents);
    return {
      name: noteName(note.midi, note.spelled),
      xDp: x(note.heard.startMs),
      yDp: y(note.cents),
      tailYDp: tailCents === null ? null : y(tailCents),
    };
  });
  const seenOfPlace = place.filter(isSeen);
  const ringsFit = 2 * RING_DP * seenOfPlace.length <= x.range()[1] - x.range()[0];
  return (
    <>
      {isSeen(chosen) && (
        <>
          <Path d={`M${dots[0].xDp} 0V${plotDp}`} stroke={theme.page} strokeWidth={4} />
          <Path d={`M${dots[0].xDp} 0V${plotDp}`} stroke={theme.accent} strokeWidth={1.5} />
        </>
      )}
      {(ringsFit ? seenOfPlace : [chosen].filter(isSeen)).map(index => (
        <Circle
          key={index}
          cx={x(played[index].startMs)}
          cy={y(played[index].cents)}
          r={RING_DP}
          fill={index === chosen ? theme.page : 'none'}
          stroke={theme.text}
        />
      ))}
      <Tails {...{notes, toleranceCents}} {...scales} />
      <Dots {...{notes, toleranceCents}} {...scales} />
      {placeNames(dots, x.range()[1] + MARGIN_DP, plotDp).map(
        ({name, left, top, right, bottom}) => (
          <Fragment key={`${left} ${top}`}>
            <Rect
              x={left}
              y={top}
              width={right - left}
              height={bottom - top}
              rx={3}
              fill={theme.page}
            />
            <ChartLabel x={(left + right) / 2} y={bottom - 2} fill={theme.text}>
              {name}
            </ChartLabel>
          </Fragment>
        ),
      )}
    </>
  );
}
