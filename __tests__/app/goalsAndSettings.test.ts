import {launchApp, tonesOffBy} from '../support/phoneApp';

test('a goal with a scope and a deadline is made in the sheet, and shows its progress', async () => {
  const {phone, screen, open, tap, after, toggle, play} = await launchApp();
  await open('Goals');
  await tap('New goal');
  await tap('Save');
  expect(screen().queryByText('Enter a number, such as 80.')).not.toBeNull();

  await after(() =>
    screen()
      .getByLabelText(/^Target/)
      .props.onChangeText('85 %'),
  );
  await toggle(/Only some notes/, true);
  await toggle(/Deadline/, true);
  await tap('Save');
  expect(JSON.parse(phone.disk.get('goals'))).toMatchObject([
    {target: 85, noteScope: {minMidi: 81, maxMidi: 88}, deadline: expect.any(String)},
  ]);
  expect(screen().queryByRole('button', {name: 'Save'})).toBeNull();

  await open('Live');
  await tap('Start');
  await play(tonesOffBy(0));
  await tap('Stop');
  await tap('Back');
  await open('Goals');
  expect(screen().queryByText(/^Too few of these notes/)).not.toBeNull();
});

test('the goal sheet’s fields may scroll beside the sheet’s own pan gesture', async () => {
  const {open, tap} = await launchApp();
  const native = require('react-native-gesture-handler/lib/module/RNGestureHandlerModule').default;
  const created = jest.spyOn(native, 'createGestureHandler');
  const related = jest.spyOn(native, 'configureRelations');
  await open('Goals');
  created.mockClear();
  await tap('New goal');

  const tagOf = (kind: string) => created.mock.calls.findLast(([name]) => name === kind)[1];
  const [, relations] = related.mock.calls.findLast(
    ([tag]) => tag === tagOf('NativeViewGestureHandler'),
  );
  expect(relations).toMatchObject({simultaneousHandlers: [tagOf('PanGestureHandler')]});
});

test('a slider moves for a sideways drag and a screen reader, and not for a drag that is taken over', async () => {
  const {phone, screen, open, after} = await launchApp();
  const {
    fireGestureHandler,
    getByGestureTestId,
  } = require('react-native-gesture-handler/jest-utils');
  const {State} = require('react-native-gesture-handler');
  const storedA = () => JSON.parse(phone.disk.get('settings') ?? '{"a4Hz": 440}').a4Hz;
  const dragTo = (x: number, state: number) =>
    after(() =>
      fireGestureHandler(getByGestureTestId('A4 reference'), [
        {state: State.BEGAN, x: 200},
        {state: State.ACTIVE, x: 180},
        {x},
        {state, x},
      ]),
    );
  await open('Settings');

  await dragTo(0, State.CANCELLED);
  expect(storedA()).toBe(440);
  await dragTo(0, State.END);
  expect(storedA()).toBe(430);
  const slider = screen().getByRole('adjustable', {name: 'A4 reference'});
  await after(() => slider.props.onAccessibilityAction({nativeEvent: {actionName: 'increment'}}));
  expect(storedA()).toBe(431);
});

test('the status bar follows the theme, and a switch is centred in its row', async () => {
  const {screen, open, after} = await launchApp();
  const {StyleSheet} = require('react-native');
  const barStyle = () => screen().root.find(({type}) => type === 'RNSScreen').props.statusBarStyle;
  await open('Settings');
  expect(barStyle()).toBe('light');
  await after(() => screen().getByRole('radio', {name: 'Light'}).props.onClick({}));
  expect(barStyle()).toBe('dark');

  const toggle = screen().root.find(({type}) => /^(RCT|Android)Switch$/.test(type));
  expect(StyleSheet.flatten(toggle.props.style).alignSelf).toBe('center');
});

test('settings are stored, and deleting all data removes them', async () => {
  const {phone, open, tap} = await launchApp();
  await open('Settings');
  await tap('Raise the tolerance');
  expect(JSON.parse(phone.disk.get('settings'))).toMatchObject({toleranceCents: 11});

  await tap('Delete all data');
  await tap('Continue');
  await tap('Delete everything');
  expect(phone.disk.size).toBe(0);
});
