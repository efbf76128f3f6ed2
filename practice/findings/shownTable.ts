import {range} from 'd3-array';
import type {HeardNote} from '../../pitch';
import {intonationOf} from '../music/intonation';
import type {MeantTotals} from '../analysis/types';
import {
  isMostlyInTune,
  roundedMeanCents,
  intonationOfNote,
  type NoteIntonation,
} from '../report/sessionFigures';
import {NO_TOTALS} from '../statistics/noteTotals';

/** What the player sees of each note beside the findings, which none of them may contradict. */
export interface Table {
  rowOf(midi: number): MeantTotals;
  nameOf(midi: number): Pick<MeantTotals, 'midi' | 'spelled'>;
  /** A note that Live always showed green is in tune, whatever it is counted from here. */
  ratingOf(midi: number): NoteIntonation;
  /** It was in tune so often that there is nothing to practise. */
  isFine(midi: number): boolean;
  /** The row's mean, as it is shown. */
  centsOf(midi: number): number;
  /** The row is off to the side of `cents`. */
  agrees(midi: number, cents: number): boolean;
}

/** `played` pairs each meant note with how it was scored. Ask only about notes that have a row. */
export function tableOf(
  rows: readonly MeantTotals[],
  toleranceCents: number,
  played?: {notes: readonly {midi: number}[]; scored: readonly HeardNote[]},
): Table {
  // A place or a stored term may name a note that these rows lack.
  const rowsByMidi = range(128).map((midi): MeantTotals => ({
    midi,
    spelled: null,
    unsureCount: 0,
    ...NO_TOTALS,
  }));
  rows.forEach(row => (rowsByMidi[row.midi] = row));
  const missed = Uint8Array.from(rowsByMidi, row => Number(!played && row.count > 0));
  played?.scored.forEach((note, i) => {
    const {midi} = played.notes[i];
    if (
      !missed[midi] &&
      rowsByMidi[midi].count > 0 &&
      (note.midi !== midi || intonationOf(note.cents, toleranceCents) !== 'inTune')
    ) {
      missed[midi] = 1;
    }
  });
  const ratingOf = (midi: number) =>
    missed[midi] ? intonationOfNote(rowsByMidi[midi], toleranceCents) : 'inTune';
  return {
    rowOf: midi => rowsByMidi[midi],
    nameOf: midi => ({midi, spelled: rowsByMidi[midi].spelled}),
    ratingOf,
    isFine: midi => !missed[midi] || isMostlyInTune(rowsByMidi[midi]),
    centsOf: midi => roundedMeanCents(rowsByMidi[midi], toleranceCents),
    agrees: (midi, cents) => ratingOf(midi) === (cents > 0 ? 'sharp' : 'flat'),
  };
}
