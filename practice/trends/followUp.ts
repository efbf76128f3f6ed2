import {sum} from 'd3-array';
import type {Subject} from '../analysis/digest';
import type {Estimate} from '../analysis/types';
import type {Session} from '../sessions/session';
import {meanCents, sumTotals} from '../statistics/noteTotals';
import {LEAN, noteVarianceOf} from './course/measures';
import {outcomeOf, type Outcome} from './outcome';
import {subjectKey} from './subjects';

export interface FollowUp {
  outcome: Outcome | null;
  before: Estimate;
  now: Estimate;
}

const LEAST_LEAPS = 3;

/** Where a subject lay in one session: the hand from the strings, and all else from the hand. */
function termOf(subject: Subject, {digest, pieces}: Session): Estimate | null {
  if (subject.kind === 'hand') {
    return digest?.hand ?? null;
  }
  if (subject.kind !== 'leap') {
    return digest?.terms.find(term => subjectKey(term) === subjectKey(subject)) ?? null;
  }
  const leaps = (pieces ?? [])
    .flatMap(({figures}) => figures.leaps)
    .filter(({fromMidi, midi}) => fromMidi === subject.fromMidi && midi === subject.midi);
  const totals = sumTotals(leaps);
  const standardError = Math.sqrt(noteVarianceOf(leaps, LEAN) / totals.count);
  return totals.count < LEAST_LEAPS ? null : {cents: meanCents(totals), standardError};
}

const knowsTheHand = ({digest}: Session) => Boolean(digest?.hand);

/**
 * Where a subject lay over some sessions, or null if none determines it. It is counted from the
 * strings if all of them tell the hand from the pegs, and otherwise from the hand's centre.
 */
export function estimateOf(
  subject: Subject,
  sessions: readonly Session[],
  fromStrings = sessions.every(knowsTheHand),
): Estimate | null {
  const terms = sessions.flatMap(session => {
    const term = termOf(subject, session);
    const hand = fromStrings && subject.kind !== 'hand' ? session.digest?.hand : null;
    const variance = sum([term, hand], each => each && each.standardError ** 2);
    const weight = 1 / (variance + LEAN.leastDayVariance);
    return term ? {cents: term.cents + (hand?.cents ?? 0), weight} : [];
  });
  const weight = sum(terms, term => term.weight);
  const cents = sum(terms, term => term.weight * term.cents) / weight;
  return terms.length === 0 ? null : {cents, standardError: Math.sqrt(1 / weight)};
}

const sharesMusic = (one: Session, other: Session) =>
  one.pieces?.some(({pieceId}) => other.pieces?.some(piece => piece.pieceId === pieceId));

/** How a subject went in a session, beside some earlier ones. Null if either side does not determine it. */
export function followUp(
  subject: Subject,
  earlier: readonly Session[],
  session: Session,
): FollowUp | null {
  const fromStrings = knowsTheHand(session) && earlier.some(knowsTheHand);
  const before = estimateOf(
    subject,
    fromStrings ? earlier.filter(knowsTheHand) : earlier,
    fromStrings,
  );
  const now = estimateOf(subject, [session], fromStrings);
  if (!before || !now) {
    return null;
  }
  const ofMusic = earlier.some(other => sharesMusic(session, other)) ? 0 : 2 * LEAN.pieceVariance;
  const standardError = Math.sqrt(before.standardError ** 2 + ofMusic);
  const outcome = outcomeOf({...before, standardError}, now, session.toleranceCents);
  const isNamedAgain = session.digest?.named.some(each => subjectKey(each) === subjectKey(subject));
  return {before, now, outcome: outcome === 'fixed' && isNamedAgain ? 'better' : outcome};
}
