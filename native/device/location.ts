import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation, {type GeoError} from 'react-native-geolocation-service';
import type {LocationFailure, LocationService} from '../../services/location';

// The library's PositionError enum exists only in its type declarations.
const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;

/** Returns null for a transient error, after which positions resume. */
function getFailure({code, message}: GeoError): LocationFailure | null {
  if (code === PERMISSION_DENIED) {
    return 'permissionDenied';
  }
  // iOS uses the same code while it has no fix yet.
  const isOff = Platform.OS === 'android' || message.includes('turned off');
  return code === POSITION_UNAVAILABLE && isOff ? 'locationOff' : null;
}

async function requestPermissionOnIos(): Promise<boolean> {
  const status = await Geolocation.requestAuthorization('whenInUse');
  // `disabled` is no refusal: watchPosition then reports `locationOff`.
  return status === 'granted' || status === 'disabled';
}

async function requestPermissionOnAndroid(): Promise<boolean> {
  const {PERMISSIONS, RESULTS} = PermissionsAndroid;
  // Android 12 ignores a request for fine location alone.
  const results = await PermissionsAndroid.requestMultiple([
    PERMISSIONS.ACCESS_FINE_LOCATION,
    PERMISSIONS.ACCESS_COARSE_LOCATION,
  ]);
  return Object.values(results).includes(RESULTS.GRANTED);
}

export const location: LocationService = {
  requestPermission: () =>
    Platform.OS === 'ios'
      ? requestPermissionOnIos()
      : requestPermissionOnAndroid(),

  watchPosition(onPosition, onFailure) {
    const watchId = Geolocation.watchPosition(
      ({coords}) =>
        onPosition({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyMeters: coords.accuracy,
        }),
      error => {
        const failure = getFailure(error);
        if (failure) {
          onFailure(failure);
        }
      },
      {
        accuracy: {android: 'high', ios: 'best'},
        enableHighAccuracy: true,
        // The fused provider's settings check can fail in airplane mode.
        forceLocationManager: true,
        distanceFilter: 0,
        interval: 1000,
      },
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
