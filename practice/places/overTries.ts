import type {Analysis} from '../analysis/types';
import type {Steps} from '../steps';
import {findTries} from '../tries/ofAnalysis';
import {describeRun, type JudgedTake} from './describe';
import {Evidence} from './Evidence';
import type {WeakPlace} from './place';
import {weakRunsOf} from './weakRuns';

/** Fewer misses are asked for than over days, since a drill mends the place as it goes. */
const MISSED_TRIES = {leastMisses: 2, leastMissedShare: 0.4, falseAlarmShare: 0.008};

/** The places that go wrong in the tries of one session. `take` is the whole of it. */
export function* placesOverTries(take: JudgedTake, analysis: Analysis): Steps<WeakPlace[]> {
  const {toleranceCents} = take;
  const tries = yield* findTries(analysis);
  const evidence = new Evidence();
  yield* evidence.add(take);
  const stepsByNote = new Uint32Array(analysis.notes.length);
  take.line.firstNotes.forEach((note, step) => (stepsByNote[note] = step));
  const sameNotes = new Array<number[]>(take.midis.length).fill([]);
  for (const notes of tries.places) {
    sameNotes[stepsByNote[notes[0]]] = evidence.atUsualNote(notes.map(note => stepsByNote[note]));
    yield;
  }
  return (yield* weakRunsOf(evidence, sameNotes, {...MISSED_TRIES, toleranceCents})).map(run => {
    const {from, to} = run.playings[run.playings.length - 1];
    return {
      ...describeRun(run, evidence, take),
      lastWasInTune: !evidence.cents
        .slice(from, to)
        .some(cents => Math.abs(cents) > toleranceCents),
    };
  });
}
