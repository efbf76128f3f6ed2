import type {HeardNote} from '../pitch';
import type {Repertoire} from '../practice/pieces';
import {withCurrentPieces} from '../practice/sessions/recogniseSession';
import type {Session} from '../practice/sessions/session';
import {Database} from '../store/storage/Database';
import type {KeyValueStorage} from '../store/storage/WriteQueue';

const SESSIONS_PER_TRANSACTION = 100;

/**
 * Adds sessions to a storage that no running app has open, as the app would write them: to the
 * history, or as the checkpoints that a killed app leaves.
 */
export async function writeHistory(
  storage: KeyValueStorage,
  history: Iterable<{session: Session; notes: readonly HeardNote[]; repertoire?: Repertoire}>,
  list: 'sessions' | 'checkpoints' = 'sessions',
): Promise<void> {
  const database = new Database(storage);
  await database.loadFirstPart();
  await database.loadHistory();
  const records = database.takeLoaded();
  let sessions = [...records[list]];
  let {pieces} = records;
  const commit = async () => {
    database.follow({...records, pieces, [list]: [...sessions]});
    if (!(await database.flush())) {
      throw new Error(
        `The history could not be written (${database.problem() ?? 'write failed'}).`,
      );
    }
  };
  for (const {session, notes, repertoire} of history) {
    pieces = repertoire ?? pieces;
    database.notes.write(session.id, notes);
    if (sessions.push(session) % SESSIONS_PER_TRANSACTION === 0) {
      await commit();
    }
  }
  sessions = sessions.map(session => withCurrentPieces(session, pieces));
  await commit();
}
