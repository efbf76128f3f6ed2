import type {Partials} from './partials';
import {createPeriodSearch} from './period';

/** One harmonic series in the window: a string, a beep, a speaker. */
export interface Voice {
  /** 0 when there is none. */
  hz: number;
  power: number;
  freshPower: number;
  /** At its harmonics, 60 to 90 ms ago. */
  earlierPower: number;
  /** Of its strongest harmonic. */
  topPower: number;
}

/** A partial belongs to a voice within half a bin and 14 cents of a harmonic. */
const SLACK_HZ = 12;
const SLACK_SHARE = 0.008;

/** In tuning a voice, a partial's say is halved when it disagrees by 14 cents, and then by 7. */
const ROUGH_AGREEMENT = 0.008;
const FINE_AGREEMENT = 0.004;

/** Its say is also halved at this blur, which a neighbour 10 dB softer can cause. */
const TOLERATED_BLUR = 0.2;

/** A partial that has fallen further than this says no more about its voice's past. */
const MOST_FALL = 4;

/** A note's odd harmonics can sink 27 dB under its even ones, but not by 8 dB all at once. */
const WEAKEST_ODD_SHARE = 0.002;
const SUDDEN_FALL = 0.15;

/** What is left when one voice explains all but 2 % is bow noise, and not worth a search. */
const LEAST_SECOND_SHARE = 0.02;

/** 2 if `hz` is the octave of `baseHz`, 3 if the twelfth, 4 if the double octave; otherwise 0. */
export function overtoneOf(hz: number, baseHz: number): number {
  const multiple = Math.round(hz / baseHz);
  return multiple > 1 && multiple < 5 && Math.abs(hz / multiple / baseHz - 1) < 0.025
    ? multiple
    : 0;
}

const noVoice = (): Voice => ({hz: 0, power: 0, freshPower: 0, earlierPower: 0, topPower: 0});

/** Sorts the partials into the two strongest voices. */
export function createVoiceFinder(partials: Partials) {
  const {hz, power, fresh, earlier, blur} = partials;
  const findFundamentalHz = createPeriodSearch(partials);
  /** Of each partial's fresh power; 0 once a voice has taken it. */
  const amplitudes = new Float64Array(hz.length);
  const taken = new Uint8Array(hz.length);
  /** Each partial's number in the series last tried; 0 outside it. */
  const harmonics = new Uint8Array(hz.length);

  function numberHarmonics(fundamentalHz: number) {
    for (let i = 0, {count} = partials; i < count; i++) {
      const partialHz = hz[i];
      const harmonic = (partialHz / fundamentalHz + 0.5) | 0;
      const missHz = partialHz - harmonic * fundamentalHz;
      const slackHz = SLACK_HZ + SLACK_SHARE * partialHz;
      harmonics[i] = missHz < slackHz && -missHz < slackHz && taken[i] === 0 ? harmonic : 0;
    }
  }

  /** Whether `lowHz` still sounds, though its overtone would explain nearly as much. */
  function stillSounds(lowHz: number, overtone: number): boolean {
    numberHarmonics(lowHz);
    let own = 0;
    let ownEarlier = 0;
    let shared = 0;
    let sharedEarlier = 0;
    for (let i = 0; i < partials.count; i++) {
      if (harmonics[i] % overtone !== 0) {
        own += power[i];
        ownEarlier += earlier[i];
      } else if (harmonics[i] !== 0) {
        shared += power[i];
        sharedEarlier += earlier[i];
      }
    }
    return (
      own > WEAKEST_ODD_SHARE * shared && own * sharedEarlier > SUDDEN_FALL * ownEarlier * shared
    );
  }

  /** The harmonics' weighted vote. A high harmonic measures the fundamental more finely. */
  function tuned(roughHz: number, agreement: number): number {
    let sumHz = 0;
    let sumWeights = 0;
    for (let i = 0, {count} = partials; i < count; i++) {
      const harmonic = harmonics[i];
      if (harmonic !== 0) {
        const votedHz = hz[i] / harmonic;
        const miss = (votedHz / roughHz - 1) / agreement;
        const blurred = blur[i] / TOLERATED_BLUR;
        const weight = (amplitudes[i] * harmonic) / (1 + miss * miss) / (1 + blurred * blurred);
        sumHz += weight * votedHz;
        sumWeights += weight;
      }
    }
    return sumWeights > 0 ? sumHz / sumWeights : roughHz;
  }

  function take(roughHz: number): Voice {
    numberHarmonics(roughHz);
    const voiceHz = tuned(tuned(roughHz, ROUGH_AGREEMENT), FINE_AGREEMENT);
    let sum = 0;
    let freshPower = 0;
    let earlierPower = 0;
    let topPower = 0;
    for (let i = 0, {count} = partials; i < count; i++) {
      if (harmonics[i] !== 0) {
        const now = power[i];
        const then = earlier[i];
        sum += now;
        freshPower += fresh[i];
        earlierPower += then < MOST_FALL * now ? then : MOST_FALL * now;
        topPower = now > topPower ? now : topPower;
        amplitudes[i] = 0;
        taken[i] = 1;
      }
    }
    return {hz: voiceHz, power: sum, freshPower, earlierPower, topPower};
  }

  function takeStrongest(heldHz: number): Voice {
    let top = 0;
    let strongest = 0;
    for (let i = 0, {count} = partials; i < count; i++) {
      if (amplitudes[i] > strongest) {
        strongest = amplitudes[i];
        top = i;
      }
    }
    const foundHz = strongest && findFundamentalHz(amplitudes, top);
    if (foundHz === 0) {
      return noVoice();
    }
    const overtone = overtoneOf(foundHz, heldHz);
    return take(
      overtone && stillSounds(foundHz / overtone, overtone) ? foundHz / overtone : foundHz,
    );
  }

  /** `heldHz` is the note being followed, whose octave has the benefit of the doubt; or 0. */
  return function findVoices(heldHz: number): {first: Voice; second: Voice} {
    const {sqrt} = Math;
    taken.fill(0);
    for (let i = 0, {count} = partials; i < count; i++) {
      amplitudes[i] = sqrt(fresh[i]);
    }
    const first = takeStrongest(heldHz);
    const isAlone = first.power > (1 - LEAST_SECOND_SHARE) * partials.totalPower;
    return {first, second: first.hz === 0 || isAlone ? noVoice() : takeStrongest(0)};
  };
}
