import type {Page} from '@playwright/test';
import {DEFAULT_SETTINGS} from '../practice/sessions/settings';
import {versioned} from '../store/storage/upgrades';
import {join, mix, samplesIn, silence} from '../synth/sound';
import {playViolin} from '../synth/violin';
import {button, expect, pauseBetweenTaps, shown, test} from './support/app';
import {feedMicrophone} from './support/fedMicrophone';
import {replaceStored} from './support/replaceStored';
import {storedDaysOfSharpFinger} from './support/sharpFinger';

const G_MAJOR = [55, 57, 59, 60, 62, 64, 66, 67, 69, 71, 72, 74, 76, 78, 79];
const FIRST_FINGER = [57, 64, 71, 78];
const REST = silence(1500);

const scale = (centsOf = (_midi: number) => 0, a4Hz = 440) =>
  join(
    playViolin(
      G_MAJOR.map(midi => ({midi, ms: 300, cents: centsOf(midi)})),
      {a4Hz},
    ),
    REST,
  );
const beginnersScale = scale(midi => (FIRST_FINGER.includes(midi) ? -58 : 0));

/** The first part of a long note, so that it is still sounding. */
const holding = (midi: number, cents: number) =>
  playViolin([{midi, cents, ms: 2000}]).subarray(0, samplesIn(800));

const part = (page: Page, name: string) => page.getByTestId(`live-${name}`);

async function start(page: Page) {
  const hear = await feedMicrophone(page);
  await button(page, 'Start').click();
  return hear;
}

async function expectReading(page: Page, note: string, cents: number, state: string) {
  await expect(part(page, 'note')).toHaveText(note);
  await expect(part(page, 'state')).toHaveText(state);
  const number = Number((await part(page, 'cents').textContent()).replace('−', '-'));
  expect(Math.abs(number - cents)).toBeLessThanOrEqual(2);
}

async function chooseKey(page: Page, label: string) {
  await part(page, 'key').click();
  await page.getByRole('combobox', {name: 'Key'}).selectOption({label});
  await button(page, 'Done').click();
}

test('the task shows before Start and in a rest, and the Summary says how it went', async ({
  openApp,
}) => {
  const page = await openApp();
  await expect(part(page, 'task')).toHaveText('Play what you like');
  await replaceStored(page, await storedDaysOfSharpFinger());
  const task = 'Place your 2nd finger lower on G, D, A and E';
  await expect(part(page, 'task')).toHaveText(task);
  await expect(part(page, 'evidence')).toHaveText('Sharp on each of your last 3 days');

  const hear = await start(page);
  await hear(REST);
  await expect(part(page, 'hint')).toHaveText(task);
  for (let round = 0; round < 3; round++) {
    await hear(scale());
  }
  await button(page, 'Stop').click();
  await expect(page.getByTestId('summary-task')).toHaveText(
    'Task: 2nd finger on G, D, A and E. In tune now!',
  );
  await expect(page.getByTestId('summary-change')).toBeHidden();
  await button(page, 'Back').click();
  await expect(part(page, 'task')).toHaveText('Play what you like');
});

test('each try is shown beside the earlier ones in the rest after it, with no touch', async ({
  openApp,
}) => {
  const page = await openApp();
  await chooseKey(page, 'A major');
  const hear = await start(page);
  const passage = (cents: number) =>
    join(
      playViolin(
        [69, 73, 76, 81, 83, 86, 85, 83].map((midi, i) => ({
          midi,
          ms: 350,
          cents: i < 4 ? 0 : cents,
        })),
      ),
      REST,
    );
  await hear(passage(-34));
  await expect(part(page, 'try')).toBeHidden();
  await hear(passage(-20));
  await expect(part(page, 'try')).toContainText('Try 2');
  await hear(passage(-3));
  await expect(part(page, 'try')).toHaveText(
    /^Try 3[1-3]¢ offcloser than before1[6-8] → (9|1[01]) → [1-3]$/,
  );
  await expect(part(page, 'state')).toHaveText('no pitch');

  await hear(holding(69, 0));
  await expect(part(page, 'try')).toBeHidden();
  await expectReading(page, 'A4', 0, 'in tune');
});

