import {Platform} from 'react-native';
import {bootPhone, type PhoneOptions} from '../support/nativeFakes';

function boot(access: PhoneOptions['access']) {
  const phone = bootPhone({access});
  const permission = require('../../device/permission');
  async function answer(allow: boolean | 'dismiss') {
    const request = permission.requestMicrophoneAccess();
    await jest.advanceTimersByTimeAsync(1500);
    phone.answerPrompt(allow);
    return request;
  }
  return {phone, answer, ...permission};
}

beforeEach(() => jest.useFakeTimers());

test('a fresh install is undetermined, and granted once the player allows it', async () => {
  const {checkMicrophoneAccess, answer, phone} = boot('undetermined');
  expect(await checkMicrophoneAccess()).toBe('undetermined');
  expect(phone.answerPrompt).toBeNull();
  expect(await answer(true)).toBe('granted');
  expect(await checkMicrophoneAccess()).toBe('granted');
});

test('access is denied only once the system will not prompt again', async () => {
  const {checkMicrophoneAccess, answer} = boot('undetermined');
  const answers = Platform.select({ios: ['denied'], android: ['undetermined', 'denied']});
  for (const expected of answers) {
    expect(await answer(false)).toBe(expected);
    expect(await checkMicrophoneAccess()).toBe(expected);
  }
});

if (Platform.OS === 'android') {
  test('dismissing the prompt is no refusal, before the first refusal or after it', async () => {
    const {checkMicrophoneAccess, answer} = boot('undetermined');
    for (const reply of ['dismiss', 'dismiss', false, 'dismiss']) {
      expect(await answer(reply)).toBe('undetermined');
      expect(await checkMicrophoneAccess()).toBe('undetermined');
    }
    expect(await answer(true)).toBe('granted');
  });

  test('answers that only look like dismissals end at the settings', async () => {
    const {answer} = boot('undetermined');
    await answer('dismiss');
    await answer('dismiss');
    expect(await answer('dismiss')).toBe('denied');
  });
}

test('a refusal from an earlier launch shows no prompt, and the settings can undo it', async () => {
  const {phone, ...permission} = boot('denied');
  expect(await permission.requestMicrophoneAccess()).toBe('denied');
  await permission.openSystemSettings();
  expect(phone.openedSettings).toHaveBeenCalledTimes(1);
  phone.access = 'granted';
  expect(await permission.checkMicrophoneAccess()).toBe('granted');
});

test('"ask every time", chosen in the settings, brings the prompt back', async () => {
  const {phone, ...permission} = boot('denied');
  await permission.requestMicrophoneAccess();
  await permission.openSystemSettings();
  phone.access = 'undetermined';
  expect(await permission.checkMicrophoneAccess()).toBe('undetermined');
});
