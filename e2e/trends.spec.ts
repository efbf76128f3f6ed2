import AxeBuilder from '@axe-core/playwright';
import {range} from 'd3-array';
import {subDays} from 'date-fns';
import {noteOf, sessionOf, storageWith} from '../__tests__/support/storedSessions';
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
import {storedStudent} from './support/storedStudent';
import {dragBy, PHONE} from './support/touch';

const chart = page => page.getByRole('button', {name: /^In tune, %/});
const picker = page => page.getByLabel('Piece', {exact: true});
const crosshair = page => page.getByTestId('crosshair');
const opener = page => page.getByRole('button', {name: /^Open summary/});
const sessionsDrawn = async page =>
  Number(
    (await chart(page).getAttribute('aria-label')).match(/([\d,]+) sessions/)[1].replace(',', ''),
  );

async function openTrends(openApp, sessionCount, options = {}) {
  const page = await openApp({stored: await storedStudent(sessionCount), ...options});
  await openScreen(page, 'Trends');
  return page;
}

test('one session is too few for a trend', async ({openApp}) => {
  const page = await openTrends(openApp, 1);
  await expect(shown(page, 'Play at least 2 sessions to see a trend')).toBeVisible();
  await button(page, 'Go to Live').click();
  await expect(button(page, 'Start')).toBeVisible();
});

test('the range and the piece choose the sessions', async ({openApp}) => {
  const page = await openTrends(openApp, 200);
  await page.getByRole('radio', {name: '7 days'}).click();
  await expect.poll(async () => (await sessionsDrawn(page)) || Infinity).toBeLessThan(30);
  const counts = [await sessionsDrawn(page)];
  for (const name of ['30 days', '90 days', 'All']) {
    await page.getByRole('radio', {name}).click();
    await expect.poll(() => sessionsDrawn(page)).toBeGreaterThan(counts.at(-1));
    counts.push(await sessionsDrawn(page));
  }
  expect(counts.at(-1)).toBe(200);
  await expect(page.getByTestId('verdict')).toContainText('Improving');

  await expect(page.getByTestId('piece-lanes')).toContainText('major');

  await page.getByTestId('piece-row').first().click();
  await expect.poll(() => sessionsDrawn(page)).toBeLessThan(100);
  await picker(page).selectOption('All pieces');
  await expect.poll(() => sessionsDrawn(page)).toBe(200);
});

test('the first screenful holds the verdict, its chart and a place that Show me finds', async ({
  openApp,
}) => {
  const page = await openTrends(openApp, 60, {viewport: {width: 390, height: 844}});
  const place = page.getByTestId('finding').first();
  await expect(place).toContainText(/the shift up to D6 falls short, on 10 of 10 days/);
  for (const part of [page.getByTestId('verdict'), page.getByTestId('piece-lanes'), place]) {
    await expect(part).toBeInViewport({ratio: 1});
  }
  await button(page, 'Show me: D6').click();
  await expect(page.getByTestId('timeline')).toBeInViewport();
});

test('the crosshair follows a finger and leads to the Summary', async ({openApp}) => {
  const page = await openTrends(openApp, 60, PHONE);
  await chart(page).tap();
  await expect(crosshair(page)).toHaveText(/^\d+ \w{3}.* · \d+\.\d.%$/);
  const inTheMiddle = await crosshair(page).textContent();

  await dragBy(chart(page), 'finger', 100, 5);
  await expect(crosshair(page)).not.toHaveText(inTheMiddle);
  const [accuracy] = (await crosshair(page).textContent()).match(/\d+\.\d/);
  await opener(page).click();
  await expect(page.getByTestId('summary-accuracy')).toContainText(accuracy);
});

for (const pointer of ['finger', 'mouse']) {
  test(`a ${pointer} that is held on a chart chooses the session under it`, async ({openApp}) => {
    const page = await openTrends(openApp, 60, pointer === 'finger' ? PHONE : {});
    await chart(page).scrollIntoViewIfNeeded();
    const {x, y, width, height} = await chart(page).boundingBox();
    const place = {x: x + width / 3, y: y + height / 2};
    const chromium = await page.context().newCDPSession(page);
    const touch = (type, touchPoints) =>
      chromium.send('Input.dispatchTouchEvent', {type, touchPoints});

    await page.mouse.move(place.x, place.y);
    await (pointer === 'finger' ? touch('touchStart', [place]) : page.mouse.down());
    await page.waitForTimeout(1000);
    const held = await crosshair(page).textContent();
    await (pointer === 'finger' ? touch('touchEnd', []) : page.mouse.up());
    await expect(button(page, 'Later session')).toBeEnabled();
    await expect(crosshair(page)).toHaveText(held);
    await page.mouse.click(place.x, place.y);
    await expect(crosshair(page)).toHaveText(held);
  });
}

