import {setImmediate} from 'node:timers/promises';
import {type Entitlement, FREE_ENTITLEMENT} from '../domain/plans/plan';
import {createDeferred, launchStore} from '../test/faults/support/store';
import {purchaseProduct, selectPlan, startEntitlementRefresh} from './plan';

it('keeps a purchase that completes while a refresh is in flight', async () => {
  const {dispatch, getState, services} = await launchStore();
  const refresh = createDeferred<Entitlement>();
  services.billing.getEntitlement = () => refresh.promise;
  dispatch(startEntitlementRefresh());
  await dispatch(purchaseProduct('plus.yearly'));

  refresh.resolve(FREE_ENTITLEMENT);
  await setImmediate();

  expect(selectPlan(getState())).toBe('trial');
});
