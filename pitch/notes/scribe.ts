import {HOP_MS} from '../limits';
import {highestOf} from '../series';
import {createCompany, type Company} from '../tracks/company';
import {forget, type Track} from '../tracks/track';
import type {HeardNote} from '../types';
import {addTo, release, type Queue} from './queue';
import {segmentOf, type Segment, type Stretch} from './segment';
import {msAt} from './span';
import {hasHindsight, REVIEW_HOPS, stretchesOf} from './stretches';
import {HIGHEST_SPEECH_PITCH, isBeyondSpeech, verdictOn} from './verdict';

/** Queues a segment that is a note, and lets any segment tell on its company. */
function weigh(segment: Segment, queue: Queue, company: Company) {
  const verdict = verdictOn(segment, company.talk);
  if (verdict === 'note') {
    addTo(queue, segment);
  }
  if (verdict === 'gliding' && segment.centre < HIGHEST_SPEECH_PITCH) {
    company.lean(1, segment.ledHops);
  } else if ((verdict === 'note' || verdict === 'faint') && isBeyondSpeech(segment)) {
    company.lean(-1, segment.ledHops);
  }
}

/** Turns tracks into notes, each once its whole course is known. */
export function createScribe(tracks: Track[], company: Company, onNote: (note: HeardNote) => void) {
  const queue: Queue = {waiting: [], freeFromMs: 0};
  let nowMs = 0;

  const segmentsIn = (track: Track, stretches: Stretch[]) =>
    stretches.flatMap(stretch => segmentOf(track, stretch, company.piano) ?? []);

  const lastSegmentsOf = (track: Track) =>
    highestOf(track.led, 0, track.count) > 0 ? segmentsIn(track, stretchesOf(track, true)) : [];

  const take = (segment: Segment) => weigh(segment, queue, company);

  function review(track: Track) {
    const stretches = stretchesOf(track, false);
    const sounding = stretches.pop()!;
    if (stretches.length > 0) {
      segmentsIn(track, stretches).forEach(take);
      forget(track, sounding.from);
      track.opening = sounding.opening;
    }
  }

  return {
    /** Call it every hop, once the tracks have their states. */
    update(hop: number) {
      nowMs = hop * HOP_MS;
      let openFromMs = nowMs - 5 * HOP_MS;
      for (let t = 0; t < tracks.length; t++) {
        const track = tracks[t];
        if (track.ageHops % REVIEW_HOPS === 0 && hasHindsight(track)) {
          review(track);
        }
        if (track.count > 0 && track.ledHops > 0) {
          openFromMs = Math.min(openFromMs, msAt(track, -1));
        }
      }
      release(queue, openFromMs, nowMs, onNote);
    },

    close: (track: Track) => lastSegmentsOf(track).forEach(take),

    /** Call it when every track is closed. */
    finish: () => release(queue, Infinity, nowMs, onNote),

    unfinished(): HeardNote[] {
      const copy = {...queue, waiting: [...queue.waiting]};
      const notes: HeardNote[] = [];
      const belief = createCompany();
      belief.talk = company.talk;
      tracks.flatMap(lastSegmentsOf).forEach(segment => weigh(segment, copy, belief));
      release(copy, Infinity, nowMs, note => notes.push(note));
      return notes;
    },
  };
}
