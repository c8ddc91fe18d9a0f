import type {BuildSettings, Services} from '../../services/services';
import {
  createFakeAppleSignInService,
  type FakeAppleSignInService,
} from './appleSignIn';
import {createFakeAppStateService, type FakeAppStateService} from './appState';
import {createFakeBillingService, type FakeBillingService} from './billing';
import {
  createFakeBiometricsService,
  type FakeBiometricsService,
} from './biometrics';
import {createFakeCameraService, type FakeCameraService} from './camera';
import {createFakeClock, type FakeClock} from './clock';
import {createFakeCryptoService, type FakeCryptoService} from './crypto';
import {createFakeDialogService, type FakeDialogService} from './dialogs';
import {FakeDatePicker} from './FakeDatePicker';
import {FakeMapView} from './FakeMapView';
import {FakePager} from './FakePager';
import {createFakeFileSystem, type FakeFileSystem} from './fileSystem';
import {createFakeHttpClient, type FakeHttpClient} from './httpClient';
import {createFakeImageService, type FakeImageService} from './images';
import {
  createFakeKeyValueStorage,
  type FakeKeyValueStorage,
} from './keyValueStorage';
import {createFakeLocationService, type FakeLocationService} from './location';
import {createFakeNavigationService} from './navigation';
import {createFakeNetworkService, type FakeNetworkService} from './network';
import {
  createFakeNotificationService,
  type FakeNotificationService,
} from './notifications';
import {createFakePdfService, type FakePdfService} from './pdf';
import {createFakePickerService, type FakePickerService} from './pickers';
import {createFakeScreenService, type FakeScreenService} from './screen';
import {createFakeSecureStorage, type FakeSecureStorage} from './secureStorage';
import {createStorageFaults, type StorageFaults} from './storageFaults';
import {createFakeSystemService, type FakeSystemService} from './system';
import {
  createFakeTextRecognitionService,
  type FakeTextRecognitionService,
} from './textRecognition';

/** The hosts are unreachable until a test supplies a server of its own. */
const DEFAULT_BUILD_SETTINGS: BuildSettings = {
  apiBaseUrl: 'https://api.morral.invalid',
  tileUrlTemplate: 'https://tiles.morral.invalid/{z}/{x}/{y}.png',
  tileAttribution: 'Mapa de ejemplo',
  operatorName: 'Morral Ejemplo, S. L.',
  operatorEmail: 'privacidad@example.com',
};

export interface FakeServices extends Services {
  appState: FakeAppStateService;
  appleSignIn: FakeAppleSignInService;
  billing: FakeBillingService;
  biometrics: FakeBiometricsService;
  camera: FakeCameraService;
  clock: FakeClock;
  crypto: FakeCryptoService;
  dialogs: FakeDialogService;
  fileSystem: FakeFileSystem;
  httpClient: FakeHttpClient;
  images: FakeImageService;
  keyValueStorage: FakeKeyValueStorage;
  location: FakeLocationService;
  network: FakeNetworkService;
  notifications: FakeNotificationService;
  pdf: FakePdfService;
  pickers: FakePickerService;
  screen: FakeScreenService;
  secureStorage: FakeSecureStorage;
  storageFaults: StorageFaults;
  system: FakeSystemService;
  textRecognition: FakeTextRecognitionService;
}

export type FakeServiceOverrides = Partial<
  Omit<FakeServices, 'buildSettings'> & {buildSettings: Partial<BuildSettings>}
>;

/**
 * Returns the services of one phone. To simulate a restart, pass another
 * instance's `keyValueStorage`, `secureStorage` and `fileSystem`.
 */
export function createFakeServices(
  overrides: FakeServiceOverrides = {},
): FakeServices {
  const {
    clock = createFakeClock(),
    network = createFakeNetworkService(),
    httpClient = createFakeHttpClient(network),
    storageFaults = overrides.keyValueStorage?.faults ?? createStorageFaults(),
    fileSystem = createFakeFileSystem(storageFaults),
  } = overrides;
  const buildSettings = {...DEFAULT_BUILD_SETTINGS, ...overrides.buildSettings};
  const {temporaryFiles} = fileSystem;

  return {
    appState: createFakeAppStateService(),
    appleSignIn: createFakeAppleSignInService(
      httpClient,
      buildSettings.apiBaseUrl,
    ),
    billing: createFakeBillingService(clock),
    biometrics: createFakeBiometricsService(),
    camera: createFakeCameraService(),
    clock,
    crypto: createFakeCryptoService(),
    dialogs: createFakeDialogService(),
    fileSystem,
    httpClient,
    images: createFakeImageService(temporaryFiles),
    keyValueStorage: createFakeKeyValueStorage(storageFaults),
    location: createFakeLocationService(),
    navigation: createFakeNavigationService(),
    network,
    notifications: createFakeNotificationService(clock),
    pdf: createFakePdfService(temporaryFiles),
    pickers: createFakePickerService(temporaryFiles),
    screen: createFakeScreenService(),
    secureStorage: createFakeSecureStorage(storageFaults),
    storageFaults,
    system: createFakeSystemService(temporaryFiles),
    textRecognition: createFakeTextRecognitionService(),
    DatePicker: FakeDatePicker,
    loadMapView: async () => FakeMapView,
    Pager: FakePager,
    ...overrides,
    buildSettings,
  };
}
