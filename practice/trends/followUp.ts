// Compares a subject's lean (its mean signed cents) in one session with that in earlier ones.
import {groups, mean, variance} from 'd3-array';
import type {Subject} from '../analysis/digest';
import {pooled} from '../analysis/storedTerms';
import type {Estimate} from '../analysis/types';
import {tableOf} from '../findings/shownTable';
import {isOpenString} from '../music/fingerboard';
import type {Session} from '../sessions/session';
import {meanCents, sumTotals, type Totals} from '../statistics/noteTotals';
import {LEAN, noteVarianceOf} from './course/measures';
import {landedTotalsIn} from './landingChanges';
import {outcomeOf, type Outcome} from './outcome';
import {isSigned, midisOf, overlap} from './subjects';

export interface FollowUp {
  outcome: Outcome | null;
  before: Estimate;
  now: Estimate;
}

const LEAST_NOTES = 3;

const widened = ({cents, standardError}: Estimate, byVariance: number): Estimate => ({
  cents,
  standardError: Math.sqrt(standardError ** 2 + byVariance),
});

function meanOf(totals: Totals | undefined): Estimate | null {
  if (!totals || totals.count < LEAST_NOTES) {
    return null;
  }
  const standardError = Math.sqrt(noteVarianceOf([totals], LEAN) / totals.count);
  return {cents: meanCents(totals), standardError};
}

const noteTermsOf = (subject: Subject, {digest}: Session) =>
  (digest?.terms ?? []).filter(term => midisOf(subject).includes(term.midi));

export function leapTotalsIn({pieces}: Session, subject: Subject): Totals {
  const leaps = (pieces ?? []).flatMap(({figures}) => figures.leaps);
  return sumTotals(leaps.filter(leap => overlap({kind: 'leap', ...leap}, subject)));
}

function fromHandIn(subject: Subject, session: Session): Estimate | null {
  if (subject.kind === 'leap') {
    return meanOf(leapTotalsIn(session, subject));
  }
  const terms = noteTermsOf(subject, session);
  return terms.length > 0 ? pooled(terms) : null;
}

/** The hand's offset is how far all stopped notes lie from the open strings. */
const hasHandOffset = ({digest}: Session) => Boolean(digest?.hand);

/**
 * Where a subject lay in a session, or null if that does not determine it. It is counted from the
 * open strings if they can be told from the hand, and otherwise from the hand's centre.
 */
export function leanIn(subject: Subject, session: Session, fromStrings = true): Estimate | null {
  const hand = session.digest?.hand ?? null;
  if (subject.kind === 'hand') {
    return hand;
  }
  if (subject.kind === 'landing') {
    return meanOf(landedTotalsIn(session, subject));
  }
  const own = fromHandIn(subject, session);
  return own && hand && fromStrings
    ? widened({...own, cents: own.cents + hand.cents}, hand.standardError ** 2)
    : own;
}

/** One lean for each day that determines it, oldest first. */
export const dailyLeans = (
  subject: Subject,
  sessions: readonly Session[],
  fromStrings = true,
): Estimate[] =>
  groups(sessions, session => session.localDay)
    .map(([, ofDay]) => ofDay.flatMap(session => leanIn(subject, session, fromStrings) ?? []))
    .filter(leans => leans.length > 0)
    .map(pooled);

/** A low 2nd finger is not mended by a day of high ones, so a finger needs half of its own notes. */
function asPlayedIn(session: Session, subject: Subject): Subject | null {
  if (subject.kind !== 'finger') {
    return subject;
  }
  const midis = noteTermsOf(subject, session).map(term => term.midi);
  return 2 * midis.length < subject.midis.length ? null : {...subject, midis};
}

/** Both have had their pieces recognised, and share none. */
const isOtherMusic = ({pieces: one}: Session, {pieces: other}: Session) =>
  one?.length && other?.length && !one.some(a => other.some(b => a.pieceId === b.pieceId));

/**
 * Whether the Summary's table, which corrects for no style or string, shows most of the subject's
 * notes off to the side of `cents`.
 */
function isOffInTable(subject: Subject, cents: number, {digest, toleranceCents}: Session): boolean {
  const rows = digest?.rows.filter(({midi}) => midisOf(subject).includes(midi)) ?? [];
  const table = tableOf(rows, toleranceCents);
  return 2 * rows.filter(({midi}) => table.agrees(midi, cents)).length > rows.length;
}

/** How a subject went in a session, beside some earlier ones. Null if either side does not determine it. */
export function followUp(
  named: Subject,
  earlier: readonly Session[],
  session: Session,
): FollowUp | null {
  const subject = asPlayedIn(session, named);
  // A lean from the strings is never compared with one from the hand's centre.
  const fromStrings = hasHandOffset(session) && earlier.some(hasHandOffset);
  const compared = fromStrings ? earlier.filter(hasHandOffset) : earlier;
  const days = subject ? dailyLeans(subject, compared, fromStrings) : [];
  const today = subject && leanIn(subject, session, fromStrings);
  if (!today || days.length === 0) {
    return null;
  }

  const samplingVariance = mean(days, day => day.standardError ** 2) ?? 0;
  const ownVariance = (variance(days, day => day.cents) ?? 0) - samplingVariance;
  const dayVariance = Math.max(LEAN.leastDayVariance, ownVariance);
  const musicVariance = compared.every(other => isOtherMusic(session, other))
    ? LEAN.pieceVariance
    : 0;
  const before = widened(pooled(days.map(day => widened(day, dayVariance))), musicVariance);
  const now = widened(today, dayVariance + musicVariance);
  const outcome = outcomeOf(before, now, session.toleranceCents);
  const namedAgain = session.digest?.named.find(other => overlap(named, other));
  if (namedAgain && isSigned(named) && !isSigned(namedAgain)) {
    // Misses that now fall to both sides only cancel in the mean.
    return {before, now, outcome: null};
  }
  if (outcome === 'fixed' && isOffInTable(named, before.cents, session)) {
    // An A4 that is still off may only have been put down to its string this time.
    return {before, now, outcome: midisOf(named).some(isOpenString) ? null : 'better'};
  }
  return {before, now, outcome: outcome === 'fixed' && namedAgain ? 'better' : outcome};
}
