// A string's even harmonics are also the harmonics of its octave, and every third one is a harmonic
// of its twelfth. Which note is being played shows in the low note's own harmonics, and their past.
import type {Partials} from './partials';
import {DYING_SHARE, HIGHEST_OVERTONE, isSameVoice, overtoneOf} from './voice';

/** The power of a low note's own harmonics, and of those it shares with an overtone. */
interface Split {
  own: number;
  ownEarlier: number;
  shared: number;
  sharedEarlier: number;
}

/** A held note's own harmonics can sink 27 dB under the shared ones, but not by 8 dB at once. */
const WEAKEST_OWN_SHARE = 0.002;
const SUDDEN_FALL = 0.15;

/** A low note that is softer than the high one, and has not grown by 1 dB, is only ringing. */
const RINGING_SHARE = 0.7;
const GROWING = 1.2;

/** A note bowed above a ringing string keeps its level within 2 dB, and ends up 3 dB louder. */
const KEPT_SHARE = 0.6;
const OUTGROWN_SHARE = 0.5;

/** Vibrato shifts power between harmonics too, but turns round within 115 ms. */
const DYING_HOPS = 10;

const stillSounds = ({own, ownEarlier, shared, sharedEarlier}: Split) =>
  own > WEAKEST_OWN_SHARE * shared && own * sharedEarlier > SUDDEN_FALL * ownEarlier * shared;

const onlyRings = ({own, ownEarlier, shared}: Split) =>
  own < RINGING_SHARE * shared && own < GROWING * ownEarlier;

/**
 * Makes a function that puts a fundamental in the right octave, given the note being held.
 * `numberHarmonics` gives each partial's number in a series, or 0 outside it.
 */
export function createOctaveJudge(
  partials: Partials,
  numberHarmonics: (fundamentalHz: number) => Uint8Array,
) {
  /** By overtone: for how long the held note's own harmonics have been dying under it. */
  const dyingHops = new Uint32Array(HIGHEST_OVERTONE + 1);

  function split(harmonics: Uint8Array, overtone: number): Split {
    const {power, earlier, count} = partials;
    let own = 0;
    let ownEarlier = 0;
    let shared = 0;
    let sharedEarlier = 0;
    for (let i = 0; i < count; i++) {
      const harmonic = harmonics[i];
      if (harmonic % overtone !== 0) {
        own += power[i];
        ownEarlier += earlier[i];
      } else if (harmonic !== 0) {
        shared += power[i];
        sharedEarlier += earlier[i];
      }
    }
    return {own, ownEarlier, shared, sharedEarlier};
  }

  /** The held note itself, or the overtone that is being bowed while it rings out. */
  function bowedHz(heldHz: number): number {
    const harmonics = numberHarmonics(heldHz);
    let bowed = 1;
    for (let overtone = 2; overtone <= HIGHEST_OVERTONE; overtone++) {
      const {own, ownEarlier, shared, sharedEarlier} = split(harmonics, overtone);
      const isDying = own < DYING_SHARE * ownEarlier && shared > KEPT_SHARE * sharedEarlier;
      dyingHops[overtone] = isDying ? dyingHops[overtone] + 1 : 0;
      if (dyingHops[overtone] >= DYING_HOPS && own < OUTGROWN_SHARE * shared) {
        bowed = overtone;
      }
    }
    return heldHz * bowed;
  }

  return function inRightOctave(foundHz: number, heldHz: number): number {
    if (isSameVoice(foundHz, heldHz)) {
      return bowedHz(foundHz);
    }
    const above = overtoneOf(foundHz, heldHz);
    if (above && stillSounds(split(numberHarmonics(foundHz / above), above))) {
      return bowedHz(foundHz / above);
    }
    dyingHops.fill(0);
    const below = overtoneOf(heldHz, foundHz);
    return below && onlyRings(split(numberHarmonics(foundHz), below)) ? foundHz * below : foundHz;
  };
}
