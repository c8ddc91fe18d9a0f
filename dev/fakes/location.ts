import type {LocationService, Position} from '../../services/location';
import {createEmitter} from '../../services/emitter';
import {createFakePermission, type FakePermission} from './permission';

export interface FakeLocationService extends LocationService {
  permission: FakePermission;
  /** Null, the initial value, means that there is no fix yet. */
  setPosition(position: Position | null): void;
  /** The system's location switch. */
  setEnabled(isEnabled: boolean): void;
  isWatching(): boolean;
}

export function createFakeLocationService(): FakeLocationService {
  const permission = createFakePermission();
  const emitter = createEmitter();
  let currentPosition: Position | null = null;
  let isLocationOn = true;

  return {
    permission,
    setPosition(position) {
      currentPosition = position;
      emitter.emit();
    },
    setEnabled(isEnabled) {
      isLocationOn = isEnabled;
      emitter.emit();
    },
    isWatching: emitter.hasListeners,
    requestPermission: permission.request,
    watchPosition(onPosition, onFailure) {
      function reportState(): void {
        if (permission.status !== 'granted') {
          onFailure('permissionDenied');
        } else if (!isLocationOn) {
          onFailure('locationOff');
        } else if (currentPosition) {
          onPosition(currentPosition);
        }
      }
      reportState();
      return emitter.addListener(reportState);
    },
  };
}
