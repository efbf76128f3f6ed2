import {startTransition, useEffect, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import type {Steps} from '../../practice/steps';
import {holdBackgroundWork, inSlices} from '../../store/inSlices';

/** While the player waits for a screen, loading and analysing older sessions leave it the thread. */
export const usePrecedence = (isAwaited: boolean): void =>
  useEffect(() => (isAwaited ? holdBackgroundWork() : undefined), [isAwaited]);

/**
 * The result of long work, which blocks the thread neither while it runs nor while it is drawn.
 * It runs again whenever `work` changes. Until it ends, the last result stands, or null at first.
 */
export function useInSlices<Result>(work: (() => Steps<Result>) | null): Result | null {
  const [done, setDone] = useState<{work: typeof work; result: Result | null}>();
  const {showBoundary} = useErrorBoundary();
  usePrecedence(work !== null && work !== done?.work);
  useEffect(() => {
    let isWanted = true;
    if (work) {
      inSlices(work(), () => isWanted).then(
        result => isWanted && startTransition(() => setDone({work, result})),
        showBoundary,
      );
    }
    return () => {
      isWanted = false;
    };
  }, [work, showBoundary]);
  return done?.result ?? null;
}
