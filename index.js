import './native/polyfills';
import {createNativeServices} from './native/createNativeServices';
import {registerApp} from './views/app/registerApp';

registerApp(createNativeServices());
