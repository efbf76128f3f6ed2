import type {Page} from '@playwright/test';
import {button, expect, shown, test, tonesOffBy} from './support/app';

/** Keeps hold of the tracks and the audio contexts that the app opens from now on. */
const watchAudio = (page: Page) =>
  page.evaluate(() => {
    window.opened = [];
    const {createMediaStreamSource} = AudioContext.prototype;
    AudioContext.prototype.createMediaStreamSource = function (stream) {
      window.opened.push({context: this, track: stream.getAudioTracks()[0]});
      return createMediaStreamSource.call(this, stream);
    };
  });

const states = (page: Page) =>
  page.evaluate(() => window.opened.map(({context, track}) => [context.state, track.readyState]));

async function startListening(page: Page) {
  await watchAudio(page);
  await button(page, 'Start').click();
  await expect.poll(() => states(page)).toEqual([['running', 'live']]);
}

test('a page that is blocked for seconds loses no note, and sees no stall', async ({openApp}) => {
  const page = await openApp({sound: tonesOffBy(Array(10).fill(0))});
  await startListening(page);
  await page.evaluate(() => {
    const untilMs = performance.now() + 6000;
    while (performance.now() < untilMs) {}
  });
  await expect(page.getByTestId('live-count')).toHaveText('10');
  await expect(button(page, 'Pause')).toBeVisible();
});

test('the microphone is unfiltered, stays on through digital silence, and is off at Pause', async ({
  openApp,
}) => {
  const page = await openApp();
  await startListening(page);
  expect(await page.evaluate(() => window.opened[0].track.getSettings())).toMatchObject({
    echoCancellation: false,
    noiseSuppression: false,
    autoGainControl: false,
  });
  await expect(page.getByTestId('live-time')).toHaveText(/0:0[5-9]/);
  await button(page, 'Pause').click();
  await expect.poll(() => states(page)).toEqual([['closed', 'ended']]);
});

test('sound that stops arriving pauses the session, and Resume opens it afresh', async ({
  openApp,
}) => {
  const page = await openApp();
  await startListening(page);
  await page.evaluate(() => window.opened[0].context.suspend());
  await expect(shown(page, 'stopped sending sound')).toBeVisible();
  await button(page, 'Resume').click();
  await expect
    .poll(() => states(page))
    .toEqual([
      ['closed', 'ended'],
      ['running', 'live'],
    ]);
});

test('an unplugged microphone is not taken for a refusal', async ({openApp}) => {
  const page = await openApp();
  await startListening(page);
  await page.evaluate(() => window.opened[0].track.dispatchEvent(new Event('ended')));
  await expect(shown(page, /microphone isn.t available/)).toBeVisible();
  await expect(button(page, 'Resume')).toBeVisible();
});

test('a Pause while the microphone is still opening leaves it off', async ({openApp}) => {
  const page = await openApp();
  await page.evaluate(() => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async constraints => {
      const stream = await getUserMedia(constraints);
      window.track = stream.getAudioTracks()[0];
      return new Promise(resolve => (window.finishOpening = () => resolve(stream)));
    };
  });
  await button(page, 'Start').click();
  await page.waitForFunction(() => window.track);
  await button(page, 'Pause').press('Enter');
  await expect(button(page, 'Resume')).toBeVisible();
  await page.evaluate(() => window.finishOpening());
  await expect.poll(() => page.evaluate(() => window.track.readyState)).toBe('ended');
});

test('a microphone that never opens is waited for, and then pauses the session', async ({
  openApp,
}) => {
  const page = await openApp();
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
  });
  await button(page, 'Start').click();
  await expect(page.getByTestId('live-hint')).toHaveText('Waiting for the microphone…');
  await expect(page.getByRole('alert')).toHaveText(/microphone isn.t available/);
  await expect(button(page, 'Resume')).toBeVisible();
});
