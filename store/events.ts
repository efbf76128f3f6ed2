import mitt from 'mitt';
import type {Reading} from '../pitch';

export type CompletionCause = 'stop' | 'timeLimit' | 'leftPaused' | 'unreadable';

/** Something to tell the player once, as opposed to a state to show. */
type Notice =
  | {kind: 'nothingHeard'}
  | {kind: 'saveFailed'}
  | {kind: 'completed'; sessionId: string; cause: CompletionCause}
  /** `count` is how many sessions Undo would now bring back. */
  | {kind: 'deleted'; sessionId: string; count: number}
  | {kind: 'allDeleted'};

type Events = {notice: Notice; reading: Reading};

export const events = mitt<Events>();

function subscribe<Name extends keyof Events>(name: Name, listener: (event: Events[Name]) => void) {
  events.on(name, listener);
  return () => events.off(name, listener);
}

/** The newest reading of each chunk of sound, and a silent one when listening ends. */
export const subscribeToReadings = (listener: (reading: Reading) => void) =>
  subscribe('reading', listener);

/** A session can be completed at launch, before any screen is there to show it. */
const undelivered: Notice[] = [];

export function subscribeToNotices(listener: (notice: Notice) => void): () => void {
  const unsubscribe = subscribe('notice', listener);
  undelivered.splice(0).forEach(notice => listener(notice));
  return unsubscribe;
}

export function notify(notice: Notice): void {
  if (!events.all.get('notice')?.length) {
    undelivered.push(notice);
  }
  events.emit('notice', notice);
}

export function forgetUndeliveredNotices(): void {
  undelivered.length = 0;
}
