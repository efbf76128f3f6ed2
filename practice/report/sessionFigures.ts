import {AMBIGUOUS_CENTS} from '../../pitch';
import type {Finding} from '../findings';
import {isOpenString} from '../music/fingerboard';
import {intonationOf, wholeCents, type Intonation} from '../music/intonation';
import {
  accuracyPercent,
  meanAbsCents,
  meanCents,
  spreadCents,
  sumTotals,
  toHundredths,
  type Totals,
} from '../statistics/noteTotals';
import type {Session} from '../sessions/session';
import {SIGNIFICANCE_LEVEL, pValueOf, TOTALS_DEPENDENCE} from '../statistics/significance';
import {adviceOf, type Advised} from './advice';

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

/** Then the score rests on the loud notes alone. */
export const wasMostlyFaint = ({faintMs, scoredMs}: Session): boolean => (faintMs ?? 0) > scoredMs;

type Lean = 'sharp' | 'flat' | 'none';

/** Nobody tunes more exactly than this, so no number of notes makes a smaller lean real. */
const TUNING_ERROR_CENTS = 1;

/** The sharp or flat tendency of some notes, if it is bigger than chance. */
export function leanOf(rows: readonly Totals[]): Lean {
  const directed = sumTotals(rows.filter(row => meanAbsCents(row) < AMBIGUOUS_CENTS));
  const cents = meanCents(directed);
  const squaredError = (TOTALS_DEPENDENCE * spreadCents(directed) ** 2) / directed.count;
  const error = Math.sqrt(squaredError + TUNING_ERROR_CENTS ** 2);
  const isClear = pValueOf(cents, error, directed.count - 1) < SIGNIFICANCE_LEVEL;
  // The word stands under the mean of all the notes, and must not contradict it.
  if (!isClear || cents * meanCents(sumTotals(rows)) <= 0) {
    return 'none';
  }
  return cents > 0 ? 'sharp' : 'flat';
}

/** These findings speak of most of the notes at once. */
const GENERAL_KINDS: readonly Finding['kind'][] = ['tuningOffset', 'openStrings', 'handPosition'];

/**
 * The word for the session's signed mean. A note over 50 cents flat is measured as a sharp
 * neighbour, so there is none if the notes as they were meant, or the advice, lie to the other side.
 */
export function tendencyOf({noteTotals}: Session, advised: Advised): Lean {
  const lean = leanOf(noteTotals);
  const {rows, referenceCents} = advised.analysis;
  const toldCents = adviceOf(advised).flatMap(finding =>
    GENERAL_KINDS.includes(finding.kind) && 'cents' in finding ? finding.cents : [],
  );
  const agrees = (cents: number) => cents > 0 === (lean === 'sharp');
  return [meanCents(sumTotals(rows)) + referenceCents, ...toldCents].every(agrees) ? lean : 'none';
}

/** `unsteady` is in tune on average, but seldom on any one try. `between` has no direction. */
export type NoteIntonation = Intonation | 'unsteady' | 'between';

/** In tune this often, a note is fine whatever its misses were; this often, unless they lie to one side. */
const FINE_SHARE = 0.8;
const STEADY_SHARE = 0.6;

export const isMostlyInTune = ({inTuneCount, count}: Totals): boolean =>
  inTuneCount >= FINE_SHARE * count;

/** The misses lie to one side when the mean is this part of the tolerance, and of the note's spread. */
const ONE_SIDED_PART = 0.6;

export function intonationOfNote(
  row: Totals & {unsureCount?: number},
  toleranceCents: number,
): NoteIntonation {
  if (2 * (row.unsureCount ?? 0) >= row.count) {
    return 'between';
  }
  const oneSidedCents = ONE_SIDED_PART * Math.max(toleranceCents, spreadCents(row));
  const intonation = intonationOf(
    toHundredths(meanCents(row)),
    isMostlyInTune(row) ? toleranceCents : Math.min(toleranceCents, oneSidedCents),
  );
  return intonation === 'inTune' && row.inTuneCount < STEADY_SHARE * row.count
    ? 'unsteady'
    : intonation;
}

/** A note's mean as it is shown. It agrees with its colour: −10.4 shows as −11. */
export const roundedMeanCents = (row: Totals, toleranceCents: number): number =>
  wholeCents(toHundredths(meanCents(row)), toleranceCents);
