import {meanOf, medianOf} from '../series';

/**
 * 255 ms. The mean of 16 hops cancels a vibrato of 5.4 Hz, and the mean of two of those, 6 hops
 * apart, one of 7.2 Hz. Together they leave under a tenth of any between 4.5 and 8 Hz.
 */
const VIBRATO_HOPS = 22;
const CYCLE_HOPS = 16;

/** A median of 10 follows a moved finger within 60 ms, and outvotes a scratch. */
const MEDIAN_HOPS = 10;

/** One cycle of a quick vibrato. */
const LEAST_VIBRATO_HOPS = 11;

/** Less than this, from top to bottom, is a steady finger. */
const LEAST_VIBRATO_CENTS = 10;
const LEAST_RETURN_SHARE = 0.25;

/** Where the ear hears a note that is still sounding. It can't wait for hindsight. */
export function createCentre() {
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
    // A correction or a slide goes one way. Vibrato comes back.
    const swing = (centre.swing = Math.min(rise, fall));
    if (
      count >= LEAST_VIBRATO_HOPS &&
      swing > Math.max(LEAST_VIBRATO_CENTS, (high - low) * LEAST_RETURN_SHARE)
    ) {
      // A young note has too few hops for the whole filter, so both its parts shrink.
      const cycle = Math.min(count, CYCLE_HOPS - Math.ceil((VIBRATO_HOPS - count) / 4));
      centre.pitch = (meanOf(pitches, 0, cycle) + meanOf(pitches, count - cycle, count)) / 2;
    } else {
      centre.pitch = medianOf(pitches, Math.max(0, count - MEDIAN_HOPS), count);
    }
  }

  return centre;
}
