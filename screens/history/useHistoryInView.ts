import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {localDayOf} from '../../practice/localDay';
import {useAppSelector} from '../../store';

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * The history and today's date. Drawer screens stay mounted, so one that is out of view keeps
 * the history it last showed, and catches up on return: it costs Live and Summary nothing.
 */
export function useHistoryInView() {
  const inView = useIsFocused();
  const history = useAppSelector(
    state => state.history,
    (shown, latest) => shown === latest || !inView,
  );
  const today = useSyncExternalStore(onAppStateChange, () => localDayOf(new Date()));
  return {...history, today};
}
