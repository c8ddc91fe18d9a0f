import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  type Entitlement,
  FREE_ENTITLEMENT,
  getActivePlan,
  type Plan,
} from '../domain/plans/plan';
import type {Unsubscribe} from '../services/subscription';
import type {RootState} from './store';
import {type AppThunk, watchForeground} from './thunk';
import {selectNow} from './time';

const planSlice = createSlice({
  name: 'plan',
  initialState: {entitlement: FREE_ENTITLEMENT},
  reducers: {
    setEntitlement(state, action: PayloadAction<Entitlement>) {
      state.entitlement = action.payload;
    },
  },
});

export const planReducer = planSlice.reducer;

const {setEntitlement} = planSlice.actions;

export function selectEntitlement(state: RootState): Entitlement {
  return state.plan.entitlement;
}

export function selectPlan(state: RootState): Plan {
  return getActivePlan(selectEntitlement(state), selectNow(state));
}

/** Asks the store for the entitlement now, and on each foreground. */
export function startEntitlementRefresh(): AppThunk<Unsubscribe> {
  return (dispatch, getState, {billing}) => {
    const refreshEntitlement = async (): Promise<void> => {
      const cached = selectEntitlement(getState());
      try {
        const entitlement = await billing.getEntitlement();
        // Closing the purchase sheet is a foreground, whose answer may predate
        // the purchase.
        if (selectEntitlement(getState()) === cached) {
          dispatch(setEntitlement(entitlement));
        }
      } catch {
        // The cached entitlement applies while the store is unreachable.
      }
    };
    refreshEntitlement();
    return dispatch(watchForeground(refreshEntitlement));
  };
}

/** Resolves false when the user cancels. A failure leaves the plan unchanged. */
export function purchaseProduct(productId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {billing}) => {
    const entitlement = await billing.purchase(productId);
    if (entitlement) {
      dispatch(setEntitlement(entitlement));
    }
    return entitlement !== null;
  };
}

/** Resolves false when the store account has no active plan. */
export function restorePurchases(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {billing}) => {
    dispatch(setEntitlement(await billing.restore()));
    return selectPlan(getState()) !== 'free';
  };
}
