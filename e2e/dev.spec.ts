import {button, expect, openScreen, shown, test} from './support/app';
import {openBrowser} from './support/browser';

const STAND_INS = '?demo&history=3';

test('the dev server plays a violin and simulates a history, in a database of its own', async () => {
  const {createServer} = await import('vite');
  const server = await createServer({configFile: 'dev/vite.config.mts', server: {watch: null}});
  await server.listen();
  const {page, errors, close} = await openBrowser(server.resolvedUrls.local[0] + STAND_INS, {
    microphone: 'denied',
  });
  try {
    await button(page, 'Start').click();
    await expect(page.getByTestId('live-count')).toHaveText(/^([3-9]|\d\d)$/);
    await button(page, 'Stop').click();
    await button(page, 'Back').click();
    await openScreen(page, 'History');
    await expect(page.getByTestId('history-row')).toHaveCount(4);
    expect(await page.evaluate(() => indexedDB.databases())).toMatchObject([
      {name: 'violin-intonation-demo'},
    ]);
    expect(errors).toEqual([]);
  } finally {
    await close();
    await server.close();
  }
});

test('the release has neither', async ({openApp}) => {
  const page = await openApp({microphone: 'denied'});
  await page.goto(process.env.APP_ADDRESS + STAND_INS);
  await openScreen(page, 'History');
  await expect(shown(page, 'No sessions yet')).toBeVisible();
  await openScreen(page, 'Live');
  await button(page, 'Start').click();
  await expect(shown(page, 'Let the app hear your violin')).toBeVisible();
});
