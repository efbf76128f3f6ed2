import {createWords} from '../format/words';
import {DEFAULT_SETTINGS} from '../practice/sessions/settings';
import {hzOf} from '../synth/sound';
import {sineTones} from '../synth/tones';
import {button, expect, test} from './support/app';
import {feedMicrophone} from './support/fedMicrophone';

const SCALE = [55, 57, 59, 60, 62, 64, 66, 67, 69, 71, 72, 74, 76, 78, 79];

test('at 200 % text, Pause and Stop look alike, and each of two scores has a row', async ({
  openApp,
}) => {
  // In Russian, only Stop would have room for its icon.
  const {t} = createWords('ru', DEFAULT_SETTINGS);
  const page = await openApp({locale: 'ru', textScale: 2, viewport: {width: 320, height: 568}});
  const hear = await feedMicrophone(page);
  await button(page, t('live.start')).click();
  await hear(sineTones([...SCALE, ...SCALE].map(midi => ({hz: hzOf(midi, 14), ms: 200}))));
  for (const label of [t('live.pause'), t('live.stop')]) {
    await expect(button(page, label)).toHaveText(label);
  }

  await button(page, t('live.stop')).click();
  const own = await page.getByTestId('summary-own-accuracy').boundingBox();
  const scored = await page.getByTestId('summary-accuracy').boundingBox();
  expect(scored.y).toBeGreaterThan(own.y + own.height);
});
