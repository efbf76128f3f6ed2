import {subDays} from 'date-fns';
import {createMemoryStorage} from '../../__tests__/support/memoryStorage';
import {fingerOf} from '../../practice/music/fingerboard';
import {concludeSession} from '../../synth/concludeSession';
import {writeHistory} from '../../dev/writeHistory';
import {playedSession} from '../../synth/playedSession';
import {G_MAJOR_MIDIS, simulateNotes} from '../../synth/player';
import {createRandom} from '../../synth/random';

/** What is stored after three days with a 2nd finger that is sharp on all four strings. */
export async function storedDaysOfSharpFinger() {
  const storage = createMemoryStorage();
  const history = [3, 2, 1].map(daysAgo => {
    const notes = simulateNotes(createRandom(daysAgo), {
      midis: G_MAJOR_MIDIS.filter(midi => midi <= 83),
      scatterCents: 5,
      openScatterCents: 1,
      habit: ({midi, errorCents}) => errorCents + (fingerOf(midi) === 2 ? 24 : 0),
    });
    const session = playedSession(notes, {start: subDays(new Date(), daysAgo)});
    return {session: {...concludeSession(session, notes), pieces: []}, notes};
  });
  await writeHistory(storage, history);
  return [...storage.values];
}
