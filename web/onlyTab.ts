export const ONLY_TAB_LOCK = 'app';

/**
 * Resolves once no other tab has the app open. Two tabs would each write the session list from
 * their own memory, and lose the other's sessions. The lock is held until the tab closes.
 */
export function becomeOnlyTab(onWaiting: () => void): Promise<void> {
  return new Promise(resolve => {
    const hold = () => new Promise(() => resolve());
    navigator.locks.request(ONLY_TAB_LOCK, {ifAvailable: true}, lock => {
      if (lock) {
        return hold();
      }
      onWaiting();
      return navigator.locks.request(ONLY_TAB_LOCK, hold);
    });
  });
}
