import {sum} from 'd3-array';

/** In dp. */
export interface Size {
  width: number;
  height: number;
}

/** A place in a parent, in dp. It serves as a style. */
export interface Box extends Size {
  left: number;
  top: number;
}

/** The whole of a box, as its children see it. */
export const inside = ({width, height}: Size): Box => ({left: 0, top: 0, width, height});

/** Rows of these heights, down from the top of a box. */
export const rowsOf = (box: Box, heights: number[], gapDp = 0): Box[] =>
  heights.map((height, row) => ({
    ...box,
    top: box.top + sum(heights.slice(0, row)) + row * gapDp,
    height,
  }));

/** Equal columns that fill a box. */
export function columnsOf(box: Box, count: number, gapDp: number): Box[] {
  const width = (box.width - (count - 1) * gapDp) / count;
  return Array.from({length: count}, (_, column) => ({
    ...box,
    left: box.left + column * (width + gapDp),
    width,
  }));
}
