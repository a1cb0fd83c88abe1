import {validate as isUuid} from 'uuid';
import {expireSession} from 'data/api/responseActions';
import {createTestDependencies} from 'test/createTestDependencies';
import {createSignInAction, SESSION_TOKEN} from 'test/factories/members';
import {flushListeners, launchApp} from 'test/launchApp';
import {setForeground} from '../device/slice';
import {editPreferences} from '../preferences/slice';
import {setLocationLocale, setSpoilerFree} from '../settings/slice';
import {cacheTopic} from '../topicCache/slice';

const REGISTER_ROUTE = 'PUT /push/token';
const DELETE_ROUTE = 'POST /push/token/delete';
const ONE_HOUR_MS = 3_600_000;

function setAllToggles(isOn: boolean) {
  const notify = {prominent: isOn, matchStart: isOn, matchResult: isOn};
  return editPreferences({type: 'setNotify', notify});
}

function followTopic(topicId: string) {
  return editPreferences({type: 'followTopic', topicId});
}

async function createPhone(overrides = {}) {
  const dependencies = {...createTestDependencies(), ...overrides};
  dependencies.server.setResponse(REGISTER_ROUTE, '');
  dependencies.server.setResponse(DELETE_ROUTE, '');
  await dependencies.pushRegistrar.setPermission('granted');
  return dependencies;
}

let phone;
let store;

beforeEach(async () => {
  phone = await createPhone();
  store = await launchApp(phone);
});

async function dispatchActions(...actions) {
  for (const action of actions) {
    store.dispatch(action);
    await flushListeners();
  }
}

async function restartApp() {
  phone = await createPhone({stateStorage: phone.stateStorage});
  store = await launchApp(phone);
}

function getBodies(route = REGISTER_ROUTE) {
  return phone.server.getRequests(route).map(request => request.body);
}

function getLastAuthorization() {
  return phone.server.getRequests(REGISTER_ROUTE).at(-1).headers.Authorization;
}

test('nothing is sent while notifications have never been on', async () => {
  await dispatchActions(followTopic('jannik-sinner'));

  expect([...getBodies(), ...getBodies(DELETE_ROUTE)]).toEqual([]);
});

test('turning notifications on registers the phone', async () => {
  await dispatchActions(followTopic('jannik-sinner'), setAllToggles(true));

  const [{deviceId, ...body}] = getBodies();
  expect(isUuid(deviceId)).toBe(true);
  expect(body).toEqual({
    platform: 'ios',
    token: await phone.pushRegistrar.getToken(),
    timeZone: 'Europe/London',
    isSpoilerFree: false,
    followedPlayerIds: ['jannik-sinner'],
    notify: {prominent: true, matchStart: true, matchResult: true},
  });
});

test('the registrar can fetch the VAPID key', async () => {
  phone.server.setResponse('GET /push/vapid-key', {publicKey: 'vapid-key'});
  const requestToken = jest.spyOn(phone.pushRegistrar, 'requestToken');

  await dispatchActions(setAllToggles(true));

  const [fetchVapidKey] = requestToken.mock.lastCall;
  expect(await fetchVapidKey()).toBe('vapid-key');
});

test('a token request with no answer is repeated', async () => {
  jest.spyOn(phone.pushRegistrar, 'requestToken').mockResolvedValueOnce();
  await dispatchActions(setAllToggles(true));
  expect(getBodies()).toHaveLength(0);

  await jest.advanceTimersByTimeAsync(5000);

  expect(getBodies()).toHaveLength(1);
});

describe('a registered phone', () => {
  let deviceId;

  beforeEach(async () => {
    await dispatchActions(setAllToggles(true));
    [{deviceId}] = getBodies();
  });

  test('registers again at launch, with the same deviceId', async () => {
    await restartApp();

    expect(getBodies()).toMatchObject([{deviceId}]);
  });

  test.each([
    [{followedPlayerIds: ['coco-gauff']}, followTopic('coco-gauff')],
    [{isSpoilerFree: true}, setSpoilerFree(true)],
    [
      {timeZone: 'Asia/Tokyo'},
      setLocationLocale({timeZone: 'Asia/Tokyo', region: 'JP'}),
    ],
    [
      {notify: {prominent: false}},
      editPreferences({type: 'setNotify', notify: {prominent: false}}),
    ],
  ])('sends the change %j', async (expectedFields, action) => {
    await dispatchActions(action);

    expect(getBodies()[1]).toMatchObject(expectedFields);
  });

  test('keeps a followed tournament on the phone', async () => {
    await dispatchActions(
      cacheTopic({id: 'wimbledon', type: 'tournament'}),
      followTopic('wimbledon'),
    );

    expect(getBodies()).toMatchObject([{followedPlayerIds: []}]);
  });

  test('sends a replaced token', async () => {
    await phone.pushRegistrar.setToken('new-token');
    await flushListeners();

    expect(getBodies()[1]).toMatchObject({deviceId, token: 'new-token'});
  });

  test('sends nothing on foreground when nothing changed', async () => {
    await dispatchActions(setForeground(false), setForeground(true));

    expect(getBodies()).toHaveLength(1);
  });

  test('links its row at sign-in', async () => {
    await dispatchActions(createSignInAction());

    expect(getLastAuthorization()).toBe(`Bearer ${SESSION_TOKEN}`);
  });

  test('unlinks its row when the session expires', async () => {
    await dispatchActions(createSignInAction(), expireSession());

    expect(getLastAuthorization()).toBeUndefined();
  });

  test('deletes its row once when every toggle is turned off', async () => {
    await dispatchActions(setAllToggles(false), setSpoilerFree(true));

    expect(getBodies(DELETE_ROUTE)).toEqual([{deviceId}]);
  });

  test('deletes its row when the permission is revoked', async () => {
    await phone.pushRegistrar.setPermission('denied');

    await dispatchActions(setForeground(true));

    expect(getBodies(DELETE_ROUTE)).toEqual([{deviceId}]);
  });

  test('completes an offline deletion after a restart', async () => {
    phone.networkMonitor.setOnline(false);
    await dispatchActions(setAllToggles(false));

    await restartApp();

    expect(getBodies(DELETE_ROUTE)).toEqual([{deviceId}]);
  });

  test('sends an offline change on reconnect', async () => {
    phone.networkMonitor.setOnline(false);
    await dispatchActions(setSpoilerFree(true));

    phone.networkMonitor.setOnline(true);
    await flushListeners();

    expect(getBodies()[1]).toMatchObject({isSpoilerFree: true});
  });

  test('retries a failed request after 5, 10 and 20 s', async () => {
    phone.server.setError(REGISTER_ROUTE, 503);
    await dispatchActions(setSpoilerFree(true));
    const requestCount = getBodies().length;

    await jest.advanceTimersByTimeAsync(35_000);

    expect(getBodies()).toHaveLength(requestCount + 3);
  });

  test('does not retry a request that the server refused as invalid', async () => {
    phone.server.setError(REGISTER_ROUTE, 422);
    await dispatchActions(setSpoilerFree(true));

    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

    expect(getBodies()).toHaveLength(2);
  });

  test('sends the changes made during a request in one later request', async () => {
    phone.server.setHandler(
      REGISTER_ROUTE,
      () => new Promise(resolve => setTimeout(resolve, 1000, '')),
    );
    await dispatchActions(...['a', 'b', 'c'].map(followTopic));

    await jest.advanceTimersByTimeAsync(3000);

    const sentIds = getBodies().map(body => body.followedPlayerIds);
    expect(sentIds).toEqual([[], ['a'], ['a', 'b', 'c']]);
  });
});
