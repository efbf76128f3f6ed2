// Takes the place of device/storage, with a database of its own: a player's is never touched.
// `/?history=500&notes=20000` fills it with 500 simulated sessions, the last 20,000 notes long.
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {MAX_STORED_NOTES} from '../practice/sessions/session';
import {clamp} from '../practice/statistics/clamp';
import {studentPractice} from '../synth/student';
import {ONLY_TAB_LOCK} from '../web/onlyTab';
import {writeHistory} from './writeHistory';

const USUAL_SESSIONS = 120;
const MOST_SESSIONS = 20_000;

export {askToKeepStorage} from '../device/storage.web';
export const storage = createAsyncStorage('violin-intonation-demo');

const query = new URLSearchParams(location.search);

/** The whole number that the address gives for `name`, held between 1 and `most`. */
function countOf(name: string, most: number): number | undefined {
  const text = query.get(name) ?? '';
  return /^\d+$/.test(text) ? clamp(Number(text), 1, most) : undefined;
}

async function replaceAllButSettings(): Promise<void> {
  await storage.removeMany((await storage.getAllKeys()).filter(key => key !== 'settings'));
  await writeHistory(
    storage,
    studentPractice({
      sessionCount: countOf('history', MOST_SESSIONS) ?? USUAL_SESSIONS,
      lastNoteCount: countOf('notes', MAX_STORED_NOTES),
      now: new Date(),
    }),
  );
}

if (query.has('history')) {
  document.getElementById('root')?.append('Simulating a history. Close any other tab of the app.');
  await navigator.locks.request(ONLY_TAB_LOCK, replaceAllButSettings);
  // A reload then keeps what was changed since, instead of filling again.
  history.replaceState(null, '', query.has('demo') ? '/?demo' : '/');
}
