import type {StoreResult} from 'services/billing';
import type {AppThunk} from '../types';
import {verifyReceipt, type VerificationOutcome} from './verifyReceipt';

export type PurchaseOutcome =
  | VerificationOutcome
  | 'restored'
  | 'cancelled'
  | 'notOwned'
  | 'purchaseFailed'
  | 'restoreFailed';

function processStoreResult(
  result: StoreResult,
): AppThunk<Promise<PurchaseOutcome>> {
  return async dispatch =>
    result.outcome === 'purchased'
      ? dispatch(verifyReceipt(result.receipt))
      : result.outcome;
}

export function restoreAdRemoval(): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, {billing}) => {
    const result = await billing.restorePurchase().catch(() => null);
    if (!result) {
      return 'restoreFailed';
    }
    const outcome = await dispatch(processStoreResult(result));
    return outcome === 'active' ? 'restored' : outcome;
  };
}

export function purchaseAdRemoval(): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, {billing}) => {
    const result = await billing.purchaseProduct().catch(() => null);
    if (!result) {
      return 'purchaseFailed';
    }
    return result.outcome === 'alreadyOwned'
      ? dispatch(restoreAdRemoval())
      : dispatch(processStoreResult(result));
  };
}
