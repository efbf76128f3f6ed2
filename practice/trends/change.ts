import {pairs, sort} from 'd3-array';
import {attemptsOf, averageOf, slotsOf, together, type Attempt, type Average} from './attempts';
import {shapeOf, type FittedShape} from './shape';
import {endsOf, averagesOf} from './averages';
import {MIN_PRACTICE_DAYS, runsOf} from './likeWithLike';
import type {TrendPoint} from './points';
import type {FittedRamp} from './regression';
import type {CentsMeasure} from './centsMeasures';

/** How one figure changed within pieces, with real averages to show for it. */
export interface Change extends FittedShape {
  /** One before each move and one after the last. With no move, the first and the last days. */
  averages: Average[];
  whole: Average;
  /** The sessions that the averages are taken from. */
  points: readonly TrendPoint[];
  /** Set if those are of one piece, since a changing mix of pieces would tell another story. */
  pieceLabel: string | null;
}

/** A move of under half the size of a later, opposite one is only the run-up to it. */
const RUN_UP_SHARE = 0.5;

/** Moves that are told as one, and the place of the first among all the moves. */
type Leg = FittedRamp & {place: number};

/** Moves the same way are one story, and so are a run-up and what follows. The last two are told. */
function legsOf(moves: readonly FittedRamp[]): Leg[] {
  const legs: Leg[] = [];
  moves.forEach((move, place) => {
    const last = legs[legs.length - 1];
    const isRunUp = legs.length === 1 && Math.abs(last.size) < RUN_UP_SHARE * Math.abs(move.size);
    if (last && (last.size * move.size > 0 || isRunUp)) {
      legs[legs.length - 1] = {...last, to: move.to, size: last.size + move.size};
    } else {
      legs.push({...move, place});
    }
  });
  return legs.slice(-2);
}

/** Averages may stray this far, as a factor, from the change within pieces. */
const MOST_STRAY = 2;

/**
 * Takes comparable points, in calendar order. Null with too few days, or if no piece's attempts
 * are worth the search.
 */
export function changeOf(
  points: readonly TrendPoint[],
  measure: CentsMeasure,
  isWorthSearching: (attempts: Attempt[]) => boolean = () => true,
): Change | null {
  const slots = slotsOf(points);
  const runs = runsOf(points);
  const attemptsOfRuns = runs.map(run => attemptsOf(run, slots));
  if (slots.dayCounts.length < MIN_PRACTICE_DAYS || !attemptsOfRuns.some(isWorthSearching)) {
    return null;
  }
  const shape = shapeOf(attemptsOfRuns, slots.dayCounts, measure);
  const all = together(attemptsOfRuns);
  const unmoved = {
    ...shape,
    averages: endsOf(all),
    whole: averageOf(all),
    points,
    pieceLabel: null,
  };
  if (shape.moves.length === 0) {
    return unmoved;
  }

  const moves = legsOf(shape.moves);
  const averagesFor = (attempts: Attempt[]) => {
    const averages = averagesOf(attempts, shape.moves, measure);
    return [...moves.map(({place}) => averages[place]), averages[averages.length - 1]];
  };
  const sharesShown = (averages: Average[]) =>
    pairs(averages.map(({totals}) => measure.valueOf(totals, 0))).map(
      ([before, after], index) => (after - before) / moves[index].size,
    );

  const averages = averagesFor(all);
  const mostStray = runs.length === 1 ? Infinity : MOST_STRAY;
  if (sharesShown(averages).every(share => share > 1 / mostStray && share < mostStray)) {
    return {...unmoved, moves, averages};
  }
  const ofPieces = attemptsOfRuns.map((attempts, index) => ({
    averages: averagesFor(attempts),
    points: runs[index],
  }));
  const shown = sort(ofPieces, piece => -piece.points.length).find(piece =>
    sharesShown(piece.averages).every(share => share > 1 / (2 * MOST_STRAY)),
  );
  // What no real days show is not named.
  return shown
    ? {...unmoved, ...shown, moves, pieceLabel: shown.points[shown.points.length - 1].session.label}
    : {...unmoved, moves: [], isHeld: false};
}
