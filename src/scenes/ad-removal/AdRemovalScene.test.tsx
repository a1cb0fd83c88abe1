import {act, screen} from '@testing-library/react-native';
import {setMemberAdFree} from 'data/redux/purchase/slice';
import {
  acceptFakeReceipts,
  createPurchaseDependencies,
  createReinstalledDependencies,
  VERIFY_ROUTE,
} from 'test/factories/purchases';
import {pressControl} from 'test/interactions';
import {advanceTime, renderScene} from 'test/renderScene';
import {AdRemovalScene} from '.';

const PURCHASE_LABEL = 'Remove ads for £3.99';
const RESTORE_LABEL = 'Restore purchase';

let dependencies;

beforeEach(() => {
  dependencies = createPurchaseDependencies();
});

function getButton(name) {
  return screen.getByRole('button', {name});
}

async function renderPaywall(options = {}) {
  const rendered = await renderScene(AdRemovalScene, {
    dependencies,
    ...options,
  });
  await advanceTime(100);
  return rendered;
}

describe('price', () => {
  test('blocks the purchase while it loads', async () => {
    await dependencies.billing.setOutcome('unresponsive');

    await renderPaywall();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(getButton('Remove ads')).toBeDisabled();
  });

  test('loads on Retry after the store was unavailable', async () => {
    await dependencies.billing.setOutcome('unavailable');
    await renderPaywall();
    expect(screen.getByText('Not available right now')).toBeOnTheScreen();

    await dependencies.billing.setOutcome('purchased');
    await pressControl('Retry');

    expect(getButton(PURCHASE_LABEL)).toBeEnabled();
  });
});

test('an offline phone can neither buy nor restore', async () => {
  dependencies.networkMonitor.setOnline(false);

  await renderPaywall();

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(getButton(PURCHASE_LABEL)).toBeDisabled();
  expect(getButton(RESTORE_LABEL)).toBeDisabled();
});

test('a supporter sees no offer, and Done closes the paywall', async () => {
  const {navigation} = await renderPaywall({
    actions: [setMemberAdFree(true)],
  });
  expect(screen.getByText('You’re ad-free')).toBeOnTheScreen();

  await pressControl('Done');

  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});

describe('purchase', () => {
  test.each([
    ['purchased', 'Purchase complete', 'Done'],
    ['pending', 'Waiting for your payment', 'Done'],
    ['cancelled', 'Cancelled', PURCHASE_LABEL],
    ['failed', 'That didn’t go through', PURCHASE_LABEL],
  ])(
    'with outcome=%s shows "%s" and the button "%s"',
    async (outcome, title, buttonLabel) => {
      await dependencies.billing.setOutcome(outcome);
      await renderPaywall();

      await pressControl(PURCHASE_LABEL);

      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(getButton(buttonLabel)).toBeEnabled();
    },
  );

  test('in progress accepts no second operation', async () => {
    dependencies.server.setPending(VERIFY_ROUTE);
    await renderPaywall();
    await pressControl(PURCHASE_LABEL);

    await pressControl('Completing purchase…');
    await pressControl(RESTORE_LABEL);

    expect(dependencies.server.getRequests(VERIFY_ROUTE)).toHaveLength(1);
  });

  test('completes when its pending payment is approved', async () => {
    await dependencies.billing.setOutcome('pending');
    await renderPaywall();
    await pressControl(PURCHASE_LABEL);

    await act(() => dependencies.billing.setPurchaseStatus('active'));

    expect(await screen.findByText('Purchase complete')).toBeOnTheScreen();
  });

  test('that is unverified offers a confirmation instead of a second payment', async () => {
    dependencies.server.setError(VERIFY_ROUTE, 503);
    await renderPaywall();
    await pressControl(PURCHASE_LABEL);
    expect(screen.getByText('Almost there')).toBeOnTheScreen();

    acceptFakeReceipts(dependencies.server);
    await pressControl('Confirm purchase');

    expect(screen.getByText('Purchase complete')).toBeOnTheScreen();
  });

  test('with a refused receipt says so', async () => {
    dependencies.server.setError(VERIFY_ROUTE, 422);
    await renderPaywall();

    await pressControl(PURCHASE_LABEL);

    expect(screen.getByText('Purchase not confirmed')).toBeOnTheScreen();
  });

  test('that is refunded while the paywall is open says so', async () => {
    await renderPaywall();
    await pressControl(PURCHASE_LABEL);

    await act(() => dependencies.billing.setPurchaseStatus('revoked'));
    await advanceTime(100);

    expect(screen.getByText('Purchase refunded')).toBeOnTheScreen();
  });

  test('of an owned product restores it', async () => {
    dependencies = await createReinstalledDependencies();
    await renderPaywall();

    await pressControl(PURCHASE_LABEL);

    expect(screen.getByText('Purchase restored')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('finds an earlier purchase', async () => {
    dependencies = await createReinstalledDependencies();
    await renderPaywall();

    await pressControl(RESTORE_LABEL);

    expect(screen.getByText('Purchase restored')).toBeOnTheScreen();
  });

  test('says when the account has no purchase', async () => {
    await renderPaywall();

    await pressControl(RESTORE_LABEL);

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('names the store that it cannot reach', async () => {
    await renderPaywall();
    await dependencies.billing.setOutcome('unavailable');

    await pressControl(RESTORE_LABEL);

    expect(screen.getByText(/can’t reach the App Store/)).toBeOnTheScreen();
  });
});
