import type {HeardNote} from '../../pitch';
import type {Session} from '../../practice/session';
import {Database} from './Database';
import type {KeyValueStorage} from './WriteQueue';

const SESSIONS_PER_TRANSACTION = 100;

/** Adds completed sessions to a storage that no running app has open, as the app would write them. */
export async function writeHistory(
  storage: KeyValueStorage,
  history: Iterable<{session: Session; notes: readonly HeardNote[]}>,
): Promise<void> {
  const database = new Database(storage);
  await database.open();
  await database.sessions.load();
  const commit = async () => {
    if (!(await database.flush())) {
      throw new Error(
        `The history could not be written (${database.problem() ?? 'write failed'}).`,
      );
    }
  };
  let count = 0;
  for (const {session, notes} of history) {
    database.sessions.put(session);
    database.notes.write(session.id, notes);
    if (++count % SESSIONS_PER_TRANSACTION === 0) {
      await commit();
    }
  }
  await commit();
}
