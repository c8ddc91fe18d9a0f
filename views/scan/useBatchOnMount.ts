import {useEffect, useEffectEvent, useState} from 'react';
import type {BatchOptions} from '../../store/scan';

/**
 * Starts `runBatch` once and returns its count of completed items. Unmounting
 * aborts the batch and drops its result.
 */
export function useBatchOnMount<Result>(
  runBatch: (options: BatchOptions) => Promise<Result>,
  onComplete: (result: Result) => void,
): number {
  const [completedCount, setCompletedCount] = useState(0);
  const startBatch = useEffectEvent(runBatch);
  const handleComplete = useEffectEvent(onComplete);

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    startBatch({signal, onProgress: setCompletedCount}).then(result => {
      if (!signal.aborted) {
        handleComplete(result);
      }
    });
    return () => controller.abort();
  }, []);

  return completedCount;
}
