import {AppError} from '../domain/errors';
import type {BillingService} from '../services/billing';

async function rejectAsUnavailable(): Promise<never> {
  throw new AppError('billingUnavailable', 'This build has no store billing');
}

export const unavailableBilling: BillingService = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
