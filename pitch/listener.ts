import {createFrame} from './frames/frame';
import {GATE_DB, HOP_MS} from './limits';
import {createDisplay} from './live/display';
import {createTranscriber} from './notes/transcriber';
import {LEAST_PRIOR, updatePriors} from './tracks/priors';
import {createCosts} from './tracks/costs';
import {createPairing} from './tracks/doubleStop';
import {createMetronome} from './tracks/metronome';
import {createPath} from './tracks/path';
import {createTracks} from './tracks/tracks';
import type {HeardNote, Listener, ListenerOptions} from './types';
import {WINDOW_HOPS} from './units';

const DEFAULT_TOLERANCE_CENTS = 10;

/**
 * Turns samples into one reading a hop, and into notes. Each hop's spectrum gives pitch candidates,
 * which are followed through time as tracks. A path through the tracks picks the player's. Its
 * newest end (the lead) is shown live, and its settled part is cut into notes.
 */
export function createListener(options: ListenerOptions): Listener {
  const {a4Hz, toleranceCents = DEFAULT_TOLERANCE_CENTS, onReading, onNote} = options;
  if (!Number.isFinite(a4Hz) || a4Hz <= 0) {
    throw new RangeError(`A4 must be a frequency in hertz, not ${a4Hz}.`);
  }
  const priors = {piano: 0, speech: 0};
  const frame = createFrame(options.gainDb ?? 0, onHop, () => priors.piano > LEAST_PRIOR);
  const tracks = createTracks(a4Hz);
  const costs = createCosts(tracks.all, priors);
  const metronome = createMetronome();
  const display = createDisplay(frame, priors, a4Hz, toleranceCents);
  const transcriber = createTranscriber(
    priors,
    {a4Hz, drone: frame.drone, metronome},
    (note, peakDb) => {
      display.masking.addNote(peakDb);
      onNote(note);
    },
  );
  const path = createPath(tracks.all, costs, transcriber.add);
  const partnerOf = createPairing(tracks.all);
  let hop = 0;

  function onHop() {
    hop++;
    frame.update();
    tracks.update(frame);
    updatePriors(priors, tracks.all);
    const isBeeping = metronome.update(tracks.all, hop * HOP_MS);
    costs.update();
    const lead = path.update();
    const second = partnerOf(lead);
    // A beep's abrupt edges splatter over the spectrum, which starts short-lived tracks.
    const isMetronome =
      lead !== null && (lead.isBeat || (isBeeping && lead.ageHops <= WINDOW_HOPS));
    const reading = display.read(hop, isMetronome ? null : lead, second);
    const isPlayed = lead !== null && lead.peakPower >= GATE_DB && reading.kind === 'pitch';
    frame.floor.learn(
      frame.partials.spectrum,
      isPlayed ? lead.hz : display.unscored.hz,
      second?.hz ?? 0,
    );
    onReading(reading);
  }

  return {
    push: frame.window.push,
    finish() {
      path.settleAll();
      transcriber.finish();
    },
    unfinished() {
      const notes: HeardNote[] = [];
      const fork = transcriber.fork(note => notes.push(note));
      path.traceOpenHops(fork.add);
      fork.finish();
      return notes;
    },
  };
}
