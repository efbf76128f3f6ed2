import {triesOf, type TrackedNote, type SessionTries} from '.';
import type {Analysis} from '../analysis/types';
import {finish, type Steps} from '../steps';

interface AnalysedTries extends SessionTries {
  /** One for each of the analysis's notes. */
  played: TrackedNote[];
}

// The places and the timeline both ask, and a long session is worth matching only once.
const known = new WeakMap<Analysis, AnalysedTries>();

/** The tries among the meant notes. They are scored from the analysis's reference, as its table is. */
export function* findTries(analysis: Analysis): Steps<AnalysedTries> {
  let tries = known.get(analysis);
  if (!tries) {
    const played = analysis.notes.map(({heard, midi, cents}) => ({
      startMs: heard.startMs,
      durationMs: heard.durationMs,
      midi,
      cents,
    }));
    tries = {played, ...(yield* triesOf(played, analysis.conditions.toleranceCents))};
    known.set(analysis, tries);
  }
  return tries;
}

/** It costs nothing once `findTries` has run. */
export const triesOfAnalysis = (analysis: Analysis): AnalysedTries => finish(findTries(analysis));
