import {createOctaveJudge, type Fundamental} from './octave';
import type {Partials} from './partials';
import {createPeriodSearch} from './period';
import {NO_VOICE, type Voice} from './voice';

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

/** What is left when one voice explains all but 2 % is bow noise, and not worth a search. */
const LEAST_SECOND_SHARE = 0.02;

/** Sorts the partials into the two strongest voices. */
export function createVoiceFinder(partials: Partials, canRing: (hz: number) => boolean) {
  const {hz, power, fresh, earlier, blur} = partials;
  const findFundamentalHz = createPeriodSearch(partials);
  /** Of each partial's fresh power; 0 once a voice has taken it. */
  const amplitudes = new Float64Array(hz.length);
  const taken = new Uint8Array(hz.length);
  /** Each partial's number in the series last tried; 0 outside it. */
  const harmonics = new Uint8Array(hz.length);
  const inRightOctave = createOctaveJudge(partials, numberHarmonics, canRing);

  function numberHarmonics(fundamentalHz: number): Uint8Array {
    for (let i = 0, {count} = partials; i < count; i++) {
      const partialHz = hz[i];
      const harmonic = (partialHz / fundamentalHz + 0.5) | 0;
      const missHz = partialHz - harmonic * fundamentalHz;
      const slackHz = SLACK_HZ + SLACK_SHARE * partialHz;
      harmonics[i] = missHz < slackHz && -missHz < slackHz && taken[i] === 0 ? harmonic : 0;
    }
    return harmonics;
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

  function take({hz: roughHz, hiddenHops}: Fundamental): Voice {
    numberHarmonics(roughHz);
    const voiceHz = tuned(tuned(roughHz, ROUGH_AGREEMENT), FINE_AGREEMENT);
    let sum = 0;
    let freshPower = 0;
    let earlierPower = 0;
    let gainedPower = 0;
    let topPower = 0;
    for (let i = 0, {count} = partials; i < count; i++) {
      if (harmonics[i] !== 0) {
        const now = power[i];
        const then = earlier[i];
        sum += now;
        freshPower += fresh[i];
        earlierPower += then < MOST_FALL * now ? then : MOST_FALL * now;
        gainedPower += now > then ? now - then : 0;
        topPower = now > topPower ? now : topPower;
        amplitudes[i] = 0;
        taken[i] = 1;
      }
    }
    return {hz: voiceHz, power: sum, freshPower, earlierPower, gainedPower, topPower, hiddenHops};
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
      return NO_VOICE;
    }
    return take(heldHz > 0 ? inRightOctave(foundHz, heldHz) : {hz: foundHz, hiddenHops: 0});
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
    return {first, second: first.hz === 0 || isAlone ? NO_VOICE : takeStrongest(0)};
  };
}
