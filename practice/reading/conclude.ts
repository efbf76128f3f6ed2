import type {HeardNote} from '../../pitch';
import {toHundredths} from '../noteTotals';
import {figuresOf, withNote, type Session} from '../session';
import {DIGEST_VERSION, type Digest} from './digest';
import {leapsOf} from './leaps';
import {readSession} from './readSession';
import type {SessionReading, Terms} from './types';

const digestOf = (reading: SessionReading): Digest => ({
  version: DIGEST_VERSION,
  key: reading.key,
  tuningCents: toHundredths(reading.tuning.cents),
  referenceCents: toHundredths(reading.referenceCents),
  fingered: reading.fingered,
  rows: reading.rows,
  inFirstPosition: reading.inFirstPosition,
  playsPureFifths: reading.playsPureFifths,
  leaps: leapsOf(reading.notes, reading.terms.toleranceCents),
  landings: null,
  named: [],
});

/**
 * Gives a session its digest. Pure fifths depend on the key, which is known best at the end, so
 * such a session is counted again if all its notes are at hand.
 */
export function concludeSession(
  session: Session & Terms,
  notes: readonly HeardNote[],
): Session & Terms & {digest: Digest} {
  const reading = readSession(session, notes);
  const counted =
    session.temperament === 'pythagorean' && notes.length === session.noteCount
      ? reading.scored.reduce(withNote, {...session, ...figuresOf([]), sharpCount: 0, scoredMs: 0})
      : session;
  return {...session, ...counted, digest: digestOf(reading)};
}
