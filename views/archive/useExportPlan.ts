import {useCallback, useEffect, useState} from 'react';
import type {ExportPlan} from '../../persistence/archive/planExport';
import {loadExportPlan} from '../../store/archive';
import {useAppDispatch} from '../../store/hooks';

type PlanState =
  | {status: 'loading'}
  | {status: 'loaded'; plan: ExportPlan}
  | {status: 'failed'; error: unknown};

export function useExportPlan(): {state: PlanState; reload(): void} {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<PlanState>({status: 'loading'});

  const reload = useCallback(() => {
    setState({status: 'loading'});
    dispatch(loadExportPlan()).then(
      plan => setState({status: 'loaded', plan}),
      error => setState({status: 'failed', error}),
    );
  }, [dispatch]);

  useEffect(reload, [reload]);
  return {state, reload};
}
