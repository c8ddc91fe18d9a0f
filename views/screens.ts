import * as sharedScreens from '../components/screens';
import type {ScreenDefinition} from '../helpers/screenDefinition';
import * as accountScreens from './account/screens';
import * as archiveScreens from './archive/screens';
import * as dayReportScreens from './day-reports/screens';
import * as documentScreens from './documents/screens';
import * as groundScreens from './grounds/screens';
import * as homeScreens from './home/screens';
import * as huntScreens from './hunts/screens';
import * as inspectionScreens from './inspection/screens';
import * as legalScreens from './legal/screens';
import * as lockScreens from './lock/screens';
import * as mapScreens from './map/screens';
import * as paywallScreens from './paywall/screens';
import * as recoveryScreens from './recovery/screens';
import * as scanScreens from './scan/screens';
import * as settingsScreens from './settings/screens';
import * as welcomeScreens from './welcome/screens';

/** Every screen that the app registers. A `screens.ts` exports nothing else. */
export const SCREENS = [
  sharedScreens,
  accountScreens,
  archiveScreens,
  dayReportScreens,
  documentScreens,
  groundScreens,
  homeScreens,
  huntScreens,
  inspectionScreens,
  legalScreens,
  lockScreens,
  mapScreens,
  paywallScreens,
  recoveryScreens,
  scanScreens,
  settingsScreens,
  welcomeScreens,
].flatMap<ScreenDefinition<object>>(Object.values);
