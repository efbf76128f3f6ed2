import {button, expect, openScreen, playSession, shown, test, tonesOffBy} from './support/app';

test("a whole practice, from launch to share, requests nothing but the app's own files", async ({
  openApp,
}) => {
  const page = await openApp({sound: tonesOffBy([0, 20, 0])});
  const requests = [];
  page.context().on('request', request => requests.push(`${request.method()} ${request.url()}`));
  page.on('websocket', socket => requests.push(socket.url()));
  await page.addInitScript(() => {
    navigator.share = async ({text}) => {
      window.sharedText = text;
    };
  });
  await page.reload();

  await playSession(page, 3);
  await button(page, 'Share').click();
  expect(await page.evaluate(() => window.sharedText)).toContain('Notes: 3');
  await button(page, 'History').click();
  for (const screen of ['Trends', 'Goals', 'Settings']) {
    await openScreen(page, screen);
  }
  await expect(shown(page, 'Your data')).toBeVisible();

  const ownFile = new RegExp(`^GET ${process.env.APP_ADDRESS}(assets/[\\w.-]+)?$`);
  expect(requests.length).toBeGreaterThan(0);
  expect(requests.filter(request => !ownFile.test(request))).toEqual([]);
});
