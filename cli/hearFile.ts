import type {HeardNote, Reading} from '../pitch';
import {findingsOf, type Finding} from '../practice/findings';
import {concludeSession} from '../practice/reading';
import {
  MAX_STORED_NOTES,
  newSession,
  type ScoringSettings,
  type Session,
} from '../practice/session';
import {SessionMeter} from '../practice/SessionMeter';

export interface Hearing {
  session: Session;
  notes: HeardNote[];
  findings: Finding[];
}

/** Listens to a file as the app listens to the microphone, and makes the same session of it. */
export async function hearFile(
  sound: AsyncIterable<Int16Array>,
  terms: ScoringSettings & Pick<Session, 'key'>,
  onReading: (reading: Reading) => void,
): Promise<Hearing> {
  const meter = new SessionMeter({...newSession('file', new Date(), terms), key: terms.key}, [], {
    onReading,
  });
  for await (const samples of sound) {
    meter.push(samples);
  }
  meter.pause();

  // The app keeps no more notes than these, and its findings rest on them.
  const storedNotes = meter.notes.slice(0, MAX_STORED_NOTES);
  const session = concludeSession({...meter.session, state: 'completed'}, storedNotes);
  return {session, notes: meter.notes, findings: findingsOf(session, storedNotes)};
}
