import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../../services/context';

export interface CameraAccess {
  status: 'requesting' | 'granted' | 'denied' | 'unavailable';
  requestAccess(): void;
  markUnavailable(): void;
}

/** Asks for the camera on mount, and again on returning from the settings. */
export function useCameraAccess(): CameraAccess {
  const {camera, appState} = useServices();
  const [status, setStatus] = useState<CameraAccess['status']>('requesting');

  const requestAccess = useCallback(() => {
    camera.requestPermission().then(
      isGranted => setStatus(isGranted ? 'granted' : 'denied'),
      () => setStatus('unavailable'),
    );
  }, [camera]);
  const markUnavailable = useCallback(() => setStatus('unavailable'), []);

  useEffect(requestAccess, [requestAccess]);

  useEffect(() => {
    if (status !== 'denied') {
      return;
    }
    // Closing the permission prompt also reports `active`, and must not reopen it.
    let wasInBackground = false;
    return appState.addListener(appStatus => {
      if (appStatus === 'background') {
        wasInBackground = true;
      } else if (appStatus === 'active' && wasInBackground) {
        wasInBackground = false;
        requestAccess();
      }
    });
  }, [appState, requestAccess, status]);

  return {status, requestAccess, markUnavailable};
}
