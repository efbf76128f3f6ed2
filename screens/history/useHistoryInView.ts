import {useIsFocused} from '@react-navigation/native';
import {useAppSelector} from '../../store';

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
  const {loaded, lastUnreadDay, sessions} = history;
  return {loaded, lastUnreadDay, sessions, today: useAppSelector(state => state.app.today)};
}

export type HistoryInView = ReturnType<typeof useHistoryInView>;
