import {centsFrom, midiOf, toTenths} from '../cents';
import {HIGHEST_MIDI, LOWEST_MIDI, SHORTEST_NOTE_MS} from '../limits';
import {PAIRED_HOPS} from '../tracks/doubleStop';
import type {HeardNote} from '../types';
import {mayGiveWay, NEIGHBOUR_MS, soleNoteOf} from './neighbours';
import type {Segment} from './segment';

/** `peakDb` is the note's level at its loudest, in dBFS. */
export type OnNote = (note: HeardNote, peakDb: number) => void;

function noteOf(segment: Segment, startMs: number, endMs: number): HeardNote {
  const {centre, landing, pairedHops, hops} = segment;
  const midi = midiOf(centre);
  return {
    startMs,
    durationMs: endMs - startMs,
    midi,
    cents: centsFrom(midi, centre),
    confidence: Math.round(100 * segment.confidence) / 100,
    ...(landing && {
      landedCents: toTenths(landing.pitch - 100 * midi),
      endedCents: toTenths(landing.endPitch - 100 * midi),
      settleMs: Math.round(landing.settleMs),
    }),
    ...(pairedHops >= Math.max(PAIRED_HOPS, hops / 2) && {
      partnerCents: toTenths(segment.interval),
    }),
  };
}

/** Reports notes in order and without overlap. One that may give way first waits for its neighbour. */
export function createReporter(
  onNote: OnNote,
  state = {last: null as Segment | null, isWaiting: false, freeFromMs: 0},
) {
  /** The note is not stretched past `nowMs`, where the sound ends. */
  function release(nowMs = Infinity) {
    const {last} = state;
    if (last === null || !state.isWaiting) {
      return;
    }
    state.isWaiting = false;
    const startMs = Math.round(Math.max(last.startMs, state.freeFromMs));
    const endMs = Math.max(startMs + SHORTEST_NOTE_MS, Math.round(last.endMs));
    const note = noteOf(last, startMs, endMs);
    if (note.midi >= LOWEST_MIDI && note.midi <= HIGHEST_MIDI && endMs <= nowMs) {
      state.freeFromMs = endMs;
      onNote(note, last.power);
    }
  }

  return {
    state,
    release,

    add(segment: Segment) {
      const sole = state.last && soleNoteOf(state.last, segment);
      if (sole === null) {
        release();
      } else if (sole !== segment) {
        return;
      }
      state.last = segment;
      state.isWaiting = true;
      if (!mayGiveWay(segment)) {
        release();
      }
    },

    /** No segment that is still to come begins before `ms`. */
    pass(ms: number) {
      if (state.isWaiting && ms > state.last!.endMs + NEIGHBOUR_MS) {
        release();
      }
    },
  };
}
