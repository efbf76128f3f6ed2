import type {LocalDay} from '../calendar/localDay';
import type {Totals} from '../statistics/noteTotals';
import {cachedLabelKey} from '../history/labels';
import type {Subject} from '../analysis';
import type {Session} from '../sessions/session';
import {subjectKey, visitSubjects} from './subjects';

/** A session's place on a calendar axis. */
export interface Dated {
  session: Session;
  /** The local day, plus a fraction: the sessions of a day share its width, in order. */
  time: number;
  /** Sessions with the same number may be compared: they share a piece and a temperament. */
  run: number;
}

/** How some of a session's notes went: the fingered ones, or those of one name, finger or leap. */
export interface TrendPoint extends Dated {
  totals: Totals;
}

/** A typed array sorts by value. On Hermes it can be built from an array, but not an iterator. */
const inOrder = (days: Iterable<LocalDay>): LocalDay[] => [...new Float64Array([...days]).sort()];

/** The days on which something was played. Takes sessions in calendar order. */
export function practiceDaysOf(dated: readonly Dated[]): LocalDay[] {
  const days: LocalDay[] = [];
  for (let index = 0, last = NaN; index < dated.length; index++) {
    const day = Math.floor(dated[index].time);
    if (day !== last) {
      days.push((last = day));
    }
  }
  return days;
}

/** In calendar order, without parsing a date. */
export function onCalendar(sessions: readonly Session[]): Dated[] {
  const byDay = new Map<LocalDay, Session[]>();
  for (const session of sessions) {
    const sameDay = byDay.get(session.localDay) ?? [];
    byDay.set(session.localDay, sameDay);
    sameDay.push(session);
  }
  const keyOf = cachedLabelKey();
  const runs = new Map<string, number>();
  function runOf({label, temperament}: Session): number {
    const key = `${temperament} ${keyOf(label)}`;
    runs.set(key, runs.get(key) ?? runs.size);
    return runs.get(key) ?? 0;
  }
  const dated: Dated[] = [];
  // A flight west can put a later session on an earlier day.
  for (const day of inOrder(byDay.keys())) {
    byDay
      .get(day)
      ?.forEach((session, place, sameDay) =>
        dated.push({session, time: day + (place + 0.5) / sameDay.length, run: runOf(session)}),
      );
  }
  return dated;
}

/** For each subject, a point for each session that has such notes. It reads each digest once. */
export function pointsOf(dated: readonly Dated[], subjects: readonly Subject[]): TrendPoint[][] {
  const points = new Map(
    subjects.map((subject): [number, TrendPoint[]] => [subjectKey(subject), []]),
  );
  const kinds = [...new Set(subjects.map(subject => subject.kind))];
  dated.forEach(({session, time, run}) => {
    const add = (key: number, totals: Totals) =>
      totals.count > 0 && points.get(key)?.push({session, time, run, totals});
    kinds.forEach(kind => session.digest && visitSubjects(session.digest, kind, add));
  });
  return subjects.map(subject => points.get(subjectKey(subject)) ?? []);
}

/** The fingered notes against the violin's own tuning, which retuning does not move. */
export const fingerPointsOf = (dated: readonly Dated[]): TrendPoint[] =>
  pointsOf(dated, [{kind: 'hand'}])[0];
