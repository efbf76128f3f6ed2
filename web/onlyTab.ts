import {IS_DEMO} from '../device/browser/demoSource';

/**
 * Resolves once no other tab has the app open. Two tabs would each write the session list from
 * their own memory, and lose the other's sessions. The lock is held until the tab closes.
 */
export function becomeOnlyTab(onWaiting: () => void): Promise<void> {
  const name = IS_DEMO ? 'demo' : 'app';
  return new Promise(resolve => {
    const hold = () => new Promise(() => resolve());
    navigator.locks.request(name, {ifAvailable: true}, lock => {
      if (lock) {
        return hold();
      }
      onWaiting();
      return navigator.locks.request(name, hold);
    });
  });
}