test('a beginner’s flat A is named, and one tap on the key shows it as an A', async ({openApp}) => {
  const page = await openApp();
  const hear = await start(page);
  await hear(join(beginnersScale, beginnersScale, holding(57, -66)));
  await expectReading(page, 'G♯3', 34, 'A3? Very flat');

  await hear(REST);
  await button(page, 'Use G major').click();
  await expect(part(page, 'key')).toHaveText('G major');
  await expect(part(page, 'offer')).toBeHidden();
  await hear(holding(57, -66));
  await expectReading(page, 'A3', -66, 'very flat');
  await expect(part(page, 'outside-key')).toBeHidden();

  await hear(join(REST, holding(65, 0)));
  await expectReading(page, 'F4', 0, 'in tune');
  await expect(part(page, 'hint')).toHaveText('not in G major');
  await expect(part(page, 'outside-key')).toBeVisible();
});

test('a violin at 443 is offered its A, which measures the session again', async ({openApp}) => {
  const page = await openApp();
  const hear = await start(page);
  await hear(
    playViolin(
      [69, 62, 55, 62, 69, 76].map(midi => ({midi, ms: 900})),
      {a4Hz: 443},
    ),
  );
  await hear(join(REST, scale(undefined, 443)));
  await expect(part(page, 'offer')).toContainText(/Your open strings sound like A\s=\s443/);
  await expect(part(page, 'accuracy')).toHaveText(/^\d?\d\.\d\s%$/);
  await button(page, 'Use 443').click();
  await expect(part(page, 'accuracy')).toHaveText(/^100\.0\s%$/);
  await expect(shown(page, /A\s=\s443\s·/)).toBeVisible();
});

test('a flat string is said once', async ({openApp}) => {
  const page = await openApp();
  await chooseKey(page, 'G major');
  const hear = await start(page);
  const withFlatG = scale(midi => (midi === 55 ? -35 : 0));
  await hear(join(withFlatG, withFlatG, withFlatG));
  await expect(part(page, 'offer')).toHaveText(/^Your G string is 3\d\scents flat: retune\.$/);
  await page.waitForTimeout(3200);
  await hear(withFlatG);
  await expect(part(page, 'try')).toBeVisible();
  await expect(part(page, 'offer')).toBeHidden();
});

test('an offer that the pause banner hid is made afterwards', async ({openApp}) => {
  const page = await openApp();
  const hear = await start(page);
  await hear(join(scale(), scale().subarray(0, samplesIn(4400))));
  await page.evaluate(() => window.microphoneTrack.dispatchEvent(new Event('mute')));
  await expect(page.getByRole('alert')).toContainText('Paused');
  await page.waitForTimeout(3200);
  await button(page, 'Resume').click();
  await hear(scale());
  await expect(button(page, 'Use G major')).toBeVisible();
});

test('a key that was offered lapses when the music leaves it', async ({openApp}) => {
  const page = await openApp();
  const hear = await start(page);
  await hear(join(scale(), scale()));
  await button(page, 'Use G major').click();
  await hear(join(playViolin([57, 59].map(midi => ({midi, ms: 300}))), holding(61, -32)));
  await expectReading(page, 'C♯4', -32, 'flat');
  await expect(part(page, 'key')).toHaveText('G major');
  await hear(playViolin(G_MAJOR.slice(3).map(midi => ({midi: midi + 2, ms: 300}))));
  await expect(part(page, 'key')).toHaveText('Any key');
});

test('a note that stays off glows, and is named under its dot in the next rest', async ({
  openApp,
}) => {
  const page = await openApp();
  const hear = await start(page);
  await hear(holding(69, -25));
  await expect(part(page, 'glow-flat')).toBeVisible();
  await expect(part(page, 'glow-sharp')).toBeHidden();
  await hear(holding(71, 0));
  await expect(part(page, 'glow-flat')).toBeHidden();
  await hear(holding(73, 20));
  await expect(part(page, 'glow-sharp')).toBeVisible();
  await expect(part(page, 'recent')).toHaveText('');
  await button(page, 'Pause').click();
  await expect(part(page, 'glow-sharp')).toBeHidden();
  await expect(part(page, 'recent')).toHaveText(/^(A4C♯5|C♯5A4)$/);
});

