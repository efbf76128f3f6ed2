// Every part of Live has a box that depends on the room and the text size alone, so that nothing
// that is played can move it.
import {sum} from 'd3-array';
import {columnsOf, inside, rowsOf, type Box, type Size} from './box';

const MARGIN_DP = 12;
const GAP_DP = 6;
const AIRY_GAP_DP = 12;
const AIRY_FROM_HEIGHT_DP = 620;

/** Under the stage, for the edge of the glow. */
const STAGE_FOOT_DP = 6;

export interface Layout {
  /** The note, its cents and the words under them; in a rest, the try and the offers. */
  stage: Box;
  needle: Box;
  trace: Box | null;
  strip: Box;
  counters: Box;
  buttons: Box;
  /** Behind the other parts, from edge to edge. */
  glow: Box;
  /** Before Start, the task takes all the room above the needle, which waits above the counters. */
  beforeStart: {today: Box; needle: Box};
}

interface Need {
  leastDp: number;
  wantedDp: number;
  /** Its share of the room that is left once every row has what it wants. */
  grow?: number;
}

const needsAt = (textScale: number) => ({
  stage: {leastDp: 176, wantedDp: 190 + 50 * textScale, grow: 9},
  needle: {leastDp: 36, wantedDp: 46},
  trace: {leastDp: 56, wantedDp: 64, grow: 3},
  strip: {leastDp: 44, wantedDp: 40 + 18 * textScale, grow: 1},
  counters: {leastDp: 38, wantedDp: 52 * textScale},
  buttons: {leastDp: 48, wantedDp: 46 + 10 * textScale},
});

/** Each row gets the same share of what it wants beyond its least. The last row never gets less than that. */
function heightsOf(needs: Need[], roomDp: number): number[] {
  const leastDp = sum(needs, need => need.leastDp);
  const wantedDp = sum(needs, need => need.wantedDp);
  if (roomDp < leastDp) {
    const lastDp = needs[needs.length - 1].leastDp;
    const squeeze = Math.max(0, roomDp - lastDp) / (leastDp - lastDp);
    return [...needs.slice(0, -1).map(need => squeeze * need.leastDp), lastDp];
  }
  if (roomDp < wantedDp) {
    const share = (roomDp - leastDp) / (wantedDp - leastDp);
    return needs.map(need => need.leastDp + share * (need.wantedDp - need.leastDp));
  }
  const growthDp = (roomDp - wantedDp) / sum(needs, need => need.grow);
  return needs.map(need => need.wantedDp + (need.grow ?? 0) * growthDp);
}

export function layOut(size: Size, textScale: number, sideways: boolean): Layout {
  const page = {
    left: MARGIN_DP,
    top: GAP_DP,
    width: size.width - 2 * MARGIN_DP,
    height: size.height - GAP_DP - MARGIN_DP,
  };
  const gapDp = page.height >= AIRY_FROM_HEIGHT_DP ? AIRY_GAP_DP : GAP_DP;
  const stack = (column: Box, rows: Need[]) =>
    rowsOf(column, heightsOf(rows, column.height - (rows.length - 1) * gapDp), gapDp);

  const needs = needsAt(textScale);
  const present = [needs.stage, needs.needle];
  const past = [needs.trace, needs.strip, needs.counters, needs.buttons];
  const allWantedDp = sum([...present, ...past], need => need.wantedDp + gapDp) - gapDp;
  const hasTrace = sideways || allWantedDp <= page.height;
  const [left, right] = columnsOf(page, 2, MARGIN_DP);
  const [stage, needle, ...rows] = sideways
    ? [...stack(left, present), ...stack(right, past)]
    : stack(page, [...present, ...past.slice(hasTrace ? 0 : 1)]);
  const [strip, counters, buttons] = rows.slice(-3);

  const waiting = {...strip, top: counters.top - gapDp - needle.height, height: needle.height};
  return {
    stage: {...stage, height: Math.max(0, stage.height - STAGE_FOOT_DP)},
    needle,
    trace: hasTrace ? rows[0] : null,
    strip,
    counters,
    buttons,
    glow: inside(sideways ? size : {...size, height: stage.top + stage.height}),
    beforeStart: {
      today: sideways ? left : {...page, height: Math.max(0, waiting.top - gapDp - page.top)},
      needle: waiting,
    },
  };
}
