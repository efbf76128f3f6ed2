import {rollups, sort, sum} from 'd3-array';
import {FINGERS, fingerOf} from '../music/fingerboard';
import {meanCents} from '../statistics/noteTotals';
import {fingeredRows, type MeantTotals, type Subject} from '../analysis';
import type {Average} from './attempts';
import {comparableOf, firstRecentDay} from './likeWithLike';
import {pointsOf, type Dated} from './points';
import {subjectKey} from './subjects';
import {OUTCOMES, leanVerdictOf, type Outcome} from './subjectVerdict';

export interface SubjectChange {
  subject: Subject;
  outcome: Outcome;
  before: Average;
  now: Average;
  /** The notes that it speaks for: a note itself, or those that share their finger's outcome. */
  midis: number[];
}

const MOST_LEAPS = 8;
const MOST_LISTED = 10;

/** The leaps that were played most of late. */
function mostPlayedLeaps(recent: readonly Dated[]): Subject[] {
  const leaps = rollups(
    recent.flatMap(({session}) => session.digest?.leaps ?? []),
    same => ({...same[0], count: sum(same, leap => leap.count)}),
    ({fromMidi, midi}) => `${fromMidi} ${midi}`,
  );
  return sort(leaps, ([, leap]) => -leap.count)
    .slice(0, MOST_LEAPS)
    .map(([, {fromMidi, midi}]) => ({kind: 'leap', fromMidi, midi}));
}

export const isGoodNews = (outcome: Outcome): boolean =>
  outcome === 'fixed' || outcome === 'better';

export const isFixed = (changes: readonly SubjectChange[], wanted: Subject): boolean =>
  changes.some(
    ({outcome, subject, midis}) =>
      outcome === 'fixed' &&
      (wanted.kind === 'note'
        ? midis.includes(wanted.midi)
        : subjectKey(subject) === subjectKey(wanted)),
  );

/** The same thing became of a lean to the same side. */
function isAlike(one: SubjectChange, other: SubjectChange): boolean {
  const when = isGoodNews(one.outcome) ? 'before' : 'now';
  return (
    one.outcome === other.outcome && one[when].totals.sumCents * other[when].totals.sumCents > 0
  );
}

const sizeOf = ({before, now}: SubjectChange) =>
  Math.max(Math.abs(meanCents(before.totals)), Math.abs(meanCents(now.totals)));

function changesOf(dated: readonly Dated[], rows: readonly MeantTotals[], toleranceCents: number) {
  const recentFrom = firstRecentDay(dated);
  const subjects = [
    ...FINGERS.map((finger): Subject => ({kind: 'finger', finger})),
    ...fingeredRows(rows).map(({midi}): Subject => ({kind: 'note', midi})),
    ...mostPlayedLeaps(dated.filter(({session}) => session.localDay >= recentFrom)),
  ];
  return pointsOf(comparableOf(dated).points, subjects).flatMap(
    (points, index): SubjectChange[] => {
      const subject = subjects[index];
      const isStillPlayed = points[points.length - 1]?.session.localDay >= recentFrom;
      const verdict = isStillPlayed ? leanVerdictOf(points, toleranceCents) : null;
      if (!verdict) {
        return [];
      }
      const [before, now] = verdict.averages;
      const midis = subject.kind === 'note' ? [subject.midi] : [];
      return [{subject, outcome: verdict.kind, before, now, midis}];
    },
  );
}

/**
 * The notes, fingers and leaps that were fixed, got better or worse, persist or are new. One cause
 * is listed once: a finger stands for those of its notes that share its outcome, and a note for its leaps.
 */
export function whatChanged(
  dated: readonly Dated[],
  rows: readonly MeantTotals[],
  toleranceCents: number,
): SubjectChange[] {
  const changes = changesOf(dated, rows, toleranceCents);
  const ofNotes = (midis: readonly number[]) =>
    changes.filter(({subject}) => subject.kind === 'note' && midis.includes(subject.midi));

  const causes = changes.flatMap(change => {
    const {subject, outcome} = change;
    if (subject.kind === 'finger') {
      const stopped = rows.filter(({midi, spelled}) => fingerOf(midi, spelled) === subject.finger);
      const own = ofNotes(stopped.map(row => row.midi));
      const midis = own.filter(note => isAlike(note, change)).flatMap(note => note.midis);
      // One note alone can carry its finger's mean with it.
      return midis.length > 1 || own.length === 0 ? {...change, midis} : [];
    }
    // A leap says more than its note only if it has stayed out since the note was fixed.
    const addsTo = (note: SubjectChange) =>
      note.outcome === 'fixed' && !isGoodNews(outcome) && change.now.firstDay >= note.now.firstDay;
    return subject.kind !== 'leap' || ofNotes([subject.midi]).every(addsTo) ? change : [];
  });
  const stoodFor = ofNotes(
    causes.flatMap(({subject, midis}) => (subject.kind === 'finger' ? midis : [])),
  );
  const largest = sort(
    causes.filter(change => !stoodFor.includes(change)),
    change => -sizeOf(change),
  );
  return sort(
    largest.slice(0, MOST_LISTED),
    change => OUTCOMES.indexOf(change.outcome),
    change => -sizeOf(change),
  );
}
