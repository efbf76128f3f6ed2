import {HIGHEST_MIDI, LOWEST_MIDI, toTenths, type HeardNote} from '../../pitch';

/** The notes as another A measures them. One that leaves the scored range is dropped. */
export function remeasure(notes: readonly HeardNote[], fromHz: number, toHz: number): HeardNote[] {
  const shiftCents = 1200 * Math.log2(fromHz / toHz);
  return notes
    .map(note => {
      const semitones = Math.round((note.cents + shiftCents) / 100);
      const moved = (cents: number) => toTenths(cents + shiftCents - 100 * semitones);
      return {
        ...note,
        midi: note.midi + semitones,
        cents: moved(note.cents),
        ...(note.landedCents !== undefined && {landedCents: moved(note.landedCents)}),
        ...(note.endedCents !== undefined && {endedCents: moved(note.endedCents)}),
      };
    })
    .filter(({midi}) => midi >= LOWEST_MIDI && midi <= HIGHEST_MIDI);
}
