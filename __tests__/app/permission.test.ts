import {launchApp} from '../support/phoneApp';

test('acceptance 1: First launch and permission', async () => {
  const {phone, screen, tap, after, textOf} = await launchApp({access: 'undetermined'});
  expect(phone.showsSplash).toBe(false);
  expect(phone.answerPrompt).toBeNull();

  await tap('Start');
  expect(screen().queryByText('Let the app hear your violin')).not.toBeNull();
  expect(phone.microphone.isOn).toBe(false);

  await after(() => phone.answerPrompt(true));
  await after();
  expect(phone.microphone.isOn).toBe(true);
  expect(screen().queryByText('Let the app hear your violin')).toBeNull();
  expect(textOf('live-state')).toBe('no pitch');
});

test('acceptance 10: Permission denied', async () => {
  const {phone, tap, after, textOf} = await launchApp({access: 'denied'});
  await tap('Start');
  expect(phone.answerPrompt).toBeNull();
  expect(phone.openedSettings).not.toHaveBeenCalled();

  await tap('Open settings');
  expect(phone.openedSettings).toHaveBeenCalledTimes(1);
  expect(phone.microphone.isOn).toBe(false);

  await after(() => phone.setAppState('background'));
  phone.access = 'granted';
  await after(() => phone.setAppState('active'));
  await after();
  expect(phone.microphone.isOn).toBe(true);
  expect(textOf('live-state')).toBe('no pitch');
});

test('a refusal offers the prompt while the system still gives it, and then the settings', async () => {
  const {phone, screen, tap, after} = await launchApp({access: 'undetermined'});
  await tap('Start');
  await after(() => phone.answerPrompt(false));
  if (phone.os === 'android') {
    await tap('Allow microphone');
    await after(() => phone.answerPrompt(false));
  }
  expect(screen().queryByRole('button', {name: 'Open settings'})).not.toBeNull();
  expect(phone.openedSettings).not.toHaveBeenCalled();

  await tap('Back');
  expect(screen().queryByRole('button', {name: 'Start'})).not.toBeNull();
  expect(phone.microphone.isOn).toBe(false);
});
