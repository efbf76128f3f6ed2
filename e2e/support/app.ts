import {expect, test as base, type Page} from '@playwright/test';
import {hzOf} from '../../synth/sound';
import {sineTones} from '../../synth/tones';
import {launchBrowser, openBrowser, type AppOptions} from './browser';

export {expect};

type Browser = Awaited<ReturnType<typeof launchBrowser>>;

/** `openApp` gives a page with empty storage. An uncaught or logged error fails the test. */
export const test = base.extend<
  {openApp: (options?: AppOptions) => Promise<Page>},
  {usualBrowser: Browser}
>({
  usualBrowser: [
    async ({}, provide) => {
      const browser = await launchBrowser();
      await provide(browser);
      await browser.close();
    },
    {scope: 'worker'},
  ],
  openApp: async ({usualBrowser}, provide) => {
    const opened = [];
    await provide(async (options = {}) => {
      const open = opened.length > 0 || options.textScale ? openBrowser : usualBrowser.openApp;
      opened.push(await open(process.env.APP_ADDRESS, options));
      return opened.at(-1).page;
    });
    await Promise.all(opened.map(app => app.close()));
    expect(opened.flatMap(app => app.errors)).toEqual([]);
  },
});

export const button = (page: Page, name: string) => page.getByRole('button', {name, exact: true});

/** Text on the screen in front: the others stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({visible: true});

export async function openScreen(page: Page, name: string, menuLabel = 'Menu') {
  await button(page, menuLabel).click();
  const entry = page.getByRole('navigation').getByRole('button', {name, exact: true});
  await entry.click();
  await expect(page.getByRole('navigation')).toBeHidden();
  await expect(page.locator('nav')).not.toBeInViewport();
  await pauseBetweenTaps(page);
}

/** One tone for each offset, on A4, B4, C♯5 and D5 in turn. */
export const tonesOffBy = (cents: number[]) =>
  sineTones(
    cents.map((offset, i) => ({hz: hzOf([69, 71, 73, 74][i % 4], offset), ms: 250, restMs: 100})),
  );

/** The app covers the spot of a tap for a moment. A click waits for that; a raw touch does not. */
export const pauseBetweenTaps = (page: Page) => page.waitForTimeout(450);

/** Starts, waits for that many notes, stops, and waits for the Summary. */
export async function playSession(page: Page, noteCount: number) {
  await button(page, 'Start').click();
  await expect(page.getByTestId('live-count')).toHaveText(String(noteCount), {timeout: 60_000});
  await button(page, 'Stop').click();
  await expect(page.getByTestId('summary-accuracy')).toBeVisible();
  await pauseBetweenTaps(page);
}
