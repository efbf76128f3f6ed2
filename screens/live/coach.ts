// What Live says in a rest: how the last try went, and one offer.
import type {Key} from '../../practice/music/key';
import {tuningOfferOf, type Analysis, type TuningOffer} from '../../practice/analysis';
import {ownTuningOf} from '../../practice/report/advice';
import type {Steps} from '../../practice/steps';
import type {TryResult} from '../../practice/tries';
import type {Judge} from './display';
import {createTryReplay} from './tryReplay';

/** An offer that was on the screen for less than this has not been read, and comes again. */
const READ_AFTER_MS = 3000;

export type Offer =
  | TuningOffer
  /** All notes lie at an A that people tune to, but no open string says that the violin does. */
  | {kind: 'playedA4'; a4Hz: number}
  | {kind: 'key'; key: Key};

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

/** The most pressing first. */
function offersOf(analysis: Analysis, {follower, key: keyInUse}: Judge): Offer[] {
  const own = ownTuningOf(analysis);
  const key = keyInUse ? null : follower.key();
  const offers: (Offer | null)[] = [
    tuningOfferOf(analysis),
    own?.isOrdinary && own.source === 'notes' ? {kind: 'playedA4', a4Hz: own.a4Hz} : null,
    key && {kind: 'key', key},
  ];
  return offers.filter(offer => offer !== null);
}

/** Lasts for one session. */
export function createCoach() {
  const said = new Set<string>();
  let showing: {subject: string; sinceMs: number; noteCount: number} | null = null;
  let read: {subject: string; noteCount: number} | null = null;
  let known: {judge: Judge; noteCount: number; lastTry: TryResult | null; offers: Offer[]} | null =
    null;
  const lastTryOf = createTryReplay();

  return {
    /** It comes from the Summary's own analysis of the notes so far, so the two agree. */
    *newsOf(judge: Judge): Steps<RestNews | null> {
      const noteCount = judge.notes.length;
      // Playing on is the answer to an offer that has been read. A cough or a tap is not.
      if (read && noteCount > read.noteCount) {
        said.add(read.subject);
      }
      if (known?.judge !== judge || known.noteCount !== noteCount) {
        const analysis = yield* judge.follower.analyse();
        const lastTry = yield* lastTryOf(judge, analysis);
        known = {judge, noteCount, lastTry, offers: offersOf(analysis, judge)};
      }
      const {lastTry, offers} = known;
      const offer = offers.find(each => !said.has(subjectOf(each))) ?? null;
      return lastTry || offer ? {lastTry, offer} : null;
    },

    /** Call it when an offer comes onto the screen, and with null when it goes. */
    show(offer: Offer | null, nowMs: number): void {
      if (showing && nowMs - showing.sinceMs >= READ_AFTER_MS) {
        read = showing;
      }
      showing = offer && {
        subject: subjectOf(offer),
        sinceMs: nowMs,
        noteCount: known?.noteCount ?? 0,
      };
    },
  };
}
