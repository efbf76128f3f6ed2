import {clamp} from '../../practice/statistics/clamp';

/** SVG text can't be measured before it is drawn. CJK characters are square, others narrower. */
export const labelWidthDp = (text: string): number =>
  Array.from(text).reduce((width, character) => width + (character >= '⺀' ? 12 : 7), 0);

/** Digits are a little wider than that, and a Japanese date is mostly digits. */
const EDGE_DP = 3;

/** The centre nearest `x` at which something this wide stays inside the chart. */
export const keptInside = (x: number, sizeDp: number, widthDp: number): number =>
  clamp(x, sizeDp / 2 + EDGE_DP, widthDp - sizeDp / 2 - EDGE_DP);

/** The centres of some labels, given from left to right, pushed apart and kept inside the chart. */
export function sideBySide(
  labels: readonly {x: number; sizeDp: number}[],
  widthDp: number,
): number[] {
  let freeFrom = 0;
  const centres = labels.map(({x, sizeDp}) => {
    const centre = Math.max(x, freeFrom + sizeDp / 2);
    freeFrom = centre + sizeDp / 2;
    return centre;
  });
  for (let place = labels.length - 1, freeUpTo = widthDp; place >= 0; place--) {
    centres[place] = Math.min(centres[place], freeUpTo - labels[place].sizeDp / 2);
    freeUpTo = centres[place] - labels[place].sizeDp / 2;
  }
  return centres;
}
