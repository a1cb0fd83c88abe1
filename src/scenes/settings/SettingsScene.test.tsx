import {act, screen} from '@testing-library/react-native';
import {cacheArticles} from 'data/redux/articleCache/slice';
import {editPreferences} from 'data/redux/preferences/slice';
import {setMemberAdFree} from 'data/redux/purchase/slice';
import {setNotificationPermission} from 'data/redux/push/slice';
import {
  selectRegion,
  selectTimeZone,
} from 'data/redux/settings/localeSelectors';
import {selectIsSpoilerFree} from 'data/redux/settings/slice';
import {createTestDependencies} from 'test/createTestDependencies';
import {createArticle} from 'test/factories/articles';
import {createAccount, createSignInAction} from 'test/factories/members';
import {pressControl} from 'test/interactions';
import {advanceTime, renderScene} from 'test/renderScene';
import {SettingsScene} from '.';

async function renderWithPermission(permission) {
  const dependencies = createTestDependencies();
  await dependencies.pushRegistrar.setPermission(permission);
  const actions = [setNotificationPermission(permission)];
  return renderScene(SettingsScene, {dependencies, actions});
}

function renderSignedIn() {
  return renderScene(SettingsScene, {actions: [createSignInAction()]});
}

function getSwitch(name) {
  return screen.getByRole('switch', {name});
}

test.each([
  ['Prominent events', 'prominent'],
  ['Match start', 'matchStart'],
  ['Match result', 'matchResult'],
])('"%s" sets notify.%s', async (label, name) => {
  const {store} = await renderWithPermission('granted');

  await pressControl(label, 'switch');

  expect(getSwitch(label)).toBeChecked();
  expect(store.getState().preferences.notify[name]).toBe(true);
});

test('a denied permission shows a banner that opens system settings', async () => {
  const {dependencies} = await renderWithPermission('denied');
  const openSettings = jest.spyOn(dependencies.pushRegistrar, 'openSettings');

  await pressControl(/Open system settings/);

  expect(openSettings).toHaveBeenCalled();
});

test('a granted permission shows no banner', async () => {
  await renderWithPermission('granted');

  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('a phone without a push service shows a banner', async () => {
  const dependencies = createTestDependencies();
  dependencies.pushRegistrar.hasPushService = () => false;

  await renderScene(SettingsScene, {dependencies});

  expect(screen.getByText('Alerts can’t reach this phone')).toBeOnTheScreen();
});

test('turns spoiler-free mode on', async () => {
  const {store} = await renderScene(SettingsScene);

  await pressControl('Spoiler-free mode', 'switch');

  expect(selectIsSpoilerFree(store.getState())).toBe(true);
});

describe('location', () => {
  const toggleLocation = () => pressControl('Use my location', 'switch');

  test('sets the time zone and region', async () => {
    const {store} = await renderScene(SettingsScene);

    await toggleLocation();

    expect(screen.getByText(/Showing Melbourne time/)).toBeOnTheScreen();
    expect(selectRegion(store.getState())).toBe('AU');
  });

  test('turning it off restores the time zone of the phone', async () => {
    const {store} = await renderScene(SettingsScene);
    await toggleLocation();

    await toggleLocation();

    expect(selectTimeZone(store.getState())).toBe('Europe/London');
  });

  test('a denied permission offers system settings', async () => {
    const {geolocation} = (await renderScene(SettingsScene)).dependencies;
    geolocation.requestPermission.mockResolvedValue(false);
    await toggleLocation();

    await pressControl('Settings');

    expect(getSwitch('Use my location')).not.toBeChecked();
    expect(geolocation.openSettings).toHaveBeenCalled();
  });

  test('a rejected permission request counts as a denial', async () => {
    const {geolocation} = (await renderScene(SettingsScene)).dependencies;
    geolocation.requestPermission.mockRejectedValue(new Error());

    await toggleLocation();

    expect(screen.getByRole('button', {name: 'Settings'})).toBeOnTheScreen();
  });

  test('a position that never arrives times out', async () => {
    const {geolocation} = (await renderScene(SettingsScene)).dependencies;
    geolocation.getCoarsePosition.mockReturnValue(new Promise(() => {}));
    await toggleLocation();

    await advanceTime(10_000);

    expect(screen.getByText(/We couldn’t find you/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('shares the account as a JSON file', async () => {
    const {fileExporter, server} = (await renderSignedIn()).dependencies;
    server.setResponse('GET /me/export', {account: createAccount()});

    await pressControl('Export my data');

    const [[, json]] = fileExporter.shareJsonFile.mock.calls;
    expect(JSON.parse(json)).toEqual({account: createAccount()});
  });

  test('is busy while the request is pending', async () => {
    const {server} = (await renderSignedIn()).dependencies;
    server.setPending('GET /me/export');

    await pressControl('Export my data');

    expect(screen.getByRole('button', {name: 'Export my data'})).toBeBusy();
  });

  test('reports a failure', async () => {
    const {networkMonitor} = (await renderSignedIn()).dependencies;
    await act(async () => networkMonitor.setOnline(false));

    await pressControl('Export my data');

    expect(screen.getByText(/We can’t reach Changeover/)).toBeOnTheScreen();
  });
});

test('Clear cache removes articles and images, and keeps follows', async () => {
  const {dependencies, store} = await renderScene(SettingsScene, {
    actions: [
      cacheArticles([createArticle()]),
      editPreferences({type: 'followTopic', topicId: 'clay'}),
    ],
  });
  await pressControl('Clear cache');

  await pressControl('Clear');

  expect(dependencies.imageCache.clearImages).toHaveBeenCalled();
  expect(store.getState()).toMatchObject({
    articleCache: {articles: []},
    preferences: {followedTopicIds: ['clay']},
  });
});

test.each([
  ['Remove ads', {name: 'AdRemoval'}],
  ['Send feedback', {name: 'Feedback'}],
  ['Delete my account and data', {name: 'DeleteAccount'}],
  ['Privacy policy', {params: {url: 'https://api.example.com/privacy'}}],
  ['Community rules', {params: {url: 'https://api.example.com/rules'}}],
  ['Contact us', {params: {url: 'https://api.example.com/contact'}}],
])('"%s" opens %j', async (label, expectedRoute) => {
  const {navigation} = await renderSignedIn();

  await pressControl(label);

  expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
});

test('Restore purchase reports its outcome', async () => {
  await renderScene(SettingsScene);

  await pressControl('Restore purchase');

  expect(await screen.findByText(/We found no purchase/)).toBeOnTheScreen();
});

test('a supporter is not offered ad removal', async () => {
  await renderScene(SettingsScene, {actions: [setMemberAdFree(true)]});

  expect(screen.getByText('You’re a supporter')).toBeOnTheScreen();
  expect(screen.queryByText('Remove ads')).toBeNull();
});

test('a reader has no export or deletion', async () => {
  await renderScene(SettingsScene);

  expect(screen.queryByText(/Export my data|Delete my account/)).toBeNull();
});

test('shows the version', async () => {
  await renderScene(SettingsScene);

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

test('opens the credits', async () => {
  await renderScene(SettingsScene);

  await pressControl('Credits');

  expect(screen.getByText('Nunito')).toBeOnTheScreen();
});
