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
 * A harmonic counts for at most this many times the louder of its neighbours. Twice a period fits all
 * that the period fits, but leaves every other harmonic empty, and so scores less.
 */
const MOST_PROMINENCE = 3.2;

/**
 * Two strings have a common period, but nothing sounds at its first, fifth or seventh harmonic. A G
 * string with no fundamental still has the other two. A fundamental with none of them scores less.
 */
const ROOTLESS_FAVOUR = 0.6;

/**
 * The last hop's fundamental wins a near tie. If it explains most of the loudness, no other is tried.
 */
const HELD_FAVOUR = 1.1;
const ENOUGH_SHARE = 0.9;

/**
 * The search for the period. An autocorrelation is a sum of one cosine for each partial (Wiener
 * and Khinchin), so it can be had at a few lags without computing the rest: those at which the
 * strongest partial comes round. Each cosine is narrowed to its crest, so that a second string adds
 * nothing to the first one's peak. `unclaimed` is the loudness that no candidate has taken yet.
 */
export function createPeriodSearch(partials: Partials, unclaimed: Float64Array) {
  /** By harmonic: the loudness that sounds there, and the part of it that is unclaimed. */
  const sounding = new Float64Array(MOST_HARMONICS + 2);
  const free = new Float64Array(MOST_HARMONICS + 2);
  let bestHz = 0;
  let bestScore = 0;
  /** The loudness that the fundamental tried last explains, with high harmonics counted in full. */
  let fittedLoudness = 0;

  function scoreUpTo(highest: number): number {
    const all = sounding;
    let score = free[1];
    let fitted = score;
    for (let harmonic = 2; harmonic <= highest; harmonic++) {
      const own = free[harmonic];
      if (own > 0) {
        const below = all[harmonic - 1];
        const above = all[harmonic + 1];
        const most = MOST_PROMINENCE * (below > above ? below : above);
        const trust = harmonic > TRUSTED_HARMONICS ? TRUSTED_HARMONICS / harmonic : 1;
        const counted = own < most ? own : most;
        fitted += counted;
        score += counted * trust;
      }
    }
    fittedLoudness = fitted;
    return score;
  }

  /** Scores `tryHz` as a fundamental, times `favour`, and keeps it if it is the best so far. */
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
      if (fit <= 0) {
        continue;
      }
      const fitted = loudness[i] * fit;
      if (fitted > all[harmonic]) {
        all[harmonic] = fitted;
        const weight = (own[harmonic] = unclaimed[i] * fit);
        sumHz += weight * partialHz;
        sumHarmonics += weight * harmonic;
        highest = harmonic;
      }
    }
    const hasRoot = own[1] > 0 || (tryHz >= LOWEST_HZ && own[5] + own[7] > 0);
    const rootFavour = hasRoot ? 1 : ROOTLESS_FAVOUR;
    const score = scoreUpTo(highest) * favour * rootFavour;
    fittedLoudness *= rootFavour;
    if (score > bestScore) {
      bestScore = score;
      bestHz = sumHz / sumHarmonics;
    }
  }

  /** The best fundamental: the last hop's (`heldHz`), or one that has a harmonic at `topHz`. */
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
    if (
      bestScore > 0 &&
      HELD_FAVOUR * fittedLoudness > ENOUGH_SHARE * sumOf(unclaimed, 0, partials.count)
    ) {
      return bestHz;
    }
    for (let cycles = 1; cycles <= mostCycles; cycles++) {
      consider(topHz / cycles, 1);
    }
    return bestHz;
  };
}
