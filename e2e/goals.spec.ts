import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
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
import {replaceStored} from './support/replaceStored';
import {storedStudent} from './support/storedStudent';
import {storedValues} from './support/storedValues';
import {doubleTap, dragBy, PHONE} from './support/touch';

const STARTED_AFRESH = /^The goal started afresh/;

const targetField = (page: Page) => page.getByRole('textbox', {name: /^Target/});
const sheet = (page: Page) => page.getByRole('dialog', {name: /goal$/});

/** The sheet slides whenever its height changes. A click waits for that; filling in does not. */
async function fillIn(page: Page, metric: string, target: string) {
  await page.getByRole('radio', {name: metric}).click();
  await targetField(page).fill(target);
}

async function chooseLastDay(page: Page, day: string) {
  await page.getByRole('button', {name: /^Last day/}).click();
  await page.getByLabel('Last day', {exact: true}).fill(day);
}

async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(sheet(page)).toBeHidden();
}

async function openForm(page: Page) {
  await openScreen(page, 'Goals');
  await button(page, 'New goal').click();
}

test('acceptance 9: Goal met', async ({openApp}) => {
  const page = await openApp({sound: tonesOffBy([...Array(17).fill(0), 30, 30, 30])});
  await openForm(page);
  await fillIn(page, 'Accuracy', '80');
  await save(page);
  await expect(shown(page, 'No session since you set it')).toBeVisible();

  await openScreen(page, 'Live');
  await playSession(page, 20);
  await expect(page.getByTestId('summary-accuracy')).toHaveText(/^85\.0\s%$/);
  await expect(shown(page, 'Goal met')).toBeVisible();

  await page.reload();
  await openScreen(page, 'Goals');
  await expect(shown(page, /^Met on /)).toBeVisible();
  const {goals, sessions} = await storedValues(page);
  expect(goals).toMatchObject([{status: 'met', metAt: sessions[0].endedAt}]);

  await page.getByRole('button', {name: /^Reopen: /}).click();
  await page.reload();
  await openScreen(page, 'Goals');
  await expect(shown(page, STARTED_AFRESH)).toBeVisible();
});

test('a goal is met on its session’s day, and reopens only with a new deadline', async ({
  openApp,
}) => {
  const page = await openApp({sound: tonesOffBy([0, 0])});
  await page.clock.install({time: new Date(2027, 2, 10, 23, 50)});
  await page.reload();
  await openForm(page);
  await fillIn(page, 'Accuracy', '80');
  await page.getByRole('switch', {name: 'Deadline'}).click();
  await chooseLastDay(page, '2027-03-10');
  await save(page);

  await openScreen(page, 'Live');
  await button(page, 'Start').click();
  await expect(page.getByTestId('live-count')).toHaveText('2');
  await page.clock.setSystemTime(new Date(2027, 2, 11, 0, 5));
  await button(page, 'Stop').click();
  await button(page, 'Back').click();
  await page.reload();
  await openScreen(page, 'Goals');
  await expect(shown(page, /^Met on .*10 Mar/)).toBeVisible();

  await page.getByRole('button', {name: /^Reopen: /}).click();
  await expect(sheet(page).getByRole('alert')).toBeInViewport();
  await chooseLastDay(page, '2027-03-20');
  await save(page);
  await expect(page.getByRole('listitem')).toHaveText([/Until .*20 Mar.*started afresh/]);
});

