import {v4 as createUuid} from 'uuid';
import type {PurchaseStatus} from 'data/api/generated/client';
import type {Billing, StoreResult} from 'services/billing';
import type {Unsubscribe} from 'types/subscription';
import {BufferedEmitter} from 'utils/BufferedEmitter';
import type {FakeServiceStorage} from './FakeServiceStorage';

const OUTCOME_KEY = 'fake-store-outcome';
const PURCHASE_KEY = 'fake-store-purchase';
const PRICE = '£3.99';

/** `unavailable` and `unresponsive` also apply to the price and to a restore. */
export const FAKE_STORE_OUTCOMES = [
  'purchased',
  'pending',
  'cancelled',
  'failed',
  'unavailable',
  'unresponsive',
] as const;

export type FakeStoreOutcome = (typeof FAKE_STORE_OUTCOMES)[number];

interface FakePurchase {
  id: string;
  status: PurchaseStatus;
  isFinished: boolean;
}

/** The format that the development server's verifier accepts. */
function formatReceipt({id, status}: FakePurchase): string {
  return `fake:${status}:${id}`;
}

function buildResult(purchase: FakePurchase | null): StoreResult {
  if (purchase?.status === 'active') {
    return {outcome: 'purchased', receipt: formatReceipt(purchase)};
  }
  return {outcome: purchase?.status === 'pending' ? 'pending' : 'notOwned'};
}

/** A store account. It lives in `storage`, apart from the app's state, so a reinstall can restore. */
export class FakeBilling implements Billing {
  readonly store = 'app_store';
  private readonly receipts = new BufferedEmitter<string>();

  constructor(private readonly storage: FakeServiceStorage) {}

  async getPrice(): Promise<string | null> {
    await this.connectToStore();
    return PRICE;
  }

  async purchaseProduct(): Promise<StoreResult | {outcome: 'alreadyOwned'}> {
    await this.connectToStore();
    const outcome = await this.getOutcome();
    if (outcome === 'failed') {
      throw new Error('simulated payment failure: outcome=failed');
    }
    if (outcome === 'cancelled') {
      return {outcome};
    }
    if ((await this.getPurchase())?.status === 'active') {
      return {outcome: 'alreadyOwned'};
    }
    const purchase: FakePurchase = {
      id: createUuid(),
      status: outcome === 'pending' ? 'pending' : 'active',
      isFinished: false,
    };
    await this.savePurchase(purchase);
    return buildResult(purchase);
  }

  async restorePurchase(): Promise<StoreResult> {
    await this.connectToStore();
    return buildResult(await this.getPurchase());
  }

  async getUnfinishedReceipt(): Promise<string | null> {
    const purchase = await this.getPurchase();
    return purchase?.status === 'active' && !purchase.isFinished
      ? formatReceipt(purchase)
      : null;
  }

  async finishPurchase(): Promise<void> {
    const purchase = await this.getPurchase();
    if (purchase) {
      await this.savePurchase({...purchase, isFinished: true});
    }
  }

  addReceiptListener(listener: (receipt: string) => void): Unsubscribe {
    return this.receipts.addListener(listener);
  }

  async getOutcome(): Promise<FakeStoreOutcome> {
    const value = await this.storage.getItem(OUTCOME_KEY);
    return FAKE_STORE_OUTCOMES.find(name => name === value) ?? 'purchased';
  }

  setOutcome(outcome: FakeStoreOutcome): Promise<void> {
    return this.storage.setItem(OUTCOME_KEY, outcome);
  }

  async getPurchase(): Promise<FakePurchase | null> {
    return JSON.parse((await this.storage.getItem(PURCHASE_KEY)) ?? 'null');
  }

  /** `active` approves a pending payment, and `revoked` refunds the purchase. */
  async setPurchaseStatus(status: 'active' | 'revoked'): Promise<void> {
    const purchase = await this.getPurchase();
    if (!purchase) {
      throw new Error(`cannot set status=${status}: the store has no purchase`);
    }
    await this.savePurchase({...purchase, status});
    this.receipts.emit(formatReceipt({...purchase, status}));
  }

  private savePurchase(purchase: FakePurchase): Promise<void> {
    return this.storage.setItem(PURCHASE_KEY, JSON.stringify(purchase));
  }

  private async connectToStore(): Promise<void> {
    const outcome = await this.getOutcome();
    if (outcome === 'unavailable') {
      throw new Error('simulated store outage: outcome=unavailable');
    }
    if (outcome === 'unresponsive') {
      await new Promise(() => {});
    }
  }
}
