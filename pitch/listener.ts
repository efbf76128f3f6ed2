import {createDisplay} from './display';
import {createAnalyser} from './frames/analyser';
import {createEnvelope} from './frames/envelope';
import {createWindow} from './frames/window';
import {createFalseStartFilter} from './notes/falseStarts';
import {createScorer} from './notes/scorer';
import {createTracker} from './notes/tracker';
import type {Listener, ListenerOptions} from './types';

/** Turns samples into one reading a hop, and into notes. docs/pitch.md explains the method. */
export function createListener({a4Hz, onReading, onNote}: ListenerOptions): Listener {
  if (!Number.isFinite(a4Hz) || a4Hz <= 0) {
    throw new RangeError(`A4 must be a frequency in hertz, not ${a4Hz}.`);
  }
  const window = createWindow(onHop);
  const envelope = createEnvelope(window.coarse);
  const analyse = createAnalyser(window.samples, window.coarse, envelope, a4Hz);
  const scorer = createScorer();
  const notes = createFalseStartFilter(onNote);
  const tracker = createTracker(envelope.levels, (segment, nextStartMs) => {
    const note = scorer.score(segment, nextStartMs);
    if (note) {
      notes.add(note);
    }
  });
  const show = createDisplay();

  function onHop() {
    envelope.update();
    const frame = analyse();
    scorer.hear(frame);
    tracker.add(frame);
    const reading = show(frame, tracker.segments.current, tracker.segments.next);
    notes.advance(reading.atMs, tracker.soundingMidi());
    onReading(reading);
  }

  return {
    push: window.push,
    finish() {
      tracker.finish();
      notes.finish();
    },
  };
}
