import {launchApp, tonesOffBy} from '../support/phoneApp';

afterEach(() => {
  jest.dontMock('../../screens/trends/TrendsScreen');
  jest.restoreAllMocks();
});

test('acceptance 7: Persistence', async () => {
  const first = await launchApp();
  for (const sound of [tonesOffBy(0, 30), tonesOffBy(0, 0, 0, 30)]) {
    await first.tap('Start');
    await first.play(sound);
    await first.tap('Stop');
    await first.tap('Back');
    await first.open('Live');
  }

  const {screen, open} = await launchApp({disk: first.phone.disk});
  await open('History');
  const rows = screen().getAllByTestId('history-row');
  expect(rows.map(row => row.props.accessibilityLabel.match(/\d+\.\d/)[0])).toEqual([
    '75.0',
    '50.0',
  ]);
  await open('Trends');
  const [accuracyLine] = screen().getAllByTestId('session-line');
  expect(accuracyLine.props.d.match(/[ML]/g)).toEqual(['M', 'L']);
});

test('revoking access kills the app: the session comes back paused, and Resume asks', async () => {
  const first = await launchApp();
  await first.tap('Start');
  await first.play(tonesOffBy(0, 30));
  await first.after(() => first.phone.setAppState('background'));

  const {phone, screen, tap, textOf} = await launchApp({disk: first.phone.disk, access: 'denied'});
  expect(screen().queryByText(/closed during this session/)).not.toBeNull();
  expect(textOf('live-count')).toBe('2');
  await tap('Resume');
  expect(screen().queryByRole('button', {name: 'Open settings'})).not.toBeNull();
  expect(phone.microphone.isOn).toBe(false);
});

test('a screen that throws shows a way back, and the session goes on', async () => {
  // React logs the error that the screen's guard catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.doMock('../../screens/trends/TrendsScreen', () => ({
    TrendsScreen() {
      throw new Error('Broken chart');
    },
  }));
  const {phone, screen, tap, open, play, textOf} = await launchApp();
  await tap('Start');
  await play(tonesOffBy(0));
  await open('Trends');
  expect(screen().queryByText('This screen ran into a problem')).not.toBeNull();

  await play(tonesOffBy(0));
  await tap('Go to Live');
  expect(phone.microphone.isOn).toBe(true);
  expect(textOf('live-count')).toBe('2');
});

test('a backup is saved with no dialog under the system’s sheet, and restores on a new phone', async () => {
  const old = await launchApp();
  await old.tap('Start');
  await old.play(tonesOffBy(0));
  await old.tap('Stop');
  await old.tap('Back');
  await old.open('Settings');
  let answer;
  old.phone.files.answerSave = () => new Promise(resolve => (answer = resolve));
  for (const [choice, status] of [
    ['cancel', /^No backup saved yet/],
    ['save', /^Last backup/],
  ] as const) {
    await old.tap('Save a backup');
    expect(old.screen().queryByRole('button', {name: 'Cancel'})).toBeNull();
    await old.after(() => answer(choice));
    expect(old.screen().queryByText(status)).not.toBeNull();
  }

  const {phone, screen, tap, open} = await launchApp();
  [phone.files.toPick] = old.phone.files.saved.values();
  await open('Settings');
  await tap('Restore a backup');
  // On iOS the picker may still be closing, and a Modal would then never be presented.
  const modals = screen().UNSAFE_queryAllByType(require('react-native').Modal);
  expect(modals.filter(({props}) => props.visible !== false)).toHaveLength(
    phone.os === 'ios' ? 0 : 1,
  );
  await tap('Restore');
  expect(screen().queryByText(/^Sessions added: 1/)).not.toBeNull();
});
