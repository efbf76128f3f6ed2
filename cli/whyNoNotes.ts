import {greatest} from 'd3-array';
import {HIGHEST_MIDI, LOWEST_MIDI, type Reading} from '../pitch';
import {words} from './words';

const REASONS = {
  faint: 'the playing is too faint; raise the level of the recording, or record from closer',
  outOfRange: `the pitches lie outside ${words.noteName(LOWEST_MIDI)} to ${words.noteName(HIGHEST_MIDI)}, the violin's range`,
  masked: 'a louder sound hides the playing; turn it down, or record closer to the violin',
  unclear: "the sound has no violin's pitch, as with speech, noise or a piano",
  pitch: 'no pitch is held as a bowed note is, for 80 ms or more',
};
const SILENCE = 'the recording is silent, or holds only steady noise';

/** Tallies a file's readings, to name what most of its sound was. */
export function createWhyNoNotes() {
  const counts = {faint: 0, outOfRange: 0, masked: 0, unclear: 0, pitch: 0};
  return {
    add(reading: Reading) {
      if (reading.kind === 'pitch' && (reading.midi < LOWEST_MIDI || reading.midi > HIGHEST_MIDI)) {
        counts.outOfRange += 1;
      } else if (reading.kind !== 'silent') {
        counts[reading.kind] += 1;
      }
    },
    reason(): string {
      const kinds = Object.keys(counts) as (keyof typeof counts)[];
      const commonest = greatest(kinds, kind => counts[kind]) ?? 'unclear';
      return counts[commonest] > 0 ? REASONS[commonest] : SILENCE;
    },
  };
}
