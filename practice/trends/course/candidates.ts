// Fits every possible course (flat, or up to three ramps) and gives each its posterior probability.
import {range, sum} from 'd3-array';
import type {Steps} from '../../steps';
import {columnsOf, type Design} from './design';
import type {Gram} from './Gram';
import {DISTANCE, type CentsMeasure, type Pace} from './measures';

/** Flat until one knot, then rising evenly by 1 until a later one, then flat again. */
export interface Ramp {
  from: number;
  to: number;
}

/** Good and bad days may come in spells, which multiplies the variance of a slot's day effect. */
const SPELLS = [
  {prior: 0.75, spellFactor: 1},
  {prior: 0.25, spellFactor: 8},
];

/** The prior probability of no change, and of an even one over the whole period. */
const PRIOR = {flat: 0.5, line: 0.25};
/** For courses of one, two and three ramps: their prior probability, and the ramps' widths in knots. */
const FAMILIES = [
  {prior: 0.16, widths: range(1, DISTANCE.mostKnots)},
  {prior: 0.07, widths: [1, 2, 4, 7]},
  {prior: 0.02, widths: [1, 2, 4]},
];
/** Three ramps are slow to search, so they are tried only if the second gained this log likelihood. */
const GAIN_FOR_A_THIRD = 3;

/** What may move the values with no change in the player. */
interface Nuisance {
  spellFactor: number;
  pace: Pace;
}

/** One possible course, fitted to the days. */
export interface Candidate {
  ramps: readonly Ramp[];
  /** How far each ramp moves the value. */
  sizes: number[];
  /** Of the last size. */
  standardError: number;
  nuisance: Nuisance;
  logLikelihood: number;
  probability: number;
}

/** A ramp's product with a column. The ramp is the difference of two hinges, over its width. */
const withColumn = (gram: Gram, {from, to}: Ramp, column: number) =>
  (gram.at(from, column) - gram.at(to, column)) / (to - from);

const withRamp = (gram: Gram, one: Ramp, {from, to}: Ramp) =>
  (withColumn(gram, one, from) - withColumn(gram, one, to)) / (to - from);

export function withoutRamp(gram: Gram, ramp: Ramp, priorVariance: number): Gram {
  const rest = gram.copy();
  const products = gram.column(0).map((_, column) => withColumn(gram, ramp, column));
  rest.sweep(products, withRamp(gram, ramp, ramp), priorVariance);
  return rest;
}

/** The posterior mean of a ramp that was swept out. */
export const sizeOf = (gram: Gram, ramp: Ramp, value: number, priorVariance: number): number =>
  priorVariance * withColumn(gram, ramp, value);

/** Sweeps out the days' form and the newness of pieces. */
export function withoutNuisance(
  design: Design,
  {spellFactor, pace}: Nuisance,
  {newnessVariance}: CentsMeasure,
): Gram {
  const columns = columnsOf(design.knotDays.length);
  const gram = design.gram.copy();
  design.formVariances.forEach((variance, slot) =>
    gram.sweepColumn(columns.firstForm + slot, spellFactor * variance),
  );
  gram.sweepColumn(columns[pace], newnessVariance);
  return gram;
}

/** The marginal likelihood, with the scale of the noise integrated out as in Student's t. */
function logLikelihoodOf(design: Design, squares: number, logDeterminant: number): number {
  const {degreesOfFreedom, noiseFreedom} = design;
  const misfit = (degreesOfFreedom + noiseFreedom) * Math.log(noiseFreedom + Math.max(0, squares));
  return -(logDeterminant + misfit) / 2;
}

const bestFitOf = (some: readonly Candidate[]) =>
  some.reduce((most, each) => Math.max(most, each.logLikelihood), -Infinity);

/** Every course, with its prior probability. */
function* coursesOf(design: Design, nuisance: Nuisance, measure: CentsMeasure): Steps<Candidate[]> {
  const {moveVariance} = measure;
  const last = design.knotDays.length - 1;
  const {value} = columnsOf(last + 1);
  const start = withoutNuisance(design, nuisance, measure).copy(value + 1);

  /** `gram` has the earlier ramps swept out, so the last one costs a few products. */
  function fit(gram: Gram, earlier: readonly Ramp[], ramp: Ramp): Candidate {
    const information = withRamp(gram, ramp, ramp);
    const withValue = withColumn(gram, ramp, value);
    const size = withValue / (information + 1 / moveVariance);
    const sizes = earlier.map(
      one => moveVariance * (withColumn(gram, one, value) - size * withRamp(gram, one, ramp)),
    );
    sizes.push(size);
    const squares = Math.max(0, gram.at(value, value) - size * withValue);
    const logLikelihood = logLikelihoodOf(
      design,
      squares,
      gram.logDeterminant + Math.log1p(information * moveVariance),
    );
    const noiseScale =
      (design.noiseFreedom + squares) / (design.noiseFreedom + design.degreesOfFreedom);
    const standardError = Math.sqrt(noiseScale / (information + 1 / moveVariance));
    return {
      ramps: earlier.concat(ramp),
      sizes,
      standardError,
      nuisance,
      logLikelihood,
      probability: 0,
    };
  }
  /** Adds every course of `length` ramps that begins with the earlier ones. */
  function* extend(gram: Gram, earlier: Ramp[], length: number, into: Candidate[]): Steps<void> {
    for (let from = earlier[earlier.length - 1]?.to ?? 0; from < last; from++) {
      for (const width of FAMILIES[length - 1].widths) {
        const ramp = {from, to: from + width};
        if (earlier.length + 1 === length && ramp.to <= last) {
          into.push(fit(gram, earlier, ramp));
        } else if (ramp.to < last) {
          yield* extend(withoutRamp(gram, ramp, moveVariance), [...earlier, ramp], length, into);
        }
      }
    }
    yield;
  }

  const logLikelihood = logLikelihoodOf(design, start.at(value, value), start.logDeterminant);
  let courses: Candidate[] = [
    {ramps: [], sizes: [], standardError: 0, nuisance, logLikelihood, probability: PRIOR.flat},
    {...fit(start, [], {from: 0, to: last}), probability: PRIOR.line},
  ];
  for (let length = 1; length <= FAMILIES.length; length++) {
    const family: Candidate[] = [];
    yield* extend(start, [], length, family);
    family.forEach(each => (each.probability = FAMILIES[length - 1].prior / family.length));
    const gain = bestFitOf(family) - bestFitOf(courses);
    courses = courses.concat(family);
    if (length === 2 && gain < GAIN_FOR_A_THIRD) {
      break;
    }
  }
  return courses;
}

/** Every course, under every nuisance, and its posterior probability (Bayesian model averaging). */
export function* candidatesOf(design: Design, measure: CentsMeasure): Steps<Candidate[]> {
  let all: Candidate[] = [];
  for (const {prior: ofSpells, spellFactor} of SPELLS) {
    for (const {prior: ofPace, pace} of measure.paces) {
      const courses = yield* coursesOf(design, {spellFactor, pace}, measure);
      courses.forEach(each => (each.probability *= ofSpells * ofPace));
      all = all.concat(courses);
    }
  }
  const best = bestFitOf(all);
  all.forEach(each => (each.probability *= Math.exp(each.logLikelihood - best)));
  const total = sum(all, each => each.probability);
  all.forEach(each => (each.probability /= total));
  return all;
}
