import {groups, median} from 'd3-array';
import type {HeardNote} from '../../pitch';
import {isOpenString, TOP_OF_FIRST_POSITION_MIDI} from '../fingerboard';
import {AMBIGUOUS_CENTS} from '../intonation';
import {spell} from '../key';
import {accuracyPercent, countNote, NO_TOTALS, roundSums} from '../noteTotals';
import {targetCents} from '../temperament';
import {rowsOf} from './rows';
import type {ReadNote, SessionReading, Terms} from './types';

export function readSession(terms: Terms, heard: readonly HeardNote[]): SessionReading {
  const {key, temperament, toleranceCents, a4Hz} = terms;
  const open = heard.filter(({midi}) => isOpenString(midi));
  const cents = median(open, note => note.cents) ?? 0;
  const differs = Math.abs(cents) >= 5;
  const referenceCents = differs ? cents : 0;
  const scored = heard.map(note => ({
    ...note,
    cents: note.cents - targetCents(note.midi, temperament, key),
  }));
  const [all, fingered] = [{...NO_TOTALS}, {...NO_TOTALS}];
  const notes = scored.map((note, index): ReadNote => {
    countNote(all, note.cents - cents, toleranceCents);
    if (!isOpenString(note.midi)) {
      countNote(fingered, note.cents - cents, toleranceCents);
    }
    const {landedCents} = note as {landedCents?: number};
    return {
      heard: heard[index],
      midi: note.midi,
      spelled: key && spell(note.midi, key),
      cents: note.cents - referenceCents,
      fingerCents: note.cents - referenceCents,
      landedCents: landedCents === undefined ? null : landedCents - referenceCents,
      isSure: Math.abs(note.cents - cents) < AMBIGUOUS_CENTS,
      isTuning: false,
    };
  });
  const strings = groups(open, note => note.midi)
    .map(([midi, own]) => ({
      midi,
      count: own.length,
      cents: (median(own, note => note.cents) ?? 0) - cents,
      isOff: false,
    }))
    .sort((a, b) => a.midi - b.midi);
  return {
    terms,
    key,
    tuning: {
      source: open.length > 0 ? 'strings' : 'setting',
      cents,
      a4Hz: a4Hz * 2 ** (cents / 1200),
      accuracy: accuracyPercent(all.inTuneCount, all.count),
      differs,
      strings,
    },
    referenceCents,
    inFirstPosition: heard.every(({midi}) => midi <= TOP_OF_FIRST_POSITION_MIDI),
    playsPureFifths: false,
    notes,
    scored,
    rows: rowsOf(notes, toleranceCents),
    fingered: roundSums(fingered),
  };
}
