// Makes the docs' pictures from the running app, with the demo passage and a simulated history.
import sharp from 'sharp';
import {startServer} from '../cli/serve';
import {openBrowser} from '../e2e/support/browser';
import {storedStudent} from '../e2e/support/storedStudent';
import {FULL_SCALE} from '../pitch/limits';
import {demoPassage} from '../synth/passages';

const VIEWPORT = {width: 390, height: 844};
const PIXEL_RATIO = 1.25;
const GAP_PX = 18;
const SETTLE_MS = 1000;

async function takeScreenshots(address: string) {
  const {page, close} = await openBrowser(address, {
    stored: await storedStudent(120),
    sound: Float32Array.from(demoPassage(), sample => sample / FULL_SCALE),
    viewport: VIEWPORT,
    deviceScaleFactor: PIXEL_RATIO,
  });
  const press = (name: string | RegExp) =>
    page.getByRole('button', {name, exact: true}).first().click();
  const settled = async () => {
    await page.waitForTimeout(SETTLE_MS);
    return page.screenshot();
  };

  await page.getByText('Play what you like').waitFor({state: 'hidden'});
  const task = await settled();
  await press('Menu');
  await press('History');
  const history = await settled();
  await press(/^(?!Delete).*scale/);
  const summary = await settled();
  await press(/^Piece in/);
  await page.getByLabel('Name', {exact: true}).fill('Minuet');
  const naming = await settled();
  await press('Save');
  await press('Back');
  await press('Menu');
  await press('Trends');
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
  return {
    screens: [live, summary, history, trends],
    live: [task, live],
    summary: [summary, naming],
    trends: [history, trends],
  };
}

async function draw() {
  const {address, close} = await startServer(0);
  const pictures = await takeScreenshots(address);
  await close();
  for (const [name, screenshots] of Object.entries(pictures)) {
    await sharp(screenshots, {
      join: {across: screenshots.length, shim: GAP_PX, background: '#555555'},
    })
      .png({palette: true})
      .toFile(`docs/${name}.png`);
  }
}

draw();
