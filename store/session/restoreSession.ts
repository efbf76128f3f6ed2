import type {Thunk} from '../state';
import {RunningSession} from './RunningSession';
import {fileSession, showRunning, wasLeftTooLong} from './sessionActions';

/** After a kill, the session comes back paused, or is completed as of its last checkpoint. */
export const restoreSession = (): Thunk<Promise<void>> => async (dispatch, _, backstage) => {
  const {database} = backstage;
  // There are several only if an earlier launch could not read one.
  for (const session of database.checkpoints.all().reverse()) {
    const mayResume =
      !backstage.running && !wasLeftTooLong(Date.parse(session.endedAt ?? session.startedAt));
    const loaded = mayResume ? await database.notes.read(session) : null;
    // Playing on would overwrite the damaged notes.
    if (!loaded || loaded.damaged) {
      await database.sessions.loadLastPage();
      dispatch(fileSession(session, 'leftPaused'));
    } else {
      backstage.running = new RunningSession(
        {...session, state: 'paused', endedAt: null},
        loaded.notes,
      );
      dispatch(showRunning(backstage.running, 'restored'));
    }
  }
};
