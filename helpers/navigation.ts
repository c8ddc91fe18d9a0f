import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useSyncExternalStore,
} from 'react';
import {useServices} from '../services/context';
import {
  loadRoute,
  type ParamsArgument,
  type ScreenDefinition,
} from './screenDefinition';

export const ComponentIdContext = createContext('');

type Navigate = <Params extends object>(
  screen: ScreenDefinition<Params>,
  ...params: ParamsArgument<NoInfer<Params>>
) => Promise<void>;

interface ScreenNavigation {
  open: Navigate;
  /** Only inside a modal: the new screen takes over that modal. */
  replace: Navigate;
  close(): Promise<void>;
  /** Closes any modal, and shows the first screen of that tab. */
  selectTab(tab: {name: string}): Promise<void>;
}

/** Navigation from the screen that renders the calling component. */
export function useNavigation(): ScreenNavigation {
  const {navigation} = useServices();
  const componentId = useContext(ComponentIdContext);
  return useMemo<ScreenNavigation>(
    () => ({
      open: async (screen, ...[params]) =>
        navigation.open(componentId, await loadRoute(screen, params)),
      replace: async (screen, ...[params]) =>
        navigation.replace(componentId, await loadRoute(screen, params)),
      close: () => navigation.close(componentId),
      async selectTab({name}) {
        await navigation.closeModals();
        navigation.selectTab(name);
      },
    }),
    [navigation, componentId],
  );
}

/** Covered screens stay mounted, so effects such as GPS depend on this. */
export function useIsScreenVisible(): boolean {
  const {navigation} = useServices();
  const componentId = useContext(ComponentIdContext);
  return useSyncExternalStore(navigation.addVisibilityListener, () =>
    navigation.isVisible(componentId),
  );
}

/** Replaces Android's Back while the screen is visible. */
export function useBackHandler(onBack: () => void): void {
  const {navigation} = useServices();
  const isVisible = useIsScreenVisible();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (isVisible) {
      return navigation.addBackListener(() => {
        handleBack();
        return true;
      });
    }
  }, [navigation, isVisible]);
}

export function useStatusBarStyle(style: 'light' | 'dark'): void {
  const {navigation} = useServices();
  const componentId = useContext(ComponentIdContext);
  useEffect(
    () => navigation.setStatusBarStyle(componentId, style),
    [navigation, componentId, style],
  );
}
