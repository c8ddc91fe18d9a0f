import type {Entitlement} from '../domain/plans/plan';

export interface Product {
  id: string;
  period: 'month' | 'year';
  price: number;
  /** ISO 4217. */
  currency: string;
  /** Zero when this store account is not eligible for a trial. */
  trialDays: number;
}

/** Methods reject with AppError `billingUnavailable` without a store. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  /** Resolves null when the user cancels. */
  purchase(productId: string): Promise<Entitlement | null>;
  /** Resolves the free entitlement when there is nothing to restore. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
