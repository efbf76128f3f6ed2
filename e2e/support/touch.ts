import type {Locator} from '@playwright/test';

export const PHONE = {hasTouch: true, isMobile: true};

const STEPS = 12;

/** Drags from the middle of something. Playwright has no touch drag, so Chromium is asked itself. */
export async function dragBy(target: Locator, pointer: string, acrossPx: number, downPx: number) {
  const page = target.page();
  const {x, y, width, height} = await target.boundingBox();
  const at = (step: number) => ({
    x: x + width / 2 + (acrossPx * step) / STEPS,
    y: y + height / 2 + (downPx * step) / STEPS,
  });
  if (pointer === 'mouse') {
    await page.mouse.move(at(0).x, at(0).y);
    await page.mouse.down();
    await page.mouse.move(at(STEPS).x, at(STEPS).y, {steps: STEPS});
    await page.mouse.up();
    return;
  }
  const chromium = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEPS; step++) {
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await chromium.send('Input.dispatchTouchEvent', {type, touchPoints: [at(step)]});
  }
  await chromium.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
  await chromium.detach();
}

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
