import type {HeardNote} from '../pitch';
import {conclusionOf} from '../practice/sessions/conclude';
import type {Session} from '../practice/sessions/session';
import {finish} from '../practice/steps';

/** The session with the digest that the app would make of it in the background. */
export const concludeSession = (session: Session, notes: readonly HeardNote[]) =>
  finish(conclusionOf(session, notes)).session;
