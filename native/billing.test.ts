import {unavailableBilling} from './billing';

it.each(['getProducts', 'purchase', 'restore', 'getEntitlement'])(
  'rejects %s with billingUnavailable',
  async method => {
    await expect(unavailableBilling[method]()).rejects.toMatchObject({
      code: 'billingUnavailable',
    });
  },
);
