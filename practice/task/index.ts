// The task follows from the history alone, so Live and the next Summary agree with nothing stored.
import {greatest, sum} from 'd3-array';
import type {LocalDay} from '../calendar/localDay';
import {habitsOf} from '../findings';
import {midisOf} from '../findings/finding';
import {placesOf, type Places, type WeakPlace} from '../places';
import {doubtOf} from '../report/sessionFigures';
import type {Session} from '../sessions/session';
import type {Steps} from '../steps';
import {isGoodNews} from '../trends/outcome';
import {isCounted, isMisdated} from '../trends/period';
import {isHabit, isMended, missedDaysOf, resultOfHabit} from './habit';
import type {Task, TaskResult} from './task';

export type {Task, TaskResult};

/** Older playing says little about today's. A weekly player still has three days in it. */
export const LOOK_BACK_DAYS = 21;
/** It bounds the work for a player who stops and starts all day. */
const MOST_SESSIONS = 60;
/** Habits are sought in the last seven practice days or, if none shows there, in the last three. */
const PRACTICE_DAYS = [7, 3];
/** One day's form is no habit. */
const LEAST_MISSED_DAYS = 2;
const LEAST_MISSED_SHARE = 0.6;
/** A habit that has not shown on so many practice days is gone, or its notes have left the music. */
const CURRENT_DAYS = 2;

const isEvidence = (session: Session) => isCounted(session) && !doubtOf(session);

/** The sessions that a task rests on. */
export const recentOf = (sessions: readonly Session[], today: LocalDay) =>
  sessions
    .filter(session => session.localDay >= today - LOOK_BACK_DAYS && !isMisdated(session, today))
    .filter(isEvidence)
    .slice(-MOST_SESSIONS);

function lastDaysOf(sessions: readonly Session[], dayCount: number): Session[] {
  const days = Array.from(new Set(sessions.map(({localDay}) => localDay))).slice(-dayCount);
  return sessions.filter(({localDay}) => days.includes(localDay));
}

function* habitTasks(sessions: readonly Session[], toleranceCents: number): Steps<Task[]> {
  const digests = sessions.flatMap(({digest}) => digest ?? []);
  const habits = habitsOf(digests, toleranceCents).filter(isHabit);
  yield;
  return habits.flatMap(fault => {
    const missed = missedDaysOf(fault, sessions, toleranceCents);
    const missCount = sum(missed, Number);
    const isLasting =
      missCount >= Math.max(LEAST_MISSED_DAYS, LEAST_MISSED_SHARE * missed.length) &&
      missedDaysOf(fault, lastDaysOf(sessions, CURRENT_DAYS), toleranceCents).includes(true);
    return isLasting && !isMended(fault, sessions)
      ? {fault, missCount, dayCount: missed.length, evidence: sessions}
      : [];
  });
}

/** Keeps only each day's last playing of a piece. `placesOf` would otherwise take the longest. */
const withLastPlayings = (sessions: readonly Session[]): Session[] =>
  sessions.map((session, index) => {
    const playedLater = sessions
      .slice(index + 1)
      .flatMap(later => (later.localDay === session.localDay && later.pieces) || [])
      .map(piece => piece.pieceId);
    const pieces = (session.pieces ?? []).filter(piece => !playedLater.includes(piece.pieceId));
    return {...session, pieces};
  });

/** A habit's cost counts every note, but a place's only one playing a day, of about this many. */
const USUAL_TRIES = 3;

const costOf = (fault: Task['fault']) => fault.cost * (fault.kind === 'place' ? USUAL_TRIES : 1);

const costliest = (tasks: Task[]) => greatest(tasks, (task: Task) => costOf(task.fault)) ?? null;

/** A note that is hardly played elsewhere is off because its place is, and is mended with it. */
const isPartOf = (place: WeakPlace, fault: Task['fault']) =>
  fault.kind === 'biasedNote' &&
  place.midis.includes(fault.midi) &&
  place.cents * fault.cents > 0 &&
  fault.cost <= costOf(place);

function* candidatesOf(recent: readonly Session[], toleranceCents: number): Steps<Task[]> {
  let habits: Task[] = [];
  for (const dayCount of PRACTICE_DAYS) {
    if (habits.length === 0 && recent.length > 0) {
      habits = yield* habitTasks(lastDaysOf(recent, dayCount), toleranceCents);
      yield;
    }
  }
  const {weak} = yield* placesOf(recent);
  const {fixed} = yield* placesOf(withLastPlayings(recent));
  return [
    ...habits.filter(({fault}) => ![...weak, ...fixed].some(place => isPartOf(place, fault))),
    ...weak
      .filter(place => !fixed.some(other => isSameFault(place, other)))
      .map(fault => ({fault, missCount: fault.missCount, dayCount: fault.count, evidence: recent})),
  ];
}

/** More playing may add a note to a finger or a place, or take one away. */
export function isSameFault(a: Task['fault'], b: Task['fault']): boolean {
  if (a.cents * b.cents < 0) {
    return false;
  }
  if (a.kind === 'place' && b.kind === 'place') {
    return a.pieceId === b.pieceId && a.midis.some(midi => b.midis.includes(midi));
  }
  if (a.kind === 'place' || b.kind === 'place') {
    return false;
  }
  return a.kind === 'handPosition'
    ? b.kind === a.kind
    : midisOf(a).some(midi => midisOf(b).includes(midi));
}

/**
 * The task for a session that follows these, oldest first. The day's first task stays until it is
 * mended.
 */
export function* taskFor(
  sessions: readonly Session[],
  {localDay, toleranceCents}: Pick<Session, 'localDay' | 'toleranceCents'>,
): Steps<Task | null> {
  const recent = recentOf(sessions, localDay);
  yield;
  const tasks = yield* candidatesOf(recent, toleranceCents);
  const beforeToday = recent.filter(session => session.localDay < localDay);
  const first =
    tasks.length > 1 && beforeToday.length < recent.length
      ? costliest(yield* candidatesOf(beforeToday, toleranceCents))
      : null;
  return tasks.find(task => first && isSameFault(task.fault, first.fault)) ?? costliest(tasks);
}

function resultOfPlace(place: WeakPlace, session: Session, {weak, followed}: Places): TaskResult {
  const played = followed.find(other => isSameFault(other.place, place));
  if (played && isGoodNews(played.outcome)) {
    return played.outcome;
  }
  if (played?.outcome === 'new' && played.now.cents * place.cents < 0) {
    return 'overshot';
  }
  if (played?.outcome || weak.some(other => isSameFault(other, place))) {
    return 'persists';
  }
  return session.pieces?.some(({pieceId}) => pieceId === place.pieceId) ? 'unclear' : 'unheard';
}

export interface TaskReport {
  task: Task;
  result: TaskResult;
}

/** The task that the last of these sessions began with, and how it went. `places` are that session's. */
export function* taskReportOf(
  sessions: readonly Session[],
  places: Places,
): Steps<TaskReport | null> {
  const earlier = [...sessions];
  const session = earlier.pop();
  const task = session?.digest && isEvidence(session) && (yield* taskFor(earlier, session));
  if (!task) {
    return null;
  }
  const {fault} = task;
  return {
    task,
    result:
      fault.kind === 'place'
        ? resultOfPlace(fault, session, places)
        : resultOfHabit(fault, task.evidence, session),
  };
}
