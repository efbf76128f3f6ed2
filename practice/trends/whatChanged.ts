import {rollups, sort, sum} from 'd3-array';
import {FINGERS, fingerOf} from '../fingerboard';
import {meanCents} from '../noteTotals';
import {fingeredRows, type MeantTotals, type Subject} from '../reading';
import type {Level} from './attempts';
import {comparableOf, firstRecentDay} from './likeWithLike';
import type {Dated} from './points';
import {subjectKey} from './subjects';
import {FATES, leanVerdictOf, pointsOfSubject, type Fate} from './subjectVerdict';

export interface SubjectChange {
  subject: Subject;
  fate: Fate;
  before: Level;
  now: Level;
  /** The notes that it speaks for: a note itself, or those that share their finger's fate. */
  midis: number[];
}

const MOST_LEAPS = 8;
const MOST_LISTED = 10;

/** The leaps that were played most of late. */
function leapsOf(recent: readonly Dated[]): Extract<Subject, {kind: 'leap'}>[] {
  const leaps = rollups(
    recent.flatMap(({session}) => session.digest?.leaps ?? []),
    same => ({...same[0], count: sum(same, leap => leap.count)}),
    ({fromMidi, midi}) => `${fromMidi} ${midi}`,
  );
  return sort(leaps, ([, leap]) => -leap.count)
    .slice(0, MOST_LEAPS)
    .map(([, {fromMidi, midi}]) => ({kind: 'leap', fromMidi, midi}));
}

export const isGoodNews = (fate: Fate): boolean => fate === 'fixed' || fate === 'better';

export const isFixed = (changes: readonly SubjectChange[], wanted: Subject): boolean =>
  changes.some(
    ({fate, subject, midis}) =>
      fate === 'fixed' &&
      (wanted.kind === 'note'
        ? midis.includes(wanted.midi)
        : subjectKey(subject) === subjectKey(wanted)),
  );

/** The same thing became of a lean to the same side. */
function isAlike(one: SubjectChange, other: SubjectChange): boolean {
  const when = isGoodNews(one.fate) ? 'before' : 'now';
  return one.fate === other.fate && one[when].totals.sumCents * other[when].totals.sumCents > 0;
}

const sizeOf = ({before, now}: SubjectChange) =>
  Math.max(Math.abs(meanCents(before.totals)), Math.abs(meanCents(now.totals)));

/**
 * The notes, fingers and leaps that were fixed, got better or worse, persist or are new. One cause
 * is listed once: a finger stands for those of its notes that share its fate, and a note for its leaps.
 */
export function whatChanged(
  dated: readonly Dated[],
  rows: readonly MeantTotals[],
  toleranceCents: number,
): SubjectChange[] {
  const recentFrom = firstRecentDay(dated);
  function changesOf(subject: Subject): SubjectChange[] {
    const {points} = comparableOf(pointsOfSubject(dated, subject));
    const verdict = leanVerdictOf(points, toleranceCents);
    if (!verdict || verdict.levels[1].lastDay < recentFrom) {
      return [];
    }
    const [before, now] = verdict.levels;
    const midis = subject.kind === 'note' ? [subject.midi] : [];
    return [{subject, fate: verdict.kind, before, now, midis}];
  }

  const notes = fingeredRows(rows).flatMap(({midi}) => changesOf({kind: 'note', midi}));
  const changesTo = (midis: readonly number[]) =>
    notes.filter(note => midis.includes(note.midis[0]));

  const fingers = FINGERS.flatMap(finger => {
    const own = changesTo(
      rows.filter(({midi, spelled}) => fingerOf(midi, spelled) === finger).map(row => row.midi),
    );
    return changesOf({kind: 'finger', finger}).flatMap(change => {
      const midis = own.filter(note => isAlike(note, change)).flatMap(note => note.midis);
      // One note alone can carry its finger's mean with it.
      return midis.length > 1 || own.length === 0 ? {...change, midis} : [];
    });
  });
  const leaps = leapsOf(dated.filter(({session}) => session.localDay >= recentFrom)).flatMap(leap =>
    changesOf(leap).filter(({fate}) =>
      changesTo([leap.midi]).every(note => note.fate === 'fixed' && !isGoodNews(fate)),
    ),
  );
  const stoodFor = changesTo(fingers.flatMap(finger => finger.midis));

  const all = [...fingers, ...notes.filter(note => !stoodFor.includes(note)), ...leaps];
  return sort(
    sort(all, change => -sizeOf(change)).slice(0, MOST_LISTED),
    change => FATES.indexOf(change.fate),
    change => -sizeOf(change),
  );
}
