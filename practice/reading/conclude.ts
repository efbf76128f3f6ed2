import type {HeardNote} from '../../pitch';
import {findingsOf, subjectsOf, type Finding} from '../findings';
import {landingsOf} from '../landings';
import {toHundredths} from '../noteTotals';
import {reportOf} from '../report';
import {MOST_NOTES_READ_ON_OPENING, packReport} from '../report/stored';
import {recounted, type Session} from '../session';
import {DIGEST_VERSION, type Digest} from './digest';
import {leapsOf} from './leaps';
import {readSession} from './readSession';
import type {SessionReading} from './types';

function digestOf(session: Session, reading: SessionReading, findings: Finding[]): Digest {
  const isLong = reading.notes.length > MOST_NOTES_READ_ON_OPENING;
  return {
    version: DIGEST_VERSION,
    key: reading.key,
    referenceCents: toHundredths(reading.referenceCents),
    fingered: reading.fingered,
    rows: reading.rows,
    inFirstPosition: reading.inFirstPosition,
    leaps: leapsOf(reading.notes, reading.terms.toleranceCents),
    landings: landingsOf(reading),
    named: findings.flatMap(subjectsOf),
    ...(isLong && {report: packReport(reportOf(session, reading, findings))}),
  };
}

/** A finished session, with the reading and the findings that its digest was made from. */
export interface Conclusion {
  session: Session & {digest: Digest};
  reading: SessionReading;
  findings: Finding[];
}

/**
 * Gives a session its digest. Pure fifths depend on the key, which is known best at the end, so
 * such a session is counted again if all its notes are at hand.
 */
export function conclusionOf(session: Session, notes: readonly HeardNote[]): Conclusion {
  const reading = readSession(session, notes);
  const findings = findingsOf(reading);
  const counted =
    session.temperament === 'pythagorean' && notes.length === session.noteCount
      ? recounted(session, reading.scored)
      : session;
  return {session: {...counted, digest: digestOf(session, reading, findings)}, reading, findings};
}

export const concludeSession = (session: Session, notes: readonly HeardNote[]) =>
  conclusionOf(session, notes).session;
