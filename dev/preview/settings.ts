import type {BiometricsAvailability} from '../../services/device';
import type {Position} from '../../services/location';
import type {FakeAppleSignInService} from '../fakes/appleSignIn';
import type {FakeBillingState} from '../fakes/billing';
import type {FakePermission} from '../fakes/permission';
import type {CameraSubject} from '../samples/cameraSamples';
import {SAMPLE_POSITIONS} from '../samples/ground';
import type {SampleRecord} from '../samples/sampleRecord';
import {createObservable, type Observable} from './observable';

export const SETTINGS_STORAGE_KEY = 'morral-preview-settings';

/** The state of the simulated phone. It is JSON, and survives a reload. */
export interface PreviewSettings {
  /** A local date and time such as `2027-01-10T07:42`; null is the real time. */
  now: string | null;
  isAirplaneMode: boolean;
  cameraPermission: FakePermission['status'];
  locationPermission: FakePermission['status'];
  notificationPermission: FakePermission['status'];
  cameraSubject: CameraSubject | 'file' | 'unavailable';
  isLocationEnabled: boolean;
  /** Null means that there is no fix yet. */
  position: Position | null;
  appleSubject: string;
  appleOutcome: FakeAppleSignInService['outcome'];
  biometricsAvailability: BiometricsAvailability;
  biometricsOutcome: 'success' | 'failure';
  billing: Partial<FakeBillingState>;
  storageFault: 'none' | 'diskFull' | 'keystoreUnavailable';
  /** Saved at the next launch, before the app starts. */
  pendingRecords: SampleRecord[];
}

const DEFAULT_SETTINGS: PreviewSettings = {
  now: null,
  isAirplaneMode: false,
  cameraPermission: 'undecided',
  locationPermission: 'undecided',
  notificationPermission: 'undecided',
  cameraSubject: 'licence',
  isLocationEnabled: true,
  position: SAMPLE_POSITIONS.inside,
  appleSubject: 'test-hunter',
  appleOutcome: 'success',
  biometricsAvailability: 'available',
  biometricsOutcome: 'success',
  billing: {},
  storageFault: 'none',
  pendingRecords: [],
};

export function loadSettings(): Observable<PreviewSettings> {
  const settings = createObservable<PreviewSettings>({
    ...DEFAULT_SETTINGS,
    ...JSON.parse(localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}'),
  });
  settings.subscribe(() =>
    localStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings.get())),
  );
  return settings;
}

/** Calls `listener` with the current value of `key`, and after each change. */
export function watchSetting<Key extends keyof PreviewSettings>(
  settings: Observable<PreviewSettings>,
  key: Key,
  listener: (value: PreviewSettings[Key]) => void,
): void {
  let value = settings.get()[key];
  listener(value);
  settings.subscribe(() => {
    if (settings.get()[key] !== value) {
      value = settings.get()[key];
      listener(value);
    }
  });
}
