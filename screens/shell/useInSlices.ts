import {startTransition, useEffect, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import type {Steps} from '../../practice/steps';
import {inSlices} from '../../store/inSlices';

/**
 * The result of long work, which blocks the thread neither while it runs nor while it is drawn.
 * It runs again whenever `work` changes. Until it ends, the last result stands, or null at first.
 */
export function useInSlices<Result>(work: (() => Steps<Result>) | null): Result | null {
  const [result, setResult] = useState<Result | null>(null);
  const {showBoundary} = useErrorBoundary();
  useEffect(() => {
    let isWanted = true;
    if (work) {
      inSlices(work(), () => isWanted).then(
        made => isWanted && startTransition(() => setResult(made)),
        showBoundary,
      );
    }
    return () => {
      isWanted = false;
    };
  }, [work, showBoundary]);
  return result;
}
