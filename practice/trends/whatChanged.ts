import {rollups, sort, sum} from 'd3-array';
import type {MeantTotals, Subject} from '../analysis';
import {FINGERS, fingerOf} from '../music/fingerboard';
import type {Steps} from '../steps';
import {followedPlayingsOf, leanChangeOf, type LeanChange} from './leanChange';
import {isGoodNews, OUTCOMES} from './outcome';
import {during, firstRecentDay, practiceDaysOf, type Playing} from './period';
import {originOf, pointsOf, subjectKey} from './subjects';

export interface SubjectChange extends LeanChange {
  subject: Subject;
  /** The notes that it speaks for: a note itself, or those that share their finger's or the hand's outcome. */
  midis: number[];
}

const MOST_LEAPS = 8;
const MOST_LISTED = 10;

function mostPlayedLeaps(playings: readonly Playing[]): Subject[] {
  const leaps = rollups(
    playings.flatMap(({piece}) => piece.figures.leaps),
    same => ({...same[0], count: sum(same, leap => leap.count)}),
    ({fromMidi, midi}) => `${fromMidi} ${midi}`,
  );
  return sort(leaps, ([, leap]) => -leap.count)
    .slice(0, MOST_LEAPS)
    .map(([, {fromMidi, midi}]) => ({kind: 'leap', fromMidi, midi}));
}

export const speaksFor = ({subject, midis}: SubjectChange, wanted: Subject): boolean =>
  wanted.kind === 'note' ? midis.includes(wanted.midi) : subjectKey(subject) === subjectKey(wanted);

export const isFixed = (changes: readonly SubjectChange[], wanted: Subject): boolean =>
  changes.some(change => change.outcome === 'fixed' && speaksFor(change, wanted));

/** The same thing became of a lean to the same side. */
function isAlike(one: SubjectChange, other: SubjectChange): boolean {
  const when = isGoodNews(one.outcome) ? 'before' : 'now';
  return one.outcome === other.outcome && one[when].cents * other[when].cents > 0;
}

const sizeOf = ({before, now}: SubjectChange) =>
  Math.max(Math.abs(before.cents), Math.abs(now.cents));

function* changesOf(all: readonly Playing[], rows: readonly MeantTotals[], toleranceCents: number) {
  const playings = yield* followedPlayingsOf(all);
  const recentFrom = firstRecentDay(practiceDaysOf(playings));
  const subjects: Subject[] = [
    {kind: 'hand'},
    ...FINGERS.map((finger): Subject => ({kind: 'finger', finger})),
    ...rows.map(({midi}): Subject => ({kind: 'note', midi})),
    ...mostPlayedLeaps(during(playings, recentFrom)),
  ];
  const pointsOfEach = yield* pointsOf(playings, subjects, originOf(playings));
  const changes: SubjectChange[] = [];
  for (const [index, subject] of subjects.entries()) {
    const points = pointsOfEach[index];
    const isStillPlayed = during(points, recentFrom).length > 0;
    const change = isStillPlayed && (yield* leanChangeOf(points, toleranceCents));
    if (change) {
      changes.push({...change, subject, midis: subject.kind === 'note' ? [subject.midi] : []});
    }
    yield;
  }
  return changes;
}

/** A finger stands for those of its notes that share its outcome, and a note for its leaps. */
function causesOf(changes: readonly SubjectChange[], rows: readonly MeantTotals[]) {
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
  return causes.filter(change => !stoodFor.includes(change));
}

/** The hand stands for all that only went with it. */
function withoutWhatFollowsTheHand(changes: SubjectChange[], toleranceCents: number) {
  const hand = changes.find(({subject}) => subject.kind === 'hand');
  if (!hand) {
    return changes;
  }
  const follows = ({before, now}: SubjectChange) =>
    Math.max(Math.abs(before.cents - hand.before.cents), Math.abs(now.cents - hand.now.cents)) <=
    toleranceCents;
  const midis = changes.filter(follows).flatMap(change => change.midis);
  return [{...hand, midis}, ...changes.filter(change => !follows(change))];
}

/** The leans that were fixed, got better or worse, persist or are new. One cause is listed once. */
export function* whatChanged(
  playings: readonly Playing[],
  rows: readonly MeantTotals[],
  toleranceCents: number,
): Steps<SubjectChange[]> {
  const changes = yield* changesOf(playings, rows, toleranceCents);
  const causes = withoutWhatFollowsTheHand(causesOf(changes, rows), toleranceCents);
  return sort(
    sort(causes, change => -sizeOf(change)).slice(0, MOST_LISTED),
    change => OUTCOMES.indexOf(change.outcome),
    change => -sizeOf(change),
  );
}
