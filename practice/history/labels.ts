import {labelKey} from '../sessions/label';
import type {Session} from '../sessions/session';

/** Each label once, as it was last spelled, the latest first. Takes sessions oldest first. */
export function recentLabels(sessions: readonly Pick<Session, 'label'>[]): string[] {
  const byKey = new Map<string, string>();
  for (const label of new Set(sessions.map(session => session.label).reverse())) {
    const key = labelKey(label);
    byKey.set(key, byKey.get(key) ?? label);
  }
  byKey.delete('');
  return [...byKey.values()];
}
