import type {LandingCounts} from '../analysis/digest';
import {landingsOf} from '../analysis/landings';
import type {Analysis} from '../analysis/types';
import {findingsOf, type Finding} from '../findings';
import {MAX_STORED_NOTES, type Session} from '../sessions/session';
import type {Steps} from '../steps';
import {histogramOf, type CentsBin} from './distribution';
import {timelineOf, type TimelineData} from './timeline';

/** All that the Summary draws from a session's notes. */
export interface Report {
  analysis: Analysis;
  findings: Finding[];
  landings: LandingCounts | null;
  /** As the session's own figures count the notes. */
  histogram: CentsBin[];
  /** Some notes were meant as another than the nearest. */
  hasRenamed: boolean;
  timeline: TimelineData;
}

export function* reportOf(
  {noteCount, listenedMs}: Pick<Session, 'noteCount' | 'listenedMs'>,
  analysis: Analysis,
): Steps<Report> {
  const {notes, scored, conditions} = analysis;
  const findings = yield* findingsOf(analysis);
  const timeline = yield* timelineOf(analysis, noteCount > MAX_STORED_NOTES ? 0 : listenedMs);
  const landings = landingsOf(analysis);
  yield;
  const histogram = histogramOf(scored, conditions.toleranceCents);
  yield;
  const hasRenamed = notes.some(({midi, heard}) => midi !== heard.midi);
  return {analysis, findings, landings, histogram, hasRenamed, timeline};
}
