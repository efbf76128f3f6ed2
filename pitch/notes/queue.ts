import {centsFrom, midiOf, toTenths} from '../cents';
import {HIGHEST_MIDI, LOWEST_MIDI} from '../limits';
import type {HeardNote} from '../types';
import {asOneNote, NEIGHBOUR_MS} from './neighbours';
import type {Segment} from './segment';

const SHORTEST_MS = 80;

/** A note is part of a double stop if the other string sounds through half of it, and for 140 ms. */
const LEAST_PAIRED_SHARE = 0.5;
const LEAST_PAIRED_HOPS = 12;

/** The notes that are not reported yet, by their starts, and the end of the last one that is. */
export interface Queue {
  waiting: Segment[];
  freeFromMs: number;
}

export function addTo({waiting}: Queue, segment: Segment) {
  waiting.push(segment);
  waiting.sort((a, b) => a.startMs - b.startMs);
}

function noteOf(segment: Segment, startMs: number, endMs: number): HeardNote {
  const {parts, landing, pairedHops} = segment;
  const hops = parts.reduce((sum, part) => sum + part.hops, 0);
  let seen = 0;
  const {centre} = [...parts]
    .sort((a, b) => a.centre - b.centre)
    .find(part => (seen += part.hops) >= hops / 2)!;
  const midi = midiOf(centre);
  const isPaired = pairedHops >= Math.max(LEAST_PAIRED_HOPS, LEAST_PAIRED_SHARE * hops);
  return {
    startMs,
    durationMs: endMs - startMs,
    midi,
    cents: centsFrom(midi, centre),
    confidence: Math.round(100 * segment.confidence) / 100,
    ...(landing && {
      landedCents: toTenths(landing.pitch - 100 * midi),
      settleMs:
        landing.settleMs && Math.round(segment.readFromMs - segment.startMs + landing.settleMs),
    }),
    ...(isPaired && {partnerCents: toTenths(segment.interval)}),
  };
}

/**
 * Reports, one after another and without overlap, the notes that nothing can change any more.
 * Segments that are still to come begin after `openFromMs`, and the sound so far ends at `nowMs`.
 */
export function release(
  queue: Queue,
  openFromMs: number,
  nowMs: number,
  onNote: (note: HeardNote) => void,
) {
  const {waiting} = queue;
  while (waiting.length > 0) {
    const segment = waiting[0];
    const next: Segment | undefined = waiting[1];
    if (Math.min(next?.startMs ?? Infinity, segment.endMs + NEIGHBOUR_MS) > openFromMs) {
      return;
    }
    // The rest of a long note, whose beginning gave way to another, is no new note.
    const one = next && (asOneNote(segment, next) ?? (next.opening === 'held' ? segment : null));
    if (one) {
      waiting.splice(0, 2, one);
      continue;
    }
    waiting.shift();
    const startMs = Math.round(Math.max(segment.startMs, queue.freeFromMs));
    const endMs = Math.max(
      startMs + SHORTEST_MS,
      Math.round(Math.min(segment.endMs, next?.startMs ?? Infinity)),
    );
    const note = noteOf(segment, startMs, endMs);
    const isScored = note.midi >= LOWEST_MIDI && note.midi <= HIGHEST_MIDI;
    if (isScored && segment.opening !== 'held' && endMs <= nowMs) {
      queue.freeFromMs = endMs;
      onNote(note);
    }
  }
}
