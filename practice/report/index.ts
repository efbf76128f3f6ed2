import {histogramOf, type CentsBin} from '../distribution';
import {findingsOf, type Finding} from '../findings';
import {landingsOf} from '../landings';
import type {LandingCounts} from '../reading/digest';
import type {SessionReading} from '../reading/types';
import {MAX_STORED_NOTES, type Session} from '../session';
import {outlineOf, type Outline} from './outline';

/** All that the Summary draws from a session's notes, but for the rows of its digest. */
export interface Report extends Pick<SessionReading, 'key' | 'tuning' | 'referenceCents'> {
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
  reading: SessionReading,
  findings = findingsOf(reading),
): Report {
  const {key, tuning, referenceCents, notes, scored, terms} = reading;
  return {
    key,
    tuning,
    referenceCents,
    noteCount: notes.length,
    findings,
    landings: landingsOf(reading),
    histogram: histogramOf(scored, terms.toleranceCents),
    hasRenamed: notes.some(({midi, heard}) => midi !== heard.midi),
    outline: outlineOf(reading, noteCount > MAX_STORED_NOTES ? 0 : listenedMs),
  };
}
