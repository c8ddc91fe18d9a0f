import {parseISO} from 'date-fns/parseISO';
import type {Clock} from '../../../services/device';
import type {Services} from '../../../services/services';
import {createFakeAppleSignInService} from '../../fakes/appleSignIn';
import {createFakeAppStateService} from '../../fakes/appState';
import {createFakeBillingService} from '../../fakes/billing';
import {createFakeBiometricsService} from '../../fakes/biometrics';
import type {FakeServices} from '../../fakes/createFakeServices';
import {createFakeCryptoService} from '../../fakes/crypto';
import {createFakeHttpClient} from '../../fakes/httpClient';
import {createFakeLocationService} from '../../fakes/location';
import {createFakeNetworkService} from '../../fakes/network';
import {createFakeNotificationService} from '../../fakes/notifications';
import {
  createFakePermission,
  type FakePermission,
} from '../../fakes/permission';
import {createFakeScreenService} from '../../fakes/screen';
import {
  type BrowserNavigation,
  createBrowserNavigation,
} from '../navigation/createBrowserNavigation';
import type {Observable} from '../observable';
import {type PreviewSettings, watchSetting} from '../settings';
import {createCameraView} from '../views/createCameraView';
import {DatePicker} from '../views/DatePicker';
import {browserDialogs} from '../views/dialogs';
import {Pager} from '../views/Pager';
import {createImageService} from './images';
import {createPickerService} from './pickers';
import {createStorageServices} from './storage';
import {createSystemService} from './system';
import {createTextRecognitionService} from './textRecognition';

type SharedFakeName =
  | 'appState'
  | 'appleSignIn'
  | 'billing'
  | 'biometrics'
  | 'httpClient'
  | 'location'
  | 'network'
  | 'notifications'
  | 'screen'
  | 'system';

export type PreviewServices = Omit<Services, SharedFakeName | 'navigation'> &
  Pick<FakeServices, SharedFakeName> & {navigation: BrowserNavigation};

type Settings = Observable<PreviewSettings>;

/** Returns a `requestPermission` that stores the answer in `settings`. */
function bindPermission(
  settings: Settings,
  key: Extract<keyof PreviewSettings, `${string}Permission`>,
  permission: FakePermission,
): () => Promise<boolean> {
  watchSetting(settings, key, status => (permission.status = status));
  return async () => {
    const isGranted = await permission.request();
    settings.update({[key]: permission.status});
    return isGranted;
  };
}

function bindSettings(settings: Settings, services: PreviewServices): void {
  const {
    appState,
    appleSignIn,
    billing,
    biometrics,
    location,
    network,
    notifications,
  } = services;
  location.requestPermission = bindPermission(
    settings,
    'locationPermission',
    location.permission,
  );
  notifications.requestPermission = bindPermission(
    settings,
    'notificationPermission',
    notifications.permission,
  );
  watchSetting(settings, 'isAirplaneMode', network.setAirplaneMode);
  watchSetting(settings, 'isLocationEnabled', location.setEnabled);
  watchSetting(settings, 'position', location.setPosition);
  watchSetting(
    settings,
    'appleSubject',
    value => (appleSignIn.subject = value),
  );
  watchSetting(
    settings,
    'appleOutcome',
    value => (appleSignIn.outcome = value),
  );
  watchSetting(
    settings,
    'biometricsAvailability',
    value => (biometrics.availability = value),
  );
  watchSetting(
    settings,
    'biometricsOutcome',
    value => (biometrics.outcome = value),
  );
  watchSetting(settings, 'billing', state => {
    if (state !== billing.getState()) {
      billing.setState(state);
    }
  });
  billing.addStateListener(state => settings.update({billing: state}));
  document.addEventListener('visibilitychange', () =>
    appState.setStatus(document.hidden ? 'background' : 'active'),
  );
}

export function createPreviewServices(settings: Settings): PreviewServices {
  const apiBaseUrl = process.env.API_BASE_URL as string;
  const storageServices = createStorageServices(settings);
  const {temporaryFiles} = storageServices.fileSystem;
  const network = createFakeNetworkService();
  const httpClient = createFakeHttpClient(network);
  const clock: Clock = {
    now() {
      const {now} = settings.get();
      return now === null ? Date.now() : parseISO(now).getTime();
    },
  };

  const services: PreviewServices = {
    ...storageServices,
    appState: createFakeAppStateService(),
    appleSignIn: createFakeAppleSignInService(httpClient, apiBaseUrl),
    billing: createFakeBillingService(clock),
    biometrics: createFakeBiometricsService(),
    buildSettings: {
      apiBaseUrl,
      tileUrlTemplate: `${window.location.origin}/tiles/{z}/{x}/{y}.png`,
      tileAttribution: 'Mapa de ejemplo',
      operatorName: 'Morral Ejemplo, S. L.',
      operatorEmail: 'privacidad@example.com',
    },
    camera: {
      requestPermission: bindPermission(
        settings,
        'cameraPermission',
        createFakePermission(),
      ),
      View: createCameraView(settings),
    },
    clock,
    crypto: createFakeCryptoService(),
    dialogs: browserDialogs,
    httpClient,
    images: createImageService(temporaryFiles),
    location: createFakeLocationService(),
    navigation: createBrowserNavigation(),
    network,
    notifications: createFakeNotificationService(clock),
    pdf: {
      async open(path) {
        const {openPdf} = await import('./openPdf');
        return openPdf(await temporaryFiles.read(path));
      },
    },
    pickers: createPickerService(temporaryFiles),
    screen: createFakeScreenService(),
    system: createSystemService(temporaryFiles),
    textRecognition: createTextRecognitionService(),
    DatePicker,
    loadMapView: async () => (await import('../map/MapView')).MapView,
    Pager,
  };
  bindSettings(settings, services);
  return services;
}
