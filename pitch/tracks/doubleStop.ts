import {hopsIn} from '../units';
import {hasStayed, MOST_TRACKS, type Track} from './tracks';

/** A string that is bowed stays near the loudest candidate, and near its own peak. */
export const UNDER_LOUDEST_DB = 14;
const SAG_DB = 5;

/** Two that do so for this long are a double stop, and not a note beside the last one's echo. */
export const PAIRED_HOPS = hopsIn(140);

/** A finger's pitch stays within this for a while, and a speaker's does not. */
const FINGERED_CENTS = 30;

/**
 * A pedal is a note held while a melody moves on the next string. The strings of one chord begin
 * close together, so only a note that begins well after the held one makes that a pedal.
 */
function countPedal(held: Track, moving: Track) {
  if (
    held.noteHops - moving.noteHops > 2 * PAIRED_HOPS &&
    hasStayed(moving, PAIRED_HOPS / 2, FINGERED_CENTS)
  ) {
    held.pedalHops++;
  }
}

/**
 * Makes a function to call every hop. It writes down the interval between two strings that are
 * bowed together, and which of them is a pedal. It gives the lead's partner once they have lasted.
 */
export function createPairing(tracks: Track[]) {
  const bowedHops = new Float64Array(MOST_TRACKS);

  function isBowed(t: number, i: number): boolean {
    const track = tracks[t];
    const isStrong =
      track.ageHops > 0 &&
      track.level[i] > track.loudest[i] - UNDER_LOUDEST_DB &&
      track.power[i] > track.peakPower - SAG_DB;
    // A hop in which it is not bowed takes two off the count, and does not reset it.
    const hops = bowedHops[t] + (isStrong ? 1 : -2);
    bowedHops[t] = hops < 0 ? 0 : hops > 2 * PAIRED_HOPS ? 2 * PAIRED_HOPS : hops;
    return isStrong;
  }

  return function partnerOf(lead: Track | null): Track | null {
    const i = tracks[0].count - 1;
    let partner: Track | null = null;
    for (let t = 0, first = -1; t < MOST_TRACKS; t++) {
      if (!isBowed(t, i)) {
        continue;
      }
      if (first < 0) {
        first = t;
        continue;
      }
      const one = tracks[first];
      const other = tracks[t];
      one.partner[i] = other.pitch[i] - one.pitch[i];
      other.partner[i] = -one.partner[i];
      countPedal(one, other);
      countPedal(other, one);
      if (Math.min(bowedHops[first], bowedHops[t]) >= PAIRED_HOPS) {
        partner = lead === one ? other : lead === other ? one : partner;
      }
    }
    return partner;
  };
}
