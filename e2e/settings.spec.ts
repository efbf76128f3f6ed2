import ja from '../locales/ja.json';
import {
  button,
  expect,
  openScreen,
  pauseBetweenTaps,
  playSession,
  shown,
  test,
  tonesOffBy,
} from './support/app';
import {storedValues} from './support/storedValues';
import {doubleTap, dragBy, dragThrough, lineTo, PHONE} from './support/touch';

test('acceptance 11: Tolerance snapshot', async ({openApp}) => {
  const page = await openApp({sound: tonesOffBy([0, 15, 0, 15])});
  await playSession(page, 4);
  await expect(page.getByTestId('summary-accuracy')).toHaveText(/^50\.0\s%$/);
  await button(page, 'Back').click();

  await openScreen(page, 'Settings');
  const slider = page.getByRole('slider', {name: 'In-tune tolerance'});
  const {width, height} = await slider.boundingBox();
  await slider.click({position: {x: 0.73 * width, y: height / 2}});
  await expect(shown(page, '±20 cents')).toBeVisible();

  await page.reload();
  await playSession(page, 4);
  await expect(page.getByTestId('summary-accuracy')).toHaveText(/^100\.0\s%$/);
  await button(page, 'Back').click();
  await openScreen(page, 'History');
  await page.getByRole('button', {name: /50\.0\s%/}).click();
  await expect(page.getByTestId('summary-accuracy')).toHaveText(/^50\.0\s%$/);
});

test('acceptance 12: Language', async ({openApp}) => {
  const page = await openApp();
  await openScreen(page, 'Settings');
  await expect(page.getByLabel('Language', {exact: true})).toHaveValue('system');
  await page.getByLabel('Language', {exact: true}).selectOption({label: '日本語'});

  const landmarks = {
    Live: ja.live.start,
    History: ja.history.empty.title,
    Trends: ja.screens.Trends,
    Goals: ja.goals.empty.title,
    Settings: ja.settings.tolerance.label,
  };
  for (const [screen, text] of Object.entries(landmarks)) {
    await openScreen(page, ja.screens[screen], ja.common.menu);
    const main = page.getByRole('main');
    await expect(main).toContainText(text);
    // No two English words in a row are left, apart from the names of languages in the picker.
    expect(await main.innerText()).not.toMatch(/\b[A-Za-z][a-z]+ [a-z]{2,}\b/);
  }
});

test('every setting takes effect at once, and is kept', async ({openApp}) => {
  const page = await openApp();
  await openScreen(page, 'Settings');
  await button(page, 'Raise the A4 reference').click({clickCount: 2});
  await button(page, 'Lower the tolerance').click({clickCount: 7});
  await page.getByRole('radio', {name: /^Pure fifths/}).click();
  await page.getByLabel('Note names').selectOption('german');
  await page.getByRole('radio', {name: 'Flats (Ges)'}).click();
  await page.getByRole('radio', {name: 'Light'}).click();
  await shown(page, 'Keep screen awake').click();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expect
    .poll(async () => (await storedValues(page)).settings)
    .toEqual({
      toleranceCents: 5,
      a4Hz: 442,
      spelling: 'flats',
      keepAwake: false,
      language: 'system',
      theme: 'light',
      noteNaming: 'german',
      temperament: 'pythagorean',
      lastBackupAt: null,
      schemaVersion: 3,
    });
  await page.reload();
  await expect(shown(page, 'A = 442 · ±5')).toBeVisible();
});

