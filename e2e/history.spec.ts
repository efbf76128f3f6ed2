import AxeBuilder from '@axe-core/playwright';
import {button, expect, openScreen, playSession, shown, test, tonesOffBy} from './support/app';
import {storedStudent} from './support/storedStudent';
import {doubleTap, dragBy, PHONE} from './support/touch';

const rows = page => page.getByTestId('history-row');
const names = page =>
  rows(page).evaluateAll(all =>
    // The list reuses its rows, so their order in the page is not the order on the screen.
    all
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map(row => row.ariaLabel),
  );

async function openHistory(openApp, sessionCount, options = {}) {
  const page = await openApp({stored: await storedStudent(sessionCount), ...options});
  await openScreen(page, 'History');
  await expect(rows(page).first()).toBeVisible();
  return page;
}

test('acceptance 7: Persistence', async ({openApp}) => {
  const page = await openApp({sound: tonesOffBy([0, 2, -25, 25])});
  for (let session = 0; session < 2; session++) {
    await playSession(page, 4);
    await page.reload();
  }

  await openScreen(page, 'History');
  await expect(rows(page)).toHaveCount(2);
  await expect(rows(page).first()).toHaveAccessibleName(/50\.0.%.*25.% flat, 25.% sharp/);
  await openScreen(page, 'Trends');
  await expect(shown(page, 'Too early to say')).toBeVisible();
  const lines = page.getByTestId('session-line');
  await expect(lines).toHaveCount(2);
  for (const line of await lines.all()) {
    await expect(line).toHaveAttribute('d', /^M[\d.]+,[\d.]+L[\d.]+,[\d.]+$/);
  }
});

test('an empty History leads to Live', async ({openApp}) => {
  const page = await openApp();
  await openScreen(page, 'History');
  await expect(shown(page, 'No sessions yet')).toBeVisible();
  await button(page, 'Go to Live').click();
  await expect(button(page, 'Start')).toBeVisible();
});

test('a tap opens the Summary of that session', async ({openApp}) => {
  const page = await openHistory(openApp, 3, PHONE);
  const [accuracy] = (await rows(page).nth(1).getAttribute('aria-label')).match(/\d+\.\d/);
  await rows(page).nth(1).tap();
  await expect(page.getByTestId('summary-accuracy')).toContainText(accuracy);
});

for (const [pointer, options] of Object.entries({finger: PHONE, mouse: {}})) {
  test(`a swipe by ${pointer} deletes, a short one does not, and Undo outlasts a drag`, async ({
    openApp,
  }) => {
    const page = await openHistory(openApp, 3, options);
    const before = await names(page);
    const second = page.getByRole('button', {name: before[1], exact: true});
    const {x} = await second.boundingBox();
    const slidBy = async () => (await second.boundingBox()).x - x;

    await dragBy(second, pointer, -60, 0);
    await expect.poll(slidBy).toBe(0);
    expect(await names(page)).toEqual(before);

    await dragBy(second, pointer, -150, 0);
    await expect.poll(() => names(page)).toEqual([before[0], before[2]]);
    await dragBy(shown(page, 'Session deleted'), pointer, 0, 70);
    await page.waitForTimeout(500);
    await button(page, 'Undo').click();
    await expect.poll(() => names(page)).toEqual(before);
    await expect.poll(slidBy).toBe(0);
  });
}

test('a finger that scrolls deletes nothing', async ({openApp}) => {
  const page = await openHistory(openApp, 40, PHONE);
  await dragBy(rows(page).nth(4), 'finger', -130, -300);
  await expect
    .poll(() =>
      page
        .getByTestId('history-list')
        .evaluate(list =>
          Math.max(...[list, ...list.querySelectorAll('div')].map(view => view.scrollTop)),
        ),
    )
    .toBeGreaterThan(100);
  await expect(button(page, 'Undo')).toBeHidden();
});

test('a hidden History draws no rows, and returns to where it was', async ({openApp}) => {
  const page = await openHistory(openApp, 50);
  const rowInTheMiddle = () =>
    page.evaluate(() => {
      const row = document.elementFromPoint(100, 450).closest('[data-testid="history-row"]');
      return row && {name: row.ariaLabel, top: Math.round(row.getBoundingClientRect().top / 4)};
    });
  const atFirst = await names(page);
  await page.mouse.move(100, 450);
  await page.mouse.wheel(0, 3000);
  await expect.poll(() => names(page)).not.toContain(atFirst[0]);
  // A week's heading may lie in the middle.
  await expect(async () => {
    await page.mouse.wheel(0, 50);
    await page.waitForTimeout(500);
    expect(await rowInTheMiddle()).not.toBeNull();
  }).toPass();
  const before = await rowInTheMiddle();

  await page.mouse.click(100, 450);
  await expect(page.getByTestId('summary-accuracy')).toBeVisible();
  await expect(rows(page)).toHaveCount(0);
  await button(page, 'Back').click();
  await expect.poll(rowInTheMiddle).toEqual(before);
});

test('the keyboard can delete, and the deletion lasts', async ({openApp}) => {
  const page = await openHistory(openApp, 3);
  const before = await names(page);
  await rows(page).first().focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Undo')).toBeVisible();
  await page.reload();
  await openScreen(page, 'History');
  await expect.poll(() => names(page)).toEqual(before.slice(1));
});

