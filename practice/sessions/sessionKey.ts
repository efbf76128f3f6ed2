import {greatest} from 'd3-array';
import type {Key} from '../music/key';
import {labelKey} from './label';
import type {Session} from './session';

/** The key that was last chosen for a session with this label. */
export function keyOfLabel(sessions: readonly Session[], label: string): Key | null {
  const wanted = labelKey(label);
  const matches = sessions.filter(({key, label: own}) => key && wanted && labelKey(own) === wanted);
  return greatest(matches, ({stamp}: Session) => stamp)?.key ?? null;
}
