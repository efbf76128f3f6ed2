// A metronome is known by its beeps: short, electronic, and on the same pitches at a steady beat.
import {GATE_DB, HOP_MS} from '../limits';
import {medianOf} from '../series';
import {WINDOW_HOPS} from '../units';
import {ONSET_NOVELTY, type Track} from './tracks';

/** An oscillator's sine, square or triangle wave has odd harmonics only. No bowed string does. */
export const BEEP_PURITY = 0.995;

/** A beep stops dead within this time, and whatever follows 8 dB down is the room. */
export const LONGEST_BEEP_MS = 230;
export const BEEP_OVER_DB = 8;

/** 30 beats a minute. */
export const SLOWEST_BEAT_MS = 2000;

/** The same beep is measured within this of itself, and three times that while it enters the window. */
const SAME_BEEP_CENTS = 6;

interface Beep {
  pitch: number;
  atMs: number;
}

const isAt =
  (pitch: number, cents = SAME_BEEP_CENTS) =>
  (beep: Beep) =>
    Math.abs(beep.pitch - pitch) < cents;

export type Metronome = ReturnType<typeof createMetronome>;

export function createMetronome() {
  let beeps: Beep[] = [];
  let isGoing = false;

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

  /** Notes a beep if the track was one, and has just ended. */
  function hear(track: Track, nowMs: number) {
    const {count, ageHops, power, purity, pitch, peakPower} = track;
    const overDb = peakPower - BEEP_OVER_DB;
    const end = count - 1;
    if (power[end] >= overDb || power[end - 1] < overDb || peakPower < GATE_DB) {
      return;
    }
    let from = end;
    while (from > Math.max(0, count - ageHops) && power[from - 1] >= overDb) {
      from--;
    }
    const atMs = nowMs - (count - from) * HOP_MS;
    if (
      end - from >= WINDOW_HOPS &&
      nowMs - atMs < LONGEST_BEEP_MS &&
      track.novelty[from] > ONSET_NOVELTY &&
      medianOf(purity, from, end) > BEEP_PURITY &&
      !beeps.some(beep => Math.abs(beep.atMs - atMs) < LONGEST_BEEP_MS / 2)
    ) {
      const beep = {pitch: medianOf(pitch, from, end), atMs};
      isGoing ||= isOnBeat(beep);
      beeps.push(beep);
    }
  }

  /** Whether a metronome is going, and beeps on this pitch. */
  const beepsAt = (pitch: number, cents?: number) => isGoing && beeps.some(isAt(pitch, cents));

  return {
    /** Call it every hop. It marks the tracks that are beats, and says whether there is one. */
    update(tracks: Track[], nowMs: number): boolean {
      let isBeeping = false;
      // Beeps are remembered for a slow bar.
      if (beeps.length > 0 && nowMs - beeps[0].atMs > 4 * SLOWEST_BEAT_MS) {
        beeps = beeps.slice(1);
        isGoing &&= beeps.length > 0;
      }
      for (let t = 0; t < tracks.length; t++) {
        const track = tracks[t];
        const {ageHops, noteHops, count, purity, pitch} = track;
        const isYoung = ageHops > 0 && noteHops * HOP_MS < LONGEST_BEEP_MS;
        if (isYoung) {
          hear(track, nowMs);
        }
        // A beep's edges spread its spectrum, so less purity is asked here.
        track.isBeat =
          isYoung &&
          purity[count - 1] > BEEP_PURITY ** 10 &&
          beepsAt(pitch[count - 1], 3 * SAME_BEEP_CENTS);
        isBeeping ||= track.isBeat;
      }
      return isBeeping;
    },
    beepsAt,
  };
}
