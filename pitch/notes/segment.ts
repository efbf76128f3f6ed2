import {HOP_MS} from '../limits';
import {highestOf, lowestOf, medianOf} from '../series';
import {UNDER_LOUDEST_DB} from '../tracks/doubleStop';
import {isPlucked, stiffnessOf} from '../tracks/struck';
import {hopsIn, WINDOW_HOPS} from '../units';
import {measurePitches} from './centre';
import {msAt, type Contour} from './contour';
import {betweenSlides, slideThrough} from './glide';
import {spanOf} from './span';

/** A pitch is found some 25 ms into a stroke, so little more of the attack needs leaving out. */
const ATTACK_MS = 3;
const RELEASE_MS = 9;

/** Less than this is not worth measuring. */
const LEAST_HOPS = hopsIn(35);

/** Leaves out the hops in which the track was not heard, or another sound covered it for a moment. */
function clearPitchesOf({pitch, level, loudest}: Contour, from: number, to: number) {
  const coveredDb = level
    .subarray(from, to)
    .map((own, i) => (own > -Infinity ? loudest[from + i] - own : Infinity));
  const mostDb = lowestOf(coveredDb, 0, to - from) + UNDER_LOUDEST_DB;
  return pitch.subarray(from, to).filter((_, i) => coveredDb[i] < mostDb);
}

/** The contour between two cuts: a sound that may be a note. */
export type Segment = NonNullable<ReturnType<typeof segmentOf>>;

/** Measures a contour's hops before `to`. */
export function segmentOf(contour: Contour, to: number) {
  if (to < LEAST_HOPS) {
    return null;
  }
  const {first, last, startMs, endMs, isBeep} = spanOf(contour, to);
  const hopAt = (ms: number) => Math.ceil((ms - msAt(contour, 0)) / HOP_MS);
  const readFrom = Math.max(first, hopAt(startMs + ATTACK_MS));
  const readTo = Math.min(last + 1, hopAt(endMs - RELEASE_MS));
  const pitches = clearPitchesOf(contour, readFrom, Math.max(readFrom, readTo));
  if (pitches.length < LEAST_HOPS) {
    return null;
  }
  const slideAfter = slideThrough(contour, to);
  const rest = betweenSlides(pitches, contour.slideBefore, slideAfter);
  const {centre, landing, wander, glideCents, strayCents} = measurePitches(
    pitches.subarray(rest.from, rest.to),
  );
  const intervals = contour.partner.subarray(readFrom, readTo).filter(interval => interval !== 0);
  return {
    startMs,
    endMs,
    isCutBefore: contour.isCutBefore,
    isBeep,
    isPlucked: isPlucked(contour, first, last + 1),
    /** The hops that its pitch was read on. */
    hops: pitches.length,
    centre,
    landing: landing && {
      ...landing,
      settleMs:
        landing.settleMs && msAt(contour, readFrom + rest.from) - startMs + landing.settleMs,
    },
    wander,
    glideCents,
    strayCents,
    /** The pitch slid into it, and on out of it in the same direction. */
    isOnTheWay: slideAfter !== 0 && slideAfter === contour.slideBefore,
    /** Hops with a second string, and the interval to it. */
    pairedHops: intervals.length,
    interval: intervals.length > 0 ? medianOf(intervals, 0, intervals.length) : 0,
    /** At its loudest. */
    power: highestOf(contour.power, 0, to),
    confidence: medianOf(contour.confidence, readFrom, readTo),
    onset: highestOf(contour.novelty, 0, Math.min(to, first + 2 * WINDOW_HOPS)),
    stiffness: stiffnessOf(contour, readFrom, readTo),
  };
}
