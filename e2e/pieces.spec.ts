import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {subDays} from 'date-fns/subDays';
import {createMemoryStorage} from '../__tests__/support/memoryStorage';
import {writeHistory} from '../dev/writeHistory';
import {asHeard} from '../synth/intentions';
import {playedSession} from '../synth/playedSession';
import {createRandom} from '../synth/random';
import {composeStudy} from '../synth/repertoire';
import {button, expect, openScreen, pauseBetweenTaps, shown, test} from './support/app';
import {replaceStored} from './support/replaceStored';
import {storedStudent} from './support/storedStudent';

/** The simulated student's present study, in which a shift falls short every day. */
const STUDY = 'Piece in D major';

const pieces = (page: Page) => page.getByTestId('piece-row').filter({visible: true});
const sessions = (page: Page) => page.getByTestId('history-row');
const violations = async (page: Page) => (await new AxeBuilder({page}).analyze()).violations;

async function openNewest(openApp): Promise<Page> {
  const page = await openApp({
    stored: await storedStudent(12),
    viewport: {width: 390, height: 844},
  });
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

/** A week of one study, with three notes flat in it every day. The app has yet to analyse it. */
async function weekWithWeakPlace() {
  const random = createRandom(2);
  const study = composeStudy(createRandom(3), 63, false, 160);
  const history = [6, 5, 4, 3, 2, 1].map(daysAgo => {
    const notes = asHeard(
      study.map((midi, at) => ({
        midi,
        offCents: 8 * (random() - 0.5) - (at >= 80 && at < 83 ? 30 : 0),
      })),
    );
    return {session: playedSession(notes, {start: subDays(new Date(), daysAgo)}), notes};
  });
  const storage = createMemoryStorage();
  await writeHistory(storage, history);
  return storage.values;
}

test('at 568 × 320, Show me brings the whole place into view, and Delete leads back to Trends', async ({
  openApp,
}) => {
  const page = await openApp({viewport: {width: 568, height: 320}});
  await replaceStored(page, await weekWithWeakPlace());
  async function showPlace() {
    await expect(shown(page, /^Piece in E♭ major: .* 6 days running/)).toBeVisible();
    await page.getByRole('button', {name: /^Show me/}).click();
    await expect(page.getByTestId('timeline-note')).toContainText(/−[23]\d/);
    for (const part of ['timeline-note', 'timeline-place', 'timeline']) {
      await expect(page.getByTestId(part)).toBeInViewport({ratio: 0.99});
    }
  }
  await openScreen(page, 'History');
  await expect(sessions(page).first()).toBeInViewport({ratio: 1});
  await sessions(page).first().click();
  const title = await page.getByTestId('summary-label').boundingBox();
  expect(2 * title.y + title.height).toBeLessThan(60);
  await showPlace();

  await button(page, 'Back').click();
  await openScreen(page, 'Trends');
  await showPlace();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await expect(page.getByRole('heading', {name: 'Trends'})).toBeVisible();
});
