import type {Page} from '@playwright/test';

/** Everything that the app has stored in the browser, parsed, by key. */
export const storedValues = (page: Page) =>
  page.evaluate(async () => {
    const opening = indexedDB.open('violin-intonation');
    await new Promise(resolve => (opening.onsuccess = resolve));
    const entries = opening.result.transaction('entries').objectStore('entries');
    const [keys, texts] = [entries.getAllKeys(), entries.getAll()];
    await new Promise(resolve => (texts.onsuccess = resolve));
    opening.result.close();
    return Object.fromEntries(
      keys.result.map((key, index) => [key, JSON.parse(texts.result[index])]),
    );
  });
