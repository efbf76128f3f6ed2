import type {Subject} from '../analysis/digest';
import type {MeantTotals} from '../analysis/types';
import {fingerOf} from '../music/fingerboard';
import {addTotals, NO_TOTALS, type Totals} from '../statistics/noteTotals';
import {eachInSteps, type Steps} from '../steps';
import type {Playing} from './period';
import type {TrendPoint} from './runs';

/** If more of a note's tries may have been meant as a neighbour, its mean has no direction. */
const MOST_UNSURE_SHARE = 1 / 3;

const hasDirection = (row: MeantTotals) => row.unsureCount <= MOST_UNSURE_SHARE * row.count;

const HAND_KEY = 0;
const leapKey = ({fromMidi, midi}: {fromMidi: number; midi: number}) => 128 * fromMidi + midi;

/** No two subjects share one: fingers are 1 to 4, and notes begin at 55. */
export function subjectKey(subject: Subject): number {
  switch (subject.kind) {
    case 'hand':
      return HAND_KEY;
    case 'finger':
      return subject.finger;
    case 'note':
      return subject.midi;
    case 'leap':
      return leapKey(subject);
  }
}

/** Visits each note, finger and leap that a playing determines, counted from the hand's centre. */
function visitSubjects({session, piece}: Playing, visit: (key: number, totals: Totals) => void) {
  const byFinger: Totals[] = [];
  piece.figures.notes.filter(hasDirection).forEach(row => {
    visit(row.midi, row);
    const finger = session.digest?.inFirstPosition && fingerOf(row.midi, row.spelled);
    if (finger) {
      addTotals((byFinger[finger] ??= {...NO_TOTALS}), row);
    }
  });
  byFinger.forEach((totals, finger) => visit(finger, totals));
  piece.figures.leaps.forEach(leap => visit(leapKey(leap), leap));
}

/** The signed sums of the same notes, each so many cents higher. */
const raised = ({count, sumCents, sumSquaredCents}: Totals, cents: number): Totals => ({
  count,
  inTuneCount: NaN,
  sumCents: sumCents + count * cents,
  sumAbsCents: NaN,
  sumSquaredCents: sumSquaredCents + 2 * cents * sumCents + count * cents ** 2,
});

/** Each has some forty rows. */
const PLAYINGS_A_BATCH = 10;

/**
 * For each subject, a point for each playing that has such notes. From the strings, a session whose
 * hand could not be told from its pegs gives none. The hand itself is always counted so.
 */
export function* pointsOf(
  playings: readonly Playing[],
  subjects: readonly Subject[],
  from: 'strings' | 'hand',
): Steps<TrendPoint[][]> {
  const points = new Map(subjects.map(subject => [subjectKey(subject), [] as TrendPoint[]]));
  function addPoints(playing: Playing) {
    const {session, time, daysKnown, piece} = playing;
    const hand = session.digest?.hand;
    const add = (key: number, totals: Totals) =>
      points.get(key)?.push({session, time, daysKnown, runId: piece.pieceId, totals});
    if (piece.figures.fromStrings?.count) {
      add(HAND_KEY, piece.figures.fromStrings);
    }
    if (from === 'hand') {
      visitSubjects(playing, add);
    } else if (hand) {
      visitSubjects(
        playing,
        (key, totals) => points.has(key) && add(key, raised(totals, hand.cents)),
      );
    }
  }
  yield* eachInSteps(playings, addPoints, PLAYINGS_A_BATCH);
  return subjects.map(subject => points.get(subjectKey(subject)) ?? []);
}

/** Leans are counted from the strings if this share of the playing allows it. */
const FROM_STRINGS_SHARE = 0.75;

export const originOf = (playings: readonly Playing[]): 'strings' | 'hand' =>
  playings.filter(({session}) => session.digest?.hand).length >=
  FROM_STRINGS_SHARE * playings.length
    ? 'strings'
    : 'hand';
