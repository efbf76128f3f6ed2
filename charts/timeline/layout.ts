import {scaleLinear, type ScaleLinear} from 'd3-scale';
import type {TimelineData} from '../../practice/report/timeline';
import {clamp} from '../../practice/statistics/clamp';
import {reachIn, type View} from './view';

const PLOT_DP = {least: 110, most: 190};
/** What shares the screen with the plot after Show me: the header, the note's lines and the axes. */
const AROUND_PLOT_DP = 196;
const AXIS_DP = 20;
/** The row under the plot in which tries are marked. */
const TRIES_DP = 26;
export const LEFT_DP = 34;
export const MARGIN_DP = 12;
/** About the width of one letter of a chart's label. */
export const LETTER_DP = 7.2;
export const GRID_CENTS = 25;

type Scale = ScaleLinear<number, number>;

export interface Scales {
  x: Scale;
  y: Scale;
  plotDp: number;
}

export const plotHeightIn = (windowHeightDp: number): number =>
  clamp(windowHeightDp - AROUND_PLOT_DP, PLOT_DP.least, PLOT_DP.most);

export const timeScale = ({fromMs, toMs}: View, widthDp: number): Scale =>
  scaleLinear([fromMs, toMs], [LEFT_DP + MARGIN_DP, widthDp - MARGIN_DP]);

export const centsScale = (data: TimelineData, view: View, plotDp: number): Scale =>
  scaleLinear(reachIn(data, view), [plotDp - MARGIN_DP, MARGIN_DP]).clamp(true);

export const heightOf = ({tries}: TimelineData, plotDp: number): number =>
  plotDp + (tries.length > 0 ? TRIES_DP : 0) + AXIS_DP;

/** Chinese, Japanese and Korean characters are nearly twice as wide as letters. */
export const labelWidthDp = (text: string): number =>
  LETTER_DP * (text.length + 0.7 * text.replace(/[^\u3000-\uffef]/g, '').length);
