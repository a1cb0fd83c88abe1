import {createAppStore} from 'data/redux/store';
import type {AppDependencies} from 'services/dependencies';

/** Returns a rehydrated store. A second call with the same `dependencies` acts as a restart. */
export async function createTestStore(dependencies: AppDependencies) {
  const appStore = createAppStore(dependencies);
  const {persistor} = appStore;
  await new Promise<void>(resolve => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });
  return appStore;
}
