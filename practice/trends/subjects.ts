import {FINGERS, fingerOf} from '../music/fingerboard';
import {addTotals, NO_TOTALS, type Totals} from '../statistics/noteTotals';
import type {Digest, Subject} from '../analysis/digest';
import type {MeantTotals} from '../analysis/types';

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

type Visit = (key: number, totals: Totals) => void;

// Indexed loops, since a long history runs them over a hundred thousand rows.
const VISITORS: Record<Subject['kind'], (digest: Digest, visit: Visit) => void> = {
  hand: ({fingered}, visit) => visit(HAND_KEY, fingered),
  finger({rows, inFirstPosition}, visit) {
    const byFinger: Totals[] = [];
    for (let at = 0; inFirstPosition && at < rows.length; at++) {
      const finger = fingerOf(rows[at].midi, rows[at].spelled);
      if (finger !== null && hasDirection(rows[at])) {
        addTotals((byFinger[finger] ??= {...NO_TOTALS}), rows[at]);
      }
    }
    FINGERS.forEach(finger => visit(finger, byFinger[finger] ?? NO_TOTALS));
  },
  note({rows}, visit) {
    for (let at = 0; at < rows.length; at++) {
      if (hasDirection(rows[at])) {
        visit(rows[at].midi, rows[at]);
      }
    }
  },
  leap: ({leaps}, visit) => leaps.forEach(leap => visit(leapKey(leap), leap)),
};

/** Visits the key and the totals of each subject of one kind that a session knows about. */
export const visitSubjects = (digest: Digest, kind: Subject['kind'], visit: Visit): void =>
  VISITORS[kind](digest, visit);

/** How a note, a finger, a leap or the whole hand went in one session, if that is known. */
export function totalsOfSubject(digest: Digest, subject: Subject): Totals | undefined {
  const wanted = subjectKey(subject);
  let found: Totals | undefined;
  visitSubjects(digest, subject.kind, (key, totals) => (found = key === wanted ? totals : found));
  return found;
}
