import {useEffect, useState} from 'react';
import {useIsScreenVisible} from '../../helpers/navigation';
import {useIsAppActive} from '../../helpers/useIsAppActive';
import {intl} from '../../i18n/intl';
import {useServices} from '../../services/context';
import type {LocationFailure, Position} from '../../services/location';
import {useAppSelector} from '../../store/hooks';
import {selectIsLocked} from '../../store/lock';
import {messages} from './messages';

type PendingStatus = 'searching' | LocationFailure;

export type PositionState =
  | {status: 'found'; position: Position}
  | {status: PendingStatus; position: null};

const SEARCHING: PositionState = {status: 'searching', position: null};

/** Reads the GPS only while the screen is visible and the app is active. */
export function usePosition(isEnabled = true): PositionState {
  const {location} = useServices();
  const isVisible = useIsScreenVisible();
  const isAppActive = useIsAppActive();
  const isLocked = useAppSelector(selectIsLocked);
  const [state, setState] = useState<PositionState>(SEARCHING);
  const [hasRequested, setHasRequested] = useState(false);
  const isShown = isEnabled && isVisible && !isLocked;

  // The prompt changes the app state, so a request on each activation would loop.
  useEffect(() => {
    if (isShown && !hasRequested) {
      const finishRequest = (): void => setHasRequested(true);
      location.requestPermission().then(finishRequest, finishRequest);
    }
  }, [location, isShown, hasRequested]);

  useEffect(() => {
    if (isShown && isAppActive && hasRequested) {
      const stopWatching = location.watchPosition(
        position => setState({status: 'found', position}),
        status => setState({status, position: null}),
      );
      return () => {
        stopWatching();
        // The hunter may walk far before the next fix.
        setState(SEARCHING);
      };
    }
  }, [location, isShown, isAppActive, hasRequested]);

  return state;
}

/** Why there is no position, and the next step. */
export function describePositionStatus(status: PendingStatus): {
  title: string;
  message: string;
} {
  return {
    title: intl.formatMessage(messages[`${status}Title`]),
    message: intl.formatMessage(messages[`${status}Message`]),
  };
}
