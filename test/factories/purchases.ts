import {createTestDependencies} from '../createTestDependencies';
import type {FakeServer} from '../FakeServer';

export const VERIFY_ROUTE = 'POST /purchases/verify';

/** Answers as the development server does: with the status that the fake receipt names. */
export function acceptFakeReceipts(server: FakeServer) {
  server.setHandler(VERIFY_ROUTE, ({body}) => {
    const status = (body as {receipt: string}).receipt.split(':')[1];
    return {status, adFree: status === 'active'};
  });
}

export function createPurchaseDependencies() {
  const dependencies = createTestDependencies();
  acceptFakeReceipts(dependencies.server);
  return dependencies;
}

/** A new installation whose store account bought ad removal earlier. */
export async function createReinstalledDependencies() {
  const dependencies = createPurchaseDependencies();
  await dependencies.billing.purchaseProduct();
  await dependencies.billing.finishPurchase();
  return dependencies;
}
