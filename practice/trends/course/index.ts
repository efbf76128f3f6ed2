import type {LocalDay} from '../../calendar/localDay';
import {clamp} from '../../statistics/clamp';
import {eachInSteps, type Steps} from '../../steps';
import {MIN_PRACTICE_DAYS} from '../period';
import {candidatesOf, sizeOf, withoutRamp, withoutNuisance, type Candidate} from './candidates';
import {choose, probabilityOfMoveOver} from './choice';
import {columnsOf, designOf, newnessOf, type Design} from './design';
import type {CentsMeasure} from './measures';
import type {Run} from './observations';

export interface Move {
  fromDay: LocalDay;
  toDay: LocalDay;
  size: number;
}

/** How the player's own part of a value ran over the days. */
export interface Course {
  /** The last clear change, after the opposite one before it, if there was one. */
  moves: Move[];
  /** The last move is over, and the value has stayed where it ended. */
  isHeld: boolean;
  /** Whether a move of this size would have shown. */
  rulesOut: (size: number) => boolean;
  /** The fitted course, which is 0 on the first day. */
  line: {day: LocalDay; value: number}[];
  /** What a run's music adds to the course, once it is familiar. */
  levels: number[];
  /** What a piece adds for being new. */
  newnessAfter: (daysKnown: number) => number;
}

/** Once a course is chosen, its sizes are fitted with a prior so many times wider, which shrinks nothing. */
const UNSHRUNK = 1e4;

/** The chosen course's line, and what the pieces and their newness add to it. */
function* fitOf(design: Design, {ramps, nuisance}: Candidate, measure: CentsMeasure) {
  const columns = columnsOf(design.knotDays.length);
  const variance = UNSHRUNK * measure.moveVariance;
  const gram = ramps.reduce(
    (rest, ramp) => withoutRamp(rest, ramp, variance),
    withoutNuisance(design, nuisance, measure),
  );
  const sizes = ramps.map(ramp => sizeOf(gram, ramp, columns.value, variance));
  const newness = measure.newnessVariance * gram.at(columns[nuisance.pace], columns.value);
  const newnessAfter = (daysKnown: number) => newness * newnessOf(daysKnown, nuisance.pace);
  const valueAt = (position: number) =>
    ramps.reduce(
      (total, {from, to}, index) =>
        total + sizes[index] * clamp((position - from) / (to - from), 0, 1),
      0,
    );

  const levels: number[] = [];
  for (const piece of design.pieces) {
    let [total, weight] = [0, 0];
    yield* eachInSteps(piece, ({day, daysKnown, value, variance: own}) => {
      total += (value - valueAt(design.positions.get(day) ?? 0) - newnessAfter(daysKnown)) / own;
      weight += 1 / own;
    });
    levels.push(total / weight);
  }
  const line = design.knotDays.map((day, knot) => ({day, value: valueAt(knot)}));
  return {line, levels, newnessAfter};
}

/** About so many days often line up by chance, so a course of few more must be surer. */
const FEW_DAYS = 4;
/** A move is ruled out at this posterior probability or less. */
const RULED_OUT_PROBABILITY = 0.15;
/** The thousands of candidates below this add up to next to nothing. */
const NEGLIGIBLE_PROBABILITY = 1e-6;

/** Takes each piece's days. Null if they are too few. */
export function* courseOf(runs: readonly Run[], measure: CentsMeasure): Steps<Course | null> {
  const played = new Set<LocalDay>();
  for (const run of runs) {
    yield* eachInSteps(run, ({day}) => played.add(day));
  }
  if (played.size < MIN_PRACTICE_DAYS) {
    return null;
  }
  // A typed array sorts by value. On Hermes it can be built from an array, but not an iterator.
  const days = Array.from(new Float64Array([...played]).sort());
  const design = yield* designOf(runs, days, measure);
  const candidates = (yield* candidatesOf(design, measure)).filter(
    ({probability}) => probability > NEGLIGIBLE_PROBABILITY,
  );
  yield;

  // A value is held once it has lasted a third of the days (5 to 21), or a sixth if that is more.
  const heldDays = Math.max(MIN_PRACTICE_DAYS, days.length / 6, Math.min(21, days.length / 3));
  const heldFrom = days[Math.floor(days.length - 1 - heldDays)];
  const doubt = (1 - measure.leastProbability) * (1 - (FEW_DAYS / days.length) ** 2);
  const {candidate, legs, isHeld} = choose(candidates, {
    leastMove: measure.leastMove,
    leastProbability: 1 - doubt,
    heldFromKnot: design.knotDays.filter(day => day <= heldFrom).length - 1,
  });
  const {line, levels, newnessAfter} = yield* fitOf(design, candidate, measure);
  return {
    moves: legs.map(({from, to}) => ({
      fromDay: line[from].day,
      toDay: line[to].day,
      size: line[to].value - line[from].value,
    })),
    isHeld,
    rulesOut: size => probabilityOfMoveOver(size, candidates) <= RULED_OUT_PROBABILITY,
    line,
    levels,
    newnessAfter,
  };
}
