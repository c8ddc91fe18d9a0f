import {useEffect, useState} from 'react';
import {useServices} from '../services/context';

/** False while the app is in the background or in the app switcher. */
export function useIsAppActive(): boolean {
  const {appState} = useServices();
  const [isActive, setIsActive] = useState(true);
  useEffect(
    () => appState.addListener(status => setIsActive(status === 'active')),
    [appState],
  );
  return isActive;
}
