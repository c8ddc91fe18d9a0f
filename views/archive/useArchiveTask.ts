import {useEffect, useRef, useState} from 'react';
import type {
  ArchiveProgress,
  TaskControl,
} from '../../persistence/archive/task';
import {useServices} from '../../services/context';
import {useAppDispatch} from '../../store/hooks';
import type {AppThunk} from '../../store/thunk';

type TaskState<Result> =
  | {status: 'idle'}
  | {status: 'running'; progress: ArchiveProgress | null}
  | {status: 'succeeded'; result: Result}
  | {status: 'failed'; error: unknown};

interface ArchiveTask<Result> {
  state: TaskState<Result>;
  /** A call during a run is ignored. */
  run(): Promise<void>;
  cancel(): void;
}

/**
 * Runs an export or import with the display on, and cancels it when the screen
 * closes. A thunk that resolves null returns the task to `idle`.
 */
export function useArchiveTask<Result>(
  createThunk: (control: TaskControl) => AppThunk<Promise<Result | null>>,
): ArchiveTask<Result> {
  const dispatch = useAppDispatch();
  const {screen} = useServices();
  const [state, setState] = useState<TaskState<Result>>({status: 'idle'});
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function run(): Promise<void> {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    const onProgress = (progress: ArchiveProgress | null): void =>
      setState({status: 'running', progress});
    onProgress(null);
    screen.setKeepAwake(true);
    try {
      const result = await dispatch(createThunk({signal, onProgress}));
      setState(result ? {status: 'succeeded', result} : {status: 'idle'});
    } catch (error) {
      setState(signal.aborted ? {status: 'idle'} : {status: 'failed', error});
    } finally {
      screen.setKeepAwake(false);
      controllerRef.current = null;
    }
  }

  return {state, run, cancel: () => controllerRef.current?.abort()};
}