test('a recent piece brings its key and its label', async ({openApp}) => {
  const page = await openApp();
  await chooseKey(page, 'G major');
  const hear = await start(page);
  await hear(scale());
  await button(page, 'Stop').click();
  await page.getByRole('button', {name: /label/i}).first().click();
  await page.getByRole('textbox').fill('Wohlfahrt 2');
  await page.keyboard.press('Enter');
  await pauseBetweenTaps(page);
  await button(page, 'Back').click();
  await expect(part(page, 'key')).toHaveText('Any key');

  await part(page, 'key').click();
  await page.getByRole('radio', {name: /Wohlfahrt 2.*G major/}).click();
  await expect(part(page, 'key')).toHaveText('G major');
  await button(page, 'Start').click();
  await expect(part(page, 'note')).toBeAttached();
  await hear(scale());
  await pauseBetweenTaps(page);
  await button(page, 'Stop').click();
  await expect(shown(page, 'Wohlfahrt 2').first()).toBeVisible();
});

test('with pure fifths the band and the colour follow the Pythagorean note', async ({openApp}) => {
  const page = await openApp();
  const settings = versioned({...DEFAULT_SETTINGS, temperament: 'pythagorean'});
  await replaceStored(page, [['settings', JSON.stringify(settings)]]);
  await chooseKey(page, 'A♭ major');
  const hear = await start(page);
  await hear(holding(68, -14));
  await expectReading(page, 'A♭4', -14, 'in tune');
  const [band, needle] = await Promise.all(
    ['band', 'needle'].map(name => part(page, name).boundingBox()),
  );
  expect(Math.abs(needle.x + needle.width / 2 - band.x - band.width / 2)).toBeLessThan(8);
});

test('a double stop names both notes and its width', async ({openApp}) => {
  const page = await openApp();
  const hear = await start(page);
  await hear(mix(holding(62, 0), holding(66, 0)).map(sample => sample / 2));
  await expect(part(page, 'hint')).toHaveText(/^D4 \+ F♯4: 1[2-6]\s¢ wide of pure$/);
  await hear(
    join(
      REST,
      mix(holding(62, 0), holding(66, -14)).map(sample => sample / 2),
    ),
  );
  await expect(part(page, 'hint')).toHaveText('D4 + F♯4: pure');
  await expect(part(page, 'state')).toHaveText(/^(pure|in tune)$/);
});

test('playing draws the trace, the dots and the counters with no React render', async ({
  openApp,
}) => {
  const page = await openApp();
  await page.addInitScript(() => {
    window.commits = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commits++,
    };
  });
  await page.reload();
  const hear = await start(page);
  await hear(holding(69, 0));
  // A trial click waits until the buttons' guard against a second tap has gone.
  await button(page, 'Stop').click({trial: true});
  const commits = await page.evaluate(() => window.commits);
  expect(commits).toBeGreaterThan(0);

  await hear(playViolin([71, 73, 74].map(midi => ({midi, ms: 300}))));
  await hear(holding(78, 30));
  await expect(part(page, 'count')).toHaveText('4');
  expect(await page.evaluate(() => window.commits)).toBe(commits);

  // The sharp note lies above the green ones, at the right edge.
  const heights = await part(page, 'trace')
    .locator('canvas')
    .evaluate(canvas =>
      [0.7, 0.95].map(share => {
        const {data} = canvas
          .getContext('2d')
          .getImageData(share * canvas.width, 0, 6, canvas.height);
        return data.findLastIndex(value => value > 0) / data.length;
      }),
    );
  expect(heights[0]).toBeGreaterThan(0.5);
  expect(heights[0] - heights[1]).toBeCloseTo(0.2, 1);
});
