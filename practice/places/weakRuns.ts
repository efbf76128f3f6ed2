import {mean, range, sum} from 'd3-array';
import {normal} from 'jstat';
import type {Steps} from '../steps';
import type {Evidence} from './Evidence';
import {NO_SUMS, scatterOf, withSteps, type Sums} from './scatter';

/** The share of sessions in which chance alone may give a place. The large miss that is also asked for keeps it far lower. */
const FALSE_ALARM_SHARE = 0.008;
/** In the playings that missed. A teacher would let less pass. */
const LEAST_MISS_CENTS = 14;
/** What is this far off every time may be the neighbour, well meant and nearly in tune. */
const MOST_MISS_CENTS = 65;
/** A shift that falls short takes the notes in that position with it. */
const LONGEST_RUN = 24;
/** A run ends before so many notes in a row that add nothing to it. */
const MOST_IDLE_STEPS = 3;
/** A slip is wilder than a normal law allows: Student's t with this freedom for each note of a run. */
const TAIL_FREEDOM = 6;
/** From a third on, a note is found by a reach or a shift. */
export const LEAST_MOVE_SEMITONES = 3;
/** Of two runs that stand out alike, the one that begins with such a move is the likelier. */
const MOVE_WEIGHT = 1.15;
/** Fewer places with the same note may all lie in the run itself, and show no habit. */
const LEAST_OTHER_PLACES = 3;
const LEAST_OTHER_NOTES = 8;
/** Both bound the work. */
const MOST_TESTED = 12;
const MOST_TESTED_PLAYINGS = 40;
const PLAYINGS_A_PAUSE = 512;

/** `length` steps from each playing's arrival at a place. */
interface Run {
  playings: number[];
  length: number;
  sign: number;
  /** The squared cents that it puts into one playing, beyond what its notes have elsewhere. */
  weight: number;
}

export interface WeakRun extends Run {
  /** Those of the playings that were out of tune on the run's side. */
  misses: number[];
  /** The mean of those. */
  cents: number;
  /** Of one playing's mean. */
  standardError: number;
}

export interface Criteria {
  toleranceCents: number;
  leastMisses: number;
  leastMissedShare: number;
}

/** The mean of a run in one playing. NaN if none of its notes tells. */
export const centsOfRun = ({cents}: Evidence, playing: number, length: number): number =>
  mean(cents.slice(playing, playing + length)) ?? NaN;

/** The mean residual so many steps into a place, less the habit of that note. NaN past the end of the phrase. */
function excessAt(evidence: Evidence, sums: Sums, playings: number[], ahead: number): number {
  const {midis, residuals, semitones} = evidence;
  const midi = midis[playings[playings.length - 1] + ahead];
  let total = 0;
  let count = 0;
  let reachedCount = 0;
  for (let at = 0; at < playings.length; at++) {
    const index = playings[at] + ahead;
    if (midis[index] === midi && (ahead === 0 || Number.isFinite(semitones[index]))) {
      reachedCount += 1;
      count += Number.isNaN(residuals[index]) ? 0 : 1;
      total += residuals[index] || 0;
    }
  }
  if (2 * reachedCount <= playings.length) {
    return NaN;
  }
  const elsewhereCount = sums.countsByMidi[midi] - count;
  const habit =
    elsewhereCount >= LEAST_OTHER_PLACES * playings.length
      ? (sums.byMidi[midi] - total) / elsewhereCount
      : 0;
  return (total - (habit * total > 0 ? count * habit : 0)) / reachedCount;
}

/** The run from this place that stands out most, on the side to which its first note errs. */
function runFrom(evidence: Evidence, sums: Sums, playings: number[]): Run | undefined {
  let total = excessAt(evidence, sums, playings, 0);
  if (!(Math.abs(total) >= LEAST_MISS_CENTS / 2)) {
    return undefined;
  }
  const run = {playings, length: 1, sign: Math.sign(total), weight: total ** 2};
  for (let ahead = 1; ahead < Math.min(LONGEST_RUN, run.length + MOST_IDLE_STEPS); ahead++) {
    total += excessAt(evidence, sums, playings, ahead);
    if (run.sign * total > 0 && total ** 2 / (ahead + 1) > run.weight) {
      run.length = ahead + 1;
      run.weight = total ** 2 / run.length;
    }
  }
  run.weight *= Math.abs(evidence.semitones[playings[0]]) >= LEAST_MOVE_SEMITONES ? MOVE_WEIGHT : 1;
  return run;
}

