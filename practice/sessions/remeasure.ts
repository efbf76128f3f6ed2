import {HIGHEST_MIDI, LOWEST_MIDI, toTenths, type HeardNote} from '../../pitch';

/** The notes as another A measures them. One that leaves the scored range is dropped. */
export function remeasure(notes: readonly HeardNote[], fromHz: number, toHz: number): HeardNote[] {
  const shiftCents = 1200 * Math.log2(fromHz / toHz);
  return notes
    .map(note => {
      const semitones = Math.round((note.cents + shiftCents) / 100);
      const byCents = shiftCents - 100 * semitones;
      const moved = (cents?: number) => (cents === undefined ? cents : toTenths(cents + byCents));
      // Field by field, since a spread would make a long session freeze Hermes.
      return {
        startMs: note.startMs,
        durationMs: note.durationMs,
        midi: note.midi + semitones,
        cents: toTenths(note.cents + byCents),
        confidence: note.confidence,
        landedCents: moved(note.landedCents),
        endedCents: moved(note.endedCents),
        settleMs: note.settleMs,
        partnerCents: note.partnerCents,
      } satisfies Record<keyof HeardNote, unknown>;
    })
    .filter(({midi}) => midi >= LOWEST_MIDI && midi <= HIGHEST_MIDI);
}
