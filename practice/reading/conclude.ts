import type {HeardNote} from '../../pitch';
import {findingsOf, subjectsOf} from '../findings';
import {landingsOf} from '../landings';
import {toHundredths} from '../noteTotals';
import {recounted, type Session} from '../session';
import {DIGEST_VERSION, type Digest} from './digest';
import {leapsOf} from './leaps';
import {readSession} from './readSession';
import type {SessionReading} from './types';

const digestOf = (reading: SessionReading): Digest => ({
  version: DIGEST_VERSION,
  key: reading.key,
  tuningCents: toHundredths(reading.tuning.cents),
  referenceCents: toHundredths(reading.referenceCents),
  fingered: reading.fingered,
  rows: reading.rows,
  inFirstPosition: reading.inFirstPosition,
  leaps: leapsOf(reading.notes, reading.terms.toleranceCents),
  landings: landingsOf(reading),
  named: findingsOf(reading).flatMap(subjectsOf),
});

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
  return {...counted, digest: digestOf(reading)};
}
