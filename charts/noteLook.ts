import type {Tone} from '../controls';
import {notesInWords, intonationInWords} from '../format/findings';
import type {Words} from '../format/words';
import {INTONATIONS} from '../practice/music/intonation';
import type {Spelled} from '../practice/music/key';
import {accuracyPercent, type NoteTotals} from '../practice/statistics/noteTotals';
import {
  roundedMeanCents,
  intonationOfNote,
  type NoteIntonation,
} from '../practice/report/sessionFigures';

/** The totals of a note, with the key's spelling where a key is known. */
export type NamedTotals = NoteTotals & {spelled?: Spelled | null};

export const toneOfIntonation = (intonation: NoteIntonation): Tone =>
  INTONATIONS.find(coloured => coloured === intonation) ?? 'detail';

/** What the fingerboard's colours mean. Grey has a second meaning, which is given only where it applies. */
export function legendOf(rows: readonly NamedTotals[], toleranceCents: number): NoteIntonation[] {
  const usual: NoteIntonation[] = ['flat', 'inTune', 'sharp', 'unsteady'];
  const hasBetween = rows.some(row => intonationOfNote(row, toleranceCents) === 'between');
  return hasBetween ? [...usual, 'between'] : usual;
}

/** All that the fingerboard and the table show of a note, for screen readers. */
export const describeNote = (row: NamedTotals, toleranceCents: number, words: Words): string =>
  words.t('charts.note', {
    note: words.spokenNote(row.midi, row.spelled),
    notes: notesInWords(row.count, words),
    accuracy: words.percent(accuracyPercent(row.inTuneCount, row.count)),
    cents: words.signed(roundedMeanCents(row, toleranceCents)),
    intonation: intonationInWords(intonationOfNote(row, toleranceCents), words),
  });