test('a finger that goes up the chart scrolls the page', async ({openApp}) => {
  const page = await openTrends(openApp, 60, PHONE);
  await chart(page).scrollIntoViewIfNeeded();
  const {y} = await chart(page).boundingBox();
  await dragBy(chart(page), 'finger', 20, -200);
  await expect.poll(async () => (await chart(page).boundingBox()).y).toBeLessThan(y - 100);
  await expect(crosshair(page)).toBeHidden();
});

test('the keyboard steps through the sessions', async ({openApp}) => {
  const page = await openTrends(openApp, 60);
  await chart(page).press('Enter');
  await expect(button(page, 'Later session')).toBeDisabled();
  const latest = await opener(page).textContent();
  await button(page, 'Earlier session').press('Enter');
  await expect(opener(page)).not.toHaveText(latest);
});

test('a weak note shows its own trend, from the table and from the fingerboard', async ({
  openApp,
}) => {
  const page = await openTrends(openApp, 60);
  await expect(page.getByTestId('note-row')).toHaveCount(5);
  await expect(page.getByTestId('finding').filter({hasText: 'F♯5'})).toBeVisible();
  await page.getByTestId('note-row').filter({hasText: 'F♯5'}).click();
  await expect(page.getByTestId('note-trend').getByRole('button')).toHaveAccessibleName(
    /^F sharp 5: cents/,
  );
  await chart(page).click();
  expect((await new AxeBuilder({page}).analyze()).violations).toEqual([]);

  await page.getByRole('button', {name: /^D 5:/}).last().click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /^D 5: cents/})
    .click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /^Open summary/})
    .click();
  await expect(page.getByTestId('summary-accuracy')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('two sessions at different tolerances are joined, with the change marked', async ({
  openApp,
}) => {
  const page = await openApp({sound: tonesOffBy([0, 2, -15, 15])});
  await playSession(page, 4);
  await button(page, 'Back').click();
  await openScreen(page, 'Trends');
  await openScreen(page, 'Settings');
  const slider = page.getByRole('slider', {name: 'In-tune tolerance'});
  const {width, height} = await slider.boundingBox();
  await slider.click({position: {x: width - 2, y: height / 2}});
  await openScreen(page, 'Live');
  await playSession(page, 4);
  await button(page, 'Back').click();

  await openScreen(page, 'Trends');
  const accuracy = page.getByTestId('chart-accuracy');
  await expect(chart(page)).toHaveAccessibleName(/Lowest 50\.0.%, highest 100\.0.%\.$/);
  await expect(accuracy).toContainText('±25');
  await expect(accuracy).toContainText('can come from the setting alone');
  await expect(accuracy.getByTestId('session-line')).toHaveAttribute('d', /L/);
});

test("the verdict's figures are on its chart, and a fixed note leads to its own", async ({
  openApp,
}) => {
  const page = await openTrends(openApp, 140);
  await page.getByRole('radio', {name: '90 days'}).click();
  await expect.poll(() => sessionsDrawn(page)).toBeGreaterThan(100);
  const [before, now] = (await page.getByTestId('quoted').allTextContents()).map(Number);
  const [said] = (await page.getByTestId('verdict').innerText()).match(/\d+(?=\s% closer)/);
  expect(Math.abs(100 * (1 - now / before) - said)).toBeLessThan(4);
  await expect(page.getByTestId('landing-average')).toHaveCount(2);

  const fixed = page.getByTestId('change-row').first();
  await expect(fixed).toHaveText(/^A5−1\d → .*fixed$/);
  await expect(page.getByTestId('finding').filter({hasText: 'A5'})).toHaveCount(0);
  await fixed.click();
  await expect(page.getByRole('dialog')).toContainText('Fixed');
  await expect(page.getByRole('dialog').getByTestId('quoted')).toHaveCount(2);
});

test('a shared period holds the player’s names only while they are switched on', async ({
  openApp,
}) => {
  const page = await openTrends(openApp, 60);
  await openScreen(page, 'History');
  await page.getByTestId('history-row').first().click();
  await page.getByTestId('piece-row').filter({visible: true}).last().click();
  await page.getByLabel('Name', {exact: true}).fill('Kreutzer 2');
  await page.getByLabel('Name', {exact: true}).press('Enter');
  await button(page, 'Back').click();
  await openScreen(page, 'Trends');
  await page.evaluate(() => {
    navigator.share = async ({text}) => {
      window.shared = text;
    };
  });
  async function share(withNames) {
    await pauseBetweenTaps(page);
    await button(page, 'Share this period').click();
    await pauseBetweenTaps(page);
    if (withNames) {
      await page.getByRole('switch', {name: 'Include my names for pieces'}).click();
    }
    await button(page, 'Share').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    return page.evaluate(() => window.shared);
  }

  expect(await share(true)).toMatch(/^Violin practice.*What to practise.*• Kreutzer 2 \(/s);
  expect(await share(false)).not.toContain('Kreutzer');

  await picker(page).selectOption('Kreutzer 2');
  await page.getByRole('radio', {name: '30 days'}).click();
  expect(await share(true)).toContain('Only the last 30 days\nOnly one piece: Kreutzer 2');
});

test('a piece that was last played 45 days ago keeps its trend', async ({openApp}) => {
  const page = await openTrends(openApp, 30);
  await page.clock.setSystemTime(Date.now() + 45 * 86_400_000);
  await page.reload();
  await openScreen(page, 'Trends');
  await page.getByTestId('piece-row').first().click();
  await expect(page.getByTestId('piece-row')).toHaveCount(1);
  const pieceId = await picker(page).inputValue();
  await expect(page.getByRole('radio', {name: '90 days'})).toBeChecked();
  await expect(page.getByTestId('verdict')).toContainText('(up to ');
  const count = await sessionsDrawn(page);

  await page.getByRole('radio', {name: '30 days'}).click();
  await expect(shown(page, /^Last played: /)).toBeVisible();
  await button(page, 'Show a longer period').click();
  await expect(picker(page)).toHaveValue(pieceId);
  await expect.poll(() => sessionsDrawn(page)).toBe(count);
});

test('a session that is left out is marked in History, and gone from Trends', async ({openApp}) => {
  const page = await openTrends(openApp, 6);
  await openScreen(page, 'History');
  await page.getByTestId('history-row').first().click();
  await page.getByRole('switch', {name: /^Leave/}).click();
  await button(page, 'Back').click();
  await expect(page.getByTestId('history-row').first()).toContainText('Left out of Trends');
  await openScreen(page, 'Trends');
  await expect.poll(() => sessionsDrawn(page)).toBe(5);
});

test('a long history draws no more nodes than a short one', async ({openApp}) => {
  const page = await openTrends(openApp, 250);
  await page.getByRole('radio', {name: 'All'}).click();
  await expect.poll(() => sessionsDrawn(page)).toBe(250);
  for (const id of ['chart-accuracy', 'chart-minutes']) {
    expect(await page.getByTestId(id).locator('svg *').count()).toBeLessThan(30);
  }
});

test('History and Trends read no notes from storage, and a Summary does', async ({openApp}) => {
  const page = await openApp({stored: await storedStudent(60)});
  await page.addInitScript(() => {
    const {get} = IDBObjectStore.prototype;
    window.notesRead = [];
    IDBObjectStore.prototype.get = function (key) {
      window.notesRead.push(...(/^notes:/.test(key) ? [key] : []));
      return get.call(this, key);
    };
  });
  await page.reload();
  await openScreen(page, 'Trends');
  await page.getByRole('radio', {name: 'All'}).click();
  await page.getByTestId('note-row').first().click();
  await expect(page.getByTestId('note-trend')).toBeVisible();
  await button(page, 'Share this period').click();
  await button(page, 'Cancel').click();
  await openScreen(page, 'History');
  await expect(page.getByTestId('history-row').first()).toBeVisible();
  expect(await page.evaluate('notesRead')).toEqual([]);

  await page.getByTestId('history-row').first().click();
  await expect.poll(() => page.evaluate('notesRead')).not.toEqual([]);
});

test('90 days are shown while older years still load, and All waits for them', async ({
  openApp,
}) => {
  const notes = [noteOf(69, 3)];
  const {values} = await storageWith(
    range(700, 0, -1).map(age => ({
      session: sessionOf(`s${age}`, subDays(new Date(), age), notes),
      notes,
    })),
  );
  const page = await openApp({stored: values});
  await page.addInitScript(oldestPage => {
    const {get} = IDBObjectStore.prototype;
    const held = new Promise(resolve => (window.release = () => resolve(oldestPage)));
    IDBObjectStore.prototype.get = function (key) {
      return key === 'sessions' ? held : get.call(this, key);
    };
  }, values.get('sessions'));
  await page.reload();
  await openScreen(page, 'Trends');
  await expect.poll(() => sessionsDrawn(page)).toBe(89);
  await page.getByRole('radio', {name: 'All'}).click();
  await expect(chart(page)).toHaveCount(0);
  await expect(button(page, 'Share this period')).toHaveCount(0);
  await page.evaluate('release()');
  await expect.poll(() => sessionsDrawn(page)).toBe(700);
});
