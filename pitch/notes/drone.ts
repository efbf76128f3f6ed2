import {highestOf, quantileOf, type Series} from '../series';
import type {Track} from '../tracks/tracks';
import {hopsIn} from '../units';
import type {Line} from './line';

/** A drone holds its level within this, under a note that is this much louder. */
const HELD_DB = 3;
const UNDER_DB = 10;

/** It is not heard in every hop there. */
const LATELY_HOPS = hopsIn(70);

/** Whether the line's track, which the path left at `index`, has gone on under what followed. */
export function isDrone(line: Line, {power, loudest, count, ageHops}: Track, index: number) {
  const usual = (column: Series) => quantileOf(column, 0, line.count, 0.8);
  return (
    ageHops > count - index &&
    loudest[count - 1] > usual(line.level) + UNDER_DB &&
    highestOf(power, count - LATELY_HOPS, count) > usual(line.power) - HELD_DB
  );
}
