import {mean} from 'd3-array';
import {OPEN_STRING_MIDIS, toTenths, type HeardNote} from '../../pitch';
import {isOpenString, stoppedStringOf} from '../music/fingerboard';
import {spell, type Key} from '../music/key';
import {FIFTH_PARTIAL_CENTS, pureIntervalPart, targetCents} from '../music/temperament';
import {accuracyPercent, countNote, NO_TOTALS} from '../statistics/noteTotals';
import {eachInSteps, type Steps} from '../steps';
import {fitNotes, pureFifthsCentsOf} from './fit';
import {meaningsOf, type Meanings} from './meaning';
import {melodyOf} from './melody';
import {tuningStrokesOf} from './phrases';
import {mergeRows, rowsOf} from './rows';
import {referenceOf, tuningOf} from './tuning';
import type {Analysis, Conditions, MeantNote, MeantTotals} from './types';

/** F♯ and G♭ major have the same notes, which pure fifths put a comma apart. The playing tells which it was. */
function keysOf(
  {states}: Meanings,
  heard: readonly HeardNote[],
  isTuning: Uint8Array,
  {key, temperament}: Conditions,
) {
  const centsOf = (counts: (i: number) => boolean) =>
    mean(heard, (note, i) => (counts(i) ? note.cents : undefined)) ?? 0;
  const isInFlats =
    key === null &&
    temperament === 'pythagorean' &&
    centsOf(i => states[i].key?.signature === 6) < centsOf(i => isTuning[i] === 1);
  return states.map(({key: own}): Key | null =>
    isInFlats && own?.signature === 6 ? {...own, signature: -6} : own,
  );
}

const NOTES_PER_STEP = 2000;

/** Strokes played while tuning are no notes to practise, unless nothing else was played. */
function* shownRowsOf(notes: readonly MeantNote[], toleranceCents: number): Steps<MeantTotals[]> {
  const music = notes.filter(note => !note.isTuning);
  const shown = music.length > 0 ? music : notes;
  const parts = [];
  for (let from = 0; from < shown.length; from += NOTES_PER_STEP) {
    yield;
    parts.push(rowsOf(shown.slice(from, from + NOTES_PER_STEP), toleranceCents));
  }
  return mergeRows(parts);
}

/** Works out what the player meant, and why each note lay where it did. docs/advice.md has the method. */
export function* analyseSession(
  conditions: Conditions,
  heard: readonly HeardNote[],
): Steps<Analysis> {
  const {toleranceCents, temperament} = conditions;
  const meanings = yield* meaningsOf(yield* melodyOf(heard), conditions.key);
  const {midis, isSure, states, spelling} = meanings;
  yield;
  const isTuning = tuningStrokesOf(heard, midis);
  const keys = keysOf(meanings, heard, isTuning, conditions);
  const notes: MeantNote[] = [];
  // Cents from the meant note in equal temperament, less what a pure double stop needed.
  const offsets = new Float64Array(heard.length);
  yield* eachInSteps(heard, (note, i) => {
    const midi = midis[i];
    const key = keys[i];
    const cents = 100 * (note.midi - midi) + note.cents;
    const isTunedToPartner = note.partnerCents !== undefined && !isOpenString(midi);
    offsets[i] = isTunedToPartner
      ? cents - pureIntervalPart(cents - meanings.model.tuningCents, note.partnerCents ?? 0)
      : cents;
    notes.push({
      heard: note,
      midi,
      spelled: key && spelling.has(states[i]) ? spell(midi, key) : null,
      // This and the next two, like `isOpen`, are set once the fit is known.
      cents: 0,
      landedCents: null,
      fingerCents: 0,
      isSure: isSure[i] === 1,
      isOpen: false,
      isTuning: isTuning[i] === 1,
    });
  });

  const fit = yield* fitNotes(notes, offsets);
  const tuning = tuningOf(fit, conditions);
  const referenceCents = referenceOf(fit, tuning);
  const byString = new Map(OPEN_STRING_MIDIS.map(string => [string, fit.carriedCents(string)]));
  const carried = Array.from({length: 128}, (_, midi) => byString.get(stoppedStringOf(midi)) ?? 0);
  const atOwnTuning = {...NO_TOTALS};
  const scored = [...heard];
  yield* eachInSteps(notes, (note, i) => {
    const {midi, isOpen} = note;
    const {landedCents, cents: heardCents} = note.heard;
    const isHarmonic = isOpen && !isOpenString(midi);
    const cents =
      offsets[i] - (isHarmonic ? FIFTH_PARTIAL_CENTS : targetCents(midi, temperament, keys[i]));
    note.cents = toTenths(cents - referenceCents);
    note.landedCents = landedCents === undefined ? null : note.cents + landedCents - heardCents;
    countNote(atOwnTuning, toTenths(cents - tuning.cents), toleranceCents);
    if (!isOpen) {
      note.fingerCents =
        offsets[i] - tuning.cents - carried[midi] - fit.style.strength * pureFifthsCentsOf(note);
    }
    if (temperament !== 'equal') {
      scored[i] = {
        ...note.heard,
        cents: toTenths(heardCents - targetCents(note.heard.midi, temperament, keys[i])),
      };
    }
  });

  return {
    conditions,
    key: meanings.key,
    tuning: {...tuning, accuracy: accuracyPercent(atOwnTuning.inTuneCount, atOwnTuning.count)},
    hand: fit.hand,
    referenceCents,
    inFirstPosition: fit.inFirstPosition,
    fit,
    notes,
    scored,
    rows: yield* shownRowsOf(notes, toleranceCents),
  };
}
