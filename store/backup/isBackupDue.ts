import {bisector} from 'd3-array';
import {localDayOf} from '../../practice/calendar/localDay';
import type {Session} from '../../practice/sessions/session';
import type {RootState} from '../state';

const MONTH_DAYS = 30;

const placeOfTime = bisector((session: Session) => session.startedAt).right;

/** Some practice is over a month old and in no backup. False during a session, when none can be saved. */
export function selectIsBackupDue({settings, history, app, live}: RootState): boolean {
  const {lastBackupAt} = settings;
  // A backup that a wrong clock dated ahead must not silence this for years.
  const isKnown = lastBackupAt && localDayOf(new Date(lastBackupAt)) <= app.today + 1;
  const oldestUnsaved: Session | undefined =
    history.sessions[isKnown ? placeOfTime(history.sessions, lastBackupAt) : 0];
  return !live.session && app.today - (oldestUnsaved?.localDay ?? app.today) > MONTH_DAYS;
}
