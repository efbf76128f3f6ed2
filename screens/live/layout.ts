// Every part of Live has a box that depends on the room and the text size alone, so that nothing
// that is played can move it.
import {sum} from 'd3-array';
import {columnsOf, rowsOf, type Box, type Size} from './box';

const MARGIN_DP = 12;
const GAP_DP = 6;
const AIRY_GAP_DP = 12;
const AIRY_FROM_HEIGHT_DP = 620;
const TRACE_DP = {least: 64, most: 180};

/** A taller stage only makes the note larger, so from here on the trace shares the spare room. */
const TRACE_SHARE_OF_SPARE = 0.4;

export interface Layout {
  /** The note, its cents and the words under them; in a rest, the try and the offers. */
  stage: Box;
  needle: Box;
  trace: Box | null;
  strip: Box;
  counters: Box;
  buttons: Box;
}

interface Need {
  leastDp: number;
  wantedDp: number;
}

const needsAt = (textScale: number) => ({
  stage: {leastDp: 170, wantedDp: 190 + 50 * textScale},
  needle: {leastDp: 40, wantedDp: 38 + 16 * textScale},
  strip: {leastDp: 46, wantedDp: 38 + 28 * textScale},
  counters: {leastDp: 38, wantedDp: 48 * textScale},
  buttons: {leastDp: 48, wantedDp: 44 + 10 * textScale},
});

/** Gives each row the same share of what it wants beyond its least. The last row, the buttons, never gets less. */
function shareOut(needs: Need[], roomDp: number): number[] {
  const leastDp = sum(needs, need => need.leastDp);
  if (roomDp < leastDp) {
    const buttonsDp = needs[needs.length - 1].leastDp;
    const squeeze = Math.max(0, roomDp - buttonsDp) / (leastDp - buttonsDp);
    return [...needs.slice(0, -1).map(need => squeeze * need.leastDp), buttonsDp];
  }
  const share = Math.min(1, (roomDp - leastDp) / (sum(needs, need => need.wantedDp) - leastDp));
  return needs.map(need => need.leastDp + share * (need.wantedDp - need.leastDp));
}

/** The heights of the rows, and of the trace: it gets room only once all else has what it wants. */
function heightsIn(column: Box, needs: Need[], traceShare: number) {
  const gapDp = column.height >= AIRY_FROM_HEIGHT_DP ? AIRY_GAP_DP : GAP_DP;
  const roomDp = column.height - (needs.length - 1) * gapDp;
  const heights = shareOut(needs, roomDp).map(Math.floor);
  const spareDp = roomDp - sum(heights);
  const beyondLeastDp = spareDp - gapDp - TRACE_DP.least;
  if (beyondLeastDp < 0) {
    return {heights, trace: [], gapDp, spareDp};
  }
  const traceDp = Math.floor(Math.min(TRACE_DP.most, TRACE_DP.least + traceShare * beyondLeastDp));
  return {heights, trace: [traceDp], gapDp, spareDp: spareDp - gapDp - traceDp};
}

function gaugesIn([needle, ...rows]: Box[]): Omit<Layout, 'stage'> {
  const [strip, counters, buttons] = rows.slice(-3);
  return {needle, trace: rows.length > 3 ? rows[0] : null, strip, counters, buttons};
}

export function layOut({width, height}: Size, textScale: number, sideways: boolean): Layout {
  const page = {
    left: MARGIN_DP,
    top: GAP_DP,
    width: width - 2 * MARGIN_DP,
    height: height - GAP_DP - MARGIN_DP,
  };
  const {stage, needle, strip, counters, buttons} = needsAt(textScale);
  const gauges = [needle, strip, counters, buttons];

  if (sideways) {
    const [left, right] = columnsOf(page, 2, MARGIN_DP);
    const {heights, trace, gapDp, spareDp} = heightsIn(right, gauges, 1);
    const rows = [heights[0], ...trace, ...heights.slice(1)];
    return {stage: left, ...gaugesIn(rowsOf(right, rows, gapDp + spareDp / (rows.length - 1)))};
  }
  const {heights, trace, gapDp, spareDp} = heightsIn(
    page,
    [stage, ...gauges],
    TRACE_SHARE_OF_SPARE,
  );
  const [stageDp, needleDp, ...lower] = heights;
  const [top, ...rows] = rowsOf(page, [stageDp + spareDp, needleDp, ...trace, ...lower], gapDp);
  return {stage: top, ...gaugesIn(rows)};
}
