// Chooses what Trends advises: from a period's weak places, present habits and bad changes.
import {sort, groups} from 'd3-array';
import type {MeantTotals, Subject} from '../analysis';
import {pooled} from '../analysis/storedTerms';
import {habitsOf, subjectsOf, type Finding} from '../findings';
import {fingerOf} from '../music/fingerboard';
import type {WeakPlace} from '../places';
import {meanCents, sumTotals} from '../statistics/noteTotals';
import type {Steps} from '../steps';
import {dailyLeans, leapTotalsIn} from './followUp';
import {landedTotalsIn} from './landingChanges';
import {isGoodNews} from './outcome';
import {during, firstRecentDay, isInFirstPosition, practiceDaysOf, type Period} from './period';
import {isFixed, speaksFor, type SubjectChange} from './whatChanged';

/** What the period has shown so far. */
interface Evidence {
  rows: readonly MeantTotals[];
  changes: readonly SubjectChange[];
  toleranceCents: number;
}

/** A row of "What changed" as a finding, so that it gets a remedy. Null for good news. */
export function findingOfChange(
  {subject, outcome, now}: SubjectChange,
  {dated, pieceId}: Period,
  {rows, toleranceCents}: Evidence,
): Finding | null {
  if (isGoodNews(outcome)) {
    return null;
  }
  const {cents, count} = now;
  const facts = {cents, count, cost: count * cents ** 2};
  const lately = during(dated, now.firstDay, now.lastDay);
  const sessions = lately.map(({session}) => session);
  const inFirstPosition = isInFirstPosition(lately);
  const noteOf = (midi: number) => ({
    midi,
    spelled: rows.find(row => row.midi === midi)?.spelled ?? null,
  });

  switch (subject.kind) {
    case 'hand':
      return {kind: 'handPosition', inFirstPosition, ...facts};
    case 'finger':
      return {
        kind: 'finger',
        finger: subject.finger,
        notes: subject.midis.map(noteOf),
        touches: null,
        ...facts,
      };
    case 'note': {
      const note = noteOf(subject.midi);
      const finger = inFirstPosition ? fingerOf(note.midi, note.spelled) : null;
      return {kind: 'biasedNote', ...note, finger, touches: null, ...facts};
    }
    case 'leap': {
      const days = groups(sessions, session => session.localDay)
        .map(([, ofDay]) => sumTotals(ofDay.map(session => leapTotalsIn(session, subject))))
        .filter(totals => totals.count > 0);
      const missed = days.filter(day => Math.sign(cents) * meanCents(day) > toleranceCents);
      return {
        kind: 'place',
        ...noteOf(subject.midi),
        from: noteOf(subject.fromMidi),
        midis: [subject.midi],
        ...{...facts, over: 'days', count: days.length, missCount: missed.length, daysRunning: 0},
        ...{isShift: false, lastWasInTune: false, pieceId, sessionId: null, spans: []},
      };
    }
    case 'landing': {
      const {on, side} = subject;
      const {inTuneCount} = sumTotals(
        sessions.flatMap(session => landedTotalsIn(session, subject) ?? []),
      );
      const landing = {
        side,
        missCents: Math.abs(cents),
        hits: count - inTuneCount,
        count,
        cost: facts.cost,
        atMs: [],
      };
      if (typeof on === 'string') {
        return {kind: 'landing', scope: on, ...landing};
      }
      const [note, from = null] = on.map(noteOf).reverse();
      return {kind: 'landing', scope: 'note', ...note, from, ...landing};
    }
  }
}

/** One day's form is no habit. */
const LEAST_DAYS = 3;
/** More sessions would take longer and find the same habits. */
const MOST_SESSIONS = 42;
/** A lean has faded when the last days show less than this share of it. */
const FADED_SHARE = 0.5;

/** The habits of the latest days, since the last thing changed, but for those that are fixed or have faded. */
function presentHabitsOf({dated}: Period, {changes, toleranceCents}: Evidence): Finding[] {
  const days = practiceDaysOf(dated);
  const sessionsFrom = (day: number) => during(dated, day).map(({session}) => session);
  const [lastDaysFrom] = days.slice(-LEAST_DAYS);
  const moveDays = changes
    .filter(({outcome}) => outcome !== 'persists')
    .map(({now}) => now.firstDay);
  const recent = sessionsFrom(Math.min(lastDaysFrom, Math.max(firstRecentDay(days), ...moveDays)));

  function hasFaded(finding: Finding, subject: Subject) {
    const late = dailyLeans(subject, sessionsFrom(lastDaysFrom));
    return (
      'cents' in finding && late.length > 0 && pooled(late).cents / finding.cents < FADED_SHARE
    );
  }
  return habitsOf(
    recent.slice(-MOST_SESSIONS).flatMap(({digest}) => digest ?? []),
    toleranceCents,
  ).filter(
    habit =>
      !subjectsOf(habit).some(subject => hasFaded(habit, subject) || isFixed(changes, subject)),
  );
}

/** Nobody works on more at once. */
const MOST_ADVISED = 3;

/** The worst place, then the habits, which spoil far more notes. What is new or worse is always added. */
export function* adviceOver(
  period: Period,
  evidence: Evidence,
  places: readonly WeakPlace[],
): Steps<Finding[]> {
  // Habits are stored for a whole session, so one piece goes by its own changes.
  const habits = period.pieceId === null ? presentHabitsOf(period, evidence) : [];
  yield;
  const advice = [...places.slice(0, 1), ...habits, ...places.slice(1)].slice(0, MOST_ADVISED);
  const isOld = ({outcome}: SubjectChange) => outcome === 'persists';
  for (const change of sort(evidence.changes, isOld, ({now}) => -now.count * now.cents ** 2)) {
    const isAdvised = advice.some(given =>
      given.kind === 'place' && change.subject.kind === 'note'
        ? given.midis.includes(change.subject.midi) && given.cents * change.now.cents > 0
        : subjectsOf(given).some(subject => speaksFor(change, subject)),
    );
    const finding = findingOfChange(change, period, evidence);
    if (finding && !isAdvised && (!isOld(change) || advice.length < MOST_ADVISED)) {
      advice.push(finding);
    }
  }
  return advice;
}
