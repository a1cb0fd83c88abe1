import {createTestDependencies} from 'test/createTestDependencies';
import {
  createAccount,
  createSignInAction,
  SESSION_TOKEN,
} from 'test/factories/members';
import {flushListeners, launchApp} from 'test/launchApp';
import {setPushDeviceId} from '../push/slice';
import {getRetryDelay} from '../retryDelay';
import {signOut, startSession} from './actions';
import {selectToken} from './slice';

const SIGN_OUT_ROUTE = 'POST /auth/sign-out';
const REVOCATION = {headers: {Authorization: `Bearer ${SESSION_TOKEN}`}};

let phone;
let store;

async function launchPhone(storages = {}) {
  phone = {...createTestDependencies(), ...storages};
  phone.server.setResponse(SIGN_OUT_ROUTE, '');
  store = await launchApp(phone);
}

async function dispatchAction(action) {
  store.dispatch(action);
  await flushListeners();
}

function getRevocations() {
  return phone.server.getRequests(SIGN_OUT_ROUTE);
}

beforeEach(async () => {
  await launchPhone();
  await dispatchAction(createSignInAction());
  await dispatchAction(setPushDeviceId('device-1'));
});

test('sign-out revokes the token and unlinks the push device', async () => {
  await dispatchAction(signOut());

  expect(getRevocations()).toMatchObject([
    {...REVOCATION, body: {deviceId: 'device-1'}},
  ]);
});

test('a revoked token leaves TokenStorage', async () => {
  await dispatchAction(signOut());

  expect(await phone.tokenStorage.loadPendingRevocations()).toEqual([]);
});

test('a token that gets 401 leaves TokenStorage', async () => {
  phone.server.setError(SIGN_OUT_ROUTE, 401);

  await dispatchAction(signOut());

  expect(await phone.tokenStorage.loadPendingRevocations()).toEqual([]);
});

test('an offline sign-out is sent on reconnect', async () => {
  phone.networkMonitor.setOnline(false);
  await dispatchAction(signOut());

  phone.networkMonitor.setOnline(true);
  await flushListeners();

  expect(getRevocations()).toMatchObject([REVOCATION]);
});

test('a token from an earlier installation is revoked', async () => {
  await launchPhone({tokenStorage: phone.tokenStorage});

  expect(getRevocations()).toContainEqual(
    expect.objectContaining({
      headers: expect.objectContaining(REVOCATION.headers),
    }),
  );
});

describe('a failed revocation', () => {
  const signInAgain = startSession({
    token: 'new-token',
    member: createAccount(),
  });

  beforeEach(() => {
    phone.server.setError(SIGN_OUT_ROUTE, 503);
    return dispatchAction(signOut());
  });

  test('is retried after a delay', async () => {
    await jest.advanceTimersByTimeAsync(getRetryDelay(1));

    expect(getRevocations()).toMatchObject([REVOCATION, REVOCATION]);
  });

  test('is retried after a restart', async () => {
    const {stateStorage, tokenStorage} = phone;

    await launchPhone({stateStorage, tokenStorage});

    expect(getRevocations()).toMatchObject([REVOCATION]);
  });

  test('stays queued after a second sign-out', async () => {
    await dispatchAction(signInAgain);

    await dispatchAction(signOut());

    expect(await phone.tokenStorage.loadPendingRevocations()).toEqual([
      SESSION_TOKEN,
      'new-token',
    ]);
  });

  test('leaves a later session and its push link alone', async () => {
    await dispatchAction(signInAgain);
    phone.server.setError(SIGN_OUT_ROUTE, 401);

    await jest.advanceTimersByTimeAsync(getRetryDelay(1));

    expect(getRevocations()[1]).toMatchObject({
      ...REVOCATION,
      body: {deviceId: null},
    });
    expect(selectToken(store.getState())).toBe('new-token');
  });
});
