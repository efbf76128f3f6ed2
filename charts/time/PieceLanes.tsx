import {sort} from 'd3-array';
import React, {memo} from 'react';
import styled from 'styled-components/native';
import {Detail, Stack} from '../../controls';
import type {PieceProgress} from '../../practice/trends/pieceProgress';
import {labelWidthDp} from './labels';
import type {Scales} from './scales';

const MOST_LANES = 3;
const MOST_PIECES = 60;
/** A narrower bar is a speck, and one under the second width holds no word. */
const LEAST_DP = {bar: 6, named: 28};
const GAP_DP = 2;

const Lane = styled.View`
  height: 18px;
`;

const Bar = styled.View`
  position: absolute;
  height: 100%;
  padding: 0 3px;
  border-radius: 3px;
  background-color: ${({theme}) => theme.panel};
`;

// Like the chart's other labels it keeps its size. The rows of pieces below it grow with the text.
const Name = styled(Detail).attrs({numberOfLines: 1, allowFontScaling: false})`
  font-size: 12px;
  line-height: 18px;
`;

interface PieceLanesProps {
  pieces: readonly PieceProgress[];
  /** A piece's name, and a shorter one for where that does not fit. */
  namesOf: (pieceId: string) => {name: string; short: string};
  scales: Scales;
}

/** Bars under a chart, over the days on which the most played pieces were on the stand. */
export const PieceLanes = memo(function Lanes({pieces, namesOf, scales}: PieceLanesProps) {
  const x = scales.x.copy().clamp(true);
  const lanes: {pieceId: string; left: number; right: number}[][] = [];
  const stints = sort(pieces, piece => -piece.noteCount)
    .slice(0, MOST_PIECES)
    .flatMap(piece => piece.stints.map(days => ({pieceId: piece.pieceId, ...days})));
  for (const {pieceId, firstDay, lastDay} of stints) {
    const bar = {pieceId, left: x(firstDay), right: x(lastDay + 1) - GAP_DP};
    const free = lanes.findIndex(lane =>
      lane.every(({left, right}) => right < bar.left || left > bar.right),
    );
    const place = free < 0 ? lanes.length : free;
    if (place < MOST_LANES && lastDay > firstDay && bar.right - bar.left >= LEAST_DP.bar) {
      (lanes[place] ??= []).push(bar);
    }
  }
  function nameWithin(widthDp: number, pieceId: string) {
    const {name, short} = namesOf(pieceId);
    return labelWidthDp(name) <= widthDp ? name : short;
  }
  return (
    <Stack $gap={GAP_DP} aria-hidden testID="piece-lanes">
      {lanes.map((lane, place) => (
        <Lane key={place}>
          {lane.map(({pieceId, left, right}) => (
            <Bar key={left} style={{left, width: right - left}}>
              {right - left >= LEAST_DP.named && <Name>{nameWithin(right - left, pieceId)}</Name>}
            </Bar>
          ))}
        </Lane>
      ))}
    </Stack>
  );
});
