import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {noise} from '../synth/room';
import type {PlayedNote} from '../synth/score';
import {join, mix, silence, type Sound} from '../synth/sound';
import {playViolin} from '../synth/violin';
import {button, expect, openScreen, pauseBetweenTaps, shown, test} from './support/app';
import {feedMicrophone} from './support/fedMicrophone';
import {dragBy, PHONE} from './support/touch';

const SHIFT = [74, 78, 81, 79, 81, 83, 86, 85, 86, 88, 81, 78];
const G_MAJOR = [55, 57, 59, 60, 62, 64, 66, 67, 69, 71, 72, 74, 76, 78, 79];

const melody = (midis: number[], more: (place: number) => Partial<PlayedNote> = () => ({})) =>
  playViolin(midis.map((midi, place) => ({midi, ms: 500, ...more(place)})));

const threeTries = () =>
  join(
    ...[-34, -20, -3].flatMap(cents => [
      silence(2200),
      melody(SHIFT, place => ({cents: place >= 6 && place < 10 ? cents : 0})),
    ]),
  );

async function summaryOf(page: Page, sound: Sound) {
  const hear = await feedMicrophone(page);
  await button(page, 'Start').click();
  await hear(join(sound, silence(600)));
  await button(page, 'Stop').click();
  await expect(page.getByTestId('timeline')).toBeVisible();
  await pauseBetweenTaps(page);
}

test('a shift that falls short is named, and leads to its tries', async ({openApp}) => {
  const page = await openApp();
  await summaryOf(page, threeTries());
  const [timeline, note] = [page.getByTestId('timeline'), page.getByTestId('timeline-note')];
  await expect(page.getByTestId('finding')).toHaveText([
    /^Piece in D major: the shift up to D6 falls short, in 2 of 3 tries\./,
  ]);
  await expect(timeline).toHaveAccessibleName(/Try 1, at 0:02: .* Try 3, at 0:1[89]: /);
  await expect(timeline).not.toBeInViewport({ratio: 1});

  await button(page, 'Show me: D6').click();
  await expect(timeline).toBeInViewport({ratio: 1});
  await expect(note).toHaveText(/^0:05 · B5 → D6 · −3[345]\s¢$/);
  await expect(page.getByTestId('timeline-details')).toHaveText(/−3\d · −[12]\d · −\d$/);
  await expect(timeline.getByText('C♯6')).toBeVisible();
  await button(page, 'Next note').click();
  await expect(note).toContainText('C♯6');
  expect((await new AxeBuilder({page}).analyze()).violations).toEqual([]);
});

test('fingers scrub, pinch and move the timeline', async ({openApp}) => {
  const page = await openApp(PHONE);
  await summaryOf(page, threeTries());
  const timeline = page.getByTestId('timeline');
  const view = page.getByTestId('timeline-view').getByRole('button');
  await view.scrollIntoViewIfNeeded();
  await dragBy(timeline, 'touch', 160, 0);
  await expect(page.getByTestId('timeline-note')).toContainText('0:24 · A5 → F♯5');

  const {x, y, width, height} = await timeline.boundingBox();
  const chromium = await page.context().newCDPSession(page);
  for (let apart = 20; apart <= 130; apart += 5) {
    await chromium.send('Input.dispatchTouchEvent', {
      type: apart === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map(side => ({x: x + width / 2 + side * apart, y: y + height / 2})),
    });
  }
  await chromium.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
  await expect(view).toHaveAccessibleName(/^Showing 0:0[6-9] to 0:1[2-6]/);

  await dragBy(view, 'touch', -120, 0);
  await expect(view).toHaveAccessibleName(/^Showing 0:00 to 0:0/);
  while (await button(page, 'Zoom out').isEnabled()) {
    await button(page, 'Zoom out').click();
  }
  await expect(view).toHaveAccessibleName(/^Showing 0:00 to 0:2[56]/);
});

