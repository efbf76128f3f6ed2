import type {HeardNote} from '../../pitch';
import type {Analysis, Follower} from '../../practice/analysis';
import type {Steps} from '../../practice/steps';
import {createTryTracker, type TryResult, type TryTracker} from '../../practice/tries';
import type {Judge} from './display';

/**
 * Up to this many notes, every rest matches the tries anew, since each try can change what the
 * earlier ones meant, and the tuning that they count from. Later only a new key or A does.
 */
const REPLAYED_NOTES = 1500;
const NOTES_A_STEP = 32;

/** Gives a function that tells how the last try of a session went, as its latest analysis sees it. */
export function createTryReplay() {
  /** From the session's A. An analysis holds only the latest notes, so earlier ones are kept here. */
  const meant = new WeakMap<HeardNote, {midi: number; cents: number}>();
  let replay: {follower: Follower; tracker: TryTracker; nextNote: number} | null = null;

  return function* lastTryOf(
    {follower, notes, toleranceCents}: Judge,
    {notes: analysed, referenceCents}: Analysis,
  ): Steps<TryResult | null> {
    analysed.forEach(({heard, midi, cents}) =>
      meant.set(heard, {midi, cents: cents + referenceCents}),
    );
    if (replay?.follower !== follower || notes.length <= REPLAYED_NOTES) {
      const nextNote = Math.max(0, notes.length - REPLAYED_NOTES);
      replay = {follower, tracker: createTryTracker(toleranceCents), nextNote};
    }
    const own = replay;
    while (own.nextNote < notes.length) {
      const note = notes[own.nextNote++];
      const {midi, cents} = meant.get(note) ?? follower.meaningOf(note.midi, note.cents);
      const {startMs, durationMs} = note;
      own.tracker.add({startMs, durationMs, midi, cents: cents - referenceCents});
      if (own.nextNote % NOTES_A_STEP === 0) {
        yield;
      }
    }
    return own.tracker.atRest();
  };
}
