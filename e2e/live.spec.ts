import type {Page} from '@playwright/test';
import {noise} from '../synth/room';
import {hzOf, join, mix, silence} from '../synth/sound';
import {sineTones} from '../synth/tones';
import {playViolin} from '../synth/violin';
import {themes} from '../theme/colours';
import {button, expect, openScreen, pauseBetweenTaps, shown, test} from './support/app';
import {LEAD_IN_MS} from './support/browser';
import {doubleTap} from './support/touch';

const rgb = (hex: string) =>
  `rgb(${hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16))
    .join(', ')})`;

/** Notes what Live shows in every frame from now on, so that no check has to catch a moment. */
async function film(page: Page) {
  await page.evaluate(() => {
    const part = (name: string) => document.querySelector(`[data-testid="live-${name}"]`);
    window.shots = [];
    (function shoot() {
      const dial = part('needle').parentElement.getBoundingClientRect();
      const needle = part('needle').getBoundingClientRect();
      if (part('note')) {
        window.shots.push({
          note: part('note').textContent,
          cents: Number(part('cents').textContent.replace('−', '-')),
          state: part('state').textContent,
          hint: part('hint').textContent,
          colour: getComputedStyle(part('cents')).color,
          needleColour: getComputedStyle(part('needle')).backgroundColor,
          needleCents:
            (100 * (needle.x + needle.width / 2 - dial.x - dial.width / 2)) / (dial.width - 8),
        });
      }
      requestAnimationFrame(shoot);
    })();
  });
  return () => page.evaluate(() => window.shots);
}

async function watch(page: Page, noteCount: number) {
  const shots = await film(page);
  await button(page, 'Start').click();
  await expect(page.getByTestId('live-count')).toHaveText(String(noteCount), {timeout: 30_000});
  return (await shots()).filter(shot => shot.note !== '–');
}

const middleOf = shots => shots[Math.floor(shots.length / 2)];

test('acceptance 2: Centred note', async ({openApp}) => {
  const shot = middleOf(await watch(await openApp({sound: sineTones([{hz: 880, ms: 1000}])}), 1));
  expect(shot).toMatchObject({note: 'A5', state: 'in tune', colour: rgb(themes.dark.inTune)});
  expect(Math.abs(shot.cents)).toBeLessThanOrEqual(1);
});

test('acceptance 3: Sharp note', async ({openApp}) => {
  const page = await openApp({sound: sineTones([{hz: 449, ms: 1500}])});
  const shot = middleOf(await watch(page, 1));
  expect(shot).toMatchObject({
    note: 'A4',
    cents: 35,
    state: 'sharp',
    colour: rgb(themes.dark.sharp),
  });
  expect(shot.needleCents).toBeCloseTo(35, 0);
  await expect(page.getByTestId('live-accuracy')).toHaveText(/^0\.0\s%$/);
});

test('acceptance 4: Short sounds ignored', async ({openApp}) => {
  const page = await openApp({sound: sineTones([{hz: 880, ms: 50}])});
  await button(page, 'Start').click();
  await expect(page.getByTestId('live-time')).toHaveText(/0:0[3-9]/);
  await expect(page.getByTestId('live-count')).toHaveText('0');
});

test('acceptance 6: Empty session', async ({openApp}) => {
  const page = await openApp();
  await button(page, 'Start').click();
  await expect(page.getByTestId('live-time')).not.toHaveText('0:00');
  await button(page, 'Stop').click();
  await expect(shown(page, 'Nothing heard – session not saved')).toBeVisible();
  await openScreen(page, 'History');
  await expect(shown(page, 'No sessions yet')).toBeVisible();
});

test('"Nothing heard" goes when the next session starts', async ({openApp}) => {
  const page = await openApp();
  await button(page, 'Start').click();
  await button(page, 'Stop').press('Enter');
  await expect(shown(page, /Nothing heard/)).toBeVisible();
  await button(page, 'Start').press('Enter');
  await expect(shown(page, /Nothing heard/)).toBeHidden({timeout: 2000});
});

test('Stop in silence keeps the chosen key, and its toast leaves the counters in view', async ({
  openApp,
}) => {
  const page = await openApp();
  await page.getByTestId('live-key').click();
  await page.getByRole('combobox', {name: 'Key'}).selectOption({label: 'D major'});
  await button(page, 'Done').click();
  for (const [width, height] of [
    [320, 568],
    [568, 320],
  ]) {
    await page.setViewportSize({width, height});
    await button(page, 'Start').click();
    await button(page, 'Stop').click();
    const toast = page.getByRole('alert').filter({hasText: 'Nothing heard'});
    await toast.hover();
    const [{y, height: toastDp}, counter] = await Promise.all([
      toast.boundingBox(),
      page.getByTestId('live-count').boundingBox(),
    ]);
    expect(y + toastDp).toBeLessThan(counter.y);
    await expect(page.getByTestId('live-key')).toHaveText('D major');
  }
});

test('a microphone at 48 kHz reads the same cents', async ({openApp}) => {
  // Played at 48 kHz, these samples sound at 449 Hz.
  const sound = sineTones([{hz: (449 * 44100) / 48000, ms: 1500}]);
  const shot = middleOf(await watch(await openApp({sound, sampleRateHz: 48000}), 1));
  expect(shot).toMatchObject({note: 'A4', cents: 35});
});

