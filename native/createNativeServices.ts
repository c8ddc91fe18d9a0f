import axios from 'axios';
import type {Services} from '../services/services';
import {appleSignIn} from './appleSignIn';
import {unavailableBilling} from './billing';
import {getBuildSettings} from './buildSettings';
import {cryptoService} from './crypto';
import {appState} from './device/appState';
import {biometrics} from './device/biometrics';
import {dialogs} from './device/dialogs';
import {location} from './device/location';
import {createNetworkService} from './device/network';
import {createScreenService} from './device/screen';
import {system} from './device/system';
import {fileSystem} from './files/fileSystem';
import {camera} from './media/camera';
import {images} from './media/images';
import {pdf} from './media/pdf';
import {pickers} from './media/pickers';
import {textRecognition} from './media/textRecognition';
import {createNavigationService} from './navigation/createNavigationService';
import {createNotificationService} from './notifications';
import {keyValueStorage} from './storage/keyValueStorage';
import {secureStorage} from './storage/secureStorage';
import {DatePicker} from './views/DatePicker';
import {Pager} from './views/Pager';

/**
 * Every adapter is evaluated at launch. Metro defers a named import until its
 * first use, but not a default import, so an adapter loads a large library
 * that has only a default export with `import()`.
 */
export function createNativeServices(): Services {
  return {
    appState,
    appleSignIn,
    billing: unavailableBilling,
    biometrics,
    buildSettings: getBuildSettings(),
    camera,
    clock: {now: () => Date.now()},
    crypto: cryptoService,
    dialogs,
    fileSystem,
    httpClient: axios.create({adapter: 'xhr'}),
    images,
    keyValueStorage,
    location,
    navigation: createNavigationService(),
    network: createNetworkService(),
    notifications: createNotificationService(),
    pdf,
    pickers,
    screen: createScreenService(),
    secureStorage,
    system,
    textRecognition,
    DatePicker,
    loadMapView: async () => (await import('./map/MapView')).MapView,
    Pager,
  };
}
