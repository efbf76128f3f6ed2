import {isOpenString} from './fingerboard';
import {AMBIGUOUS_CENTS, intonationOf, type Intonation} from './intonation';
import {
  accuracyPercent,
  meanAbsCents,
  meanCents,
  spreadCents,
  sumTotals,
  type NoteTotals,
  type Totals,
} from './noteTotals';
import type {Session} from './session';
import {CHANCE_LEVEL, chanceOfEstimate, TOTALS_DEPENDENCE} from './significance';

/** Null when no open string was played, or nothing else was. */
export function fingeredAccuracy({noteTotals, noteCount}: Session): number | null {
  const {count, inTuneCount} = sumTotals(noteTotals.filter(({midi}) => !isOpenString(midi)));
  return count === 0 || count === noteCount ? null : accuracyPercent(inTuneCount, count);
}

/** Bow changes, shifts and the ring of the room leave some of any playing unscored. */
const MUCH_UNSCORED = 0.25;
const LEAST_UNSCORED_MS = 3000;

/** How much of what was heard lay outside scored notes, to 5 %. Null unless that is much. */
export function unscoredPercent({soundingMs, scoredMs}: Session): number | null {
  const unscoredMs = soundingMs - scoredMs;
  return unscoredMs < Math.max(LEAST_UNSCORED_MS, MUCH_UNSCORED * soundingMs)
    ? null
    : Math.min(95, 5 * Math.round((20 * unscoredMs) / soundingMs));
}

type Lean = 'sharp' | 'flat' | 'none';

/** Nobody tunes more exactly than this, so no number of notes makes a smaller lean real. */
const TUNING_ERROR_CENTS = 1;

/** The sharp or flat tendency of some notes, if it is bigger than chance. */
export function leanOf(rows: readonly Totals[]): Lean {
  const directed = sumTotals(rows.filter(row => meanAbsCents(row) < AMBIGUOUS_CENTS));
  const cents = meanCents(directed);
  const squaredError = (TOTALS_DEPENDENCE * spreadCents(directed) ** 2) / directed.count;
  const error = Math.sqrt(squaredError + TUNING_ERROR_CENTS ** 2);
  const isClear = chanceOfEstimate(cents, error, directed.count - 1) < CHANCE_LEVEL;
  // The word stands under the mean of all the notes, and must not contradict it.
  if (!isClear || cents * meanCents(sumTotals(rows)) <= 0) {
    return 'none';
  }
  return cents > 0 ? 'sharp' : 'flat';
}

/** `unsteady` is in tune on average, but seldom on any one try. */
export type NoteVerdict = Intonation | 'unsteady';

const STEADY_SHARE = 0.6;

export function verdictOfNote(row: NoteTotals, toleranceCents: number): NoteVerdict {
  const intonation = intonationOf(roundedMeanCents(row), toleranceCents);
  return intonation === 'inTune' && row.inTuneCount < STEADY_SHARE * row.count
    ? 'unsteady'
    : intonation;
}

/** A note's mean as it is shown, and so also as it is coloured. */
export const roundedMeanCents = (row: Totals): number =>
  Math.sign(row.sumCents) * Math.round(Math.abs(meanCents(row))) || 0;
