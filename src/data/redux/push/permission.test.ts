import {createTestDependencies} from 'test/createTestDependencies';
import {flushListeners, launchApp} from 'test/launchApp';
import {setForeground} from '../device/slice';
import {editPreferences, selectNotify} from '../preferences/slice';
import {requestNotificationPermission} from './permission';
import {selectNotificationPermission} from './slice';

const ALL_ON = {prominent: true, matchStart: true, matchResult: true};
const ALL_OFF = {prominent: false, matchStart: false, matchResult: false};

async function setUpApp(systemPermission?: 'granted' | 'denied') {
  const dependencies = createTestDependencies();
  const {pushRegistrar} = dependencies;
  if (systemPermission) {
    await pushRegistrar.setPermission(systemPermission);
  }
  const store = await launchApp(dependencies);

  async function changeSystemPermission(permission: 'granted' | 'denied') {
    await pushRegistrar.setPermission(permission);
    store.dispatch(setForeground(true));
    await flushListeners();
  }

  return {store, pushRegistrar, changeSystemPermission};
}

test('the permission is undetermined until the user is asked', async () => {
  const {store} = await setUpApp();

  expect(selectNotificationPermission(store.getState())).toBe('undetermined');
});

test('allowing notifications turns on all three toggles', async () => {
  const {store} = await setUpApp();

  await store.dispatch(requestNotificationPermission());

  expect(selectNotify(store.getState())).toEqual(ALL_ON);
});

test('allowing notifications keeps toggles chosen on another phone', async () => {
  const {store} = await setUpApp();
  store.dispatch(
    editPreferences({type: 'setNotify', notify: {matchStart: true}}),
  );

  await store.dispatch(requestNotificationPermission());

  expect(selectNotify(store.getState())).toEqual({
    ...ALL_OFF,
    matchStart: true,
  });
});

test('a denial leaves the toggles off', async () => {
  const {store} = await setUpApp('denied');

  await store.dispatch(requestNotificationPermission());

  expect(selectNotificationPermission(store.getState())).toBe('denied');
  expect(selectNotify(store.getState())).toEqual(ALL_OFF);
});

test('a rejected system request counts as a denial', async () => {
  const {store, pushRegistrar} = await setUpApp();
  jest.spyOn(pushRegistrar, 'requestPermission').mockRejectedValue(new Error());

  expect(await store.dispatch(requestNotificationPermission())).toBe(false);
});

test('a permission revoked in the system settings is read on foreground', async () => {
  const {store, changeSystemPermission} = await setUpApp('granted');

  await changeSystemPermission('denied');

  expect(selectNotificationPermission(store.getState())).toBe('denied');
});

test('a permission granted in the system settings turns on the toggles', async () => {
  const {store, changeSystemPermission} = await setUpApp('denied');
  await store.dispatch(requestNotificationPermission());

  await changeSystemPermission('granted');

  expect(selectNotify(store.getState())).toEqual(ALL_ON);
});

test('a permission that the system grants by default turns on no toggle', async () => {
  const {store} = await setUpApp('granted');

  expect(selectNotificationPermission(store.getState())).toBe('granted');
  expect(selectNotify(store.getState())).toEqual(ALL_OFF);
});
