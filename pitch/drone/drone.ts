// A steady tone on its own is a note. One that goes on while a note is played over it is a drone,
// and is taken out of the spectrum. An electronic one keeps its phase, and is subtracted. One that
// wavers, such as a recorded cello, becomes part of the noise floor.
import type {Spectrum} from '../frames/fftRows';
import type {NoiseFloor} from '../frames/noiseFloor';
import {BIN_HZ, BINS, FIRST_BIN, type Transform} from '../frames/spectrum';
import {HOP_MS} from '../limits';
import {highestOf, lowestOf, quantileOf} from '../series';
import {LONGEST_BOW_HOPS} from '../units';
import {
  createCanceller,
  ELECTRONIC_HOPS,
  isElectronic,
  isLocked,
  RESIDUAL_SHARE,
  type Sinusoid,
} from './canceller';
import {createSpectrogram, REVIEW_HOPS} from './spectrogram';
import {
  CLEAR_CHANGE,
  createSteadyTones,
  ESTABLISHED_HOPS,
  hasLostSibling,
  isSounding,
  type SteadyTone,
} from './steadyTones';

/** A tone is a pitch's harmonic within 8 cents. */
const HARMONIC_SLACK = 0.0046;

/** A higher partial that lasts proves no drone: many notes share it, so a melody can keep it going. */
const HIGHEST_PROOF_HZ = 1400;

const isUndecided = ({droneFromMs, missedHops}: SteadyTone) =>
  droneFromMs === 0 && missedHops === 0;
const isSubtracted = ({isPredictable, sinusoid}: SteadyTone) => isPredictable && isLocked(sinusoid);
const outlastsBow = ({sinusoid, ageHops, steadyHops}: SteadyTone) =>
  sinusoid.place * BIN_HZ < HIGHEST_PROOF_HZ &&
  ageHops >= LONGEST_BOW_HOPS &&
  steadyHops >= ageHops / 2;

export type Drone = ReturnType<typeof createDrone>;