test('a violin that is tuned high is scored at its own A first, and offers that A', async ({
  openApp,
}) => {
  const page = await openApp();
  const scales = [...G_MAJOR, ...G_MAJOR, ...G_MAJOR];
  await summaryOf(
    page,
    join(
      melody([69, 62, 55, 76, 69, 62, 55, 76], () => ({cents: 16})),
      silence(2000),
      melody(scales, () => ({cents: 16})),
    ),
  );
  await expect(page.getByTestId('summary-accuracy')).toHaveText('0.0 %');
  await expect(page.getByTestId('summary-own-accuracy')).toHaveText('100.0 %');
  const [own, scored] = await Promise.all(
    ['summary-own-accuracy', 'summary-accuracy'].map(id => page.getByTestId(id).boundingBox()),
  );
  expect([own.x < scored.x, own.height]).toEqual([true, scored.height]);
  await expect(page.getByTestId('summary-tuning')).toContainText('tuned to A = 444.');
  await expect(page.getByTestId('finding')).toHaveCount(0);
  await expect(page.getByTestId('open-strings')).toHaveText(/^([GDAE][+−]?[01]){4}$/);
  await expect(page.getByTestId('fingerboard')).not.toHaveAccessibleName(/, sharp\./);
  await expect(shown(page, 'Counted from your own A = 444')).toHaveCount(3);

  await button(page, 'Use 444').click();
  await expect(page.getByTestId('summary-tuning')).toContainText('444 from now on');
  await expect(page.getByTestId('summary-accuracy')).toHaveText('0.0 %');
  await button(page, 'Back').click();
  await expect(shown(page, 'A = 444 · ±10')).toBeVisible();
  await openScreen(page, 'History');
  await expect(page.getByTestId('history-row')).toContainText('100.0 % in tune at A = 444');
});

test('the key spells the notes, and a chosen one is kept', async ({openApp}) => {
  const page = await openApp();
  const bFlatMajor = [58, 60, 62, 63, 65, 67, 69, 70];
  await summaryOf(page, melody([...bFlatMajor, ...bFlatMajor, ...bFlatMajor]));
  const [key, fingerboard] = [
    page.getByLabel('Key', {exact: true}),
    page.getByTestId('fingerboard'),
  ];
  await expect(key.locator(':checked')).toHaveText('Key heard: B♭ major');
  await expect(fingerboard).toHaveAccessibleName(/E flat 4/);

  await key.selectOption({label: 'B major'});
  await expect(fingerboard).toHaveAccessibleName(/D sharp 4/);
  await pauseBetweenTaps(page);
  await page.reload();
  await openScreen(page, 'History');
  await page.getByTestId('history-row').click();
  await expect(key.locator(':checked')).toHaveText('B major');
});

test('fingers that slide home are told from clean ones', async ({openApp}) => {
  const page = await openApp();
  const slide = {ms: 700, cents: -35, correction: {atMs: 160, cents: 0}};
  await summaryOf(
    page,
    melody(SHIFT, () => slide),
  );
  await expect(page.getByTestId('summary-accuracy')).toHaveText('100.0 %');
  await expect(page.getByTestId('landings')).toContainText(/100\s%\s*corrected/);
  await expect(page.getByTestId('finding')).toContainText(/Your fingers land 3\d\scents flat/);
  await button(page, 'Next note').click();
  await expect(page.getByTestId('timeline-details')).toHaveText(
    /^Landed at −3\d, corrected to [+−]?\d in 0\.[12]\d\ss$/,
  );
});

const quietScale = (levelDb: number) =>
  playViolin(
    G_MAJOR.map(midi => ({midi, ms: 500})),
    {levelDb},
  );
const DOUBTFUL_SOUNDS = {
  'too faint': () =>
    join(
      melody(G_MAJOR).map(sample => sample / 150),
      silence(500),
      melody([71, 74, 79]),
    ),
  'louder sound': () => mix(quietScale(-32), join(silence(1600), noise(6000, -14))),
};

for (const [cause, sound] of Object.entries(DOUBTFUL_SOUNDS)) {
  test(`"${cause}" is said above the score, and in History`, async ({openApp}) => {
    const page = await openApp();
    await summaryOf(page, sound());
    const [warning, score] = await Promise.all(
      ['summary-doubt', 'summary-accuracy'].map(id => page.getByTestId(id).boundingBox()),
    );
    expect(warning.y).toBeLessThan(score.y);
    await button(page, 'History').click();
    await expect(page.getByTestId('history-row')).toContainText(cause);
  });
}

test('a session is left out, and taken back', async ({openApp}) => {
  const page = await openApp();
  await summaryOf(page, melody([71, 74, 79]));
  const [toggle, notice] = [page.getByRole('switch'), shown(page, 'Left out of Trends and goals')];
  await toggle.click();
  await expect(notice).toHaveCount(1);
  await toggle.click();
  await expect(notice).toHaveCount(0);
});
