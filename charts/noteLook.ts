import type {Tone} from '../controls';
import {notesInWords, verdictInWords} from '../format/findings';
import type {Words} from '../format/words';
import {INTONATIONS} from '../practice/intonation';
import {accuracyPercent, type NoteTotals} from '../practice/noteTotals';
import {roundedMeanCents, verdictOfNote, type NoteVerdict} from '../practice/sessionFigures';

export const toneOfVerdict = (verdict: NoteVerdict): Tone =>
  INTONATIONS.find(intonation => intonation === verdict) ?? 'detail';

/** All that the fingerboard and the table show of a note, for screen readers. */
export const describeNote = (row: NoteTotals, toleranceCents: number, words: Words): string =>
  words.t('charts.note', {
    note: words.spokenNote(row.midi),
    notes: notesInWords(row.count, words),
    accuracy: words.percent(accuracyPercent(row.inTuneCount, row.count)),
    cents: words.signed(roundedMeanCents(row)),
    verdict: verdictInWords(verdictOfNote(row, toleranceCents), words),
  });
