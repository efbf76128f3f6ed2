// A metronome is known by its beeps: short, electronic, and on the same pitches at a steady beat.
import {GATE_DB, HOP_MS} from '../limits';
import {medianOf} from '../series';
import {WINDOW_HOPS} from '../units';
import {ONSET_NOVELTY, type Track} from './tracks';

/** An oscillator's sine, square or triangle wave has odd harmonics only. No bowed string does. */
export const BEEP_PURITY = 0.995;

/** A beep keeps its full level for less than this. A room can make it sound twice as long. */
export const LONGEST_BEEP_MS = 170;

/** It stops dead, so whatever follows this far down is the room. */
export const BEEP_OVER_DB = 8;

/** 30 beats a minute. */
export const SLOWEST_BEAT_MS = 2000;

/** The same beep is measured within this of itself. */
const SAME_BEEP_CENTS = 6;

interface Beep {
  pitch: number;
  atMs: number;
}

/** The beep that the track has just finished, or null if it has not, or was no beep. */
function beepEndedIn(track: Track, nowMs: number): Beep | null {
  const {count, ageHops, power, peakPower} = track;
  const overDb = peakPower - BEEP_OVER_DB;
  const end = count - 1;
  if (power[end] >= overDb || power[end - 1] < overDb || peakPower < GATE_DB) {
    return null;
  }
  let from = end;
  let fullHops = 0;
  while (from > Math.max(0, count - ageHops) && power[from - 1] >= overDb) {
    fullHops += power[--from] > peakPower - 3 ? 1 : 0;
  }
  const isBeep =
    end - from >= WINDOW_HOPS &&
    fullHops * HOP_MS < LONGEST_BEEP_MS &&
    track.novelty[from] > ONSET_NOVELTY &&
    medianOf(track.purity, from, end) > BEEP_PURITY;
  return isBeep
    ? {pitch: medianOf(track.pitch, from, end), atMs: nowMs - (count - from) * HOP_MS}
    : null;
}

export type Metronome = ReturnType<typeof createMetronome>;

export function createMetronome() {
  /** Those of the last slow bar, oldest first. */
  const beeps: Beep[] = [];
  let isGoing = false;

  const hasBeepedAt = (pitch: number, cents = SAME_BEEP_CENTS) =>
    beeps.some(beep => Math.abs(beep.pitch - pitch) < cents);

  /** Whether the beep keeps time with the last two. Notes may have hidden beats between them. */
  function isOnBeat({atMs, pitch}: Beep): boolean {
    const [first, second] = beeps.slice(-2);
    // One of the three may be the higher beep that begins a bar.
    if (
      !second ||
      !(hasBeepedAt(pitch) || Math.abs(first.pitch - second.pitch) < SAME_BEEP_CENTS)
    ) {
      return false;
    }
    const gapsMs = [second.atMs - first.atMs, atMs - second.atMs].sort((a, b) => a - b);
    const beats = Math.round(gapsMs[1] / gapsMs[0]);
    return Math.abs(gapsMs[1] / beats - gapsMs[0]) < 2 * HOP_MS;
  }

  function add(beep: Beep) {
    // An echo can make one beep end twice.
    if (beeps.every(({atMs}) => Math.abs(beep.atMs - atMs) >= LONGEST_BEEP_MS)) {
      isGoing ||= isOnBeat(beep);
      beeps.push(beep);
    }
  }

  /** A beep's edges spread its spectrum, so less is asked of one hop than of the whole. */
  const isBeatOrItsEcho = ({isBeat, noteHops, count, power, peakPower, purity, pitch}: Track) =>
    noteHops * HOP_MS < 2 * LONGEST_BEEP_MS &&
    (power[count - 1] < peakPower - BEEP_OVER_DB
      ? isBeat && noteHops > 0
      : 1 - purity[count - 1] < 10 * (1 - BEEP_PURITY) &&
        hasBeepedAt(pitch[count - 1], 3 * SAME_BEEP_CENTS));

  return {
    /** Call it every hop. It marks the tracks that are beats, and says whether there is one. */
    update(tracks: Track[], nowMs: number): boolean {
      if (beeps.length > 0 && nowMs - beeps[0].atMs > 4 * SLOWEST_BEAT_MS) {
        beeps.shift();
        isGoing &&= beeps.length > 0;
      }
      let isBeeping = false;
      for (let t = 0; t < tracks.length; t++) {
        const track = tracks[t];
        if (track.ageHops > 0) {
          const beep = beepEndedIn(track, nowMs);
          if (beep !== null) {
            add(beep);
          }
          track.isBeat = isGoing && isBeatOrItsEcho(track);
          isBeeping ||= track.isBeat && track.noteHops * HOP_MS < LONGEST_BEEP_MS;
        }
      }
      return isBeeping;
    },

    hasBeepedAt,
    isGoing: () => isGoing,
  };
}
