import {createFakeRecorder} from './fakeRecorder';
import {createFakeFiles} from './fakeFiles';

export interface PhoneOptions {
  access?: 'granted' | 'undetermined' | 'denied';
  /** What the app has stored. Pass another phone's to relaunch after a kill. */
  disk?: Map<string, string>;
  languageTags?: string[];
}

const IOS_STATUS = {granted: 'granted', undetermined: 'denied', denied: 'blocked'};

/**
 * Starts a fresh JavaScript process on a phone of the Jest project's platform: `require` the app's
 * modules afterwards. Only the native halves are fakes, so each library's own JavaScript runs.
 */
export function bootPhone({
  access = 'granted',
  disk = new Map(),
  languageTags = ['en-GB'],
}: PhoneOptions = {}) {
  jest.resetModules();
  const {AppState, Linking, NativeModules, Platform} = require('react-native');
  const audio = createFakeRecorder(Platform.OS, () => phone.access === 'granted');
  const stateListeners = new Set<(state: string) => void>();
  const {files, nativeModules: fileModules} = createFakeFiles(Platform.OS);
  let refusals = 0;

  const phone = {
    os: Platform.OS as 'ios' | 'android',
    access,
    disk,
    files,
    microphone: audio.microphone,
    /** Present while the system's microphone prompt is showing. Android's can be dismissed too. */
    answerPrompt: null as ((allow: boolean | 'dismiss') => void) | null,
    openedSettings: Linking.openSettings,
    isKeptAwake: false,
    showsSplash: true,
    /** A real share. On Android, RNShareImpl.java reports most of them as it does a cancel. */
    shareSheet: jest.fn(async _options =>
      Platform.OS === 'ios' ? {success: true, message: ''} : {success: false, message: 'CANCELED'},
    ),
    /** Android's date dialog. It stays open unless a test answers for it. */
    dateDialog: jest.fn(_options => new Promise(() => {})),
    setAppState(state: 'active' | 'inactive' | 'background') {
      AppState.currentState = state;
      stateListeners.forEach(listener => listener(state));
    },
  };

  /** The prompt takes the app out of `active`, and is answered before the app is back. */
  function prompt() {
    if (phone.access !== 'undetermined') {
      return Promise.resolve();
    }
    phone.setAppState(phone.os === 'ios' ? 'inactive' : 'background');
    return new Promise<void>(resolve => {
      phone.answerPrompt = allow => {
        phone.answerPrompt = null;
        // iOS asks once, and Android twice.
        if (allow !== 'dismiss' && (allow || ++refusals === (phone.os === 'ios' ? 1 : 2))) {
          phone.access = allow ? 'granted' : 'denied';
        }
        resolve();
        setTimeout(() => phone.setAppState('active'), 50);
      };
    });
  }

  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_event, listener) => {
    stateListeners.add(listener);
    return {remove: () => stateListeners.delete(listener)};
  });

  Object.assign(NativeModules, {
    ...fileModules,
    AudioAPIModule: audio.nativeModule,
    RNPermissions: {
      check: async () => IOS_STATUS[phone.access],
      request: () => prompt().then(() => IOS_STATUS[phone.access]),
    },
    PermissionsAndroid: {
      checkPermission: async () => phone.access === 'granted',
      requestPermission: async () => {
        await prompt();
        // As PermissionsModule.kt answers. A rationale is due between the two refusals.
        const isRationaleDue = phone.access === 'undetermined' && refusals > 0;
        const refusal = isRationaleDue ? 'denied' : 'never_ask_again';
        return phone.access === 'granted' ? 'granted' : refusal;
      },
    },
    RNAsyncStorage: {
      getValues: async (_name, keys) => keys.map(key => ({key, value: disk.get(key) ?? null})),
      setValues: async (_name, entries) => entries.forEach(({key, value}) => disk.set(key, value)),
      removeValues: async (_name, keys) => keys.forEach(key => disk.delete(key)),
      getKeys: async () => [...disk.keys()],
      clearStorage: async () => disk.clear(),
    },
    ReactNativeKCKeepAwake: {
      activate: () => (phone.isKeptAwake = true),
      deactivate: () => (phone.isKeptAwake = false),
    },
    RNBootSplash: {hide: async () => (phone.showsSplash = false)},
    RNLocalize: {getLocales: () => languageTags.map(languageTag => ({languageTag}))},
    RNCDatePicker: {open: phone.dateDialog, dismiss: async () => true},
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNShare: {
      getConstants: () => ({}),
      open: phone.shareSheet,
      isBase64File: async url => url.startsWith('data:'),
    },
  });
  return phone;
}
