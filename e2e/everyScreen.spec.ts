import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {i18n} from '../locales';
import {button, expect, openScreen, shown, test, tonesOffBy} from './support/app';
import {storedStudent} from './support/storedStudent';

const SOUND = tonesOffBy([2, 25, -25, 0]);

/** Walks through the app with a simulated history, and calls `check` on every screen. */
async function tour(page: Page, language: string, check: (screen: string) => Promise<void>) {
  const t = i18n.getFixedT(language);
  const open = (screen: string) => openScreen(page, t(`screens.${screen}`), t('common.menu'));

  await check('Live, before Start');
  await button(page, t('live.start')).click();
  await expect(page.getByTestId('live-count')).toHaveText('4');
  await button(page, t('live.pause')).click();
  await check('Live, paused');

  await button(page, t('live.stop')).click();
  await expect(page.getByTestId('summary-accuracy')).toBeVisible();
  await check('Summary');
  await button(page, t('common.back')).click();

  await open('History');
  await check('History');
  await page.getByLabel(t('history.sort.label')).selectOption(t('history.sort.longest'));
  await page.getByTestId('history-row').first().click();
  await expect(page.getByTestId('timeline').filter({visible: true})).toBeVisible();
  await check('Summary, with findings');
  await button(page, t('common.back')).click();

  for (const screen of ['Trends', 'Settings', 'Goals']) {
    await open(screen);
    await check(screen);
  }
  await button(page, t('goals.new')).click();
  await page.getByRole('radio', {name: t('goals.form.metrics.meanAbsCents')}).click();
  await check('Goal form');
}

const violations = async (page: Page) =>
  (await new AxeBuilder({page}).analyze()).violations.map(
    ({id, nodes}) => `${id}: ${nodes[0].html}`,
  );

/** Text that is cut short, or that runs off the side of the screen. */
const cutTexts = (page: Page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"], svg text')]
      .filter(text => text.checkVisibility() && !text.closest('nav, [aria-hidden="true"] main'))
      .filter(text => {
        const {left, right} = text.getBoundingClientRect();
        const overflows = text instanceof HTMLElement && text.scrollWidth > text.clientWidth + 1;
        return overflows || left < -1 || right > innerWidth + 1;
      })
      .map(text => text.textContent),
  );

for (const theme of ['Dark', 'Light']) {
  test(`axe finds nothing on any screen: ${theme}`, async ({openApp}) => {
    const page = await openApp({stored: await storedStudent(12), sound: SOUND});
    await openScreen(page, 'Settings');
    await page.getByRole('radio', {name: theme}).click();
    await openScreen(page, 'Live');
    await tour(page, 'en', async screen => expect.soft(await violations(page), screen).toEqual([]));

    await page.context().clearPermissions();
    await page.context().grantPermissions([]);
    await page.reload();
    await button(page, 'Start').click();
    await expect(shown(page, 'Let the app hear your violin')).toBeVisible();
    expect(await violations(page), 'Microphone').toEqual([]);
  });
}

for (const [language, width, textScale] of [
  ['de', 360, 1],
  ['ru', 360, 1],
  ['ja', 360, 1],
  ['en', 320, 2],
] as const) {
  test(`no text is cut off in ${language} at ${width} px and ${100 * textScale} % text`, async ({
    openApp,
  }) => {
    const page = await openApp({
      stored: await storedStudent(12),
      sound: SOUND,
      locale: language,
      viewport: {width, height: 740},
      textScale,
    });
    await tour(page, language, async screen =>
      expect.soft(await cutTexts(page), screen).toEqual([]),
    );
  });
}
