import {scaleLinear, type ScaleLinear} from 'd3-scale';
import type {Outline} from '../../practice/report/outline';
import type {View} from './view';

export const PLOT_DP = 190;
const AXIS_DP = 20;
/** The row under the plot in which tries are marked. */
const TRIES_DP = 26;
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

export const centsScale = ({lowCents, highCents}: Outline): Scale =>
  scaleLinear([lowCents, highCents], [PLOT_DP - MARGIN_DP, MARGIN_DP]).clamp(true);

export const heightOf = ({hasTries}: Outline): number =>
  PLOT_DP + (hasTries ? TRIES_DP : 0) + AXIS_DP;
