import type {PurchaseStore} from 'data/api/generated/client';
import type {Unsubscribe} from 'types/subscription';

/** `pending` is a payment that awaits approval or cash. */
export type StoreResult =
  | {outcome: 'purchased'; receipt: string}
  | {outcome: 'pending' | 'cancelled' | 'notOwned'};

/** The store's billing, for the one product: ad removal. A store failure rejects the promise. */
export interface Billing {
  readonly store: PurchaseStore;
  /** Resolves to the price in the user's currency, or to null where the product is not sold. */
  getPrice(): Promise<string | null>;
  purchaseProduct(): Promise<StoreResult | {outcome: 'alreadyOwned'}>;
  /** Can ask the user to sign in to the store. */
  restorePurchase(): Promise<StoreResult>;
  /** Resolves to the receipt of a purchase that was paid for and never finished. */
  getUnfinishedReceipt(): Promise<string | null>;
  /** Tells the store that the server has processed the purchase. */
  finishPurchase(): Promise<void>;
  /** Reports changes made outside `purchaseProduct`, such as an approved payment or a refund. */
  addReceiptListener(listener: (receipt: string) => void): Unsubscribe;
}
