import type {Page} from '@playwright/test';

/** Replaces all that the app has stored with these texts, by key, and launches it again. */
export async function replaceStored(page: Page, texts: Iterable<[string, string]>) {
  await page.evaluate(`new Promise(resolve => {
    indexedDB.open('violin-intonation').onsuccess = ({target}) => {
      const transaction = target.result.transaction('entries', 'readwrite');
      const entries = transaction.objectStore('entries');
      entries.clear();
      ${JSON.stringify([...texts])}.forEach(([key, text]) => entries.put(text, key));
      transaction.oncomplete = () => resolve();
    };
  })`);
  await page.reload();
  await page.getByTestId('live-state').waitFor();
}
