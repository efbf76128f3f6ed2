import {highestOf, quantileOf, type Series} from '../series';
import type {Track} from '../tracks/tracks';
import {hopsIn} from '../units';
import type {Contour} from './contour';

/** A drone holds its level within this, under a note that is this much louder. */
const HELD_DB = 3;
const UNDER_DB = 10;

/** It is not heard in every hop there. */
const LATELY_HOPS = hopsIn(70);

/** Whether the contour's track, which the path left at `index`, has gone on under what followed. */
export function isDrone(contour: Contour, {power, loudest, count, ageHops}: Track, index: number) {
  const usual = (column: Series) => quantileOf(column, 0, contour.count, 0.8);
  return (
    ageHops > count - index &&
    loudest[count - 1] > usual(contour.level) + UNDER_DB &&
    highestOf(power, count - LATELY_HOPS, count) > usual(contour.power) - HELD_DB
  );
}
