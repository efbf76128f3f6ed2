import type {LandingSubject, Subject} from '../analysis/digest';
import type {MeantTotals} from '../analysis/types';
import {isOpenString} from '../music/fingerboard';
import {meanCents, sumTotals, type Totals} from '../statistics/noteTotals';
import {eachInSteps, type Steps} from '../steps';
import type {Playing} from './period';
import type {TrendPoint} from './runs';

/** The notes whose lean a subject is. The hand, a leap and a landing have none of their own. */
export const midisOf = (subject: Subject): number[] =>
  subject.kind === 'finger' ? subject.midis : subject.kind === 'note' ? [subject.midi] : [];

/** A key that no other subject has. */
export function subjectKey(subject: Subject): string {
  const {kind} = subject;
  const notes = kind === 'leap' ? [subject.fromMidi, subject.midi] : midisOf(subject);
  return `${kind} ${kind === 'landing' ? subject.on : notes}`;
}

/** A note and the moves to it are one fault, which one Summary may name this way and the next that. */
export const faultOf = ({on}: LandingSubject) => (typeof on === 'string' ? on : on[on.length - 1]);

/** They are the same fault, or share a note. */
export const overlap = (one: Subject, other: Subject): boolean =>
  one.kind === 'landing' && other.kind === 'landing'
    ? faultOf(one) === faultOf(other)
    : subjectKey(one) === subjectKey(other) ||
      midisOf(one).some(midi => midisOf(other).includes(midi));

/** False where the cents are a distance: for landings that miss to either side. */
export const isSigned = (subject: Subject): boolean =>
  subject.kind !== 'landing' || subject.side !== 'either';

/** If more of a note's tries may have been meant as a neighbour, its mean has no direction. */
const MOST_UNSURE_SHARE = 1 / 3;

/** A D4, A4 or E5 is taken as stopped because it was off, so those tries would show a false lean. */
const showsItsLean = (row: MeantTotals) =>
  !isOpenString(row.midi) && row.unsureCount <= MOST_UNSURE_SHARE * row.count;

/** The totals of the same notes, each so many cents higher. Unsigned sums are unknown: NaN. */
const raised = ({count, sumCents, sumSquaredCents}: Totals, cents: number): Totals => ({
  count,
  inTuneCount: NaN,
  sumCents: sumCents + count * cents,
  sumAbsCents: NaN,
  sumSquaredCents: sumSquaredCents + 2 * cents * sumCents + count * cents ** 2,
});

/** What leans are counted from: the open strings, or the centre of that day's stopped notes. */
export type Origin = 'strings' | 'hand';

/** Leans are counted from the strings if this share of the playing tells them from the hand. */
const FROM_STRINGS_SHARE = 0.75;

export function originOf(playings: readonly Playing[]): Origin {
  const withHandOffset = playings.filter(({session}) => session.digest?.hand);
  return withHandOffset.length >= FROM_STRINGS_SHARE * playings.length ? 'strings' : 'hand';
}

/** Null if the playing does not determine it. The hand itself is always counted from the strings. */
function totalsIn({session, piece: {figures}}: Playing, subject: Subject, origin: Origin) {
  const hand = session.digest?.hand;
  if (subject.kind === 'hand') {
    const all = sumTotals(figures.notes);
    return hand && raised(all, hand.cents - meanCents(all));
  }
  const midis = midisOf(subject);
  const totals = sumTotals(
    subject.kind === 'leap'
      ? figures.leaps.filter(
          leap => leap.fromMidi === subject.fromMidi && leap.midi === subject.midi,
        )
      : figures.notes.filter(row => midis.includes(row.midi) && showsItsLean(row)),
  );
  return origin === 'hand' ? totals : hand && raised(totals, hand.cents);
}

/** A point for each playing that determines the subject. */
export function* pointsOf(
  playings: readonly Playing[],
  subject: Subject,
  origin: Origin,
): Steps<TrendPoint[]> {
  const points: TrendPoint[] = [];
  yield* eachInSteps(playings, playing => {
    const {session, time, daysKnown, piece} = playing;
    const totals = totalsIn(playing, subject, origin);
    if (totals?.count) {
      points.push({session, time, daysKnown, runId: piece.pieceId, totals});
    }
  });
  return points;
}
