import type {AppDependencies} from 'services/dependencies';
import {FakeBilling} from './FakeBilling';
import {FakePushRegistrar} from './FakePushRegistrar';
import type {FakeServiceStorage} from './FakeServiceStorage';
import {PlaceholderAdSlot} from './PlaceholderAdSlot';

/** Fake ads, billing and push. Purchases survive a reinstall if `storeAccountStorage` does. */
export function createFakeServices(
  appStorage: FakeServiceStorage,
  storeAccountStorage: FakeServiceStorage = appStorage,
) {
  return {
    AdSlot: PlaceholderAdSlot,
    billing: new FakeBilling(storeAccountStorage),
    pushRegistrar: new FakePushRegistrar(appStorage),
  } satisfies Partial<AppDependencies>;
}
