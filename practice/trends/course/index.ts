import {greatest, sum} from 'd3-array';
import {normal} from 'jstat';
import type {LocalDay} from '../../calendar/localDay';
import {clamp} from '../../statistics/clamp';
import {eachInSteps, type Steps} from '../../steps';
import {MIN_PRACTICE_DAYS} from '../period';
import {
  candidatesOf,
  sizeOf,
  withoutRamp,
  withoutNuisance,
  type Candidate,
  type Ramp,
} from './candidates';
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

type Leg = Ramp & {size: number};

/** A move of under half the size of a later, opposite one is only the run-up to it. */
const RUN_UP_SHARE = 0.5;

/** Ramps as they are told: those that go the same way are one, and small ones are none. */
function legsOf({ramps, sizes}: Pick<Candidate, 'ramps' | 'sizes'>, leastMove: number): Leg[] {
  const legs: Leg[] = [];
  ramps.forEach(({from, to}, place) => {
    const size = sizes[place];
    const last = legs[legs.length - 1];
    const isRunUp = legs.length === 1 && Math.abs(last.size) < RUN_UP_SHARE * Math.abs(size);
    if (last && (last.size * size > 0 || isRunUp || Math.abs(size) < leastMove)) {
      last.size += size;
      last.to = Math.abs(size) < leastMove ? last.to : to;
    } else {
      legs.push({from, to, size});
    }
  });
  return legs.filter(({size}) => Math.abs(size) >= leastMove).slice(-2);
}

/** Once a course is chosen, its sizes are fitted with a prior so many times wider, which shrinks nothing. */
const UNSHRUNK = 1e4;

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
      (total, {from, to}, place) =>
        total + sizes[place] * clamp((position - from) / (to - from), 0, 1),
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

const FEW_DAYS = 4;
/** A turn, or a level that is held, is told from this share of the change's probability. */
const DETAIL_PROBABILITY = 0.75;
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
  const all = (yield* candidatesOf(design, measure))
    .filter(({probability}) => probability > NEGLIGIBLE_PROBABILITY)
    .map(candidate => ({candidate, legs: legsOf(candidate, measure.leastMove)}));
  yield;

  type Told = (typeof all)[number];
  const probabilityOf = (some: Told[]) => sum(some, ({candidate}) => candidate.probability);
  let likely = all;
  /** Keeps the candidates that pass the test if they are probable enough, or else the others. */
  function decide(test: (legs: Leg[]) => boolean, least: number, among = likely): boolean {
    const passing = likely.filter(({legs}) => test(legs));
    const holds = probabilityOf(passing) >= least * probabilityOf(among);
    likely = holds ? passing : likely.filter(({legs}) => !test(legs));
    return holds;
  }
  // A level is held once it has lasted a third of the days, at least five, and past three weeks a sixth.
  const heldDays = Math.max(MIN_PRACTICE_DAYS, days.length / 6, Math.min(21, days.length / 3));
  const heldFrom = days[Math.floor(days.length - 1 - heldDays)];
  // A handful of days often line up by chance, and then look less noisy than they are.
  const doubt = (1 - measure.leastProbability) * (1 - (FEW_DAYS / days.length) ** 2);
  const hasMoved = [-1, 1].some(side =>
    decide(legs => side * legs[legs.length - 1]?.size > 0, 1 - doubt, all),
  );
  const hasTurned = hasMoved && decide(legs => legs.length > 1, DETAIL_PROBABILITY);
  const isHeld =
    hasMoved &&
    decide(legs => design.knotDays[legs[legs.length - 1].to] <= heldFrom, DETAIL_PROBABILITY);

  const best = greatest(likely, ({candidate}) => candidate.probability) ?? all[0];
  const {line, levels, newnessAfter} = yield* fitOf(
    design,
    hasMoved ? best.candidate : {...best.candidate, ramps: []},
    measure,
  );
  return {
    moves: (hasMoved ? best.legs.slice(hasTurned ? -2 : -1) : []).map(({from, to}) => ({
      fromDay: line[from].day,
      toDay: line[to].day,
      size: line[to].value - line[from].value,
    })),
    isHeld,
    rulesOut(least) {
      // Without the level course, whose prior alone would rule out much.
      const moving = all.filter(({candidate}) => candidate.ramps.length > 0);
      const ofLarge = sum(moving, ({candidate: {probability, sizes, standardError}}) => {
        const size = Math.abs(sizes[sizes.length - 1]);
        return (
          probability *
          (normal.cdf(size, least, standardError) + normal.cdf(-size, least, standardError))
        );
      });
      return ofLarge <= RULED_OUT_PROBABILITY * probabilityOf(moving);
    },
    line,
    levels,
    newnessAfter,
  };
}
