import {createAction, type Action} from '@reduxjs/toolkit';
import type {Interruption} from '../../device/microphone';
import type {MicrophoneAccess} from '../../device/permission';
import type {HeardNote} from '../../pitch';
import type {Key} from '../../practice/music/key';
import type {Session} from '../../practice/sessions/session';
import {allDeleted} from './shared';

export const RECENT_NOTE_COUNT = 12;

export type PauseReason = 'user' | 'background' | 'restored' | Interruption;

/** `ordinal` counts the session's notes from 1. */
export type RecentNote = HeardNote & {ordinal: number};

/** The life of a session. The microphone is on in the last two phases, and in no other. */
export type Phase =
  | 'idle'
  | 'paused'
  /** Start or Resume was tapped, and microphone access is being looked up. */
  | 'checking'
  /** The permission screen shows, under the system's prompt. */
  | 'prompting'
  /** The permission screen shows, and waits for the player. */
  | 'asking'
  /** The microphone has given no sound yet. */
  | 'opening'
  | 'listening';

/** What the running session's meter last gave. */
export interface Measured {
  session: Session;
  recentNotes: RecentNote[];
}

interface LiveState {
  phase: Phase;
  session: Session | null;
  recentNotes: RecentNote[];
  pauseReason: PauseReason | null;
  /** As last found out, or null before the first Start. */
  access: MicrophoneAccess | null;
  /** Chosen for the running session, or for the next. */
  key: Key | null;
  /** A key that the app heard and offered. It names the notes on Live, and is not stored. */
  acceptedKey: Key | null;
  label: string;
}

const initialState: LiveState = {
  phase: 'idle',
  session: null,
  recentNotes: [],
  pauseReason: null,
  access: null,
  key: null,
  acceptedKey: null,
  label: '',
};

export const liveChanged = createAction<Partial<LiveState>>('live/liveChanged');
export const liveEnded = createAction('live/liveEnded');

export const isMicrophoneOn = (phase: Phase): boolean =>
  phase === 'opening' || phase === 'listening';

/** The permission screen is wanted. */
export const selectIsAsking = ({live: {phase}}: {live: LiveState}): boolean =>
  phase === 'prompting' || phase === 'asking';

/** Why the session paused by itself. */
export const selectInterruption = ({live: {pauseReason}}: {live: LiveState}) =>
  pauseReason === 'user' ? null : pauseReason;

export const selectLiveKey = (state: {live: LiveState}): Key | null =>
  state.live.key ?? state.live.acceptedKey;

export function live(state = initialState, action: Action): LiveState {
  if (liveChanged.match(action)) {
    const next = {...state, ...action.payload};
    const sessionState = isMicrophoneOn(next.phase) ? 'recording' : 'paused';
    return next.session && next.session.state !== sessionState
      ? {...next, session: {...next.session, state: sessionState}}
      : next;
  }
  return liveEnded.match(action) || allDeleted.match(action)
    ? {...initialState, access: state.access}
    : state;
}
