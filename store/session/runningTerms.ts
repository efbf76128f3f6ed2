import type {Key} from '../../practice/music/key';
import {tidyLabel} from '../../practice/sessions/label';
import type {SessionMeter} from '../../practice/sessions/SessionMeter';
import {Slicer} from '../inSlices';
import {changeSettings} from '../settingsActions';
import {liveChanged} from '../slices/live';
import type {Thunk} from '../state';
import {checkpoint} from './sessionActions';

/** Its notes and follower are always up to date. Another key or A replaces them. */
export const runningMeter =
  (): Thunk<Readonly<Pick<SessionMeter, 'notes' | 'follower'>> | null> =>
  (_, __, {running}) =>
    running?.meter ?? null;

/** For the running session, or else the next. A label given here becomes that session's. */
export const chooseKey =
  (key: Key | null, typedLabel?: string): Thunk<Promise<void>> =>
  (dispatch, getState, {running}) => {
    const label = tidyLabel(typedLabel ?? getState().live.label);
    running?.meter.nameAs(key, label);
    dispatch(liveChanged({key, label, acceptedKey: null, ...running?.measured}));
    return dispatch(checkpoint());
  };

/** Takes up a key that the app offered, until the music leaves it. */
export const acceptKey = (acceptedKey: Key) => liveChanged({acceptedKey});

/** Sets the A, and measures the running session again from its first note. */
export const retuneRunning =
  (a4Hz: number): Thunk<Promise<void>> =>
  async (dispatch, _, {running}) => {
    const slicer = new Slicer();
    dispatch(changeSettings({a4Hz}));
    if (running?.meter.retune(a4Hz)) {
      dispatch(liveChanged(running.measured));
    }
    await slicer.pause();
    await dispatch(checkpoint());
  };
