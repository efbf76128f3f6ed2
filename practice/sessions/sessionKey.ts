import {greatest} from 'd3-array';
import type {HeardNote} from '../../pitch';
import type {Follower} from '../analysis/follower';
import {isInKey, type Key} from '../music/key';
import {labelKey} from './label';
import type {Session} from './session';

/** A neighbouring key differs in one note of seven: about 3 in 24. Fewer are accidentals. */
const LAST_NOTES = 24;
const LEAST_OUTSIDE_NOTES = 3;

const keyOf = ({key, digest}: Session) => key ?? digest?.key ?? null;

/** The key that the last session with this label was in, whether chosen or clearly heard. */
export function keyOfLabel(sessions: readonly Session[], label: string): Key | null {
  const wanted = labelKey(label);
  const matches = sessions.filter(session => keyOf(session) && labelKey(session.label) === wanted);
  const last = greatest(matches, ({stamp}: Session) => stamp);
  return last ? keyOf(last) : null;
}

/** The key, or null once the music has left it. */
export function keyStillPlayed(
  key: Key | null,
  {follower, notes}: {follower: Follower; notes: readonly HeardNote[]},
): Key | null {
  if (!key) {
    return null;
  }
  const outside = notes
    .slice(-LAST_NOTES)
    .filter(({midi}) => !isInKey(midi, key))
    .map(({midi, cents}) => follower.meaningOf(midi, cents))
    .filter(({midi, isSure}) => isSure && !isInKey(midi, key));
  const {signature} = follower.key() ?? key;
  return signature === key.signature && outside.length < LEAST_OUTSIDE_NOTES ? key : null;
}
