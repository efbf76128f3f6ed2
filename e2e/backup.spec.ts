import type {Page} from '@playwright/test';
import {readFileSync} from 'node:fs';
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

async function pickFile(page: Page, buffer: Buffer) {
  await pauseBetweenTaps(page);
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Restore a backup').click();
  await (await choosing).setFiles({name: 'ATT00001.txt', mimeType: 'text/plain', buffer});
}

test('a backup moves to another browser, under any name, and a cut one is refused', async ({
  openApp,
}) => {
  const old = await openApp({sound: tonesOffBy([0, 15, 0, 15])});
  await old.evaluate('navigator.storage.persist = async () => (window.askedToPersist = true); 0');
  await playSession(old, 4);
  expect(await old.evaluate('window.askedToPersist')).toBe(true);
  await button(old, 'Back').click();
  await openScreen(old, 'Settings');
  await expect(shown(old, 'No backup saved yet.')).toBeVisible();
  const downloading = old.waitForEvent('download');
  await button(old, 'Save a backup').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^violin-intonation-\d{4}-\d\d-\d\d\.backup$/);
  const file = readFileSync(await download.path());
  await expect(shown(old, /^Last backup: /)).toBeVisible();

  const page = await openApp();
  await openScreen(page, 'Settings');
  await pickFile(page, file.subarray(0, -20));
  await expect(page.getByRole('alert')).toContainText('This file is cut off');
  expect(await storedValues(page)).toEqual({});

  await pickFile(page, file);
  await expect(page.getByRole('dialog')).toContainText('Sessions: 1');
  await pauseBetweenTaps(page);
  await button(page, 'Restore').click();
  await expect(page.getByRole('alert')).toContainText('Sessions added: 1.');
  expect((await storedValues(page)).sessions).toEqual((await storedValues(old)).sessions);
  await openScreen(page, 'History');
  await page.getByRole('button', {name: /50\.0\s%/}).click();
  await expect(page.getByTestId('summary-accuracy')).toHaveText(/^50\.0\s%$/);
});

// A session that is played clears the search by itself, so here the sessions come from a backup.
test('History’s search and period do not survive "Delete all data"', async ({openApp}) => {
  const page = await openApp({stored: await storedStudent(3)});
  await openScreen(page, 'History');
  await page.getByLabel('Search').fill('paganini');
  await page.getByRole('radio', {name: '7 days'}).click();
  await expect(shown(page, 'No sessions match')).toBeVisible();

  await openScreen(page, 'Settings');
  const downloading = page.waitForEvent('download');
  await button(page, 'Save a backup').click();
  const file = readFileSync(await (await downloading).path());
  await button(page, 'Delete all data').click();
  await button(page, 'Continue').click();
  await button(page, 'Delete everything').click();
  await expect(shown(page, 'All data deleted')).toBeVisible();
  await pickFile(page, file);
  await button(page, 'Restore').click();
  await expect(shown(page, 'Sessions added: 3.')).toBeVisible();

  await openScreen(page, 'History');
  await expect(page.getByLabel('Search')).toHaveValue('');
  await expect(page.getByRole('radio', {name: 'All'})).toBeChecked();
  await expect(page.getByTestId('history-row')).toHaveCount(3);
});

test('after a month, a line leads to the backup, and what is said of it does not go stale', async ({
  openApp,
}) => {
  const page = await openApp({stored: await storedStudent(70)});
  const reminder = page.getByRole('button', {name: /^No backup for over a month/});
  // The second time, Settings is already mounted and has been scrolled away.
  for (let visit = 0; visit < 2; visit++) {
    await openScreen(page, 'History');
    await pauseBetweenTaps(page);
    await reminder.click();
    await expect(button(page, 'Save a backup')).toBeInViewport();
    await page.getByRole('slider').first().scrollIntoViewIfNeeded();
  }
  await pauseBetweenTaps(page);
  await button(page, 'Save a backup').click();
  await expect(shown(page, 'Backup saved.')).toBeVisible();
  await openScreen(page, 'History');
  await expect(page.getByTestId('history-row').first()).toBeVisible();
  await expect(reminder).toHaveCount(0);
  await openScreen(page, 'Settings');
  await expect(shown(page, /^Last backup: /)).toBeVisible();
  await expect(shown(page, 'Backup saved.')).toHaveCount(0);
});

test('a store of release 2.1.0 opens, and its sessions get their pieces', async ({openApp}) => {
  const {stored} = JSON.parse(
    readFileSync(require.resolve('../__tests__/fixtures/release-2.1.0.json'), 'utf8'),
  );
  const page = await openApp();
  await replaceStored(page, Object.entries({...stored, running: '[]'}));
  await openScreen(page, 'History');
  await expect(page.getByTestId('history-row')).toHaveCount(5);
  // The latest session has no label. Its pieces are named after those of earlier days.
  await expect(page.getByTestId('history-row').first()).toContainText(/Kreutzer 2.*Ševčík/);
});
