// Finds the runs of notes that miss in the same way whenever they are played. Runs are ranked by a
// scan statistic, and the best are tested against how the player's other notes scatter.
import {mean, sort, sum} from 'd3-array';
import {normal} from 'jstat';
import {eachInSteps, type Steps} from '../steps';
import type {Span} from '../tries/spans';
import type {Evidence} from './Evidence';
import {NO_SUMS, scatterOf, withSteps, type Sums} from './scatter';

/** The least mean error of the playings that missed. A teacher would let less pass. */
const LEAST_MISS_CENTS = 14;
/** Two may be only a written repeat, which a soloist colours alike on purpose. */
const LEAST_PLAYINGS = 3;
/** A shift that falls short takes the notes in that position with it. */
const LONGEST_RUN = 24;
/** A run ends before so many notes in a row that add nothing to it. */
const MOST_IDLE_STEPS = 3;
/** Errors have heavy tails: Student's t, with so many degrees of freedom for each note of a run. */
const TAIL_FREEDOM = 6;
/** From a third on, a note is found by a reach or a shift. */
export const LEAST_MOVE_SEMITONES = 3;
/** Of two runs that stand out alike, the one that begins with such a move is the likelier. */
const MOVE_WEIGHT = 1.15;
/** Fewer places with the same note may all lie in the run itself, and show no habit. */
const LEAST_OTHER_PLACES = 3;
const LEAST_OTHER_NOTES = 8;
/** Both bound the work. */
const MOST_TESTED = 20;
const MOST_TESTED_PLAYINGS = 40;
const STEPS_A_PAUSE = 1024;

/**
 * For each step of the judged take, the steps of the evidence that play the same note of the music,
 * itself among them. A note that the take has several times is listed under one of them only.
 */
export type SameNotes = readonly (readonly number[])[];

/** Steps of the judged take. */
interface Run extends Span {
  sign: number;
  /** The squared cents that it accounts for in all its playings. */
  cost: number;
}

/** One time that a run was played, as steps of the evidence. */
export interface Playing extends Span {
  cents: number;
  /** It was out of tune, on the run's side. */
  isMiss: boolean;
}

export interface WeakRun extends Run {
  /** In the evidence's order. */
  playings: Playing[];
  /** The mean of those that missed. */
  cents: number;
  /** Of one playing's cents. */
  standardError: number;
}

interface Criteria {
  toleranceCents: number;
  leastMisses: number;
  leastMissedShare: number;
  /** The test's level. The large miss that is also asked for keeps false alarms far rarer. */
  falseAlarmShare: number;
}

/** The summed residuals of one note of the music, less the lean that its pitch has elsewhere. */
function excessOf(steps: readonly number[], evidence: Evidence, sums: Sums): number {
  const {midis, residuals, isBackground} = evidence;
  const totalOf = (some: readonly number[]) =>
    some.reduce((soFar, step) => soFar + residuals[step], 0);
  const midi = midis[steps[0]];
  const total = totalOf(steps);
  const counted = steps.filter(step => isBackground[step]);
  const otherCount = sums.countsByMidi[midi] - counted.length;
  const lean = (sums.byMidi[midi] - totalOf(counted)) / otherCount;
  const isHabit = otherCount >= LEAST_OTHER_PLACES * steps.length && lean * total > 0;
  return isHabit ? total - steps.length * lean : total;
}

/** The run from this step that stands out most, on the side to which its first note errs. */
function runFrom(from: number, sameNotes: SameNotes, excesses: number[], {semitones}: Evidence) {
  const run: Run = {from, to: from + 1, sign: Math.sign(excesses[from]), cost: 0};
  const end = Math.min(sameNotes.length, from + LONGEST_RUN);
  for (
    let step = from, total = 0, count = 0;
    step < Math.min(end, run.to + MOST_IDLE_STEPS);
    step++
  ) {
    if (step > from && Number.isNaN(semitones[step])) {
      break;
    }
    total += excesses[step];
    count += sameNotes[step].length;
    if (run.sign * total > 0 && total ** 2 / count > run.cost) {
      run.to = step + 1;
      run.cost = total ** 2 / count;
    }
  }
  run.cost *= Math.abs(semitones[from]) >= LEAST_MOVE_SEMITONES ? MOVE_WEIGHT : 1;
  return run;
}

/**
 * A playing may lack any of the run's notes. The next begins where the notes start over, jump or
 * rest.
 */
