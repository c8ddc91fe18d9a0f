import {useRef} from 'react';
import {useNavigation} from '../../helpers/navigation';

/**
 * Returns the function that closes the screen and then calls `action`, which
 * may open another screen. A second call, as from a double tap, is ignored.
 */
export function useCloseAndRun(): (action: () => void) => Promise<void> {
  const navigation = useNavigation();
  const isClosingRef = useRef(false);
  return async action => {
    if (!isClosingRef.current) {
      isClosingRef.current = true;
      await navigation.close();
      action();
    }
  };
}