test('a goal is made, edited, archived, brought back and deleted', async ({openApp}) => {
  const page = await openApp({sound: tonesOffBy([12, 12, 12])});
  await openForm(page);
  await fillIn(page, 'Cents off', '７，５');
  await page.getByRole('switch', {name: 'Only some notes'}).click();
  await page.getByLabel('Lowest note').selectOption({label: 'A4'});
  await button(page, 'Save').dblclick();
  await expect(page.getByRole('listitem')).toHaveText([
    /^Within 7\.5 cents on averageNotes A4 to E6/,
  ]);

  await openScreen(page, 'Live');
  await playSession(page, 3);
  await button(page, 'Back').click();
  await openScreen(page, 'Goals');
  await expect(shown(page, 'Too few of these notes in one session: 3 of 20')).toBeVisible();

  await page.getByRole('button', {name: /^Edit: /}).click();
  await expect(targetField(page)).toHaveValue('7.5');
  await page.getByRole('switch', {name: 'Only some notes'}).click();
  await targetField(page).fill('6');
  await save(page);
  await expect(shown(page, STARTED_AFRESH)).toBeVisible();

  await openScreen(page, 'Live');
  await playSession(page, 3);
  await button(page, 'Back').click();
  await openScreen(page, 'Goals');
  await expect(shown(page, /^Best so far: 1[12]\.\d cents off$/)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^(49|50)$/);

  await page.getByRole('button', {name: /^Archive: /}).click();
  await pauseBetweenTaps(page);
  await expect(shown(page, /^Archived$/)).toBeVisible();
  await page.getByRole('button', {name: /^Take out of the archive/}).click();
  await pauseBetweenTaps(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  expect((await new AxeBuilder({page}).analyze()).violations).toEqual([]);

  await page.getByRole('button', {name: /^Delete: /}).click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No goals yet')).toBeVisible();
});

test('each faulty field says what is wrong, and weekly minutes take no scope', async ({
  openApp,
}) => {
  const page = await openApp();
  await openForm(page);
  await fillIn(page, 'Accuracy', '120 %');
  await page.getByRole('switch', {name: 'Only some notes'}).click();
  await page.getByLabel('Highest note').selectOption({label: 'G3'});
  await page.getByRole('switch', {name: 'Deadline'}).click();
  await chooseLastDay(page, '2020-01-01');
  await button(page, 'Save').click();
  await expect(sheet(page).getByRole('alert')).toHaveText([
    'Enter a number from 1 to 100.',
    'The lowest note is above the highest.',
    'That day has passed. Choose today or later.',
  ]);

  await fillIn(page, 'Minutes', '120');
  await expect(page.getByRole('switch', {name: 'Only some notes'})).toBeHidden();
  await chooseLastDay(page, '2099-12-31');
  expect((await new AxeBuilder({page}).analyze()).violations).toEqual([]);
  await save(page);
  await expect(page.getByRole('listitem')).toHaveText([/^120 minutes a weekUntil 31 Dec 2099/]);
});

test('what was typed is not lost without a question', async ({openApp}) => {
  const page = await openApp();
  await openForm(page);
  await fillIn(page, 'Accuracy', '85');
  await page.mouse.click(180, 20);
  await page
    .getByRole('dialog', {name: /^Discard/})
    .getByRole('button', {name: 'Cancel'})
    .click();
  await expect(targetField(page)).toHaveValue('85');
  await page.keyboard.press('Escape');
  await button(page, 'Discard').click();
  await pauseBetweenTaps(page);
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'New goal').click();
  await expect(targetField(page)).toHaveValue('');
  await button(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a double tap counts once: on New goal, on a bin, and on Back', async ({openApp}) => {
  const page = await openApp({sound: tonesOffBy([30, 30]), viewport: {width: 360, height: 420}});
  await playSession(page, 2);
  await doubleTap(button(page, 'Back'));
  await expect(page.getByRole('navigation')).toBeHidden();

  await openScreen(page, 'Goals');
  await button(page, 'New goal').click();
  await fillIn(page, 'Accuracy', '80');
  await save(page);
  await page.setViewportSize({width: 360, height: 740});
  await doubleTap(button(page, 'New goal'));
  await expect(sheet(page)).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(sheet(page)).toBeHidden();

  // At one of these heights the dialog's Delete comes to lie under the bin.
  for (const height of [340, 380, 420, 460]) {
    await page.setViewportSize({width: 360, height});
    await doubleTap(page.getByRole('button', {name: /^Delete: /}));
    await button(page, 'Cancel').click();
    await pauseBetweenTaps(page);
  }
  await expect(page.getByRole('listitem')).toHaveCount(1);
});

test('left open over Sunday midnight, Goals starts the new week', async ({openApp}) => {
  const now = new Date(2027, 2, 14, 23, 50);
  const page = await openApp();
  await page.clock.install({time: now});
  await replaceStored(page, await storedStudent(12, {now}));
  await openForm(page);
  await fillIn(page, 'Minutes', '5000');
  await save(page);
  await expect(shown(page, /^This week: [1-9]\d* min$/)).toBeVisible();
  await page.clock.fastForward('11:00');
  await expect(shown(page, 'This week: 0 min')).toBeVisible();
});

test('in landscape a finger scrolls the form to its deadline', async ({openApp}) => {
  const page = await openApp({...PHONE, viewport: {width: 740, height: 320}});
  await openForm(page);
  const deadline = page.getByRole('switch', {name: 'Deadline'});
  // A trial tap waits for the sheet to come to rest.
  await button(page, 'Save').tap({trial: true});
  await pauseBetweenTaps(page);
  await expect(deadline).not.toBeInViewport();
  await dragBy(shown(page, /^Target/), 'touch', 0, -130);
  await dragBy(shown(page, /^Met when/), 'touch', 0, -80);
  await expect(deadline).toBeInViewport();
});

test('the form stays usable in the room that a keyboard leaves', async ({openApp}) => {
  const page = await openApp();
  await openForm(page);
  await fillIn(page, 'Accuracy', '85');
  await page.setViewportSize({width: 360, height: 300});
  await expect(button(page, 'Save')).toBeInViewport({ratio: 1});
  await expect(targetField(page)).toBeInViewport({ratio: 1});
  await save(page);
  await expect(shown(page, /^85\s% of notes in tune$/)).toBeVisible();
});
