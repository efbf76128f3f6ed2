import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {IS_DEMO} from './browser/demoSource';

/** The demo's sessions are kept apart, so that they never enter a player's trends. */
export const storage = createAsyncStorage(IS_DEMO ? 'violin-intonation-demo' : 'violin-intonation');

/** Unless it is asked not to, a browser may clear a site's data when space is short. */
export function askToKeepStorage(): void {
  navigator.storage.persist().catch(() => {});
}
