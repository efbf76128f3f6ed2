// Makes the README's picture from the running app, with the demo passage and a simulated history.
import sharp from 'sharp';
import {openBrowser} from '../e2e/support/browser';
import {startServer} from '../cli/serve';

const VIEWPORT = {width: 360, height: 760};
const PIXEL_RATIO = 1.5;
const GAP_PX = 18;
const SETTLE_MS = 1000;

async function takeScreenshots(address: string): Promise<Buffer[]> {
  const {page, close} = await openBrowser(address, {
    query: '?demo&history=120',
    viewport: VIEWPORT,
    deviceScaleFactor: PIXEL_RATIO,
  });
  const press = (name: string | RegExp) =>
    page.getByRole('button', {name, exact: true}).first().click();
  const settled = async () => {
    await page.waitForTimeout(SETTLE_MS);
    return page.screenshot();
  };

  await press('Menu');
  await press('History');
  const history = await settled();
  await press(/^Kreutzer 2/);
  const summary = await settled();
  await press('Back');
  await press('Menu');
  await press('Trends');
  await page.getByLabel('Piece').selectOption({label: 'Kreutzer 2'});
  await page.getByRole('radio', {name: '90 days'}).click();
  const trends = await settled();

  await press('Menu');
  await press('Live');
  await press('Start');
  await page.waitForFunction(`{
    const text = name => document.querySelector('[data-testid="live-' + name + '"]')?.textContent;
    text('count') >= 12 && text('note') === 'F♯5' && text('state') === 'sharp';
  }`);
  const live = await page.screenshot();
  await close();
  return [live, summary, history, trends];
}

async function draw() {
  const {address, close} = await startServer(0);
  const screenshots = await takeScreenshots(address);
  await close();
  await sharp(screenshots, {
    join: {across: screenshots.length, shim: GAP_PX, background: '#555555'},
  })
    .png({palette: true})
    .toFile('docs/screens.png');
}

draw();
