import {scriptNotes} from './scriptedEngine';
import {hear, settle, silence} from './storeHarness';
import {startSession, stopSession} from '../../store';

export async function play(cents: number[], ms = 100) {
  scriptNotes(cents);
  hear(silence(ms));
  await settle();
}

/** Plays and stops a whole session, a second from now, and gives its id. */
export async function practise(app, cents: number[], ms = 100) {
  jest.advanceTimersByTime(1000);
  await app.dispatch(startSession());
  const {id} = app.getState().live.session;
  await play(cents, ms);
  await app.dispatch(stopSession());
  return id;
}

export const historyIds = app => app.getState().history.sessions.map(({id}) => id);
