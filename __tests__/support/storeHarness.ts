import {AppState} from 'react-native';
import {SAMPLE_RATE_HZ} from '../../pitch/limits';
import {
  createAppStore,
  openApp,
  openBackup,
  restoreBackup,
  saveBackup,
  selectPendingDigests,
  subscribeToNotices,
} from '../../store';
import {createMemoryStorage} from './memoryStorage';

/** The phone as the store sees it through device/. */
const mockPhone = {
  access: 'granted',
  /** Resolves the system prompt, while one is showing. */
  answerPrompt: null,
  prompts: 0,
  settingsOpened: 0,
  isAwake: false,
  microphones: [],
  appStateListeners: [],
  /** The last backup that was handed over, and the file that the picker gives. */
  savedBackup: null as Buffer | null,
  fileToPick: null as Buffer | null,
  askedToKeepStorage: false,
};
export const phone = mockPhone;

jest.mock('react-native', () => ({AppState: {}}));
jest.mock('../../device/storage', () => ({
  askToKeepStorage: () => (mockPhone.askedToKeepStorage = true),
}));
jest.mock('../../device/backupFile', () => ({
  removeWorkingFiles: async () => {},
  createOutgoingFile: async () => {
    const chunks = [];
    return {
      append: async bytes => chunks.push(bytes),
      handOver: async () => Boolean((mockPhone.savedBackup = Buffer.concat(chunks))),
      discard: async () => {},
    };
  },
  pickIncomingFile: async () => {
    const bytes = mockPhone.fileToPick;
    return (
      bytes && {
        sizeBytes: bytes.length,
        read: async (position, length) => bytes.subarray(position, position + length),
        close: async () => {},
      }
    );
  },
}));
jest.mock('../../device/audioStream', () => ({MAKE_UP_GAIN_DB: 12}));
jest.mock('../../device/keepAwake', () => ({setKeepAwake: on => (mockPhone.isAwake = on)}));
jest.mock('../../device/microphone', () => ({
  openMicrophone: handlers => {
    mockPhone.microphones.push(handlers);
    return {
      close: () =>
        (mockPhone.microphones = mockPhone.microphones.filter(other => other !== handlers)),
    };
  },
}));
jest.mock('../../device/permission', () => ({
  HAS_SYSTEM_SETTINGS: true,
  checkMicrophoneAccess: async () => mockPhone.access,
  openSystemSettings: async () => (mockPhone.settingsOpened += 1),
  requestMicrophoneAccess: () =>
    new Promise(resolve => {
      mockPhone.prompts += 1;
      mockPhone.answerPrompt = answer => resolve((mockPhone.access = answer));
    }),
}));

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

let unsubscribe = () => {};

beforeEach(() => {
  // A Wednesday.
  jest.useFakeTimers({now: new Date(2027, 2, 10, 18), doNotFake: ['setImmediate', 'nextTick']});
  Object.assign(phone, {access: 'granted', answerPrompt: null, prompts: 0, settingsOpened: 0});
  Object.assign(phone, {savedBackup: null, fileToPick: null, askedToKeepStorage: false});
  AppState.addEventListener = (_, listener) => phone.appStateListeners.push(listener);
});
afterEach(() => jest.clearAllTimers());

/** Lets everything that waits only on promises finish. */
export const settle = () => new Promise(resolve => setImmediate(resolve));

export async function setAppState(status: string) {
  phone.appStateListeners.forEach(listener => listener(status));
  await settle();
}

export const hear = (samples: Int16Array) =>
  phone.microphones.forEach(({onSamples}) => onSamples(samples));
export const silence = (ms: number) => new Int16Array((ms * SAMPLE_RATE_HZ) / 1000);

export async function interrupt(reason: string) {
  phone.microphones.splice(0).forEach(({onInterrupted}) => onInterrupted(reason));
  await settle();
}

/** Kills the running app, if any, and starts another without waiting for it to open. */
export function startLaunch(storage = createMemoryStorage()) {
  // Clearing the timers also winds the fake clock back.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  unsubscribe();
  Object.assign(phone, {isAwake: false, microphones: [], appStateListeners: []});
  const store = createAppStore(storage);
  const notices = [];
  unsubscribe = subscribeToNotices(notice => notices.push(notice));
  return {
    ...store,
    storage,
    notices,
    stopHearingNotices: unsubscribe,
    opened: store.dispatch(openApp()),
  };
}

export async function launch(storage = createMemoryStorage()) {
  const app = startLaunch(storage);
  await app.opened;
  await settle();
  return app;
}

/** Lets the background analyse every session that waits, and then tidy the pieces. */
export async function catchUp(app) {
  for (let idleTurns = 0, turns = 0; idleTurns < 3; turns++) {
    expect(turns).toBeLessThan(100);
    await settle();
    jest.advanceTimersByTime(0);
    idleTurns = selectPendingDigests(app.getState()) > 0 ? 0 : idleTurns + 1;
  }
  await settle();
  return app;
}

/** Saves a backup, and gives the file. */
export async function saved(app): Promise<Buffer> {
  await app.dispatch(saveBackup());
  return phone.savedBackup;
}

export async function restore(app, file: Buffer) {
  phone.fileToPick = file;
  await app.dispatch(openBackup());
  await app.dispatch(restoreBackup());
  await settle();
  return app.getState().backup.outcome;
}
