import type {Analysis} from '../analysis/types';
import type {Steps} from '../steps';
import {findTries} from '../tries/ofAnalysis';
import {describeRun, type JudgedTake} from './describe';
import {Evidence} from './Evidence';
import type {WeakPlace} from './place';
import {weakRunsOf} from './weakRuns';

const LEAST_MISSED_TRIES = 2;
/** Less than over days, since a drill mends the place as it goes. */
const LEAST_MISSED_SHARE = 0.4;

/** The places that go wrong in the tries of one session. `take` is the whole of it. */
export function* placesOverTries(take: JudgedTake, analysis: Analysis): Steps<WeakPlace[]> {
  const {toleranceCents} = take;
  const tries = yield* findTries(analysis);
  const evidence = new Evidence();
  yield* evidence.add(take);
  const stepsByNote = new Uint32Array(analysis.notes.length);
  take.line.firstNotes.forEach((note, step) => (stepsByNote[note] = step));
  const places: number[][] = [];
  for (const notes of tries.places) {
    places.push(evidence.atUsualNote(notes.map(note => stepsByNote[note])));
    yield;
  }
  const runs = yield* weakRunsOf(evidence, places, {
    toleranceCents,
    leastMisses: LEAST_MISSED_TRIES,
    leastMissedShare: LEAST_MISSED_SHARE,
  });
  return runs.map(run => {
    const last = run.playings[run.playings.length - 1];
    const lastCents = evidence.cents.slice(last, last + run.length);
    return {
      ...describeRun(run, run.misses[0], evidence, take),
      lastWasInTune:
        Number.isFinite(lastCents[0]) && !lastCents.some(cents => Math.abs(cents) > toleranceCents),
    };
  });
}
