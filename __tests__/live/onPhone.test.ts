import {samplesIn} from '../../synth/sound';
import {sineTones} from '../../synth/tones';
import {playViolin} from '../../synth/violin';
import {launchApp} from '../support/phoneApp';

let commits = 0;
global.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: () => commits++,
};

const announced = () =>
  require('react-native').AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
    ([message]) => message,
  );

test('on a phone, the note, the needle and the trace follow a correction with no React render', async () => {
  const {screen, tap, play, textOf} = await launchApp();
  const needleDp = () =>
    screen().getByTestId('live-needle').props.jestAnimatedStyle.value.transform[0].translateX;
  const drawn = () =>
    screen()
      .getByTestId('live-trace')
      .findAll(view => view.props.jestAnimatedProps?.value.d)
      .map(view => view.props.jestAnimatedProps.value.d)
      .join('');
  await tap('Start');
  expect(commits).toBeGreaterThan(0);

  // It ends before the clock's first second, which React does draw.
  const sound = playViolin([{midi: 78, cents: 28, ms: 1500, correction: {atMs: 300, cents: 0}}]);
  await play(sound.subarray(0, samplesIn(300)));
  expect(['live-note', 'live-state'].map(textOf)).toEqual(['F♯5', 'sharp']);
  const before = {commits, needleDp: needleDp(), drawn: drawn()};

  await play(sound.subarray(samplesIn(300), samplesIn(750)));
  expect(textOf('live-state')).toBe('in tune');
  expect(needleDp()).toBeLessThan(before.needleDp - 50);
  expect(drawn().length).toBeGreaterThan(before.drawn.length);
  expect(commits).toBe(before.commits);
});

test('a screen reader is told of a pause, and of its cause', async () => {
  const {phone, tap, after} = await launchApp();
  await tap('Start');
  await tap('Pause');
  await tap('Resume');
  await after(() => phone.microphone.interrupt());
  expect(announced()).toEqual(['paused', 'Paused for a call or another app.']);
});

test('five inputs show the reading, and a screen reader meets them as one line', async () => {
  const {screen, tap, play} = await launchApp();
  await tap('Start');
  await play(sineTones([{hz: 449, ms: 900}]).subarray(0, samplesIn(700)));
  const inputs = screen()
    .getByTestId('live-page')
    .findAll(view => view.type === 'TextInput');
  expect(inputs.map(({props}) => [props.accessible, props.importantForAccessibility])).toEqual(
    Array(5).fill([false, 'no']),
  );
  expect(screen().getByTestId('live-readout').props.jestAnimatedProps.value).toEqual({
    accessibilityLabel: 'A 4, +35, sharp',
  });
  const opacityOf = side =>
    screen().getByTestId(`live-glow-${side}`).props.jestAnimatedStyle.value.opacity;
  expect(['sharp', 'flat'].map(opacityOf)).toEqual([1, 0]);
});
