// Figures and ratings for the Summary that need only a session's stored totals.
import {isOpenString} from '../music/fingerboard';
import {intonationOf, wholeCents, type Intonation} from '../music/intonation';
import {
  accuracyPercent,
  meanCents,
  spreadCents,
  sumTotals,
  toHundredths,
  type Totals,
} from '../statistics/noteTotals';
import type {Session} from '../sessions/session';
import {wasMostlyMasked} from '../sessions/masking';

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

const wasMostlyFaint = ({faintMs, scoredMs}: Session): boolean => (faintMs ?? 0) > scoredMs;

/** Why the score rests on a small part of the playing, if it does. */
export function doubtOf(session: Session): 'masked' | 'faint' | null {
  if (wasMostlyMasked(session)) {
    return 'masked';
  }
  return wasMostlyFaint(session) ? 'faint' : null;
}

/** `unsteady` is in tune on average, but seldom on any one try. `between` has no direction. */
export type NoteIntonation = Intonation | 'unsteady' | 'between';

/** A note in tune this often is fine, unless its mean is outside the tolerance. */
const FINE_SHARE = 0.8;
/** A note with a centred mean is unsteady if it is in tune less often than this. */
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
