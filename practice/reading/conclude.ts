import type {HeardNote} from '../../pitch';
import {findingsOf, subjectsOf} from '../findings';
import {landingsOf} from '../landings';
import {toHundredths} from '../noteTotals';
import {reportOf} from '../report';
import {MOST_NOTES_READ_ON_OPENING, packReport} from '../report/stored';
import {recounted, type Session} from '../session';
import {DIGEST_VERSION, type Digest} from './digest';
import {leapsOf} from './leaps';
import {readSession} from './readSession';
import type {SessionReading} from './types';

function digestOf(session: Session, reading: SessionReading): Digest {
  const findings = findingsOf(reading);
  const isLong = reading.notes.length > MOST_NOTES_READ_ON_OPENING;
  return {
    version: DIGEST_VERSION,
    key: reading.key,
    tuningCents: toHundredths(reading.tuning.cents),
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

/**
 * Gives a session its digest. Pure fifths depend on the key, which is known best at the end, so
 * such a session is counted again if all its notes are at hand.
 */
export function concludeSession(
  session: Session,
  notes: readonly HeardNote[],
): Session & {digest: Digest} {
  const reading = readSession(session, notes);
  const counted =
    session.temperament === 'pythagorean' && notes.length === session.noteCount
      ? recounted(session, reading.scored)
      : session;
  return {...counted, digest: digestOf(session, reading)};
}
