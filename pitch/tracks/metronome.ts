// A metronome is known by its beeps: short, electronic, and on the same pitches at a steady beat.
import {GATE_DB, HOP_MS} from '../limits';
import {highestOf, medianOf} from '../series';
import {hopsIn} from '../units';
import type {Track} from './tracks';

/** An oscillator's sine, square or triangle wave has odd harmonics only. No bowed string does. */
export const BEEP_PURITY = 0.995;

/** A beep stops dead within this time, and whatever follows 8 dB down is the room. */
export const LONGEST_BEEP_MS = 230;
export const BEEP_OVER_DB = 8;

/** 30 beats a minute. */
export const SLOWEST_BEAT_MS = 2000;

/** The same beep is measured within this of itself. */
const SAME_BEEP_CENTS = 6;

interface Beep {
  pitch: number;
  atMs: number;
}

const isAt = (pitch: number) => (beep: Beep) => Math.abs(beep.pitch - pitch) < SAME_BEEP_CENTS;

export type Metronome = ReturnType<typeof createMetronome>;

export function createMetronome() {
  let beeps: Beep[] = [];
  let isBeating = false;

  /** Whether the beep keeps time with two earlier ones. Notes may have hidden beats between them. */
  function isOnBeat({atMs, pitch}: Beep): boolean {
    const [first, second] = beeps.slice(-2);
    if (!second || !(beeps.some(isAt(pitch)) || isAt(first.pitch)(second))) {
      return false;
    }
    const gapsMs = [second.atMs - first.atMs, atMs - second.atMs].sort((a, b) => a - b);
    const beats = Math.round(gapsMs[1] / gapsMs[0]);
    return Math.abs(gapsMs[1] / beats - gapsMs[0]) < 2 * HOP_MS;
  }

  function hear(track: Track, nowMs: number) {
    const {count, ageHops, power, purity, pitch, peakPower} = track;
    const from = count - ageHops;
    const overDb = peakPower - BEEP_OVER_DB;
    const atMs = nowMs - ageHops * HOP_MS;
    if (
      power[count - 1] < overDb &&
      power[count - 2] >= overDb &&
      ageHops > 4 &&
      peakPower > GATE_DB &&
      highestOf(track.novelty, from, count) > 0.5 &&
      medianOf(purity, from, count - 1) > BEEP_PURITY &&
      !beeps.some(beep => Math.abs(beep.atMs - atMs) < HOP_MS)
    ) {
      const beep = {pitch: medianOf(pitch, from, count - 1), atMs};
      isBeating ||= isOnBeat(beep);
      beeps.push(beep);
    }
  }

  /** Whether a metronome is going, and beeps on this pitch. */
  const beepsAt = (pitch: number) => isBeating && beeps.some(isAt(pitch));

  return {
    /** Call it every hop. */
    update(tracks: Track[], nowMs: number) {
      // Beeps are remembered for a slow bar.
      if (beeps.length > 0 && nowMs - beeps[0].atMs > 4 * SLOWEST_BEAT_MS) {
        beeps = beeps.slice(1);
        isBeating &&= beeps.length > 0;
      }
      for (let t = 0; t < tracks.length; t++) {
        const track = tracks[t];
        const {ageHops, count, purity, pitch} = track;
        const isYoung = ageHops > 0 && ageHops * HOP_MS < LONGEST_BEEP_MS;
        if (isYoung) {
          hear(track, nowMs);
        }
        // A beep's edges spread its spectrum, so less purity is asked here.
        track.isBeat =
          isYoung && purity[count - 1] > BEEP_PURITY ** 10 && beepsAt(pitch[count - 1]);
      }
    },
    beepsAt,
  };
}
