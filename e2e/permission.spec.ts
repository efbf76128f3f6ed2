import {sineTones} from '../synth/tones';
import {button, expect, pauseBetweenTaps, shown, test} from './support/app';

test('acceptance 1: First launch and permission', async ({openApp}) => {
  const page = await openApp({microphone: 'prompt'});
  // The browser's prompt can't be seen from a test, so the request is held where it would appear.
  await page.evaluate(() => {
    const request = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    const answered = new Promise(resolve => (window.allow = resolve));
    navigator.mediaDevices.getUserMedia = async constraints => {
      window.prompted = true;
      await answered;
      return request(constraints);
    };
  });
  await button(page, 'Start').click();
  await expect(shown(page, 'Let the app hear your violin')).toBeVisible();
  expect(await page.evaluate(() => window.prompted)).toBe(true);

  await page.context().grantPermissions(['microphone']);
  await page.evaluate(() => window.allow());
  await expect(button(page, 'Pause')).toBeVisible();
  await expect(page.getByTestId('live-time')).not.toHaveText('0:00');
  await expect(page.getByTestId('live-state')).toHaveText('no pitch');
  await expect(page.getByTestId('live-state')).toHaveCSS('color', 'rgb(160, 160, 160)');
});

test('acceptance 10: Permission denied', async ({openApp}) => {
  const page = await openApp({microphone: 'denied'});
  await button(page, 'Start').click();
  await expect(shown(page, /microphone is blocked/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Start').click();
  await expect(shown(page, /microphone is blocked/)).toBeVisible();

  await page.context().grantPermissions(['microphone']);
  await pauseBetweenTaps(page);
  await button(page, 'Try again').click();
  await expect(button(page, 'Pause')).toBeVisible();
});

test('access withdrawn in a session pauses it, and loses no note', async ({openApp}) => {
  const page = await openApp({sound: sineTones([{hz: 440, ms: 400}])});
  await button(page, 'Start').click();
  await expect(page.getByTestId('live-count')).toHaveText('1');
  await page.context().clearPermissions();
  await expect(shown(page, 'Let the app hear your violin')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('alert')).toContainText('access to the microphone was withdrawn');
  await button(page, 'Stop').click();
  await expect(page.getByTestId('summary-notes')).toHaveText('1');
});

test('on a small phone held sideways the instruction shows, and every "Try again" is answered', async ({
  openApp,
}) => {
  const page = await openApp({microphone: 'denied', viewport: {width: 568, height: 320}});
  await button(page, 'Start').click();
  await expect(shown(page, /microphone is blocked/)).toBeInViewport({ratio: 1});
  for (let attempt = 0; attempt < 2; attempt++) {
    await pauseBetweenTaps(page);
    await page.evaluate(() => {
      const alert = document.querySelector('[role="alert"]');
      window.said = [];
      const observer = new MutationObserver(() => window.said.push(alert.firstChild.textContent));
      window.observer?.disconnect();
      (window.observer = observer).observe(alert, {
        subtree: true,
        childList: true,
        characterData: true,
      });
    });
    await button(page, 'Try again').click();
    await expect
      .poll(() => page.evaluate(() => window.said))
      .toEqual(['Checking…', 'Access is still off.']);
    await expect(shown(page, /microphone is blocked/)).toBeInViewport({ratio: 1});
  }
});
