import {stampAfter, type Stamp} from '../practice/calendar/timestamp';
import type {RootState} from './state';

/** A stamp for now, later than that of every session and goal, whatever the clock has done. */
export function nextStamp({history, goals}: RootState): Stamp {
  let latest = history.sessions.reduce((most, {stamp}) => (stamp > most ? stamp : most), 0);
  const see = (stamp: Stamp | null | undefined) => (latest = Math.max(latest, stamp ?? 0));
  history.deletions.forEach(({session}) => see(session?.stamp));
  goals.forEach(goal => goal.activeSpans.forEach(({after, until}) => see(until ?? after)));
  return stampAfter(latest, Date.now());
}
