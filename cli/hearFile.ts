import type {Reading} from '../pitch';
import {conclusionOf, type Conclusion} from '../practice/sessions/conclude';
import {newSession, type ScoringSettings, type Session} from '../practice/sessions/session';
import {SessionMeter} from '../practice/sessions/SessionMeter';
import {finish} from '../practice/steps';

/** Listens to a file as the app listens to the microphone, and makes the same session of it. */
export async function hearFile(
  sound: AsyncIterable<Int16Array>,
  conditions: ScoringSettings & Pick<Session, 'key'>,
  onReading: (reading: Reading) => void,
): Promise<Conclusion> {
  const meter = new SessionMeter(
    {...newSession('file', new Date(), conditions), key: conditions.key},
    [],
    {
      onReading,
    },
  );
  for await (const samples of sound) {
    meter.push(samples);
  }
  meter.pause();

  return finish(conclusionOf({...meter.session, state: 'completed'}, meter.notes));
}
