import {createAsyncStorage} from '@react-native-async-storage/async-storage';

export const storage = createAsyncStorage('violin-intonation');

/** A phone never clears an app's database by itself. */
export function askToKeepStorage(): void {}
