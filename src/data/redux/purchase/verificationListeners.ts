import {generatedApi} from 'data/api/generated/client';
import {completeStartup, isResumeAction} from '../startup';
import type {RootState, StartListening} from '../types';
import {verifyReceipt} from './verifyReceipt';

const VERIFICATION_INTERVAL_MS = 24 * 60 * 60 * 1000;

function getDueReceipt({purchase}: RootState): string | null {
  const {receipt, verifiedAt} = purchase;
  // The absolute value covers a clock that was set back.
  const isDue =
    verifiedAt === null ||
    Math.abs(Date.now() - verifiedAt) >= VERIFICATION_INTERVAL_MS;
  return isDue ? receipt : null;
}

/** Verifies the receipts that the user is not waiting for. */
export function addVerificationListeners(startListening: StartListening): void {
  // The store reports an approved payment or a refund.
  startListening({
    actionCreator: completeStartup,
    effect: (_action, {dispatch, extra}) => {
      extra.billing.addReceiptListener(receipt =>
        dispatch(verifyReceipt(receipt)),
      );
    },
  });

  // A purchase was interrupted, or its daily check is due.
  startListening({
    predicate: isResumeAction,
    effect: async (_action, {dispatch, getState, extra}) => {
      // The stored receipt is still checked while the store is unavailable.
      const receipt =
        (await extra.billing.getUnfinishedReceipt().catch(() => null)) ??
        getDueReceipt(getState());
      if (receipt) {
        await dispatch(verifyReceipt(receipt));
      }
    },
  });

  // The account lacks this phone's purchase: verifying links it, or reveals its refund.
  startListening({
    matcher: generatedApi.endpoints.getPreferences.matchFulfilled,
    effect: async ({payload}, {dispatch, getState}) => {
      const {receipt} = getState().purchase;
      if (receipt && !payload.adFree) {
        await dispatch(verifyReceipt(receipt));
      }
    },
  });
}
