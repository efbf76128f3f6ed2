import type {Locator} from '@playwright/test';

export const PHONE = {hasTouch: true, isMobile: true};

const STEPS = 12;

type Offset = [acrossPx: number, downPx: number];

/** Drags from the middle of something. Playwright has no touch drag, so Chromium is asked itself. */
export async function dragThrough(target: Locator, pointer: string, offsets: Offset[]) {
  const page = target.page();
  const {x, y, width, height} = await target.boundingBox();
  const [start, ...path] = [[0, 0], ...offsets].map(([acrossPx, downPx]) => ({
    x: x + width / 2 + acrossPx,
    y: y + height / 2 + downPx,
  }));
  if (pointer === 'mouse') {
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    for (const point of path) {
      await page.mouse.move(point.x, point.y);
    }
    return page.mouse.up();
  }
  const chromium = await page.context().newCDPSession(page);
  await chromium.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints: [start]});
  for (const point of path) {
    await chromium.send('Input.dispatchTouchEvent', {type: 'touchMove', touchPoints: [point]});
  }
  await chromium.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
  await chromium.detach();
}

/** The steps of a straight line. */
export const lineTo = ([toX, toY]: Offset, [fromX, fromY]: Offset = [0, 0]) =>
  Array.from({length: STEPS}, (_, step): Offset => [
    fromX + ((toX - fromX) * (step + 1)) / STEPS,
    fromY + ((toY - fromY) * (step + 1)) / STEPS,
  ]);

export const dragBy = (target: Locator, pointer: string, acrossPx: number, downPx: number) =>
  dragThrough(target, pointer, lineTo([acrossPx, downPx]));

/** Two taps, at the right edge unless `spot` is given, stamped 150 ms apart, with time between them for the screen to change. */
export async function doubleTap(target: Locator, spot?: {x: number; y: number}) {
  const page = target.page();
  await target.hover();
  const box = await target.boundingBox();
  const chromium = await page.context().newCDPSession(page);
  const tap = {
    x: box.x + box.width - 20,
    y: box.y + 20,
    ...spot,
    button: 'left',
    clickCount: 1,
  } as const;
  const firstSeconds = Date.now() / 1000;
  for (const timestamp of [firstSeconds, firstSeconds + 0.15]) {
    await chromium.send('Input.dispatchMouseEvent', {...tap, type: 'mousePressed', timestamp});
    await chromium.send('Input.dispatchMouseEvent', {...tap, type: 'mouseReleased', timestamp});
    await page.waitForTimeout(500);
  }
}
