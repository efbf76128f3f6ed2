import type {LandingCounts} from '../analysis/digest';
import {landingsOf} from '../analysis/landings';
import type {Analysis} from '../analysis/types';
import {MAX_STORED_NOTES, type Session} from '../sessions/session';
import type {Steps} from '../steps';
import {histogramOf, type CentsBin} from './distribution';
import {timelineOf, type TimelineData} from './timeline';

/** All that the Summary draws from a session's notes. */
export interface Charts {
  landings: LandingCounts | null;
  /** As the session's own figures count the notes. */
  histogram: CentsBin[];
  /** The table counts from another A than the histogram, or names some notes otherwise. */
  differsFromTable: boolean;
  timeline: TimelineData;
}

export function* chartsOf(
  {noteCount, listenedMs}: Pick<Session, 'noteCount' | 'listenedMs'>,
  analysis: Analysis,
): Steps<Charts> {
  const {notes, scored, conditions} = analysis;
  const timeline = yield* timelineOf(analysis, noteCount > MAX_STORED_NOTES ? 0 : listenedMs);
  const landings = landingsOf(analysis);
  yield;
  const histogram = histogramOf(scored, conditions.toleranceCents);
  yield;
  const differsFromTable =
    analysis.referenceCents !== 0 || notes.some(({midi, heard}) => midi !== heard.midi);
  return {landings, histogram, differsFromTable, timeline};
}