function playingsOf({from, to}: Run, sameNotes: SameNotes, {semitones}: Evidence): Span[] {
  const played = sameNotes
    .slice(from, to)
    .flatMap((steps, position) => steps.map(step => ({step, position})));
  const spans: Span[] = [];
  sort(played, ({step}) => step).forEach(({step, position}, at, all) => {
    const advance = position - all[at - 1]?.position;
    const isNear = step - all[at - 1]?.step <= advance + MOST_IDLE_STEPS;
    if (
      advance > 0 &&
      isNear &&
      semitones.slice(all[at - 1].step + 1, step + 1).every(Number.isFinite)
    ) {
      spans[spans.length - 1].to = step + 1;
    } else {
      spans.push({from: step, to: step + 1});
    }
  });
  return spans;
}

/** The normal score that is as rare as this value of Student's t, by Wallace's formula. */
const normalScoreOf = (t: number, freedom: number) =>
  Math.sign(t) *
  ((8 * freedom + 1) / (8 * freedom + 3)) *
  Math.sqrt(freedom * Math.log1p(t ** 2 / freedom));

/** Stouffer's combined test of all the playings lying this far to one side. */
function testOf(playings: Span[], sign: number, evidence: Evidence, sums: Sums) {
  const {midis, residuals, semitones} = evidence;
  const scatter = scatterOf(withSteps(sums, evidence, playings, -1));
  const tests = playings.slice(-MOST_TESTED_PLAYINGS).map(({from, to}) => {
    // A note that is as far off elsewhere is a habit of that note, not of this place.
    const excesses = residuals
      .slice(from, to)
      .map((cents, at) => sign * cents - Math.max(0, sign * scatter.biasOf(midis[from + at])))
      .filter(Number.isFinite);
    const standardError = scatter.ofRun(excesses.length, semitones[from]);
    const freedom = Math.min(TAIL_FREEDOM * excesses.length, scatter.count / 2);
    return {standardError, score: normalScoreOf((mean(excesses) ?? 0) / standardError, freedom)};
  });
  const score = sum(tests, test => test.score) / Math.sqrt(tests.length);
  return {
    pValue: scatter.count < LEAST_OTHER_NOTES ? 1 : normal.cdf(-score, 0, 1),
    standardError: mean(tests, test => test.standardError) ?? NaN,
  };
}

/** The runs that miss too often and too far for chance, the worst first. */
export function* weakRunsOf(
  evidence: Evidence,
  sameNotes: SameNotes,
  {toleranceCents, leastMisses, leastMissedShare, falseAlarmShare}: Criteria,
): Steps<WeakRun[]> {
  let sums = NO_SUMS;
  for (let from = 0; from < evidence.midis.length; from += STEPS_A_PAUSE) {
    sums = withSteps(sums, evidence, [{from, to: from + STEPS_A_PAUSE}], 1);
    yield;
  }
  const excesses: number[] = [];
  yield* eachInSteps(sameNotes, steps =>
    excesses.push(steps.length && excessOf(steps, evidence, sums)),
  );
  const runs: Run[] = [];
  let noteCount = 0;
  yield* eachInSteps(sameNotes, ({length}, step) => {
    noteCount += length >= leastMisses ? 1 : 0;
    if (length >= leastMisses && Math.abs(excesses[step]) >= (length * LEAST_MISS_CENTS) / 2) {
      runs.push(runFrom(step, sameNotes, excesses, evidence));
    }
  });

  // Bonferroni's correction, for a run from any note and to either side. Its length was chosen too,
  // but runs overlap, which makes up for that.
  const significanceLevel = falseAlarmShare / (2 * noteCount);
  const isTaken = new Uint8Array(sameNotes.length);
  const found: WeakRun[] = [];
  let testedCount = 0;
  for (const run of runs.sort((a, b) => b.cost - a.cost)) {
    yield;
    if (isTaken.subarray(run.from, run.to).includes(1)) {
      continue;
    }
    const playings = playingsOf(run, sameNotes, evidence).map(({from, to}) => {
      const cents = mean(evidence.cents.slice(from, to)) ?? NaN;
      return {from, to, cents, isMiss: run.sign * cents > toleranceCents};
    });
    const misses = playings.filter(playing => playing.isMiss);
    const cents = mean(misses, playing => playing.cents) ?? 0;
    const isOften =
      playings.length >= LEAST_PLAYINGS &&
      misses.length >= Math.max(leastMisses, leastMissedShare * playings.length);
    if (isOften && Math.abs(cents) >= LEAST_MISS_CENTS) {
      yield;
      const {pValue, standardError} = testOf(playings, run.sign, evidence, sums);
      if (pValue < significanceLevel) {
        found.push({...run, playings, cents, standardError});
        // With its neighbours, which are the same place to a player.
        isTaken.fill(1, Math.max(0, run.from - 1), run.to + 1);
      }
    }
    if (++testedCount === MOST_TESTED) {
      break;
    }
  }
  return found;
}