test('a finger that lands on a slider and scrolls the page changes nothing', async ({openApp}) => {
  const page = await openApp(PHONE);
  await openScreen(page, 'Settings');
  const slider = page.getByRole('slider', {name: 'A4 reference'});
  const slipThen = (acrossPx: number, downPx: number) => [
    ...lineTo([acrossPx, 0]),
    ...lineTo([acrossPx, downPx], [acrossPx, 0]),
  ];
  for (const path of [
    slipThen(10, -6),
    slipThen(18, -60),
    lineTo([0, 60]),
    slipThen(10, -60),
    lineTo([-40, -60]),
  ]) {
    await dragThrough(slider, 'touch', path);
    await expect(slider).toHaveAttribute('aria-valuenow', '440');
  }
  expect((await slider.boundingBox()).y).toBeLessThan(250);
  expect((await storedValues(page)).settings?.a4Hz ?? 440).toBe(440);

  await slider.scrollIntoViewIfNeeded();
  await dragBy(slider, 'touch', 130, 6);
  await expect.poll(async () => (await storedValues(page)).settings?.a4Hz).toBe(446);
  await pauseBetweenTaps(page);
  await slider.tap();
  await expect(slider).toHaveAttribute('aria-valuenow', '438');
  await pauseBetweenTaps(page);
  await dragBy(slider, 'mouse', -130, 0);
  await expect(slider).toHaveAttribute('aria-valuenow', '430');
});

test('a double tap in the menu does not reach the slider under it', async ({openApp}) => {
  const page = await openApp();
  await openScreen(page, 'Settings');
  const slider = page.getByRole('slider', {name: 'A4 reference'});
  const entry = page.getByRole('navigation').getByRole('button', {name: 'Settings'});
  const track = await slider.boundingBox();
  await button(page, 'Menu').click();
  await entry.hover();
  const {y, height} = await entry.boundingBox();
  const sharedY = Math.max(y, track.y) + 4;
  expect(sharedY).toBeLessThan(Math.min(y + height, track.y + track.height));
  await doubleTap(entry, {x: track.x + 30, y: sharedY});
  await expect(slider).toHaveAttribute('aria-valuenow', '440');
});

test('the keyboard works the menu, the sliders and the radio buttons', async ({openApp}) => {
  const page = await openApp();
  const press = async (...keys: string[]) => {
    for (const key of keys) {
      await page.keyboard.press(key);
    }
  };
  await press('Tab', 'Enter');
  await expect(button(page, 'Live')).toBeFocused();
  await press('Escape');
  await expect(button(page, 'Menu')).toBeFocused();
  await press('Space', 'Tab', 'ArrowUp', 'Shift+Tab');
  await expect(button(page, 'Settings')).toBeFocused();
  await press('Enter');
  await expect(button(page, 'Menu')).toBeFocused();

  await page.getByRole('slider', {name: 'A4 reference'}).focus();
  await press('ArrowRight', 'ArrowUp', 'Enter');
  await expect(shown(page, '442 Hz')).toBeVisible();

  const [dark, light] = ['Dark', 'Light'].map(name => page.getByRole('radio', {name}));
  await dark.focus();
  await press('ArrowRight');
  await expect(light).toBeChecked();
  await expect(light).toBeFocused();
  await press('Tab');
  await expect(page.getByRole('switch').first()).toBeFocused();
  await dark.focus();
  await press('Space');
  await expect(dark).toBeChecked();
});

test('deleting all data asks twice, ends the running session and leaves no key', async ({
  openApp,
}) => {
  const page = await openApp({sound: tonesOffBy([0, 0])});
  await playSession(page, 2);
  await page.reload();
  await button(page, 'Start').click();
  await expect(page.getByTestId('live-count')).toHaveText('2');
  await openScreen(page, 'Settings');

  await button(page, 'Delete all data').click();
  await button(page, 'Continue').dblclick();
  await button(page, 'Cancel').click();
  expect((await storedValues(page)).sessions).toHaveLength(1);

  await button(page, 'Delete all data').click();
  await button(page, 'Continue').click();
  await button(page, 'Delete everything').click();
  await expect(shown(page, 'All data deleted')).toBeVisible();
  await expect(button(page, 'Listening')).toBeHidden();
  await openScreen(page, 'History');
  await expect(shown(page, 'No sessions yet')).toBeVisible();
  expect(await storedValues(page)).toEqual({});
});