/** The normal score that is as rare as this value of Student's t, by Wallace's formula. */
const normalScoreOf = (t: number, freedom: number) =>
  Math.sign(t) *
  ((8 * freedom + 1) / (8 * freedom + 3)) *
  Math.sqrt(freedom * Math.log1p(t ** 2 / freedom));

/** Stouffer's combined test of all the playings lying this far to one side. */
function testOf({playings, length, sign}: Run, evidence: Evidence, sums: Sums) {
  const {midis, residuals, semitones} = evidence;
  // In a loop, one playing may run into the next.
  const spans = playings.map((from, at) => ({
    from,
    to: playings[at + 1] > from ? Math.min(from + length, playings[at + 1]) : from + length,
  }));
  const scatter = scatterOf(withSteps(sums, evidence, spans, -1));
  const standardError = scatter.ofRun(length, semitones[playings[0]]);
  if (scatter.count < LEAST_OTHER_NOTES) {
    return {pValue: 1, standardError};
  }
  const scores = spans.slice(-MOST_TESTED_PLAYINGS).map(({from, to}) => {
    const told = range(from, to).filter(index => Number.isFinite(residuals[index]));
    // A note that is as far off elsewhere is a habit of that note, not of this place.
    const cents = mean(
      told,
      index => sign * residuals[index] - Math.max(0, sign * scatter.biasOf(midis[index])),
    );
    const usualCents = scatter.ofRun(told.length, semitones[from]);
    const freedom = Math.min(TAIL_FREEDOM * told.length, scatter.count / 2);
    return cents === undefined ? 0 : normalScoreOf(cents / usualCents, freedom);
  });
  return {pValue: normal.cdf(-sum(scores) / Math.sqrt(scores.length), 0, 1), standardError};
}

/**
 * The runs that miss too often and too far for chance, the worst first. A place is given as its
 * playings, oldest first.
 */
export function* weakRunsOf(
  evidence: Evidence,
  places: readonly number[][],
  {toleranceCents, leastMisses, leastMissedShare}: Criteria,
): Steps<WeakRun[]> {
  let sums = NO_SUMS;
  for (let from = 0; from < evidence.midis.length; from += 4 * PLAYINGS_A_PAUSE) {
    sums = withSteps(sums, evidence, [{from, to: from + 4 * PLAYINGS_A_PAUSE}], 1);
    yield;
  }
  const runs: Run[] = [];
  for (let place = 0, work = 0; place < places.length; place++) {
    const run = places[place].length >= leastMisses && runFrom(evidence, sums, places[place]);
    if (run) {
      runs.push(run);
    }
    if ((work += places[place].length) > PLAYINGS_A_PAUSE) {
      work = 0;
      yield;
    }
  }

  // The notes chose each run's side. They chose its length too, but the runs overlap, which makes up for it.
  const significanceLevel = FALSE_ALARM_SHARE / (2 * places.length);
  const isTaken = new Uint8Array(evidence.midis.length);
  const found: WeakRun[] = [];
  let testedCount = 0;
  for (const run of runs.sort((a, b) => b.weight - a.weight)) {
    yield;
    const {playings, length, sign} = run;
    if (playings.some(from => isTaken.subarray(from, from + length).includes(1))) {
      continue;
    }
    const centsOf = (playing: number) => centsOfRun(evidence, playing, length);
    const misses = playings.filter(playing => sign * centsOf(playing) > toleranceCents);
    const cents = mean(misses, centsOf) ?? 0;
    const isOften = misses.length >= Math.max(leastMisses, leastMissedShare * playings.length);
    if (!isOften || Math.abs(cents) < LEAST_MISS_CENTS || Math.abs(cents) > MOST_MISS_CENTS) {
      continue;
    }
    const {pValue, standardError} = testOf(run, evidence, sums);
    if (pValue < significanceLevel) {
      found.push({...run, misses, cents, standardError});
      // With its neighbours, which are the same place to a player.
      playings.forEach(from => isTaken.fill(1, Math.max(0, from - 1), from + length + 1));
    }
    if (++testedCount === MOST_TESTED) {
      break;
    }
  }
  return found;
}