/** Finds drones, removes them from each spectrum, and tells the later stages where they sounded. */
export function createDrone(
  transform: Transform,
  floor: NoiseFloor,
  isPianoPlaying: () => boolean,
) {
  const canceller = createCanceller(transform);
  const spectrogram = createSpectrogram();
  const tones = createSteadyTones(spectrogram);
  const {all} = tones;
  const cancelled: Sinusoid[] = [];
  /** `tones.enteredPower` at the reviews of the last 1.5 s, newest first. */
  const entered = new Float64Array(Math.round(LONGEST_BOW_HOPS / 2 / REVIEW_HOPS));
  const drone = {
    /** The power that was subtracted from the newest spectrum. */
    cancelledPower: 0,
    removeFrom,
    /** Whether a tone proved to be a drone's in the hop that ended at this time. */
    wasFoundAt: (ms: number) => ms <= lastFoundMs && all.some(tone => tone.droneFromMs === ms),
    wasHeardAt,
    mayBeAt,
  };
  let hop = 0;
  let lastFoundMs = 0;

  /**
   * The power of the new sound over a tone, if it lasts longer than beeps, clicks or an echo do: one
   * note that is held, or short ones that fill two fifths of the time.
   */
  function powerPlayedOver({ageHops}: SteadyTone): number {
    const held = ESTABLISHED_HOPS / REVIEW_HOPS + 1;
    const isHeld = CLEAR_CHANGE * entered[0] > highestOf(entered, 0, held);
    const usual = quantileOf(entered, 0, entered.length, 0.6);
    // The tone's own entry must have left the list.
    const isRepeated =
      ageHops > entered.length * REVIEW_HOPS + ESTABLISHED_HOPS &&
      2 * CLEAR_CHANGE * usual > highestOf(entered, 0, entered.length);
    return Math.max(isHeld ? lowestOf(entered, 0, held) : 0, isRepeated ? usual : 0);
  }

  /** A strong tone that no bow makes, with a note beside it or in unison with it. */
  function findPlayedOver(): SteadyTone | undefined {
    const old = all.filter(tone => tone.ageHops >= ELECTRONIC_HOPS);
    const loudest = old.reduce((most, tone) => Math.max(most, tone.top), 0);
    // A piano that plays over a long, still note does not make it a drone.
    const leastPower = isPianoPlaying() ? Infinity : RESIDUAL_SHARE * loudest;
    if (tones.notePower > leastPower) {
      old.forEach(tone => (tone.playedOverHops += REVIEW_HOPS));
    }
    // A tone that wavers may be a string that is being tuned against the next, so one note is no proof.
    const isProved = (tone: SteadyTone) =>
      isElectronic(tone.sinusoid)
        ? powerPlayedOver(tone) > leastPower || tone.beatingHops >= ESTABLISHED_HOPS
        : outlastsBow(tone) && tone.playedOverHops >= 2 * ESTABLISHED_HOPS;
    return old.find(
      tone =>
        isUndecided(tone) &&
        tone.top > loudest / CLEAR_CHANGE ** 2 &&
        isProved(tone) &&
        !hasLostSibling(tone, old),
    );
  }

  function findDroneTones() {
    const playedOver = findPlayedOver();
    if (playedOver) {
      lastFoundMs = hop * HOP_MS;
      // The tones that began with it are its other partials.
      all
        .filter(tone => isUndecided(tone) && tone.ageHops >= playedOver.ageHops - ESTABLISHED_HOPS)
        .forEach(tone => {
          tone.droneFromMs = lastFoundMs;
          tone.isPredictable = isElectronic(playedOver.sinusoid);
        });
    }
    if (!all.some(tone => tone.droneFromMs > 0 && !isSubtracted(tone))) {
      floor.drone = null;
    } else if (playedOver || floor.drone === null) {
      floor.drone = spectrogram.median();
    }
  }

  /** The floor may have learnt a tone that is now subtracted, and would hide a note in unison. */
  function lowerFloorUnder({sinusoid: {bin, residual}, top}: SteadyTone) {
    const power = top * Math.max(RESIDUAL_SHARE, CLEAR_CHANGE * residual);
    floor.powers.fill(power, bin - 1, bin + 2);
    floor.drone?.fill(power, bin - 1, bin + 2);
  }

  /** Call it every hop, with the power spectrum. */
  function removeFrom(newest: Spectrum) {
    const spectrum = newest.powers;
    const isReview = ++hop % REVIEW_HOPS === 0;
    if (isReview) {
      spectrogram.add(spectrum);
      tones.review(spectrum);
      entered.copyWithin(1, 0)[0] = tones.enteredPower;
      if (floor.drone !== null || all[0]?.ageHops >= ELECTRONIC_HOPS) {
        findDroneTones();
      }
    }
    drone.cancelledPower = cancelled.length = 0;
    for (let i = 0; i < all.length && all[i].steadyHops >= ESTABLISHED_HOPS; i++) {
      const tone = all[i];
      canceller.follow(tone.sinusoid);
      // To subtract a drone that has just been switched off would add a tone.
      if (isSubtracted(tone) && isSounding(tone, spectrum)) {
        cancelled.push(tone.sinusoid);
        drone.cancelledPower += tone.below + tone.top + tone.above;
        if (isReview) {
          lowerFloorUnder(tone);
        }
      }
    }
    if (cancelled.length > 0) {
      newest.sum -= canceller.subtract(cancelled, spectrum);
      newest.strongest = highestOf(spectrum, FIRST_BIN, BINS);
    }
  }

  /** The first two harmonics, as a loudspeaker may give next to nothing of a low fundamental. */
  const tonesAt = (hz: number) =>
    all.filter(({sinusoid}) => {
      const ratio = (sinusoid.place * BIN_HZ) / hz;
      return Math.abs(ratio / (ratio < 1.5 ? 1 : 2) - 1) < HARMONIC_SLACK;
    });

  /** A drone on this pitch is in the spectrum until it is found, and again while it dies away. */
  function wasHeardAt(hz: number, atMs: number): boolean {
    const wasDying = ({missedHops}: SteadyTone) =>
      missedHops > 0 && atMs > (hop - missedHops - ESTABLISHED_HOPS) * HOP_MS;
    return tonesAt(hz).some(
      tone => tone.droneFromMs > 0 && (tone.droneFromMs > atMs || wasDying(tone)),
    );
  }

  /** Whether a tone on this pitch still sounds, and is halfway to proving a drone's. */
  function mayBeAt(hz: number): boolean {
    return tonesAt(hz).some(
      tone =>
        isUndecided(tone) &&
        (isLocked(tone.sinusoid) ||
          Math.min(tone.ageHops, tone.steadyHops) >= LONGEST_BOW_HOPS / 2),
    );
  }

  return drone;
}
