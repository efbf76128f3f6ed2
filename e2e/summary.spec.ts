import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {button, expect, openScreen, playSession, shown, test, tonesOffBy} from './support/app';
import {storedStudent} from './support/storedStudent';

const SEVEN_OF_TEN = [0, 5, 25, -4, 3, -22, 7, -6, 30, 1];

/** Opens the newest session of the simulated student, who plays F♯5 sharp and C♯5 flat. */
async function openNewest(page: Page) {
  await openScreen(page, 'History');
  await page.getByTestId('history-row').first().click();
  await expect(page.getByTestId('timeline')).toBeVisible();
}

test('acceptance 5: Summary figures', async ({openApp}) => {
  const page = await openApp({sound: tonesOffBy(SEVEN_OF_TEN)});
  await playSession(page, 10);
  await expect(page.getByTestId('summary-notes')).toHaveText('10');
  await expect(page.getByTestId('summary-accuracy')).toHaveText('70.0 %');
  await expect(shown(page, /Too few notes to tell/)).toBeVisible();
  await expect(page.getByTestId('histogram')).toHaveAccessibleName(
    /Flat: 1\. In tune: 7\. Sharp: 2\./,
  );
});

test('acceptance 8: Deletion', async ({openApp}) => {
  const page = await openApp({sound: tonesOffBy([0, 0])});
  await playSession(page, 2);
  await button(page, 'Delete').click();
  await button(page, 'Cancel').click();
  await expect(page.getByTestId('summary-notes')).toHaveText('2');
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await expect(shown(page, 'No sessions yet')).toBeVisible();
});

test('a label is typed or picked, and kept', async ({openApp}) => {
  const page = await openApp({stored: await storedStudent(6)});
  await openNewest(page);
  const title = page.getByTestId('summary-label');
  const field = page.getByRole('textbox', {name: 'Label', exact: true});

  await title.click();
  await field.fill('Thrown away');
  await button(page, 'Cancel').click();
  await expect(title).not.toContainText('Thrown away');

  await title.click();
  await field.fill('  <b>Bach</b> & {{label}}  ');
  await field.press('Enter');
  await expect(title).toHaveAccessibleName(/\. <b>Bach<\/b> & {{label}}\. Edit the label$/);

  await button(page, 'Back').click();
  await page.getByTestId('history-row').nth(1).click();
  await title.click();
  await field.fill('bac');
  await button(page, '<b>Bach</b> & {{label}}').click();
  await expect(title).toContainText('Bach');

  await page.reload();
  await openNewest(page);
  await expect(title).toContainText('Bach');
});

test('the shared text has the figures and the pieces, and cancelling is no error', async ({
  openApp,
}) => {
  const page = await openApp({stored: await storedStudent(2, {lastNoteCount: 600})});
  await openNewest(page);
  await page.evaluate(() => {
    navigator.share = async ({text}) => {
      window.sharedText = text;
      throw new DOMException('Cancelled', 'AbortError');
    };
  });
  await button(page, 'Share').click();
  const text = await page.evaluate(() => window.sharedText);
  expect(text).toMatch(/Notes: 600\n[^]*±10 cents, A\s=\s440 Hz/);
  expect(text).toMatch(/F♯5: \+\d+ \(sharp\)/);
  expect(text).toMatch(/What you played\n.* scale: \d+/);
  await expect(page.getByRole('alert')).toBeHidden();

  await page.evaluate(() => {
    navigator.share = () => Promise.reject(new Error('No share sheet'));
  });
  await button(page, 'Share').click();
  await expect(page.getByRole('alert')).toContainText("Couldn't share");
});

test('20,000 notes give findings, light charts and rows that expand', async ({openApp}) => {
  const page = await openApp({stored: await storedStudent(2, {lastNoteCount: 20000})});
  await openNewest(page);
  await expect(page.getByTestId('summary-accuracy')).toBeInViewport();
  await expect(page.getByTestId('finding')).toHaveCount(3);
  await expect(page.getByTestId('fingerboard')).toHaveAccessibleName(/B 4: [^:]* unsteady\./);
  expect(await page.getByTestId('timeline').locator('svg *').count()).toBeLessThan(40);

  await expect(page.getByTestId('timeline-note')).toHaveText('Touch a bar, then zoom in');
  for (let times = 0; times < 7; times++) {
    await button(page, 'Zoom in').click();
  }
  await expect(
    page
      .getByTestId('timeline')
      .getByText(/^[A-G]♯?\d$/)
      .first(),
  ).toBeVisible();

  const worst = page.getByRole('button', {name: /^F sharp 5: /});
  await page.getByRole('heading', {name: 'Notes, worst first'}).scrollIntoViewIfNeeded();
  await worst.click();
  await expect(worst).toHaveAttribute('aria-expanded', 'true');
  await expect(page.getByTestId('note-spread')).toHaveText(/^±\d+\.\d$/);
  await expect(page.getByTestId('histogram')).toHaveCount(2);
  expect((await new AxeBuilder({page}).analyze()).violations).toEqual([]);

  // In a window narrower than a chart's margins, no shape may get a negative size.
  await page.setViewportSize({width: 40, height: 740});
  await expect(page.getByTestId('timeline').locator('svg')).toHaveAttribute('width', '160');
  await page.setViewportSize({width: 360, height: 740});

  await button(page, 'History').click();
  await expect(page.getByTestId('history-row').first()).toBeVisible();
});

for (const [cause, cents, tips] of [
  ['scattered fingers', [25, -25], 1],
  ['a sharp tuning', [18, 20], 0],
] as const) {
  test(`a first low score from ${cause} gets ${tips} tips for beginners`, async ({openApp}) => {
    const page = await openApp({sound: tonesOffBy(Array(8).fill(cents).flat())});
    await playSession(page, 16);
    await expect(page.getByTestId('timeline')).toBeVisible();
    await expect(shown(page, /New to the violin/)).toHaveCount(tips);
  });
}
