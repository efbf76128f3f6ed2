import {bisectRight, mean, range, sort} from 'd3-array';
import type {Estimate} from '../analysis/types';
import {packMidis} from '../pieces/repertoire';
import {unpackTrace} from '../pieces/trace';
import {eachInSteps, type Steps} from '../steps';
import {outcomeOf} from '../trends/outcome';
import {sourceStepsOf} from '../tries/sourceSteps';
import {overlapOf, sizeOf} from '../tries/spans';
import {describeRun, type JudgedTake} from './describe';
import {Evidence} from './Evidence';
import type {FollowedPlace, Places, WeakPlace} from './place';
import {weakRunsOf, type SameNotes, type WeakRun} from './weakRuns';

export type PiecePlaces = Omit<Places, 'fixed'>;

const MISSED_DAYS = {leastMisses: 3, leastMissedShare: 0.5, falseAlarmShare: 0.006};
const REPEAT_STEPS = 6;

/** Marks the steps that lie in a few bars that the take has had before. */
function* repeatsIn({midis}: JudgedTake): Steps<Uint8Array> {
  const text = packMidis(midis);
  const seen = new Set<string>();
  const isRepeat = new Uint8Array(midis.length);
  yield* eachInSteps(midis, (_, step) => {
    const bars = text.slice(step, step + REPEAT_STEPS);
    if (seen.has(bars)) {
      isRepeat.fill(1, step, step + REPEAT_STEPS);
    }
    seen.add(bars);
  });
  return isRepeat;
}

/** Adds the traces to the evidence, and pairs each step of the take with one step of each. */
function* alignDays(take: JudgedTake, traces: string[], evidence: Evidence) {
  const paired = take.midis.map((_, step) => [step]);
  const dayStarts: number[] = [];
  for (const trace of traces) {
    const earlier = unpackTrace(trace);
    const first = yield* evidence.add(earlier);
    dayStarts.push(first);
    const sourceSteps = yield* sourceStepsOf(take.line, earlier.line);
    sourceSteps.forEach((source, own) => paired[own].push(first + source));
  }
  // A note that the take has several times is judged once: as it was played through, not as it was drilled.
  const phrases = take.line.phrasesIn([{from: 0, to: paired.length}]);
  const order = sort(phrases, phrase => -sizeOf(phrase)).flatMap(({from, to}) => range(from, to));
  const isUsed = new Uint8Array(evidence.midis.length);
  const sameNotes = new Array<number[]>(paired.length).fill([]);
  yield* eachInSteps(order, step => {
    const steps = paired[step];
    const isFirst = steps.filter(other => !isUsed[other]).length >= MISSED_DAYS.leastMisses;
    const same = isFirst ? evidence.atUsualNote(steps) : [];
    sameNotes[step] = same[0] === step ? same : [];
    sameNotes[step].forEach(other => (isUsed[other] = 1));
  });
  return {sameNotes, dayOf: (step: number) => bisectRight(dayStarts, step)};
}

/**
 * How a run that was weak before today has gone since its last miss. Nothing if it was fixed
 * already.
 */
function follow(run: WeakRun, todayCents: number, toleranceCents: number) {
  const estimateOf = (cents: number[]): Estimate => ({
    cents: mean(cents) ?? NaN,
    standardError: run.standardError / Math.sqrt(cents.length),
  });
  const lastMiss = run.playings.findIndex(playing => playing.isMiss);
  const cents = run.playings.map(playing => playing.cents);
  const since = cents.slice(0, lastMiss);
  const [before, now] = [estimateOf(cents.slice(lastMiss)), estimateOf([todayCents, ...since])];
  return since.length > 0 && outcomeOf(before, estimateOf(since), toleranceCents) === 'fixed'
    ? undefined
    : {before, now, outcome: outcomeOf(before, now, toleranceCents)};
}

/** The places of one piece, from today's take of it and its traces of earlier days, newest first. */
export function* placesOverDays(take: JudgedTake, traces: string[]): Steps<PiecePlaces> {
  if (traces.length + 1 < MISSED_DAYS.leastMisses) {
    return {weak: [], followed: []};
  }
  const {toleranceCents} = take;
  const evidence = new Evidence();
  yield* evidence.add(take);
  const {sameNotes, dayOf} = yield* alignDays(take, traces, evidence);
  const isRepeat = yield* repeatsIn(take);

  /** Each with one playing a day, newest first. */
  function* runsAmong(notes: SameNotes): Steps<WeakRun[]> {
    // Further tries at a weak place would make it look like a habit of its notes.
    evidence.isBackground.fill(false);
    yield* eachInSteps(notes, (steps, step) =>
      steps.forEach(other => (evidence.isBackground[other] ||= !isRepeat[step])),
    );
    return (yield* weakRunsOf(evidence, notes, {...MISSED_DAYS, toleranceCents})).map(run => ({
      ...run,
      playings: run.playings.filter(
        ({from}, at, all) => !at || dayOf(from) > dayOf(all[at - 1].from),
      ),
    }));
  }
  function describe(run: WeakRun): WeakPlace {
    const lastInTune = run.playings.findIndex(playing => !playing.isMiss);
    const daysRunning = lastInTune < 0 ? run.playings.length : lastInTune;
    return {...describeRun(run, evidence, take), over: 'days', daysRunning};
  }

  const weak = (yield* runsAmong(sameNotes)).filter(({playings: [today]}) => today.isMiss);
  // What was weak is found without today, so that today's playing is a fair test of it.
  const wasWeak = yield* runsAmong(sameNotes.map(steps => steps.slice(1)));
  const followed = wasWeak.flatMap((run): FollowedPlace[] => {
    const result = follow(run, mean(evidence.cents.slice(run.from, run.to)) ?? NaN, toleranceCents);
    const isStillWeak = weak.some(other => overlapOf(run, other) > 0);
    const outcome = result?.outcome === 'fixed' && isStillWeak ? 'better' : result?.outcome;
    return result ? [{...result, place: describe(run), outcome: outcome ?? null}] : [];
  });
  return {weak: weak.map(describe), followed};
}
