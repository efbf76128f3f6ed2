// What Live says in a rest: how the last try went, and one offer.
import type {HeardNote} from '../../pitch';
import {isSameKey, type Key} from '../../practice/music/key';
import type {TuningOffer} from '../../practice/analysis';
import {createTryTracker, type TryResult} from '../../practice/tries';
import type {Judge} from './display';

/** An offer that was on the screen for less than this has not been read, and comes again. */
const READ_AFTER_MS = 3000;

/** When the key or the A changes, tries are matched anew over this many notes: more would stall a phone. */
const REPLAYED_NOTES = 500;

export type Offer = TuningOffer | {kind: 'key'; key: Key};

export interface RestNews {
  lastTry: TryResult | null;
  offer: Offer | null;
}

/** Offers with the same subject are said once between them. */
function subjectOf(offer: Offer): string {
  if (offer.kind === 'key') {
    return `key ${offer.key.signature}`;
  }
  return offer.kind === 'string' ? `string ${offer.midi}` : offer.kind;
}

export type Coach = ReturnType<typeof createCoach>;

/** Lasts for one session. `notesSoFar` gives that session's notes. */
export function createCoach(notesSoFar: () => readonly HeardNote[]) {
  const said = new Set<string>();
  let showing: {subject: string; sinceMs: number} | null = null;
  let read: string | null = null;
  let tries: {judge: Judge; key: Key | null; tracker: ReturnType<typeof createTryTracker>} | null =
    null;

  function follow(note: HeardNote) {
    if (tries) {
      const {midi, cents} = tries.judge.follower.meaningOf(note.midi, note.cents);
      tries.tracker.add({...note, midi, cents});
    }
  }

  /** A new key or A changes what the earlier tries meant, and they must be judged like this one. */
  function lastTry(judge: Judge): TryResult | null {
    const key = judge.follower.key();
    if (tries?.judge !== judge || (key && !isSameKey(tries.key, key))) {
      tries = {judge, key, tracker: createTryTracker(judge.toleranceCents)};
      notesSoFar().slice(-REPLAYED_NOTES).forEach(follow);
    }
    return tries.tracker.atRest();
  }

  function nextOffer({follower, key: keyInUse}: Judge): Offer | null {
    const key = keyInUse ? null : follower.key();
    const offers: (Offer | null)[] = [follower.tuningOffer(), key && {kind: 'key', key}];
    return offers.find(offer => offer && !said.has(subjectOf(offer))) ?? null;
  }

  return {
    /** Playing on is the answer to an offer that has been read. A cough or a tap is not. */
    hear(note: HeardNote): void {
      if (read !== null) {
        said.add(read);
        read = null;
      }
      follow(note);
    },

    beginRest(judge: Judge, nowMs: number): RestNews | null {
      const news = {lastTry: lastTry(judge), offer: nextOffer(judge)};
      showing = news.offer && {subject: subjectOf(news.offer), sinceMs: nowMs};
      return news.lastTry || news.offer ? news : null;
    },

    endRest(nowMs: number): void {
      if (showing && nowMs - showing.sinceMs >= READ_AFTER_MS) {
        read = showing.subject;
      }
      showing = null;
    },
  };
}
