import {LOWEST_HZ} from '../limits';
import {sumOf} from '../series';
import type {Partials} from './partials';

/** Low enough to know a man's voice for what it is, and not take its overtones for a note. */
const LOWEST_VOICE_HZ = 75;

/** The strongest partial is one of a low voice's first 6 harmonics, or of a violin's first 12. */
const HIGHEST_LOW_HARMONIC = 6;
const HIGHEST_HARMONIC = 12;

/** How far a harmonic may lie from its place: half a bin, and 12 cents. */
const SLACK_HZ = 9;
const SLACK_SHARE = 0.007;

/** Above the 6th, harmonics lie so close that a partial fits one by chance, and counts less. */
const TRUSTED_HARMONICS = 6;
const MOST_HARMONICS = 20;

/**
 * A harmonic counts for at most three times the louder of its neighbours. Twice a period fits all
 * that the period fits, but leaves every other harmonic empty, and so scores less.
 */
const MOST_PROMINENCE = 3;

/** A series whose root is under this share of its low harmonics loses up to half of its score. */
const LEAST_ROOT_SHARE = 0.15;

/** In doubt the voice is the one that was sounding, and is a violin and not the bass under it. */
const HELD_FAVOUR = 1.2;
const LOW_FAVOUR = 0.8;

/**
 * The search for the period. An autocorrelation is a sum of one cosine for each partial (Wiener
 * and Khinchin), so it can be had at a few lags without computing the rest: those at which the
 * strongest partial comes round. Each cosine is narrowed to its crest, so that a second string adds
 * nothing to the first one's peak. `unclaimed` is the loudness that no voice has taken yet.
 */
export function createPeriodSearch(partials: Partials, unclaimed: Float64Array) {
  /** By harmonic: the loudness that sounds there, and the part of it that is unclaimed. */
  const sounding = new Float64Array(MOST_HARMONICS + 2);
  const free = new Float64Array(MOST_HARMONICS + 2);
  let bestHz = 0;
  let bestScore = 0;

  /**
   * Two strings have a common period, but nothing sounds at its first, fifth or seventh harmonic.
   * A G string with no fundamental still has the other two.
   */
  function rootLoudness(tryHz: number): number {
    const {min, max} = Math;
    return tryHz < LOWEST_HZ
      ? min(free[1], max(free[3], free[5]))
      : max(free[1], min(sounding[2], free[3], max(free[5], free[7])));
  }

  function scoreUpTo(highest: number): number {
    const all = sounding;
    let score = free[1];
    for (let harmonic = 2; harmonic <= highest; harmonic++) {
      const own = free[harmonic];
      if (own > 0) {
        const below = all[harmonic - 1];
        const above = all[harmonic + 1];
        const most = MOST_PROMINENCE * (below > above ? below : above);
        const trust = harmonic > TRUSTED_HARMONICS ? TRUSTED_HARMONICS / harmonic : 1;
        score += (own < most ? own : most) * trust;
      }
    }
    return score;
  }

  function consider(tryHz: number, favour: number) {
    const {hz, loudness, count} = partials;
    const all = sounding.fill(0);
    const own = free.fill(0);
    const topHz = (MOST_HARMONICS + 0.5) * tryHz;
    let sumHz = 0;
    let sumHarmonics = 0;
    let highest = 0;
    for (let i = 0; i < count; i++) {
      const partialHz = hz[i];
      if (partialHz >= topHz) {
        break;
      }
      const harmonic = (partialHz / tryHz + 0.5) | 0;
      const miss = (partialHz - harmonic * tryHz) / (SLACK_HZ + SLACK_SHARE * partialHz);
      const fit = 1 - miss * miss;
      if (fit > 0 && loudness[i] * fit > all[harmonic]) {
        all[harmonic] = loudness[i] * fit;
        const weight = (own[harmonic] = unclaimed[i] * fit);
        sumHz += weight * partialHz;
        sumHarmonics += weight * harmonic;
        highest = harmonic;
      }
    }
    let score = scoreUpTo(highest) * favour * (tryHz < LOWEST_HZ ? LOW_FAVOUR : 1);
    if (score > bestScore) {
      const leastRoot = LEAST_ROOT_SHARE * Math.max(all[2], all[3], all[4]);
      const root = rootLoudness(tryHz);
      score *= root < leastRoot ? (1 + root / leastRoot) / 2 : 1;
    }
    if (score > bestScore) {
      bestScore = score;
      bestHz = sumHz / sumHarmonics;
    }
  }

  /** The best fundamental: `heldHz`, or one that has a harmonic at `topHz`. */
  return function findFundamentalHz(topHz: number, heldHz: number): number {
    const mostCycles = Math.max(
      1,
      Math.min(HIGHEST_LOW_HARMONIC, topHz / LOWEST_VOICE_HZ),
      Math.min(HIGHEST_HARMONIC, topHz / LOWEST_HZ),
    );
    bestScore = bestHz = 0;
    if (heldHz > 0) {
      consider(heldHz, HELD_FAVOUR);
    }
    // No other series can beat a held one that has nearly all the loudness that is left.
    if (bestScore > sumOf(unclaimed, 0, partials.count)) {
      return bestHz;
    }
    for (let cycles = 1; cycles <= mostCycles; cycles++) {
      consider(topHz / cycles, 1);
    }
    return bestHz;
  };
}
