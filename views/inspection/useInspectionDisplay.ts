import {useEffect} from 'react';
import {useIsScreenVisible} from '../../helpers/navigation';
import {useIsAppActive} from '../../helpers/useIsAppActive';
import {useServices} from '../../services/context';

/** Full brightness and keep-awake, only while Inspection is on the screen. */
export function useInspectionDisplay(): void {
  const {screen} = useServices();
  const isVisible = useIsScreenVisible();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    function setDisplayMode(isInspecting: boolean): void {
      screen.setKeepAwake(isInspecting);
      screen.setFullBrightness(isInspecting).catch(() => {
        // The documents are still readable at the current brightness.
      });
    }
    if (isVisible && isAppActive) {
      setDisplayMode(true);
      return () => setDisplayMode(false);
    }
  }, [screen, isVisible, isAppActive]);
}
