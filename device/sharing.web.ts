import type {ShareOutcome} from './types';

/** Uses the browser's share sheet, or the clipboard where it has none. */
export async function shareText(text: string): Promise<ShareOutcome> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({text}).catch(error => {
    if (!(error instanceof DOMException && error.name === 'AbortError')) {
      throw error;
    }
  });
  return 'offered';
}
