import {LOWEST_HZ} from '../limits';
import type {Partials} from './partials';

/** Low enough to know a man's voice for what it is, and not take its overtones for a note. */
const LOWEST_VOICE_HZ = 75;

/** The strongest partial is one of a voice's first 8 harmonics, or of a violin's first 16. */
const HIGHEST_VOICE_HARMONIC = 8;
const HIGHEST_HARMONIC = 16;

/** How far a harmonic may lie from its place: half a bin, and 12 cents. */
const SLACK_HZ = 9;
const SLACK_SHARE = 0.007;

/** Above the 8th, harmonics lie so close that a partial fits one by chance, and counts less. */
const TRUSTED_HARMONICS = 8;

/** A harmonic 26 dB under the strongest partial is still there. */
const PRESENT_SHARE = 0.0025;

/** A longer period must fit this much better than a shorter one, as it always fits as well. */
const GOOD_ENOUGH_SHARE = 0.95;

const FIRST = 1 << 1;
const SECOND_AND_THIRD = (1 << 2) | (1 << 3);
const FIFTH_OR_SEVENTH = (1 << 5) | (1 << 7);

/**
 * Two strings have a common period, but nothing sounds at its first, fifth or seventh harmonic
 * together with its second and third. A G string with no fundamental still has those.
 */
function isOneString(harmonics: number, needsOvertones: boolean): boolean {
  if ((harmonics & SECOND_AND_THIRD) === SECOND_AND_THIRD) {
    return (harmonics & (FIRST | FIFTH_OR_SEVENTH)) !== 0;
  }
  return !needsOvertones && (harmonics & FIRST) !== 0;
}

/**
 * The search for the period. An autocorrelation is a sum of one cosine for each partial (Wiener
 * and Khinchin), so it can be had at a few lags without computing the rest: those at which the
 * strongest partial comes round. Each cosine is narrowed to its crest, so that a second string adds
 * nothing to the first one's peak.
 */
export function createPeriodSearch(partials: Partials) {
  const correlations = new Float64Array(HIGHEST_HARMONIC + 1);
  const fittedHz = new Float64Array(HIGHEST_HARMONIC + 1);

  /** Correlates at the lag of `cycles` cycles of the partial at `top`. */
  function correlate(amplitudes: Float64Array, top: number, cycles: number) {
    const {hz, power, count} = partials;
    const tryHz = hz[top] / cycles;
    const presentPower = partials.fresh[top] * PRESENT_SHARE;
    let correlation = 0;
    let harmonics = 0;
    let sumHz = 0;
    let sumHarmonics = 0;
    for (let i = 0; i < count; i++) {
      const partialHz = hz[i];
      const harmonic = (partialHz / tryHz + 0.5) | 0;
      const miss = (partialHz - harmonic * tryHz) / (SLACK_HZ + SLACK_SHARE * partialHz);
      const fit = 1 - miss * miss;
      if (fit > 0) {
        const weight = amplitudes[i] * fit;
        if (harmonic > TRUSTED_HARMONICS) {
          correlation += (weight * TRUSTED_HARMONICS) / harmonic;
        } else {
          correlation += weight;
          harmonics |= power[i] > presentPower ? 1 << harmonic : 0;
        }
        sumHz += weight * partialHz;
        sumHarmonics += weight * harmonic;
      }
    }
    const needsOvertones = cycles > 1 && tryHz < LOWEST_HZ;
    correlations[cycles] = isOneString(harmonics, needsOvertones) ? correlation : 0;
    fittedHz[cycles] = sumHz / sumHarmonics;
    return correlations[cycles];
  }

  /** The fundamental of the string that the partial at `top` belongs to, or 0. */
  return function findFundamentalHz(amplitudes: Float64Array, top: number): number {
    const topHz = partials.hz[top];
    const mostCycles = Math.max(
      Math.min(HIGHEST_VOICE_HARMONIC, topHz / LOWEST_VOICE_HZ),
      Math.min(HIGHEST_HARMONIC, topHz / LOWEST_HZ),
    );
    let best = 0;
    for (let cycles = 1; cycles <= mostCycles; cycles++) {
      best = Math.max(best, correlate(amplitudes, top, cycles));
    }
    if (best === 0) {
      return 0;
    }
    // YIN step 4: the shortest period that is good enough.
    let cycles = 1;
    while (correlations[cycles] < GOOD_ENOUGH_SHARE * best) {
      cycles++;
    }
    return fittedHz[cycles];
  };
}
