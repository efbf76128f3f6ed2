import {histogramOf, type CentsBin} from './distribution';
import {findingsOf, type Finding} from '../findings';
import {landingsOf} from '../analysis/landings';
import type {LandingCounts} from '../analysis/digest';
import type {Analysis} from '../analysis/types';
import {MAX_STORED_NOTES, type Session} from '../sessions/session';
import {finish} from '../steps';
import {outlineOf, type Outline} from './outline';

/** All that the Summary draws from a session's notes, but for the rows of its digest. */
export interface Report extends Pick<Analysis, 'key' | 'tuning' | 'referenceCents'> {
  noteCount: number;
  findings: Finding[];
  landings: LandingCounts | null;
  /** As the session's own figures count the notes. */
  histogram: CentsBin[];
  /** Some notes were meant as another than the nearest. */
  hasRenamed: boolean;
  outline: Outline;
}

export function reportOf(
  {noteCount, listenedMs}: Pick<Session, 'noteCount' | 'listenedMs'>,
  analysis: Analysis,
  findings = finish(findingsOf(analysis)),
): Report {
  const {key, tuning, referenceCents, notes, scored, conditions} = analysis;
  return {
    key,
    tuning,
    referenceCents,
    noteCount: notes.length,
    findings,
    landings: landingsOf(analysis),
    histogram: histogramOf(scored, conditions.toleranceCents),
    hasRenamed: notes.some(({midi, heard}) => midi !== heard.midi),
    outline: outlineOf(analysis, noteCount > MAX_STORED_NOTES ? 0 : listenedMs),
  };
}
