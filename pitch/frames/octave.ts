// A string's even harmonics are also the harmonics of its octave, and every third one is a harmonic
// of its twelfth. Which note is being played shows in the low note's own harmonics, and their past.
import type {Partials} from './partials';
import {DYING_SHARE, HIGHEST_OVERTONE, isSameVoice, overtoneOf, type Voice} from './voice';

export type Fundamental = Pick<Voice, 'hz' | 'hiddenHops'>;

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

/** A note bowed above a ringing string keeps its level within 2 dB, and ends up 5 dB louder. */
const KEPT_SHARE = 0.6;
const OUTGROWN_SHARE = 0.3;

/** Vibrato and the bow shift power between harmonics too, but turn round within 160 ms. */
const DYING_HOPS = 14;

const stillSounds = ({own, ownEarlier, shared, sharedEarlier}: Split) =>
  own > WEAKEST_OWN_SHARE * shared && own * sharedEarlier > SUDDEN_FALL * ownEarlier * shared;

const onlyRings = ({own, ownEarlier, shared}: Split) =>
  own < RINGING_SHARE * shared && own < GROWING * ownEarlier;

/**
 * Makes a function that puts a fundamental in the right octave, given the note being held.
 * `numberHarmonics` gives each partial's number in a series, or 0 outside it. A room can cancel the
 * harmonics of any note, so only over a string that `canRing` is an overtone sure to be a new note.
 */
export function createOctaveJudge(
  partials: Partials,
  numberHarmonics: (fundamentalHz: number) => Uint8Array,
  canRing: (hz: number) => boolean,
) {
  /** By overtone: for how long the held note's own harmonics have been dying under it. */
  const dyingHops = new Uint32Array(HIGHEST_OVERTONE + 1);
  /** By overtone: the shared harmonics before that. The two strings beat in them from then on. */
  const sharedBefore = new Float64Array(HIGHEST_OVERTONE + 1);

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
  function bowedOver(heldHz: number): Fundamental {
    const harmonics = numberHarmonics(heldHz);
    let bowed = 1;
    for (let overtone = 2; overtone <= HIGHEST_OVERTONE; overtone++) {
      const {own, ownEarlier, shared, sharedEarlier} = split(harmonics, overtone);
      if (dyingHops[overtone] === 0) {
        sharedBefore[overtone] = sharedEarlier;
      }
      dyingHops[overtone] = own < DYING_SHARE * ownEarlier ? dyingHops[overtone] + 1 : 0;
      const isBowed = shared > KEPT_SHARE * sharedBefore[overtone] && own < OUTGROWN_SHARE * shared;
      if (dyingHops[overtone] >= DYING_HOPS && isBowed) {
        bowed = overtone;
      }
    }
    return {hz: heldHz * bowed, hiddenHops: canRing(heldHz) ? dyingHops[bowed] : 0};
  }

  return function inRightOctave(foundHz: number, heldHz: number): Fundamental {
    if (isSameVoice(foundHz, heldHz)) {
      return bowedOver(foundHz);
    }
    const above = overtoneOf(foundHz, heldHz);
    if (above && stillSounds(split(numberHarmonics(foundHz / above), above))) {
      return bowedOver(foundHz / above);
    }
    dyingHops.fill(0);
    const below = overtoneOf(heldHz, foundHz);
    const isRinging = below && onlyRings(split(numberHarmonics(foundHz), below));
    return {hz: isRinging ? foundHz * below : foundHz, hiddenHops: 0};
  };
}
