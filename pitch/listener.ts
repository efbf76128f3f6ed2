import {createEar} from './frames/ear';
import {GATE_DB} from './limits';
import {createDisplay} from './live/display';
import {createScribe} from './notes/scribe';
import {createCompany} from './tracks/company';
import {createLead} from './tracks/lead';
import {createTracks} from './tracks/tracks';
import type {Listener, ListenerOptions} from './types';

const DEFAULT_TOLERANCE_CENTS = 10;

/** A lead that has filled the window has the benefit of the doubt in the next one. */
const HELD_AFTER_HOPS = 4;

/** A piano can hide a held note for long enough to be taken for the room's own sound. */
const HIDING_PIANO = 0.3;

/** Turns samples into one reading a hop, and into notes. docs/pitch.md explains the method. */
export function createListener(options: ListenerOptions): Listener {
  const {a4Hz, toleranceCents = DEFAULT_TOLERANCE_CENTS, onReading, onNote} = options;
  if (!Number.isFinite(a4Hz) || a4Hz <= 0) {
    throw new RangeError(`A4 must be a frequency in hertz, not ${a4Hz}.`);
  }
  const ear = createEar(options.gainDb ?? 0, onHop);
  const company = createCompany();
  const tracks = createTracks(a4Hz, track => scribe.close(track));
  const lead = createLead(tracks.all, company);
  const scribe = createScribe(tracks.all, company, onNote);
  const display = createDisplay(ear, tracks.all, company, a4Hz, toleranceCents);
  let hop = 0;

  function onHop() {
    hop++;
    ear.update(lead.track !== null && lead.track.ageHops > HELD_AFTER_HOPS ? lead.track.hz : 0);
    tracks.update(hop, ear);
    lead.update();
    const {track, second} = lead;
    const reading = display.read(hop, track, second);
    const isPlayed = track !== null && track.peakPower >= GATE_DB && reading.kind === 'pitch';
    if (company.piano < HIDING_PIANO) {
      const playedHz = isPlayed ? track.hz : display.unscored.hz;
      ear.floor.learn(ear.partials.spectrum, playedHz, second?.hz ?? 0);
    }
    scribe.update(hop);
    onReading(reading);
  }

  return {
    push: ear.window.push,
    finish() {
      tracks.endAll();
      scribe.finish();
    },
    unfinished: scribe.unfinished,
  };
}
