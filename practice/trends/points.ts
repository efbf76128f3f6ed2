import type {LocalDay} from '../localDay';
import {meanAbsCents, meanCents} from '../noteTotals';
import type {Session} from '../session';

/** How one session went: all its notes, or those of one name. */
export interface TrendPoint {
  session: Session;
  /** The local day, plus a fraction: the sessions of a day share its width, in order. */
  time: number;
  count: number;
  inTuneCount: number;
  meanAbsCents: number;
  meanSignedCents: number;
}

/** A typed array sorts by value. On Hermes it can be built from an array, but not an iterator. */
export const inOrder = (days: Iterable<LocalDay>): LocalDay[] => [
  ...new Float64Array([...days]).sort(),
];

/** A point for each session, in calendar order, without parsing a date. */
export function pointsOf(sessions: readonly Session[]): TrendPoint[] {
  const byDay = new Map<LocalDay, Session[]>();
  for (const session of sessions) {
    const sameDay = byDay.get(session.localDay) ?? [];
    byDay.set(session.localDay, sameDay);
    sameDay.push(session);
  }
  const points: TrendPoint[] = [];
  // A flight west can put a later session on an earlier day.
  for (const day of inOrder(byDay.keys())) {
    byDay.get(day)?.forEach((session, place, sameDay) =>
      points.push({
        session,
        time: day + (place + 0.5) / sameDay.length,
        count: session.noteCount,
        inTuneCount: session.inTuneCount,
        meanAbsCents: session.meanAbsCents,
        meanSignedCents: session.meanSignedCents,
      }),
    );
  }
  return points;
}

/** The points of the sessions in which a note was played, with that note's own figures. */
export function pointsOfNote(points: readonly TrendPoint[], midi: number): TrendPoint[] {
  return points.flatMap(({session, time}) => {
    const row = session.noteTotals.find(totals => totals.midi === midi);
    return row
      ? {
          session,
          time,
          count: row.count,
          inTuneCount: row.inTuneCount,
          meanAbsCents: meanAbsCents(row),
          meanSignedCents: meanCents(row),
        }
      : [];
  });
}
