import {scaleLinear, type ScaleLinear} from 'd3-scale';
import type {View} from './view';

export const PLOT_DP = 190;
export const AXIS_DP = 20;
/** The row under the plot in which tries are marked. */
export const TRIES_DP = 26;
export const LEFT_DP = 34;
export const MARGIN_DP = 10;
/** About the width of one letter of a chart's label. */
export const LETTER_DP = 7.2;

export type Scale = ScaleLinear<number, number>;

export interface Scales {
  x: Scale;
  y: Scale;
}

export const timeScale = ({fromMs, toMs}: View, widthDp: number): Scale =>
  scaleLinear([fromMs, toMs], [LEFT_DP + MARGIN_DP, widthDp - MARGIN_DP]);

export const GRID_CENTS = 25;
const REACHES_CENTS = [25, 50, 75];
const FURTHEST_CENTS = 100;
/** So many wild notes may sit at the edge, so that they don't flatten all the others. */
const OUTSIDE_SHARE = 0.01;

/** The same for the whole session, so that nothing jumps up or down on zooming. */
export function centsScale(notes: readonly {cents: number}[], toleranceCents: number): Scale {
  const reachOn = (side: 1 | -1) =>
    side *
    (REACHES_CENTS.find(
      reach =>
        toleranceCents < reach &&
        notes.filter(({cents}) => side * cents > reach).length <= OUTSIDE_SHARE * notes.length,
    ) ?? FURTHEST_CENTS);
  return scaleLinear([reachOn(-1), reachOn(1)], [PLOT_DP - MARGIN_DP, MARGIN_DP]).clamp(true);
}
