export type CompletionCause = 'stop' | 'timeLimit' | 'leftPaused';

/** Something to tell the player once, as opposed to a state to show. */
type Notice =
  | {kind: 'nothingHeard'}
  | {kind: 'saveFailed'}
  | {kind: 'completed'; sessionId: string; cause: CompletionCause}
  | {kind: 'deleted'; sessionId: string};

const listeners = new Set<(notice: Notice) => void>();

/** A session can be completed at launch, before any screen is there to hear of it. */
const unheard: Notice[] = [];

export function subscribeToNotices(listener: (notice: Notice) => void): () => void {
  listeners.add(listener);
  unheard.splice(0).forEach(notice => listener(notice));
  return () => {
    listeners.delete(listener);
  };
}

export function announce(notice: Notice): void {
  if (listeners.size === 0) {
    unheard.push(notice);
  }
  listeners.forEach(listener => listener(notice));
}

export function forgetUnheardNotices(): void {
  unheard.length = 0;
}
