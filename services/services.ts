import type {AxiosInstance} from 'axios';
import type {ComponentType} from 'react';
import type {AppleSignInService} from './appleSignIn';
import type {BillingService} from './billing';
import type {CryptoService} from './crypto';
import type {
  AppStateService,
  BiometricsService,
  Clock,
  NetworkService,
  ScreenService,
  SystemService,
} from './device';
import type {DialogService} from './dialogs';
import type {LocationService} from './location';
import type {MapViewProps} from './map';
import type {
  CameraService,
  ImageService,
  PdfService,
  PickerService,
  TextRecognitionService,
} from './media';
import type {NavigationService} from './navigation';
import type {NotificationService} from './notifications';
import type {FileSystem, KeyValueStorage, SecureStorage} from './storage';
import type {DatePickerProps, PagerProps} from './views';

export interface BuildSettings {
  apiBaseUrl: string;
  /** Null when the operator has no tile source that allows storage. */
  tileUrlTemplate: string | null;
  tileAttribution: string;
  operatorName: string;
  operatorEmail: string;
}

/** Everything that the app takes from the phone, handed in by the entry point. */
export interface Services {
  appState: AppStateService;
  appleSignIn: AppleSignInService;
  billing: BillingService;
  biometrics: BiometricsService;
  buildSettings: BuildSettings;
  camera: CameraService;
  clock: Clock;
  crypto: CryptoService;
  dialogs: DialogService;
  fileSystem: FileSystem;
  /** Carries every request of the app. It has no base URL or credentials. */
  httpClient: AxiosInstance;
  images: ImageService;
  keyValueStorage: KeyValueStorage;
  location: LocationService;
  navigation: NavigationService;
  network: NetworkService;
  notifications: NotificationService;
  pdf: PdfService;
  pickers: PickerService;
  screen: ScreenService;
  secureStorage: SecureStorage;
  system: SystemService;
  textRecognition: TextRecognitionService;
  DatePicker: ComponentType<DatePickerProps>;
  /** Called on first use, so that launch evaluates no map code. */
  loadMapView(): Promise<ComponentType<MapViewProps>>;
  Pager: ComponentType<PagerProps>;
}
