import {mean, sum} from 'd3-array';
import {toTenths, type HeardNote} from '../../pitch';
import {isOpenString, staysInFirstPosition} from '../music/fingerboard';
import {spell, type Key, type Spelled} from '../music/key';
import {accuracyPercent, roundSums} from '../statistics/noteTotals';
import {pythagoreanCents, targetCents} from '../music/temperament';
import type {Steps} from '../steps';
import {carriedCents, sharedWithStringCents} from './allowances';
import {clearKeyOf, meaningsOf, type Meanings} from './meaning';
import {melodyOf} from './melody';
import {levelsOf} from './noteLevels';
import {pegsOf, type Pegs} from './pegs';
import {tuningRunsOf} from './phrases';
import {undoRetunings, type Offsets} from './retuning';
import {rowsOf} from './rows';
import {settleNotes} from './settleNotes';
import {styleCentsOf} from './style';
import type {MeantNote, Analysis, Conditions} from './types';

/** Fingers this near the session's A, and further from their strings, followed the app and not the violin. */
const FOLLOWING_CENTS = 5;

/** F♯ and G♭ major have the same notes, which pure fifths put a comma apart. The playing tells which it was. */
function keysOf(
  {explanation}: Meanings,
  heard: readonly HeardNote[],
  {key, temperament}: Conditions,
) {
  const keys = explanation.keys.states.map(state => state.key);
  const centsInSixSharps = mean(heard, (note, i) =>
    keys[i]?.signature === 6 ? note.cents : undefined,
  );
  return key === null && temperament === 'pythagorean' && (centsInSixSharps ?? 0) < 0
    ? keys.map(one => (one?.signature === 6 ? {...one, signature: -6} : one))
    : keys;
}

/** With too few fingered notes to judge, the strings are simply shown against the session's A. */
function referenceOf({cents, differs, handCents}: Pegs): number {
  if (!differs || handCents === null) {
    return 0;
  }
  const followsSetting =
    Math.abs(handCents) < FOLLOWING_CENTS && Math.abs(handCents - cents) > FOLLOWING_CENTS;
  return followsSetting ? 0 : cents;
}

const scoredIn = (heard: readonly HeardNote[], keys: readonly (Key | null)[]) =>
  heard.map((note, i) => ({
    ...note,
    cents: toTenths(note.cents - targetCents(note.midi, 'pythagorean', keys[i])),
  }));

/** Reads what the player meant, and how the violin was tuned. docs/advice.md has the method. */
export function* analyseSession(
  conditions: Conditions,
  heard: readonly HeardNote[],
): Steps<Analysis> {
  const {toleranceCents, temperament} = conditions;
  const isEqual = temperament === 'equal';
  const melody = melodyOf(heard);
  const meanings = meaningsOf(melody, conditions.key);
  yield;
  const {midis, isSure} = meanings;
  const keys = keysOf(meanings, heard, conditions);
  const isTuning = tuningRunsOf(heard, midis);

  // If most names are in doubt, it is by one semitone for all, and they still show the tuning.
  const tells = 2 * sum(isSure) < heard.length ? isSure.map(() => 1) : isSure;
  const offsets: Offsets = {midis, isSure: tells, isTuning, cents: new Float64Array(heard.length)};
  const notes = heard.map((note, i): MeantNote => {
    const [midi, key] = [midis[i], keys[i]];
    const spelled: Spelled | null = key && spell(midi, key);
    offsets.cents[i] =
      melody.pitches[i] - 100 * midi - (isEqual ? 0 : pythagoreanCents(midi, spelled));
    return {
      heard: note,
      midi,
      spelled,
      cents: 0,
      landedCents: null,
      fingerCents: 0,
      isSure: isSure[i] === 1,
      isOpen: isOpenString(midi),
      isTuning: isTuning[i] === 1,
    };
  });
  const retunedAt = undoRetunings(offsets);
  notes.forEach((note, i) => (note.cents = offsets.cents[i]));

  // A double stop is tuned to its partner, and says nothing of the melodic style.
  const melodic = notes.filter(
    (note, i) => tells[i] && !note.isTuning && note.heard.partnerCents === undefined,
  );
  const levels = levelsOf(rowsOf(melodic, toleranceCents));
  const styleCents = isEqual ? styleCentsOf(levels) : [];
  const plainLevels = (fromCents: number) =>
    levels
      .filter(({midi}) => !isOpenString(midi))
      .map(level => ({...level, cents: level.cents - (styleCents[level.midi] ?? 0) - fromCents}));
  const {handCents, ...pegs} = pegsOf(offsets, plainLevels(0), temperament);
  const referenceCents = referenceOf({handCents, ...pegs});
  const levelsFromReference = plainLevels(referenceCents);
  const {all, fingered} = settleNotes(notes, toleranceCents, {
    tuningCents: pegs.cents,
    referenceCents,
    styleCents,
    carried: carriedCents(
      levelsFromReference,
      pegs.strings.filter(string => string.isOff),
    ),
    ofString: sharedWithStringCents(levelsFromReference, pegs.strings),
  });

  return {
    conditions,
    key: conditions.key ?? clearKeyOf(meanings, melody),
    tuning: {
      ...pegs,
      a4Hz: conditions.a4Hz * 2 ** (pegs.cents / 1200),
      accuracy: accuracyPercent(all.inTuneCount, all.count),
      retunedAtMs: retunedAt === 0 ? null : heard[retunedAt].startMs,
    },
    hand:
      handCents === null || pegs.source !== 'strings'
        ? null
        : {cents: toTenths(handCents - pegs.cents), standardError: 2},
    referenceCents,
    // Whoever plays in first position uses the open strings.
    inFirstPosition: pegs.source === 'strings' && staysInFirstPosition(midis),
    styleCents,
    notes,
    scored: isEqual ? heard : scoredIn(heard, keys),
    rows: rowsOf(notes, toleranceCents),
    fingered: roundSums(fingered),
  };
}