test('number, colour and needle agree in every frame of a correction', async ({openApp}) => {
  const sound = playViolin([
    {midi: 78, cents: 28, ms: 1600, correction: {atMs: 800, cents: 0}},
    {midi: 71, cents: -25, ms: 1600, correction: {atMs: 800, cents: 20}},
  ]);
  const shots = await watch(await openApp({sound}), 2);
  expect(new Set(shots.map(shot => shot.state))).toEqual(new Set(['sharp', 'in tune', 'flat']));
  const stateAt = (cents: number) =>
    Math.abs(cents) < 10.5 ? 'in tune' : cents > 0 ? 'sharp' : 'flat';
  for (const shot of shots) {
    expect([stateAt(shot.cents), stateAt(shot.needleCents), shot.needleColour]).toEqual([
      shot.state,
      shot.state,
      shot.colour,
    ]);
  }
});

test('hints name a note between two, one out of range, and a faint sound', async ({openApp}) => {
  const sound = join(
    sineTones([
      {hz: hzOf(77, 45), ms: 1000},
      {hz: hzOf(103), ms: 1000, restMs: 300},
    ]),
    silence(300),
    sineTones([{hz: 440, ms: 1500}]).map(sample => sample / 70),
    sineTones([{hz: 440, ms: 300, restMs: 300}]),
  );
  const page = await openApp({sound});
  await expect(page.getByTestId('live-hint')).toContainText('Tune your violin first');
  const shots = await film(page);
  await button(page, 'Start').click();
  await expect(page.getByTestId('live-count')).toHaveText('2');
  const hints = new Set((await shots()).map(shot => shot.hint).filter(Boolean));
  expect([...hints]).toEqual([
    'between F and F♯',
    'Only G3 to E7 is scored',
    'Too faint: move the phone closer',
  ]);
});

test('a noise that drowns the playing is named on Live, with what to do', async ({openApp}) => {
  const scale = [69, 71, 73, 74, 76, 78, 80, 81].map(midi => ({midi, ms: 400}));
  const sound = mix(playViolin(scale, {levelDb: -32}), join(silence(1000), noise(8000, -14)));
  const page = await openApp({sound});
  await button(page, 'Start').click();
  await expect(page.getByTestId('live-hint')).toHaveText(/^Too noisy: turn/);
});

test('a session goes on through rotation and other screens, with the settings it began with', async ({
  openApp,
}) => {
  const tones = Array.from({length: 10}, () => ({hz: hzOf(69, 15), ms: 400, restMs: 200}));
  const page = await openApp({sound: sineTones(tones)});
  await button(page, 'Start').click();
  await expect(page.getByTestId('live-count')).not.toHaveText('0');
  await page.setViewportSize({width: 740, height: 360});
  await page.getByRole('button', {name: /Choose the key$/}).click();
  await page.getByRole('button', {name: /^A\s=\s440.*Open Settings$/}).click();
  await page.getByRole('button', {name: /^Raise .*tolerance/i}).click({clickCount: 6});
  await button(page, 'Listening').click();
  await expect(page.getByTestId('live-count')).toHaveText('10');
  await expect(page.getByTestId('live-accuracy')).toHaveText(/^0\.0\s%$/);
});

test('double taps are harmless, and the note sounding at Pause counts', async ({openApp}) => {
  const page = await openApp({sound: sineTones([{hz: 440, ms: 30_000}])});
  await doubleTap(button(page, 'Start'));
  await expect(page.getByTestId('live-note')).toHaveText('A4');
  await page.waitForTimeout(LEAD_IN_MS / 3);
  await doubleTap(button(page, 'Pause'));
  await expect(page.getByTestId('live-state')).toHaveText('paused');
  await expect(page.getByTestId('live-count')).toHaveText('1');
  await doubleTap(button(page, 'Stop'));
  await expect(page.getByTestId('summary-notes')).toHaveText('1');
});

test('a slow second tap on Start lands on neither Pause nor Stop', async ({openApp}) => {
  const page = await openApp();
  for (const share of [0.25, 0.75]) {
    await button(page, 'Start').click({trial: true});
    const {x, y, width} = await button(page, 'Start').boundingBox();
    await page.mouse.click(x + share * width, y + 20);
    await pauseBetweenTaps(page);
    await page.mouse.click(x + share * width, y + 20);
    await expect(page.getByTestId('live-time')).toHaveText(/0:0[2-9]/);
    await button(page, 'Stop').click();
  }
});

test('the key picker gives way to the Microphone screen', async ({openApp}) => {
  const page = await openApp();
  await button(page, 'Start').click();
  await expect(page.getByTestId('live-time')).not.toHaveText('0:00');
  await page.getByTestId('live-key').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.context().clearPermissions();
  await expect(shown(page, 'Let the app hear your violin')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a session that is killed comes back paused', async ({openApp}) => {
  const page = await openApp({
    sound: sineTones([
      {hz: 440, ms: 400},
      {hz: 494, ms: 400, restMs: 200},
    ]),
  });
  await button(page, 'Start').click();
  await expect(page.getByTestId('live-time')).toHaveText(/0:(0[7-9]|1)/);
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('The app was closed during this session');
  await expect(button(page, 'Resume')).toBeVisible();
  await button(page, 'Stop').click();
  await expect(page.getByTestId('summary-notes')).toHaveText('2');
});

test('a second tab waits for the first to close, so that neither overwrites the other', async ({
  openApp,
}) => {
  const first = await openApp();
  const second = await first.context().newPage();
  await second.goto(process.env.APP_ADDRESS);
  await expect(shown(second, /open in another tab/)).toBeVisible();
  await first.close();
  await expect(button(second, 'Start')).toBeVisible();
});
