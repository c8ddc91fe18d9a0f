import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {AppError} from '../../domain/errors';
import {
  FREE_ENTITLEMENT,
  getActivePlan,
  type Entitlement,
} from '../../domain/plans/plan';
import type {BillingService, Product} from '../../services/billing';
import type {Clock} from '../../services/device';
import type {Unsubscribe} from '../../services/subscription';
import {createEmitter} from '../../services/emitter';

const TRIAL_DAYS = 7;
const PERIOD_MONTHS = {month: 1, year: 12};

const PRODUCTS: Omit<Product, 'trialDays'>[] = [
  {id: 'plus.monthly', period: 'month', price: 2.99, currency: 'EUR'},
  {id: 'plus.yearly', period: 'year', price: 19.99, currency: 'EUR'},
];

/** Plain JSON, so that the preview can persist it. */
export interface FakeBillingState {
  /** The store account's subscription. It does not renew. */
  entitlement: Entitlement;
  hasUsedTrial: boolean;
  /** The subscription was bought elsewhere, and counts only after `restore`. */
  needsRestore: boolean;
  /**
   * - `cancel`: the user closes the purchase sheet.
   * - `failure`: `purchase` and `restore` reject.
   * - `unavailable`: every method rejects with `billingUnavailable`.
   */
  outcome: 'success' | 'cancel' | 'failure' | 'unavailable';
}

export interface FakeBillingService extends BillingService {
  getState(): FakeBillingState;
  setState(changes: Partial<FakeBillingState>): void;
  addStateListener(listener: (state: FakeBillingState) => void): Unsubscribe;
  startTrial(): void;
  activatePlan(period?: Product['period']): void;
  lapsePlan(): void;
}

export function createFakeBillingService(
  clock: Clock,
  initialState: Partial<FakeBillingState> = {},
): FakeBillingService {
  const emitter = createEmitter<FakeBillingState>();
  let state: FakeBillingState = {
    entitlement: FREE_ENTITLEMENT,
    hasUsedTrial: false,
    needsRestore: false,
    outcome: 'success',
    ...initialState,
  };

  function setState(changes: Partial<FakeBillingState>): void {
    state = {...state, ...changes};
    emitter.emit(state);
  }

  function subscribe(plan: 'trial' | 'plus', expiryDate: Date): void {
    setState({
      entitlement: {plan, expiresAt: expiryDate.getTime()},
      hasUsedTrial: true,
      needsRestore: false,
    });
  }

  function startTrial(): void {
    subscribe('trial', addDays(clock.now(), TRIAL_DAYS));
  }

  function activatePlan(period: Product['period'] = 'year'): void {
    subscribe('plus', addMonths(clock.now(), PERIOD_MONTHS[period]));
  }

  function assertAvailable(): void {
    if (state.outcome === 'unavailable') {
      throw new AppError('billingUnavailable', 'Injected store outage');
    }
  }

  function assertTransactionSucceeds(): void {
    assertAvailable();
    if (state.outcome === 'failure') {
      throw new Error('Injected store transaction failure');
    }
  }

  async function getEntitlement(): Promise<Entitlement> {
    assertAvailable();
    const isActive = getActivePlan(state.entitlement, clock.now()) !== 'free';
    return isActive && !state.needsRestore
      ? state.entitlement
      : FREE_ENTITLEMENT;
  }

  return {
    getState: () => state,
    setState,
    addStateListener: emitter.addListener,
    startTrial,
    activatePlan,
    lapsePlan: () => setState({entitlement: FREE_ENTITLEMENT}),
    getEntitlement,
    async getProducts() {
      assertAvailable();
      const trialDays = state.hasUsedTrial ? 0 : TRIAL_DAYS;
      return PRODUCTS.map(product => ({...product, trialDays}));
    },
    async purchase(productId) {
      assertTransactionSucceeds();
      const product = PRODUCTS.find(({id}) => id === productId);
      if (!product) {
        throw new Error(`Unknown productId ${productId}`);
      }
      if (state.outcome === 'cancel') {
        return null;
      }
      if (state.hasUsedTrial) {
        activatePlan(product.period);
      } else {
        startTrial();
      }
      return state.entitlement;
    },
    async restore() {
      assertTransactionSucceeds();
      setState({needsRestore: false});
      return getEntitlement();
    },
  };
}
