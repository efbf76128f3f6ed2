import {pitchOf} from '../cents';
import {createComb, measureComb} from '../frames/comb';
import type {Frame} from '../frames/frame';
import type {Candidate} from '../frames/candidate';
import {isInRange} from '../frames/candidates';
import {MOST_HOPS, rangeOf} from '../series';
import {dbOf, hopsIn} from '../units';
import {createHistory, forget} from './history';

export const MOST_TRACKS = 6;

/** A wide vibrato and its echo can lie a semitone apart, so a track reaches further than that. */
export const REACH_CENTS = 135;

/** A track that is not heard lives on for as long as it had been the loudest, within these limits. */
const LEAST_PATIENCE_HOPS = hopsIn(25);
const MOST_PATIENCE_HOPS = hopsIn(230);

/** A peak is forgotten at 13 dB a second, which is faster than a diminuendo. */
export const FORGETTING_DB = 0.15;

/** A sound of which this share is new is an onset. */
export const ONSET_NOVELTY = 0.7;

/** The share of `pedalHops` kept each hop: a held note left alone is the melody again in a second. */
const PEDAL_KEPT = 0.98;

/** Loudness is a fourth root of power. */
const loudnessToDb = (loudness: number) => 4 * dbOf(loudness + 1e-4);

/** One candidate followed through time. Of its history, the newest `ageHops` are its own. */
export const createTrack = () => ({
  ...createHistory(),
  hz: 0,
  /** 0 while the track is not in use. */
  ageHops: 0,
  loudestHops: 0,
  /** Since its last onset. */
  noteHops: 0,
  /** Of those, the hops in which a later note was bowed beside it, slowly forgotten. */
  pedalHops: 0,
  /** It is a beep of a metronome that is known to be going. */
  isBeat: false,
  /** For how long it has not been heard. */
  missedHops: 0,
  /** Its highest power, slowly forgotten. */
  peakPower: 0,
});
export type Track = ReturnType<typeof createTrack>;

/** Whether the track's pitch has been heard, and kept within `cents`, for the newest `hops`. */
export const hasStayed = ({pitch, power, count, ageHops}: Track, hops: number, cents: number) =>
  ageHops >= hops && power[count - 2] > -Infinity && rangeOf(pitch, count - hops, count) < cents;

function age(track: Track) {
  if (track.count === MOST_HOPS) {
    forget(track, MOST_HOPS / 2);
  }
  track.count++;
  if (track.ageHops > 0) {
    const patienceHops = Math.min(MOST_PATIENCE_HOPS, LEAST_PATIENCE_HOPS + track.loudestHops);
    track.ageHops = track.missedHops++ < patienceHops ? track.ageHops + 1 : 0;
  }
}

function hear(track: Track, candidate: Candidate, pitch: number) {
  const i = track.count - 1;
  track.hz = candidate.hz;
  track.missedHops = 0;
  track.pitch[i] = pitch;
  track.motion[i] = track.ageHops > 1 ? Math.abs(pitch - track.pitch[i - 1]) : 0;
  track.power[i] = dbOf(candidate.power);
  track.level[i] = loudnessToDb(candidate.loudness);
  track.novelty[i] = candidate.novelty;
  track.noteHops = track.ageHops > 1 && track.novelty[i] < ONSET_NOVELTY ? track.noteHops + 1 : 0;
  track.pedalHops = track.noteHops > 0 ? track.pedalHops * PEDAL_KEPT : 0;
  track.purity[i] = candidate.purity;
  track.inharmonicity[i] = candidate.inharmonicity;
  track.peakPower = Math.max(track.peakPower - FORGETTING_DB, track.power[i]);
}

function miss(track: Track) {
  const i = track.count - 1;
  track.pitch[i] = track.pitch[i - 1];
  track.motion[i] = track.motion[i - 1];
  track.inharmonicity[i] = track.inharmonicity[i - 1];
  track.novelty[i] = track.purity[i] = 0;
  track.power[i] = track.level[i] = -Infinity;
}

/** Follows each candidate from hop to hop. All tracks have the same `count`, so a hop has one index. */
export function createTracks(a4Hz: number) {
  const all = Array.from({length: MOST_TRACKS}, createTrack);
  const comb = createComb();

  /** The loudest in reach, and not the nearest: a wide vibrato swings through its own echo's track. */
  function continuedBy(pitch: number): Track | null {
    let loudest = null;
    let mostDb = -Infinity;
    for (let t = 0; t < MOST_TRACKS; t++) {
      const track = all[t];
      if (track.ageHops > 0) {
        const i = track.count - (track.missedHops > 0 ? 2 : 1);
        if (track.level[i] >= mostDb && Math.abs(pitch - track.pitch[i]) < REACH_CENTS) {
          loudest = track;
          mostDb = track.level[i];
        }
      }
    }
    return loudest;
  }

  /** Takes a track that is not in use, or else the one that is least likely to be heard again. */
  function begin(): Track {
    let spare = all[0];
    let most = -1;
    for (let t = 0; t < MOST_TRACKS && most < Infinity; t++) {
      const track = all[t];
      const staleness = track.ageHops === 0 ? Infinity : track.missedHops / (1 + track.loudestHops);
      spare = staleness > most ? track : spare;
      most = Math.max(most, staleness);
    }
    spare.ageHops = spare.missedHops = 1;
    spare.loudestHops = 0;
    spare.peakPower = -Infinity;
    return spare;
  }

  function update({candidates, partials, window}: Frame) {
    for (let t = 0; t < MOST_TRACKS; t++) {
      age(all[t]);
    }
    for (let v = 0; v < candidates.count; v++) {
      const candidate = candidates.all[v];
      if (isInRange(candidate)) {
        const pitch = pitchOf(candidate.hz, a4Hz);
        const track = continuedBy(pitch) ?? begin();
        if (track.missedHops > 0) {
          hear(track, candidate, pitch);
          track.loudestHops += candidate === candidates.loudest ? 1 : 0;
        }
      }
    }
    const i = all[0].count - 1;
    const loudest = candidates.count > 0 ? loudnessToDb(candidates.loudest.loudness) : -Infinity;
    for (let t = 0; t < MOST_TRACKS; t++) {
      const track = all[t];
      if (track.ageHops > 0) {
        if (track.missedHops > 0) {
          miss(track);
        }
        measureComb(partials, track.hz, comb);
        track.comb[i] = loudnessToDb(comb.loudness);
        track.evenShare[i] = comb.evenShare;
        track.thirdShare[i] = comb.thirdShare;
        track.loudest[i] = loudest;
        track.confidence[i] = candidates.confidence;
        track.blank[i] = window.isBlank ? 1 : 0;
        track.partner[i] = 0;
      }
    }
  }

  return {all, update};
}
