import type {Reading} from '../pitch';
import {conclusionOf, type Conclusion} from '../practice/reading';
import {newSession, type ScoringSettings, type Session} from '../practice/session';
import {SessionMeter} from '../practice/SessionMeter';

/** Listens to a file as the app listens to the microphone, and makes the same session of it. */
export async function hearFile(
  sound: AsyncIterable<Int16Array>,
  terms: ScoringSettings & Pick<Session, 'key'>,
  onReading: (reading: Reading) => void,
): Promise<Conclusion> {
  const meter = new SessionMeter({...newSession('file', new Date(), terms), key: terms.key}, [], {
    onReading,
  });
  for await (const samples of sound) {
    meter.push(samples);
  }
  meter.pause();

  return conclusionOf({...meter.session, state: 'completed'}, meter.notes);
}
