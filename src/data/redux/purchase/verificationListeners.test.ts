import {generatedApi} from 'data/api/generated/client';
import {expireSession} from 'data/api/responseActions';
import {createSignInAction, SESSION_TOKEN} from 'test/factories/members';
import {
  createPurchaseDependencies,
  createReinstalledDependencies,
  VERIFY_ROUTE,
} from 'test/factories/purchases';
import {flushListeners, launchApp} from 'test/launchApp';
import {setForeground} from '../device/slice';
import {initialPreferences} from '../preferences/slice';
import {signOut} from '../session/actions';
import {selectIsAdFree} from './slice';
import {purchaseAdRemoval} from './storeActions';

const ONE_HOUR_MS = 3_600_000;

let phone;
let store;

beforeEach(async () => {
  phone = createPurchaseDependencies();
  store = await launchApp(phone);
});

function isAdFree() {
  return selectIsAdFree(store.getState());
}

async function purchaseProduct() {
  await store.dispatch(purchaseAdRemoval());
  await flushListeners();
}

async function resumeAfterHours(hourCount: number) {
  jest.setSystemTime(Date.now() + hourCount * ONE_HOUR_MS);
  store.dispatch(setForeground(true));
  await flushListeners();
}

async function signInMember({adFree}) {
  const preferences = {...initialPreferences, adFree};
  phone.server.setResponse('GET /prefs', preferences);
  phone.server.setResponse('PUT /prefs', preferences);
  store.dispatch(createSignInAction());
  store.dispatch(generatedApi.endpoints.getPreferences.initiate());
  await flushListeners();
}

describe('an interrupted purchase', () => {
  test('completes at launch when the app never saw the receipt', async () => {
    await phone.billing.purchaseProduct();

    store = await launchApp(phone);

    expect(isAdFree()).toBe(true);
  });

  test('completes at launch when the store has finished it and the response was lost', async () => {
    phone.server.setError(VERIFY_ROUTE, 504);
    await purchaseProduct();

    const {stateStorage} = phone;
    store = await launchApp({...createPurchaseDependencies(), stateStorage});

    expect(isAdFree()).toBe(true);
  });

  test('completes on reconnect', async () => {
    phone.networkMonitor.setOnline(false);
    await purchaseProduct();
    expect(isAdFree()).toBe(false);

    phone.networkMonitor.setOnline(true);
    await flushListeners();

    expect(isAdFree()).toBe(true);
  });

  test.each([422, 503])(
    'stays unfinished in the store after a %d',
    async status => {
      phone.server.setError(VERIFY_ROUTE, status);

      await purchaseProduct();

      expect(await phone.billing.getUnfinishedReceipt()).not.toBeNull();
    },
  );
});

test('a receipt that the server reports as pending grants nothing', async () => {
  phone.server.setResponse(VERIFY_ROUTE, {status: 'pending', adFree: false});

  await purchaseProduct();

  expect(isAdFree()).toBe(false);
});

test('a reinstalled app sends no receipt until the user restores', async () => {
  phone = await createReinstalledDependencies();

  await launchApp(phone);

  expect(phone.server.getRequests(VERIFY_ROUTE)).toEqual([]);
});

describe('a verified purchase', () => {
  beforeEach(purchaseProduct);

  test('is finished in the store', async () => {
    expect(await phone.billing.getUnfinishedReceipt()).toBeNull();
  });

  test('applies after an offline restart', async () => {
    phone.networkMonitor.setOnline(false);

    store = await launchApp(phone);

    expect(isAdFree()).toBe(true);
  });

  test.each([
    [23, 1],
    [24, 2],
    [-48, 2],
  ])(
    'after %d hours has a verification count of %d',
    async (hourCount, expectedCount) => {
      await resumeAfterHours(hourCount);

      expect(phone.server.getRequests(VERIFY_ROUTE)).toHaveLength(
        expectedCount,
      );
    },
  );

  test('is revoked when the daily check finds a refund', async () => {
    phone.server.setResponse(VERIFY_ROUTE, {status: 'revoked', adFree: false});

    await resumeAfterHours(24);

    expect(isAdFree()).toBe(false);
  });

  test('is revoked when the store reports a refund', async () => {
    await phone.billing.setPurchaseStatus('revoked');
    await flushListeners();

    expect(isAdFree()).toBe(false);
  });

  test('stays revoked when an older check answers after the refund', async () => {
    let sendResponse;
    phone.server.setHandler(
      VERIFY_ROUTE,
      () => new Promise(resolve => (sendResponse = resolve)),
    );
    await resumeAfterHours(24);
    phone.server.setResponse(VERIFY_ROUTE, {status: 'revoked', adFree: false});
    await phone.billing.setPurchaseStatus('revoked');
    await flushListeners();

    sendResponse({status: 'active', adFree: true});
    await flushListeners();

    expect(isAdFree()).toBe(false);
  });

  test('survives a daily check with no network', async () => {
    phone.networkMonitor.setOnline(false);

    await resumeAfterHours(24 * 30);

    expect(isAdFree()).toBe(true);
  });

  test.each([429, 500, 503])(
    'survives a daily check that gets %d',
    async status => {
      phone.server.setError(VERIFY_ROUTE, status);

      await resumeAfterHours(24);

      expect(isAdFree()).toBe(true);
    },
  );

  test('is linked to a member who signs in', async () => {
    await signInMember({adFree: false});

    const {headers} = phone.server.getRequests(VERIFY_ROUTE).at(-1);
    expect(headers.Authorization).toBe(`Bearer ${SESSION_TOKEN}`);
  });

  test('survives sign-out', async () => {
    await signInMember({adFree: true});

    store.dispatch(signOut());

    expect(isAdFree()).toBe(true);
  });

  test('is replaced by the member’s other purchase after a refund', async () => {
    await signInMember({adFree: true});
    phone.server.setResponse(VERIFY_ROUTE, {status: 'revoked', adFree: true});

    await resumeAfterHours(24);

    expect(isAdFree()).toBe(true);
  });
});

describe('a member’s purchase from another phone', () => {
  beforeEach(() => signInMember({adFree: true}));

  test('removes ads', () => {
    expect(isAdFree()).toBe(true);
  });

  test.each([signOut(), expireSession()])('ends with $type', action => {
    store.dispatch(action);

    expect(isAdFree()).toBe(false);
  });
});
