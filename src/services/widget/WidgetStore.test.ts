import {createTestDependencies} from 'test/createTestDependencies';
import {createWidget} from 'test/factories/widget';
import {WidgetStore} from './WidgetStore';

const SETTINGS = {
  url: 'https://api.example.com/widget',
  headers: {'X-Blocked-Source-Ids': 'wire'},
  snapshotKey: 'first',
  timeZone: null,
};
const ROUTE = `GET ${SETTINGS.url}`;
const RESPONSE_DELAY_MS = 1000;

async function setUpStore() {
  const {server, stateStorage, httpClient} = createTestDependencies();
  const createStore = () => new WidgetStore(stateStorage, httpClient);
  const store = createStore();
  await store.saveSettings(SETTINGS);
  server.setResponse(ROUTE, createWidget());

  async function startDelayedRefresh() {
    server.setHandler(
      ROUTE,
      () =>
        new Promise(resolve =>
          setTimeout(resolve, RESPONSE_DELAY_MS, createWidget()),
        ),
    );
    store.refreshSnapshot();
    await jest.advanceTimersByTimeAsync(0);
  }

  return {server, store, createStore, startDelayedRefresh};
}

test('has no content before the app has saved settings', async () => {
  const {stateStorage, httpClient} = createTestDependencies();
  const store = new WidgetStore(stateStorage, httpClient);

  await store.refreshSnapshot();

  expect(await store.loadContent()).toBeNull();
});

test('a new process sends the saved headers', async () => {
  const {server, createStore} = await setUpStore();

  await createStore().refreshSnapshot();

  expect(server.getRequests(ROUTE)).toMatchObject([
    {headers: SETTINGS.headers},
  ]);
});

test('keeps the snapshot after an error response', async () => {
  const {server, store} = await setUpStore();
  await store.refreshSnapshot();

  server.setError(ROUTE);
  await store.refreshSnapshot();

  expect(await store.loadContent()).toEqual(createWidget());
});

test('keeps the snapshot after a response that is not JSON', async () => {
  const {server, store} = await setUpStore();
  await store.refreshSnapshot();

  server.setResponse(ROUTE, '<html>Maintenance</html>');
  await store.refreshSnapshot();

  expect(await store.loadContent()).toEqual(createWidget());
});

test('hides a response that was requested before snapshotKey changed', async () => {
  const {store, startDelayedRefresh} = await setUpStore();
  await startDelayedRefresh();

  await store.saveSettings({...SETTINGS, snapshotKey: 'second'});
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

  expect(await store.loadContent()).toBeNull();
});

test('a late response does not replace a newer one', async () => {
  const {server, store, startDelayedRefresh} = await setUpStore();
  const newerContent = createWidget({match: null});
  await startDelayedRefresh();

  server.setResponse(ROUTE, newerContent);
  await store.refreshSnapshot();
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

  expect(await store.loadContent()).toEqual(newerContent);
});
