import type {Page} from '@playwright/test';
import {createWords} from '../format/words';
import {DEFAULT_SETTINGS, LANGUAGES, SPELLINGS} from '../practice/sessions/settings';
import {versioned} from '../store/storage/upgrades';
import {hzOf, join, mix, samplesIn, silence} from '../synth/sound';
import {sineTones} from '../synth/tones';
import {playViolin} from '../synth/violin';
import {button, expect, test} from './support/app';
import {feedMicrophone} from './support/fedMicrophone';
import {inspectLive} from './support/liveFaults';
import {replaceStored} from './support/replaceStored';
import {storedDaysOfSharpFinger} from './support/sharpFinger';

const SIZES = [
  [320, 568],
  [390, 844],
  [568, 320],
  [640, 360],
];
const TEXT_SCALES = [1, 2];

/** Every pitch with two names, and G: these have the longest names in any language. */
const LONG_NAMES = [66, 68, 78, 80, 79, 80, 78, 68, 70, 73, 75, 80];

const tones = (midis: number[]) =>
  sineTones(midis.map(midi => ({hz: hzOf(midi), ms: 120, restMs: 30})));
const held = (midi: number, cents: number) =>
  sineTones([{hz: hzOf(midi, cents), ms: 900}]).subarray(0, samplesIn(700));

const bowed = (midi: number) => playViolin([{midi, ms: 1000}]).subarray(0, samplesIn(800));

const SCALE = [55, 57, 59, 60, 62, 64, 66, 67, 69, 71, 72, 74, 76, 78, 79];
const scaleAt443 = join(
  playViolin(
    SCALE.map(midi => ({midi, ms: 260})),
    {a4Hz: 443},
  ),
  silence(1500),
);

/** Each follows on from the one before. The first is the only one in which spelling shows. */
const MOMENTS = [
  {
    name: '100 % and a hint',
    sound: join(tones(LONG_NAMES), held(80, -45)),
    shows: ['hint', 'accuracy'],
  },
  {name: 'the task in a rest', sound: silence(1500), shows: ['recent']},
  {
    name: 'a double stop',
    sound: join(
      silence(300),
      mix(bowed(68), bowed(71)).map(sample => sample / 2),
    ),
    shows: ['hint'],
  },
  {name: 'out of range', sound: held(103, 30), shows: ['hint']},
  {
    name: 'a try and an offer',
    sound: join(silence(1500), scaleAt443, scaleAt443, scaleAt443),
    shows: ['try', 'offer'],
  },
];

const mute = (page: Page) =>
  page.evaluate(() => window.microphoneTrack.dispatchEvent(new Event('mute')));

/** Android rounds font sizes up, so text there is wider than in a browser. */
const widenText = (page: Page) =>
  page.addInitScript(() => {
    window.FontFace = class extends FontFace {
      constructor(family, source, descriptors) {
        super(family, source, {...descriptors, sizeAdjust: '105%'});
      }
    };
  });

for (const textScale of TEXT_SCALES) {
  test(`Live fits and stands still at ${100 * textScale} % text, in every language, spelling and size`, async ({
    openApp,
  }) => {
    test.setTimeout(600_000);
    const page = await openApp({textScale});
    await widenText(page);
    const hear = await feedMicrophone(page);
    const history = await storedDaysOfSharpFinger();
    const faults = [];

    for (const language of LANGUAGES) {
      for (const spelling of SPELLINGS) {
        const placesBySize = new Map();
        const inspect = async (moment: string, isRunning = true) => {
          for (const [width, height] of SIZES) {
            const found = await inspectLive(page, width, height);
            const places = isRunning && (placesBySize.get(width) ?? String(found.places));
            if (places) {
              placesBySize.set(width, places);
              found.faults.push(...(places === String(found.places) ? [] : ['a part has moved']));
            }
            faults.push(
              ...found.faults.map(
                fault => `${language}, ${spelling}, ${width}×${height}, ${moment}: ${fault}`,
              ),
            );
          }
        };

        const settings = {...DEFAULT_SETTINGS, language, spelling};
        const inFull = spelling === DEFAULT_SETTINGS.spelling;
        await replaceStored(page, [
          ...(inFull ? history : []),
          ['settings', JSON.stringify(versioned(settings))],
        ]);
        await page.getByTestId(inFull ? 'live-evidence' : 'live-task').waitFor();
        await inspect(inFull ? 'the task' : 'the greeting', false);
        await button(page, createWords(language, settings).t('live.start')).click();
        for (const {name, sound, shows} of inFull ? MOMENTS : MOMENTS.slice(0, 1)) {
          await hear(sound);
          for (const part of shows) {
            await expect(page.getByTestId(`live-${part}`)).toHaveText(
              part === 'accuracy' ? /100/ : /./,
            );
          }
          await inspect(name);
        }
        if (inFull) {
          await mute(page);
          await expect(page.getByTestId('live-offer')).toBeHidden();
          await inspect('the longest banner');
        }
      }
    }
    expect(faults).toEqual([]);
  });
}
