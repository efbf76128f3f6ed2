import {configureStore} from '@reduxjs/toolkit';
import {setKeepAwake} from '../device/keepAwake';
import {storage as deviceStorage} from '../device/storage';
import {forgetUnheardNotices} from './notices';
import {reducer, type Backstage} from './state';
import {Database} from './storage/Database';
import type {KeyValueStorage} from './storage/WriteQueue';

export function createAppStore(storage: KeyValueStorage = deviceStorage) {
  const backstage: Backstage = {
    database: new Database(storage),
    opening: null,
    running: null,
    pendingStart: null,
    leftAtMs: null,
    undoable: new Map(),
  };
  const store = configureStore({
    reducer,
    // In development both checks would walk the whole history at every note.
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: backstage},
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  forgetUnheardNotices();

  let isAwake = false;
  store.subscribe(() => {
    const {live, settings} = store.getState();
    const shouldBeAwake = settings.keepAwake && live.session?.state === 'recording';
    if (shouldBeAwake !== isAwake) {
      isAwake = shouldBeAwake;
      setKeepAwake(isAwake);
    }
  });
  return store;
}
