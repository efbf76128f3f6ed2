import {createAsyncStorage} from '@react-native-async-storage/async-storage';

export const storage = createAsyncStorage('violin-intonation');

/** Unless it is asked not to, a browser may clear a site's data when space is short. */
export function askToKeepStorage(): void {
  navigator.storage.persist().catch(() => {});
}
