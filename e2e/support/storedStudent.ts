import {createMemoryStorage} from '../../__tests__/support/memoryStorage';
import {writeHistory} from '../../dev/writeHistory';
import {studentPractice} from '../../synth/student';

/** What the simulated student has stored after so many sessions. */
export async function storedStudent(
  sessionCount: number,
  options: {lastNoteCount?: number; now?: Date} = {},
) {
  const storage = createMemoryStorage();
  await writeHistory(storage, studentPractice({sessionCount, now: new Date(), ...options}));
  return storage.values;
}
