import '../../native/polyfills';
import {createNativeServices} from '../../native/createNativeServices';
import {registerApp} from '../../views/app/registerApp';
import {createFakeAppleSignInService} from '../fakes/appleSignIn';
import {createFakeBillingService} from '../fakes/billing';

const services = createNativeServices();

registerApp({
  ...services,
  appleSignIn: createFakeAppleSignInService(
    services.httpClient,
    services.buildSettings.apiBaseUrl,
  ),
  billing: createFakeBillingService(services.clock),
});
