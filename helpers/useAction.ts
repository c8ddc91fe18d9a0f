import {useRef, useState} from 'react';
import {describeError} from '../i18n/errors';
import {useDialogs} from './useDialogs';

interface Action<Arguments extends unknown[]> {
  run(...args: Arguments): Promise<void>;
  isRunning: boolean;
}

/**
 * Wraps a button's asynchronous work. A call during a run is ignored, and a
 * rejection opens a dialog titled `errorTitle` that states its cause.
 */
export function useAction<Arguments extends unknown[]>(
  perform: (...args: Arguments) => Promise<unknown>,
  errorTitle: string,
): Action<Arguments> {
  const dialogs = useDialogs();
  const [isRunning, setIsRunning] = useState(false);
  // State would be stale for a second tap before the next render.
  const isRunningRef = useRef(false);

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await perform(...args);
    } catch (error) {
      dialogs.alert({title: errorTitle, message: describeError(error)});
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {run, isRunning};
}
