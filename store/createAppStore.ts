import {configureStore} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {setKeepAwake} from '../device/keepAwake';
import {askToKeepStorage, storage as deviceStorage} from '../device/storage';
import {analyseInBackground} from './backgroundAnalysis';
import {forgetUndeliveredNotices} from './events';
import {setOnScreen} from './inSlices';
import {save} from './saving';
import {isMicrophoneOn} from './slices/live';
import {recordsOf, reducer, type RootState, type Services} from './state';
import {Database} from './storage/Database';
import type {KeyValueStorage} from './storage/WriteQueue';

const shouldStayAwake = ({settings, live, backup}: RootState) =>
  (settings.keepAwake && isMicrophoneOn(live.phase)) || backup.step !== 'idle';

const hasPractice = ({history, goals}: RootState) => history.sessions.length + goals.length > 0;

/** Redux owns the records. The disk and the screen's sleep follow it, so no action minds them. */
export function createAppStore(storage: KeyValueStorage = deviceStorage) {
  const services: Services = {database: new Database(storage), opening: null, running: null};
  const store = configureStore({
    reducer,
    // In development both checks would walk the whole history at every note.
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  forgetUndeliveredNotices();
  setOnScreen(true);

  function follow<Value>(select: (state: RootState) => Value, onChange: (value: Value) => void) {
    let last = select(store.getState());
    store.subscribe(() => {
      const value = select(store.getState());
      if (!shallowEqual(value, last)) {
        onChange((last = value));
      }
    });
  }

  follow(recordsOf, records => {
    services.database.follow(records);
    store.dispatch(save());
  });
  follow(({app}) => app.leftAtMs === null, setOnScreen);
  follow(shouldStayAwake, setKeepAwake);
  follow(hasPractice, isThere => isThere && askToKeepStorage());
  store.subscribe(store.dispatch(analyseInBackground()));
  return store;
}
