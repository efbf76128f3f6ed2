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
