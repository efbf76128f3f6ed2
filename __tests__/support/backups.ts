import {writeBackup} from '../../store/backup/writeBackup';
import {Database} from '../../store/storage/Database';
import {storageWith} from './storedSessions';

/** The file that the app saves of these sessions and their notes. */
export async function backupOf(history): Promise<Buffer> {
  const database = new Database(await storageWith(history));
  await database.loadFirstPart();
  await database.loadHistory();
  const chunks = [];
  const file = {append: async bytes => chunks.push(bytes)};
  await writeBackup(database.takeLoaded(), database.notes, file, () => {});
  return Buffer.concat(chunks);
}
