import {expireSession} from 'data/api/responseActions';
import {createTestDependencies} from 'test/createTestDependencies';
import {createTestStore} from 'test/createTestStore';
import {setSpoilerFree} from './settings/slice';
import {stopAppStore} from './store';

async function createStoppedStore() {
  const dependencies = createTestDependencies();
  const appStore = await createTestStore(dependencies);
  await appStore.persistor.flush();
  stopAppStore(appStore);
  return {...appStore, dependencies};
}

test('a stopped store does not overwrite the stored state', async () => {
  const {store, persistor, dependencies} = await createStoppedStore();

  store.dispatch(setSpoilerFree(true));
  await persistor.flush();

  const next = await createTestStore(dependencies);
  expect(next.store.getState().settings.isSpoilerFree).toBe(false);
});

test('a 401 in a stopped store keeps the token of a later session', async () => {
  const {store, dependencies} = await createStoppedStore();
  await dependencies.tokenStorage.saveToken('later-token');

  store.dispatch(expireSession());

  expect(await dependencies.tokenStorage.loadToken()).toBe('later-token');
});
