import {HOP_MS} from '../limits';
import {highestOf, medianOf} from '../series';
import {stiffnessOf} from '../tracks/struck';
import {hopsIn} from '../units';
import {contourOf} from './contour';
import {msAt, type Line} from './line';
import {spanOf} from './span';

/** A pitch is found some 25 ms into a stroke, so little more of the attack needs leaving out. */
const ATTACK_MS = 3;
const RELEASE_MS = 9;

/** Less than this is not worth measuring. */
const LEAST_HOPS = hopsIn(35);

/** An onset shows within this time. */
const ONSET_HOPS = hopsIn(90);

/** The line between two cuts: a sound that may be a note. */
export type Segment = NonNullable<ReturnType<typeof segmentOf>>;

/** Measures a line's hops before `to`. */
export function segmentOf(line: Line, to: number) {
  if (to < LEAST_HOPS) {
    return null;
  }
  const {first, last, startMs, endMs, isBeep} = spanOf(line, to);
  const hopAt = (ms: number) => Math.ceil((ms - msAt(line, 0)) / HOP_MS);
  const readFrom = Math.max(first, hopAt(startMs + ATTACK_MS));
  const readTo = Math.min(last + 1, hopAt(endMs - RELEASE_MS));
  const pitches = line.pitch
    .subarray(readFrom, Math.max(readFrom, readTo))
    .filter((_, i) => line.power[readFrom + i] > -Infinity);
  if (pitches.length < LEAST_HOPS) {
    return null;
  }
  const {centre, landing, wander, glide, travel} = contourOf(pitches);
  const intervals = line.partner.subarray(readFrom, readTo).filter(interval => interval !== 0);
  return {
    startMs,
    endMs,
    isCutBefore: line.isCutBefore,
    isBeep,
    /** The hops that its pitch was read on, and the time of the first. */
    hops: pitches.length,
    readFromMs: msAt(line, readFrom),
    centre,
    landing,
    wander,
    glide,
    travel,
    /** Hops with a second string, and the interval to it. */
    pairedHops: intervals.length,
    interval: intervals.length > 0 ? medianOf(intervals, 0, intervals.length) : 0,
    /** At its loudest. */
    power: highestOf(line.power, 0, to),
    confidence: medianOf(line.confidence, readFrom, readTo),
    onset: highestOf(line.novelty, 0, Math.min(to, first + ONSET_HOPS)),
    stiffness: stiffnessOf(line, readFrom, readTo),
  };
}
