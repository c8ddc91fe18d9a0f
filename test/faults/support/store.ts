import {setImmediate} from 'node:timers/promises';
import {persistStore} from 'redux-persist';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {createStore} from '../../../store/store';

/** A store without screens. With the services of an earlier call, this is a restart. */
export async function launchStore(services = createFakeServices()) {
  const store = createStore(services);
  const persistor = persistStore(store);
  await setImmediate();
  return {...store, services, flushPreferences: () => persistor.flush()};
}

/** Returns a promise, and the function that resolves it. */
export function createDeferred<Value>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>(resolvePromise => {
    resolve = resolvePromise;
  });
  return {promise, resolve};
}
