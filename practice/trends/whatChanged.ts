// The "What changed" list of Trends: what became of each lean and bad landing over a period.
import {groups, rollups, sort, sum} from 'd3-array';
import type {MeantTotals, Subject} from '../analysis';
import {fingerOf, stringOf} from '../music/fingerboard';
import type {Steps} from '../steps';
import {landedTotalsIn, landingChangeOf, namedLandingsOf} from './landingChanges';
import {followedPlayingsOf, leanChangeOf, type LeanChange} from './leanChange';
import {isGoodNews, OUTCOMES} from './outcome';
import {
  during,
  firstRecentDay,
  isInFirstPosition,
  practiceDaysOf,
  type Period,
  type Playing,
} from './period';
import {totalsOfSessions} from './runs';
import {midisOf, originOf, overlap, pointsOf} from './subjects';

export interface SubjectChange extends LeanChange {
  subject: Subject;
  /** The notes that it speaks for: a note itself, or those that share their finger's or the hand's outcome. */
  midis: number[];
}

const MOST_LEAPS = 8;
const PLAYINGS_FOR_LEAPS = 100;
const MOST_LISTED = 10;

function mostPlayedLeaps(playings: readonly Playing[]): Subject[] {
  const leaps = rollups(
    playings.slice(-PLAYINGS_FOR_LEAPS).flatMap(({piece}) => piece.figures.leaps),
    same => ({...same[0], count: sum(same, leap => leap.count)}),
    ({fromMidi, midi}) => `${fromMidi} ${midi}`,
  );
  return sort(leaps, ([, leap]) => -leap.count)
    .slice(0, MOST_LEAPS)
    .map(([, {fromMidi, midi}]) => ({kind: 'leap', fromMidi, midi}));
}

export const speaksFor = ({subject, midis}: SubjectChange, wanted: Subject): boolean =>
  overlap(subject, wanted) || midisOf(wanted).some(midi => midis.includes(midi));

export const isFixed = (changes: readonly SubjectChange[], wanted: Subject): boolean =>
  changes.some(change => change.outcome === 'fixed' && speaksFor(change, wanted));

const sizeOf = ({before, now}: SubjectChange) =>
  Math.max(Math.abs(before.cents), Math.abs(now.cents));

/**
 * Makes one finger subject of notes that share a finger, its spot on the string, an outcome and a
 * side.
 */
function fingersAmong(changes: readonly SubjectChange[], rows: readonly MeantTotals[]): Subject[] {
  const ofNotes = rows.flatMap(({midi, spelled}) => {
    const change = changes.find(({midis}) => midis.includes(midi));
    const finger = fingerOf(midi, spelled);
    return change && finger ? {...change, midi, finger} : [];
  });
  return groups(ofNotes, ({midi, finger, outcome, before, now}) => {
    const side = Math.sign((isGoodNews(outcome) ? before : now).cents);
    return [finger, midi - stringOf(midi), outcome, side].join();
  })
    .filter(([, alike]) => alike.length > 1)
    .map(([, alike]) => ({
      kind: 'finger',
      finger: alike[0].finger,
      midis: alike.map(note => note.midi),
    }));
}

/** A leap says more than its note only if it has stayed out since the note was fixed. */
const withoutLeapsThatFollowTheirNote = (changes: readonly SubjectChange[]) =>
  changes.filter(({subject, outcome, now}) =>
    changes.every(
      note =>
        subject.kind !== 'leap' ||
        !note.midis.includes(subject.midi) ||
        (note.outcome === 'fixed' && !isGoodNews(outcome) && now.firstDay >= note.now.firstDay),
    ),
  );

/** Changes that only moved with the whole hand are folded into the hand's own. */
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

/** Of the hand, the notes, the fingers and the leaps that are still played. One cause is listed once. */
function* leanChangesOf(
  {playings: all}: Period,
  rows: readonly MeantTotals[],
  toleranceCents: number,
) {
  const playings = yield* followedPlayingsOf(all);
  const origin = originOf(playings);
  const recentFrom = firstRecentDay(practiceDaysOf(playings));
  function* changesOf(subjects: readonly Subject[]): Steps<SubjectChange[]> {
    const changes: SubjectChange[] = [];
    for (const subject of subjects) {
      const points = yield* pointsOf(playings, subject, origin);
      const isStillPlayed = during(points, recentFrom).length > 0;
      const change = isStillPlayed && (yield* leanChangeOf(points, toleranceCents));
      if (change) {
        changes.push({...change, subject, midis: midisOf(subject)});
      }
    }
    return changes;
  }

  const single = withoutWhatFollowsTheHand(
    withoutLeapsThatFollowTheirNote(
      yield* changesOf([
        {kind: 'hand'},
        ...rows.map(({midi}): Subject => ({kind: 'note', midi})),
        ...mostPlayedLeaps(during(playings, recentFrom)),
      ]),
    ),
    toleranceCents,
  );
  if (!isInFirstPosition(playings)) {
    return single;
  }
  const ofNotes = single.filter(({subject}) => subject.kind === 'note');
  const ofFingers = yield* changesOf(fingersAmong(ofNotes, rows));
  const rest = single.filter(({subject}) => !ofFingers.some(finger => speaksFor(finger, subject)));
  return [...ofFingers, ...rest];
}

/** Landings are stored for a whole session, so one piece has none. */
function* landingChangesOf({dated, pieceId}: Period, toleranceCents: number) {
  const changes: SubjectChange[] = [];
  const recentFrom = firstRecentDay(practiceDaysOf(dated));
  for (const subject of pieceId === null ? yield* namedLandingsOf(dated) : []) {
    const points = yield* totalsOfSessions(dated, session => landedTotalsIn(session, subject));
    const change = landingChangeOf(points, subject, toleranceCents);
    if (change && change.now.lastDay >= recentFrom) {
      changes.push({...change, subject, midis: []});
    }
  }
  return changes;
}

/** What was fixed, got better or worse, persists or is new. News is listed before what only persists. */
export function* whatChanged(
  period: Period,
  rows: readonly MeantTotals[],
  toleranceCents: number,
): Steps<SubjectChange[]> {
  const changes = [
    ...(yield* leanChangesOf(period, rows, toleranceCents)),
    ...(yield* landingChangesOf(period, toleranceCents)),
  ];
  const bySize = (change: SubjectChange) => -sizeOf(change);
  return sort(
    sort(changes, change => change.outcome === 'persists', bySize).slice(0, MOST_LISTED),
    change => OUTCOMES.indexOf(change.outcome),
    bySize,
  );
}
