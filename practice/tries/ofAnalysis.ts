import {triesOf, type TrackedNote, type SessionTries} from '.';
import type {Analysis} from '../analysis/types';

interface ReadTries extends SessionTries {
  /** One for each of the analysis's notes. */
  played: TrackedNote[];
}

// The findings and the timeline both ask, and a long session is worth matching only once.
const known = new WeakMap<Analysis, ReadTries>();

function match({notes, conditions}: Analysis): ReadTries {
  const played = notes.map(({heard, midi, cents}) => ({
    startMs: heard.startMs,
    durationMs: heard.durationMs,
    midi,
    cents,
  }));
  return {played, ...triesOf(played, conditions.toleranceCents)};
}

/** The tries among the meant notes. They are scored from the analysis's reference, as its table is. */
export function triesOfAnalysis(analysis: Analysis): ReadTries {
  const tries = known.get(analysis) ?? match(analysis);
  known.set(analysis, tries);
  return tries;
}
