// A steady tone on its own is a note. One that goes on while a note is played over it is a drone,
// and is taken out of the spectrum: by subtraction if it keeps its phase, or else as noise floor.
import {HOP_MS} from '../limits';
import {fromDb, hopsIn, LONGEST_BOW_HOPS} from '../units';
import {createCanceller, type Sinusoid} from './canceller';
import {BIN_HZ, type Transform} from './spectrum';
import {createSteadyTones, ESTABLISHED_HOPS, isSounding, REVIEW_HOPS, type SteadyTone} from './steadyTones';

/** No bow holds a string's phase for this long. */
const ELECTRONIC_HOPS = hopsIn(700);

/** A sound further under a tone than this is not played over it. */
const LEAST_PLAYED_SHARE = fromDb(-22);

/** A tone is a pitch's harmonic within 8 cents. */
const HARMONIC_SLACK = 0.0046;

const isElectronic = ({sinusoid}: SteadyTone) => sinusoid.lockedHops >= ELECTRONIC_HOPS / 2;

export type Drone = ReturnType<typeof createDrone>;

export function createDrone(transform: Transform, floorPowers: Float64Array) {
  const canceller = createCanceller(transform);
  const tones = createSteadyTones();
  const {all} = tones;
  const cancelled: Sinusoid[] = [];
  const drone = {
    /** The power that was subtracted from the newest spectrum. */
    cancelledPower: 0,
    /** Set by the caller while two pitches are held. A tone that wavers needs that proof too. */
    isBesideNote: false,
    removeFrom,
    /** Whether a tone proved to be a drone's in the hop that ended at this time. */
    wasFoundAt: (ms: number) => ms <= lastFoundMs && all.some(tone => tone.droneFromMs === ms),
    wasHeardAt,
    mayBeAt,
  };
  let hop = 0;
  let lastFoundMs = 0;
  let lastOtherPower = 0;
  /** The sound that has entered beside the tones: for how long it has held, and its peak. */
  let playedHops = 0;
  let playedPower = 0;

  function followPlaying() {
    const {otherPower, novelPower} = tones;
    const isHeld = playedHops > 0 && playedHops < ELECTRONIC_HOPS && otherPower > playedPower / 4;
    const isOnset = novelPower > otherPower / 4 || lastOtherPower < otherPower / 4;
    playedHops = isHeld ? playedHops + REVIEW_HOPS : isOnset ? REVIEW_HOPS : 0;
    playedPower = isHeld ? Math.max(playedPower, otherPower) : otherPower;
    lastOtherPower = otherPower;
  }

  function isPlayedOver({sinusoid, steadyHops, missedHops, top}: SteadyTone): boolean {
    const isNoBow =
      (sinusoid.lockedHops >= ELECTRONIC_HOPS && sinusoid.benefit > 0.5) ||
      (steadyHops >= LONGEST_BOW_HOPS && drone.isBesideNote);
    return isNoBow && missedHops === 0 && tones.otherPower > LEAST_PLAYED_SHARE * top;
  }

  function review(tone: SteadyTone) {
    if (tone.droneFromMs === 0 && playedHops > ESTABLISHED_HOPS && isPlayedOver(tone)) {
      tone.droneFromMs = lastFoundMs = hop * HOP_MS;
    }
    if (tone.droneFromMs > 0) {
      const {bin} = tone.sinusoid;
      const power = isElectronic(tone) ? LEAST_PLAYED_SHARE * tone.top : tone.top;
      floorPowers.fill(power, bin - 1, bin + 2);
    }
  }

  /** Call it every hop, with the power spectrum and that of `REVIEW_HOPS` ago. */
  function removeFrom(spectrum: Float64Array, earlier: Float64Array) {
    if (++hop % REVIEW_HOPS === 0) {
      tones.review(spectrum, earlier);
      followPlaying();
      all.forEach(review);
    }
    drone.cancelledPower = cancelled.length = 0;
    // The oldest tones come first.
    for (let i = 0; i < all.length && all[i].steadyHops >= ESTABLISHED_HOPS; i++) {
      const tone = all[i];
      canceller.follow(tone.sinusoid);
      // To subtract a drone that has just been switched off would add a tone.
      if (tone.droneFromMs > 0 && isElectronic(tone) && isSounding(tone, spectrum, earlier)) {
        cancelled.push(tone.sinusoid);
        drone.cancelledPower += tone.below + tone.top + tone.above;
      }
    }
    canceller.subtract(cancelled, spectrum);
  }

  /** The first two harmonics, as a loudspeaker may give next to nothing of a low fundamental. */
  const tonesAt = (hz: number) =>
    all.filter(({sinusoid}) =>
      [hz, 2 * hz].some(each => Math.abs((sinusoid.place * BIN_HZ) / each - 1) < HARMONIC_SLACK),
    );

  /** Whether a drone on this pitch was still in the spectrum at that time. */
  function wasHeardAt(hz: number, atMs: number): boolean {
    return tonesAt(hz).some(tone => tone.droneFromMs > atMs);
  }

  /** Whether a tone on this pitch still sounds, and is halfway to proving a drone's. */
  function mayBeAt(hz: number): boolean {
    return tonesAt(hz).some(
      tone =>
        tone.droneFromMs + tone.missedHops === 0 &&
        (isElectronic(tone) || tone.steadyHops >= LONGEST_BOW_HOPS / 2),
    );
  }

  return drone;
}
