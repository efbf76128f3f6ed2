import type {Reading} from '../pitch';
import {findingsOf, type Finding} from '../practice/findings';
import {concludeSession, readSession, type SessionReading} from '../practice/reading';
import {newSession, type ScoringSettings, type Session} from '../practice/session';
import {SessionMeter} from '../practice/SessionMeter';

export interface Hearing {
  session: Session;
  reading: SessionReading;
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

  const session = concludeSession({...meter.session, state: 'completed'}, meter.notes);
  const reading = readSession(session, meter.notes);
  return {session, reading, findings: findingsOf(reading)};
}
