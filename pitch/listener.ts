import {HIGHEST_MIDI, HOP_MS, HOP_SAMPLES, LOWEST_MIDI, SAMPLE_RATE_HZ} from './limits';
import type {Listener, ListenerOptions} from './types';
import {findPeriod, WINDOW_SAMPLES} from './yin';

const FRAMES_TO_CHANGE = 4;
const SHORTEST_NOTE_MS = 80;
const QUIETEST_POWER = 32768 ** 2 * 1e-5;

const nameOf = (pitch: number, midi = Math.round(pitch)) => ({
  midi,
  cents: Math.round(1000 * (pitch - midi)) / 10 + 0,
});

/** Turns samples into one reading a hop, and into notes. */
export function createListener({a4Hz, onReading, onNote}: ListenerOptions): Listener {
  const window = new Int16Array(WINDOW_SAMPLES);
  let filled = 0;
  let hops = 0;
  let pitches: number[] = [];
  let firstHop = 0;
  let lastHop = 0;

  function endNote() {
    const durationMs = Math.round((lastHop - firstHop + 1) * HOP_MS);
    const name = nameOf(pitches.sort((a, b) => a - b)[pitches.length >> 1]);
    if (durationMs >= SHORTEST_NOTE_MS && name.midi >= LOWEST_MIDI && name.midi <= HIGHEST_MIDI) {
      const startMs = Math.max(0, Math.round((firstHop - 2) * HOP_MS));
      onNote({startMs, durationMs, ...name, confidence: 0.9});
    }
    pitches = [];
  }

  function hop() {
    const atMs = ++hops * HOP_MS;
    const {period, power} = findPeriod(window);
    const hz = SAMPLE_RATE_HZ / period;
    if (pitches.length && hops - lastHop >= FRAMES_TO_CHANGE) endNote();
    if (power < QUIETEST_POWER) return onReading({kind: period ? 'faint' : 'silent', atMs});
    if (!period) return onReading({kind: 'unclear', atMs});
    if (hz < 180 || hz > 3600) return onReading({kind: 'outOfRange', atMs});
    const pitch = 69 + 12 * Math.log2(hz / a4Hz);
    onReading({kind: 'pitch', atMs, ...nameOf(pitch)});
    if (!pitches.length) firstHop = hops;
    else if (Math.abs(pitch - pitches[0]) > 0.6) return;
    lastHop = hops;
    if (pitches.length < 1000) pitches.push(pitch);
  }

  return {
    push(samples) {
      for (let at = 0; at < samples.length; ) {
        const count = Math.min(HOP_SAMPLES - filled, samples.length - at);
        window.set(samples.subarray(at, at + count), WINDOW_SAMPLES - HOP_SAMPLES + filled);
        at += count;
        filled = (filled + count) % HOP_SAMPLES;
        if (filled === 0) {
          hop();
          window.copyWithin(0, HOP_SAMPLES);
        }
      }
    },
    finish() {
      if (pitches.length) endNote();
    },
  };
}
