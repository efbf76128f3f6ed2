import type {Residuals} from './regression';

/** In good and bad spells, a day's result correlates by this much with the one before. */
const SPELL_CORRELATION = 0.4;
/** Before their days are seen, about one player in twenty is taken to have spells. */
const SPELL_ODDS = 0.05;
/**
 * Against a change, those odds grow with the days. In a short run a spell can't be told from
 * progress, and a long one has certainty to spare.
 */
const DOUBT = {evenAtDays: 36, power: 2.5};

/**
 * The restricted log likelihood of a first-order autoregression, at the scale that fits best.
 * Days that lie closer together than `leastScale` allows were lucky.
 */
export function logLikelihoodOf(
  {ofSlots, withinSlots, freedom}: Residuals,
  correlation: number,
  leastScale: number,
): number {
  let misfit = (1 - correlation ** 2) * ofSlots[0] ** 2;
  for (let at = 1; at < ofSlots.length; at++) {
    const surprise = ofSlots[at] - correlation * ofSlots[at - 1];
    misfit += surprise * surprise;
  }
  const scale = Math.max(leastScale, misfit / Math.max(1, freedom));
  const ofLevel = (1 - correlation + (2 * correlation) / ofSlots.length) / (1 + correlation);
  return -(freedom * Math.log(scale) + misfit / scale + Math.log(ofLevel) + withinSlots) / 2;
}

const logOfSum = (a: number, b: number) => Math.max(a, b) + Math.log1p(Math.exp(-Math.abs(a - b)));

/** How well a shape explains the days, with or without spells, as log likelihoods. */
export interface Evidence {
  plain: number;
  /** With the benefit of the doubt, which a shape gets against one with more changes in it. */
  favoured: number;
}

export function evidenceOf(residuals: Residuals, leastScale: number): Evidence {
  const withoutSpells = logLikelihoodOf(residuals, 0, leastScale);
  const withSpells = logLikelihoodOf(residuals, SPELL_CORRELATION, leastScale);
  const atOdds = (odds: number) => logOfSum(withoutSpells, withSpells + Math.log(odds));
  const doubt = (residuals.ofSlots.length / DOUBT.evenAtDays) ** DOUBT.power;
  return {plain: atOdds(SPELL_ODDS), favoured: atOdds(Math.max(SPELL_ODDS, doubt))};
}