test('History opens on a screenful of rows, and the keyboard goes through the rest in order', async ({
  openApp,
}) => {
  const page = await openHistory(openApp, 30);
  expect(await rows(page).count()).toBeLessThan(10);
  await rows(page).first().focus();
  const focused = page.locator('[data-testid="history-row"]:focus');
  async function tabThrough(key) {
    const reached = [await focused.getAttribute('aria-label')];
    while (reached.length < 25) {
      await page.keyboard.press(key, {delay: 100});
      await page.keyboard.press(key, {delay: 100});
      reached.push(await focused.getAttribute('aria-label'));
    }
    return reached;
  }
  const down = await tabThrough('Tab');
  expect(new Set(down).size).toBe(25);
  expect(await tabThrough('Shift+Tab')).toEqual(down.reverse());
});

test('search, sort and ranges', async ({openApp}) => {
  // Tall enough to hold every row at once.
  const page = await openHistory(openApp, 30, {viewport: {width: 600, height: 3600}});
  const search = page.getByLabel('Search');
  const sort = page.getByLabel('Sort');
  await expect(rows(page)).toHaveCount(30);
  const newestFirst = await names(page);

  await search.fill('minro piece');
  await expect
    .poll(() => names(page))
    .toEqual(newestFirst.filter(name => /Piece in \S+ minor/.test(name)));
  await search.fill('paganini');
  await button(page, 'Show all sessions').click();
  await expect(search).toHaveValue('');

  await sort.selectOption('Oldest');
  await expect.poll(() => names(page)).toEqual([...newestFirst].reverse());
  await sort.selectOption('Least in tune');
  const accuracies = all => all.map(name => Number(name.match(/\d+\.\d/)[0]));
  await expect
    .poll(async () => accuracies(await names(page)))
    .toEqual(accuracies(newestFirst).sort((a, b) => a - b));

  await sort.selectOption('Newest');
  await page.getByRole('radio', {name: '7 days'}).click();
  const daysAgo = days => new Date(new Date().setHours(-24 * days + 12)).getDate();
  const lastSeven = new RegExp(`\\. \\w{3} (${[0, 1, 2, 3, 4, 5, 6].map(daysAgo).join('|')}) `);
  await expect.poll(() => names(page)).toEqual(newestFirst.filter(name => lastSeven.test(name)));

  expect((await new AxeBuilder({page}).analyze()).violations).toEqual([]);
});

test('a double tap deletes one session, and one Undo restores several', async ({openApp}) => {
  const page = await openApp({stored: await storedStudent(4)});
  await openScreen(page, 'History');
  const bins = page.getByRole('button', {name: /^Delete /});
  await doubleTap(bins.first());
  await expect(bins).toHaveCount(3);
  await bins.last().click();
  await expect(shown(page, 'Sessions deleted: 2')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(bins).toHaveCount(4);
});

test('Undo lies over no bin, and restores three deletes that were 5 s apart', async ({openApp}) => {
  const page = await openHistory(openApp, 4);
  const bins = page.getByRole('button', {name: /^Delete /});
  const bin = await bins.first().boundingBox();
  for (const waitMs of [0, 5000, 5000]) {
    await page.waitForTimeout(waitMs);
    await bins.first().click();
  }
  await expect(bins).toHaveCount(1);
  const undo = await button(page, 'Undo').boundingBox();
  expect(undo.x + undo.width).toBeLessThan(bin.x - bin.width);
  await button(page, 'Undo').click();
  await expect(bins).toHaveCount(4);
});

test('an old search does not hide the session just played', async ({openApp}) => {
  const page = await openApp({sound: tonesOffBy([0, 2])});
  await playSession(page, 2);
  await button(page, 'Back').click();
  await openScreen(page, 'History');
  await page.getByLabel('Search').fill('paganini');
  await expect(shown(page, 'No sessions match')).toBeVisible();
  await openScreen(page, 'Live');
  await playSession(page, 2);
  await button(page, 'Back').click();
  await openScreen(page, 'History');
  await expect(rows(page)).toHaveCount(2);
  await expect(page.getByLabel('Search')).toHaveValue('');
});

test("the browser's Back closes a Summary", async ({openApp}) => {
  const page = await openApp({stored: await storedStudent(2)});
  await openScreen(page, 'History');
  await page.getByTestId('history-row').first().click();
  await expect(page.getByTestId('summary-accuracy')).toBeVisible();
  await page.goBack();
  await expect(page.getByTestId('history-row').first()).toBeVisible();
});

for (const [width, height] of [
  [320, 568],
  [568, 320],
]) {
  test(`no toast covers Live's counters or Start at ${width} × ${height} and 200 % text`, async ({
    openApp,
  }) => {
    const page = await openHistory(openApp, 2, {viewport: {width, height}, textScale: 2});
    await page
      .getByRole('button', {name: /^Delete /})
      .first()
      .click();
    await openScreen(page, 'Live');
    const toast = await page.getByRole('alert').filter({hasText: 'Undo'}).boundingBox();
    for (const part of [page.getByTestId('live-count'), button(page, 'Start')]) {
      expect((await part.boundingBox()).y).toBeGreaterThan(toast.y + toast.height);
    }
  });
}
