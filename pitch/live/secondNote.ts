import {centsFrom, midiOf} from '../cents';
import {meanOf} from '../series';
import type {Track} from '../tracks/tracks';
import type {PitchReading} from '../types';
import {hopsIn} from '../units';
import {CYCLE_HOPS} from './runningCentre';

/** It changes no more often than this, and outlasts its string by as long. */
const STAY_HOPS = hopsIn(160);

/** Makes a function that gives the other note of a double stop, steadily enough to be read. */
export function createSecondNote() {
  let note: PitchReading['second'] = null;
  let besideMidi = 0;
  let measuredHop = 0;
  let heardHop = 0;

  return function secondNote(hop: number, leadMidi: number, track: Track | null) {
    if (leadMidi !== besideMidi || hop - heardHop > STAY_HOPS) {
      note = null;
    }
    if (track !== null) {
      heardHop = hop;
      if (note === null || hop - measuredHop >= STAY_HOPS) {
        const pitch = meanOf(
          track.pitch,
          track.count - Math.min(track.ageHops, CYCLE_HOPS),
          track.count,
        );
        const midi = midiOf(pitch);
        note = midi === leadMidi ? null : {midi, cents: centsFrom(midi, pitch)};
        besideMidi = leadMidi;
        measuredHop = hop;
      }
    }
    return note;
  };
}
