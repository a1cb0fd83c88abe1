import {isInvalidInputError} from 'data/api/errors';
import {generatedApi, type PurchaseStatus} from 'data/api/generated/client';
import {selectToken} from '../session/slice';
import type {AppThunk} from '../types';
import {
  activatePurchase,
  revokePurchase,
  saveReceipt,
  setMemberAdFree,
} from './slice';

/** `invalid` is a receipt that the server refused; `unverified` is one with no verdict yet. */
export type VerificationOutcome = PurchaseStatus | 'invalid' | 'unverified';

function requestVerification(
  receipt: string,
): AppThunk<Promise<VerificationOutcome>> {
  return async (dispatch, getState, {billing}) => {
    const sessionToken = selectToken(getState());
    const {data, error} = await dispatch(
      generatedApi.endpoints.verifyPurchase.initiate(
        {verifyPurchaseRequest: {store: billing.store, receipt}},
        {track: false},
      ),
    );
    if (!data) {
      return isInvalidInputError(error) ? 'invalid' : 'unverified';
    }
    if (sessionToken !== null && sessionToken === selectToken(getState())) {
      dispatch(setMemberAdFree(data.adFree));
    }
    return data.status;
  };
}

/** Stores `receipt` and applies the server's verdict. Without a verdict, ad removal stays as it is. */
export function verifyReceipt(
  receipt: string,
): AppThunk<Promise<VerificationOutcome>> {
  return async (dispatch, getState, {billing}) => {
    dispatch(saveReceipt(receipt));
    const outcome = await dispatch(requestVerification(receipt));
    const isSuperseded = getState().purchase.receipt !== receipt;
    if (isSuperseded || outcome === 'unverified' || outcome === 'pending') {
      return outcome;
    }
    dispatch(
      outcome === 'active'
        ? activatePurchase({verifiedAt: Date.now()})
        : revokePurchase(),
    );
    if (outcome !== 'invalid') {
      // After a failure the store still lists the purchase as unfinished, so it is tried again.
      await billing.finishPurchase().catch(() => {});
    }
    return outcome;
  };
}
