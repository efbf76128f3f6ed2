import {meanOf, medianOf} from '../series';
import {hopsIn} from '../units';

/**
 * 255 ms. The mean of 16 hops cancels a vibrato of 5.4 Hz, and the mean of two of those, 6 hops
 * apart, one of 7.2 Hz. Together they leave under a tenth of any between 4.5 and 8 Hz.
 */
export const VIBRATO_HOPS = 22;
export const CYCLE_HOPS = 16;

/** A median follows a moved finger in half of this time, and outvotes a scratch. */
const MEDIAN_HOPS = hopsIn(130);

/** A correction may overshoot, but a vibrato comes back by more than this share of the way. */
const LEAST_RETURN_SHARE = 0.25;

/** Where the ear hears a note that is still sounding. It can't wait for hindsight. */
export function createRunningCentre() {
  const pitches = new Float64Array(VIBRATO_HOPS);
  const centre = {
    pitch: 0,
    /** How far the pitch has lately gone both up and down, in cents. */
    swing: 0,
    count: 0,
    add,
  };

  function add(pitch: number) {
    if (centre.count === VIBRATO_HOPS) {
      pitches.copyWithin(0, 1);
      centre.count--;
    }
    pitches[centre.count++] = pitch;
    const {count} = centre;
    let low = Infinity;
    let high = 0;
    let rise = 0;
    let fall = 0;
    for (let i = 0; i < count; i++) {
      const each = pitches[i];
      low = each < low ? each : low;
      high = each > high ? each : high;
      rise = each - low > rise ? each - low : rise;
      fall = high - each > fall ? high - each : fall;
    }
    const swing = (centre.swing = Math.min(rise, fall));
    if (swing > (high - low) * LEAST_RETURN_SHARE) {
      // A young note has too few hops for the whole filter, so both its parts shrink.
      const cycle = Math.min(count, CYCLE_HOPS - Math.ceil((VIBRATO_HOPS - count) / 4));
      centre.pitch = (meanOf(pitches, 0, cycle) + meanOf(pitches, count - cycle, count)) / 2;
    } else {
      centre.pitch = medianOf(pitches, Math.max(0, count - MEDIAN_HOPS), count);
    }
  }

  return centre;
}
