import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {button, expect, openScreen, pauseBetweenTaps, test} from './support/app';

/** The simulated student's present study, in which a shift falls short every day. */
const STUDY = 'Piece in D major';

const pieces = (page: Page) => page.getByTestId('piece-row').filter({visible: true});
const sessions = (page: Page) => page.getByTestId('history-row');
const violations = async (page: Page) => (await new AxeBuilder({page}).analyze()).violations;

async function openNewest(openApp, width = 390, height = 844): Promise<Page> {
  const page = await openApp({query: '?demo&history=12', viewport: {width, height}});
  await openScreen(page, 'History');
  await sessions(page).first().click();
  await expect(pieces(page)).toHaveCount(3);
  return page;
}

test('the first screenful has the answer, and a piece is named once for all its days', async ({
  openApp,
}) => {
  const page = await openNewest(openApp);
  for (const part of ['summary-accuracy', 'summary-task', 'finding', 'piece-row']) {
    await expect(page.getByTestId(part).last()).toBeInViewport({ratio: 1});
  }
  await expect(pieces(page)).toContainText([
    /major scale/,
    /last time.*\d+\s%/,
    /last time.*\d+\s%/,
  ]);

  const name = 'Kreutzer <b>{{2}}';
  await pieces(page).getByText(STUDY).click();
  await page.getByLabel('Name').fill(name);
  await button(page, 'Save').click();
  await expect(page.getByTestId('finding').getByText(`${name}: the shift up to D6`)).toBeVisible();

  await button(page, 'Send this summary').click();
  const preview = page.getByRole('dialog');
  await expect(preview).toContainText(`${STUDY}: `);
  await expect(preview).not.toContainText(name);
  await preview.getByRole('switch').click();
  await expect(preview).toContainText(`${name}: `);

  await page.reload();
  await openScreen(page, 'History');
  await page.getByLabel('Search').fill('K');
  await expect(sessions(page).filter({hasNotText: name})).toHaveCount(0);
  await expect(sessions(page).nth(3)).toContainText(name);
});

test('two pieces are joined, and a part is split off again', async ({openApp}) => {
  const page = await openNewest(openApp);
  await pieces(page).filter({hasNotText: STUDY}).last().click();
  await button(page, 'Join with another piece').click();
  await expect(button(page, 'Join')).toBeDisabled();
  await page.getByRole('radio', {name: STUDY, exact: true}).click();
  expect(await violations(page)).toEqual([]);
  await button(page, 'Join').click();
  await expect(pieces(page)).toHaveCount(2);

  await pieces(page).getByText(STUDY).click();
  await button(page, 'Split off a part').click();
  await page.getByRole('checkbox').nth(-3).click();
  await page.getByRole('checkbox').last().click();
  await expect(page.getByRole('checkbox', {checked: true})).toHaveCount(3);
  expect(await violations(page)).toEqual([]);
  await button(page, 'Split off').click();
  await expect(pieces(page)).toHaveCount(3);
});

test('a name that another piece has leads to joining the two', async ({openApp}) => {
  const page = await openNewest(openApp);
  for (const index of [1, 2]) {
    await pieces(page).nth(index).click();
    await page.getByLabel('Name').fill('Minuet');
    await page.getByLabel('Name').press('Enter');
    await pauseBetweenTaps(page);
  }
  await expect(page.getByRole('radio').first()).toHaveAccessibleName(/^Minuet/);
  await button(page, 'Cancel').click();
  await expect(pieces(page).getByText('Minuet (2)')).toBeVisible();
});

test('on a small phone on its side, Show me brings the whole place into view, from Trends too', async ({
  openApp,
}) => {
  const page = await openNewest(openApp, 568, 320);
  async function expectPlace() {
    await page
      .getByTestId('finding')
      .filter({visible: true})
      .getByText(/the shift up/)
      .click();
    await page.getByRole('button', {name: 'Show me: D6'}).click();
    await expect(page.getByTestId('timeline-note')).toContainText(/D6 · −\d\d/);
    for (const part of ['timeline-note', 'timeline-place', 'timeline']) {
      await expect(page.getByTestId(part)).toBeInViewport({ratio: 0.99});
    }
  }
  const title = await page.getByTestId('summary-label').boundingBox();
  expect(2 * title.y + title.height).toBeLessThan(60);
  await expectPlace();

  await button(page, 'Back').click();
  await expect(sessions(page).nth(1)).toBeInViewport({ratio: 0.5});
  await openScreen(page, 'Trends');
  await expectPlace();

  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await expect(page.getByRole('heading', {name: 'Trends'})).toBeVisible();
});
