import type {Page} from '@playwright/test';

/** One message to the page can't hold a long history. */
const TEXTS_PER_MESSAGE = 200;

/** Replaces all that the app has stored with these texts, by key, and launches it. */
export async function replaceStored(
  page: Page,
  texts: Iterable<[string, string]>,
  address = page.url(),
) {
  // An empty page of the app's origin, so that no running app writes meanwhile.
  const empty = new URL('/empty', address).href;
  const body = '<link rel="icon" href="data:,">';
  await page.route(empty, route => route.fulfill({contentType: 'text/html', body}), {times: 1});
  await page.goto(empty);
  const all = [...texts];
  for (let from = 0; from === 0 || from < all.length; from += TEXTS_PER_MESSAGE) {
    await page.evaluate(`new Promise(resolve => {
      const opening = indexedDB.open('violin-intonation');
      opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
      opening.onsuccess = () => {
        const transaction = opening.result.transaction('entries', 'readwrite');
        const entries = transaction.objectStore('entries');
        ${from === 0 ? 'entries.clear();' : ''}
        ${JSON.stringify(all.slice(from, from + TEXTS_PER_MESSAGE))}.forEach(([key, text]) => entries.put(text, key));
        transaction.oncomplete = () => resolve(opening.result.close());
      };
    })`);
  }
  await page.evaluate(`location.replace(${JSON.stringify(address)})`);
  await page.getByTestId('live-state').waitFor({timeout: 90_000});
}
