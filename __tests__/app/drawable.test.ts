import {hzOf, join, silence} from '../../synth/sound';
import {sineTones} from '../../synth/tones';
import {launchApp, tonesOffBy} from '../support/phoneApp';

/** A length or a shorthand that was left as CSS, which only a browser understands. */
const RAW_CSS = /\d(px|r?em|v[wh])\b|\b(calc|var)\(/;

function browserOnlyParts({type, props, children}): string[] {
  const style = require('react-native').StyleSheet.flatten(props.style) ?? {};
  return [
    ...Object.entries(style)
      .filter(([, value]) => RAW_CSS.test(String(value)))
      .map(([name, value]) => `${name}: ${value}`),
    ...(children ?? []).flatMap(child => {
      if (typeof child !== 'string') {
        return browserOnlyParts(child);
      }
      return type === 'Text' ? [] : [`"${child}" outside Text`];
    }),
  ];
}

test('no screen has bare text, or a style that only a browser accepts', async () => {
  const {screen, open, tap, toggle, play} = await launchApp();
  const check = () => expect([screen().toJSON()].flat().flatMap(browserOnlyParts)).toEqual([]);

  // Trends needs two sessions.
  for (let session = 0; session < 2; session++) {
    await tap('Start');
    await play(tonesOffBy(0, 20, -20));
    check();
    await tap('Stop');
    check();
    // From iOS 26, a swipe back from anywhere would race a drag along the timeline.
    expect(screen().UNSAFE_queryAllByProps({fullScreenSwipeEnabled: false})).not.toEqual([]);
    await tap('Back');
  }
  for (const name of ['History', 'Trends', 'Settings', 'Goals']) {
    await open(name);
    check();
  }
  await tap('New goal');
  await toggle(/Only some notes/, true);
  await toggle(/Deadline/, true);
  await tap('Cancel');
  check();
});

test("a phone can draw a Summary's pieces and their dialog", async () => {
  const {screen, tap, play} = await launchApp();
  const check = () => expect([screen().toJSON()].flat().flatMap(browserOnlyParts)).toEqual([]);
  const steps = [0, 2, 4, 5, 7, 9, 11, 12, 11, 9, 7, 5, 4, 2, 0];
  const scaleOn = (tonic: number) =>
    join(
      sineTones(steps.map(step => ({hz: hzOf(tonic + step), ms: 200, restMs: 0}))),
      silence(2000),
    );

  await tap('Start');
  await play(join(...[69, 69, 60].map(scaleOn)));
  await tap('Stop');
  await play(silence(300));
  for (const step of ['Join with another piece', 'Split off a part']) {
    await tap(/^A major scale/);
    check();
    await tap(step);
    check();
    await tap('Cancel');
  }
});
