import {useEffect, useEffectEvent} from 'react';
import {subscribeToNotices} from '../../store';

/** Acts on the store's notices of one kind, also while the screen is out of view. */
export function useOnNotice(kind: 'completed' | 'allDeleted', act: () => void): void {
  const onNotice = useEffectEvent(act);
  useEffect(() => subscribeToNotices(notice => notice.kind === kind && onNotice()), [kind]);
}
