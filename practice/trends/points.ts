import type {LocalDay} from '../localDay';
import type {Totals} from '../noteTotals';
import type {Session} from '../session';

/** A session's place on a calendar axis. */
export interface Dated {
  session: Session;
  /** The local day, plus a fraction: the sessions of a day share its width, in order. */
  time: number;
}

/** How some of a session's notes went: the fingered ones, or those of one name, finger or leap. */
export interface TrendPoint extends Dated {
  totals: Totals;
}

/** A typed array sorts by value. On Hermes it can be built from an array, but not an iterator. */
export const inOrder = (days: Iterable<LocalDay>): LocalDay[] => [
  ...new Float64Array([...days]).sort(),
];

/** The days on which something was played. Takes sessions in calendar order. */
export const practiceDaysOf = (dated: readonly Dated[]): LocalDay[] =>
  dated.map(({session}) => session.localDay).filter((day, index, all) => day !== all[index - 1]);

/** In calendar order, without parsing a date. */
export function onCalendar(sessions: readonly Session[]): Dated[] {
  const byDay = new Map<LocalDay, Session[]>();
  for (const session of sessions) {
    const sameDay = byDay.get(session.localDay) ?? [];
    byDay.set(session.localDay, sameDay);
    sameDay.push(session);
  }
  const dated: Dated[] = [];
  // A flight west can put a later session on an earlier day.
  for (const day of inOrder(byDay.keys())) {
    byDay
      .get(day)
      ?.forEach((session, place, sameDay) =>
        dated.push({session, time: day + (place + 0.5) / sameDay.length}),
      );
  }
  return dated;
}

/** A point for each session that has such notes. */
export function pointsOf(
  dated: readonly Dated[],
  totalsOf: (session: Session) => Totals | null | undefined,
): TrendPoint[] {
  const points: TrendPoint[] = [];
  for (const {session, time} of dated) {
    const totals = totalsOf(session);
    if (totals && totals.count > 0) {
      points.push({session, time, totals});
    }
  }
  return points;
}

/** The fingered notes against the violin's own tuning, which retuning does not move. */
export const fingerPointsOf = (dated: readonly Dated[]): TrendPoint[] =>
  pointsOf(dated, session => session.digest?.fingered);
