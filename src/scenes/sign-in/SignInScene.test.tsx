import {act, fireEvent, screen} from '@testing-library/react-native';
import {expireSession} from 'data/api/responseActions';
import {selectCurrentMember} from 'data/redux/account/selectors';
import {createTestDependencies} from 'test/createTestDependencies';
import {
  createAccount,
  createOwnProfile,
  createSignInAction,
} from 'test/factories/members';
import {enterText, pressControl} from 'test/interactions';
import {advanceTime, renderScene} from 'test/renderScene';
import {SignInScene} from '.';

const RESEND_DELAY_MS = 30_000;
const CODE_LIFETIME_MS = 600_000;

async function renderEmailStep({member = createAccount(), actions = []} = {}) {
  const dependencies = createTestDependencies();
  const {server} = dependencies;
  server.setHandler('POST /auth/request', () => ({
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MS).toISOString(),
    resendAt: new Date(Date.now() + RESEND_DELAY_MS).toISOString(),
    maxAttemptCount: 5,
  }));
  server.setResponse('POST /auth/verify', {token: 'token', member});
  return {server, ...(await renderScene(SignInScene, {dependencies, actions}))};
}

async function submitEmail(email = 'kim@example.com') {
  await enterText('Email', email);
  await pressControl('Send code');
}

async function renderCodeStep(options) {
  const rendered = await renderEmailStep(options);
  await submitEmail();
  return rendered;
}

function enterCode() {
  return enterText('Six-digit code', '123456');
}

async function renderNameStep() {
  const rendered = await renderCodeStep({
    member: createAccount({hasGeneratedName: true}),
  });
  await enterCode();
  return rendered;
}

/** Moves the clock, and lets the countdown's next tick read it. */
async function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
  await advanceTime(1000);
}

describe('email step', () => {
  test('rejects a malformed address without a request', async () => {
    const {server} = await renderEmailStep();

    await submitEmail('kim');

    expect(screen.getByText('Enter a valid email address.')).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/request')).toEqual([]);
  });

  test('the keyboard submits the trimmed address', async () => {
    const {server} = await renderEmailStep();
    await enterText('Email', ' kim@example.com ');

    await act(async () =>
      fireEvent(screen.getByLabelText('Email'), 'submitEditing'),
    );

    expect(server.getRequests('POST /auth/request')).toMatchObject([
      {body: {email: 'kim@example.com'}},
    ]);
  });

  test.each([
    [422, 'email'],
    [429, null],
  ])(
    'shows the message of a %i and keeps the address',
    async (status, field) => {
      const {server} = await renderEmailStep();
      server.setError('POST /auth/request', status, 'Server message', field);

      await submitEmail();

      expect(screen.getByText('Server message')).toBeOnTheScreen();
      expect(screen.getByDisplayValue('kim@example.com')).toBeOnTheScreen();
    },
  );

  test('shows the offline banner', async () => {
    const {dependencies} = await renderEmailStep();

    await act(async () => dependencies.networkMonitor.setOnline(false));

    expect(screen.getByText(/connect to sign in/)).toBeOnTheScreen();
  });

  test('explains an expired session and fills in its address', async () => {
    await renderEmailStep({actions: [createSignInAction(), expireSession()]});

    expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('kim@example.com')).toBeOnTheScreen();
  });
});

describe('code step', () => {
  test('the sixth digit signs in and closes the prompt', async () => {
    const {navigation, store} = await renderCodeStep();

    await enterCode();

    expect(selectCurrentMember(store.getState())).toEqual(createAccount());
    expect(navigation.getCurrentRoute().name).toBe('Tabs');
  });

  test('an incomplete code uses no attempt', async () => {
    const {server} = await renderCodeStep();
    await enterText('Six-digit code', '123');

    await pressControl('Verify code');

    expect(screen.getByText('Enter all six digits.')).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/verify')).toEqual([]);
  });

  test('a wrong code is cleared and shows the attempts left', async () => {
    const {server} = await renderCodeStep();
    server.setError('POST /auth/verify', 422, '4 attempts left.', 'code');

    await enterCode();

    expect(screen.getByText('4 attempts left.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  test('a server failure keeps the code for a retry', async () => {
    const {server} = await renderCodeStep();
    server.setError('POST /auth/verify');
    await enterCode();

    await pressControl('Verify code');

    expect(server.getRequests('POST /auth/verify')[1].body.code).toBe('123456');
  });

  test('an exhausted code disables the field', async () => {
    const {server} = await renderCodeStep();
    server.setError('POST /auth/verify', 410, 'Too many attempts.', 'code');

    await enterCode();

    expect(screen.getByText('Too many attempts.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Six-digit code')).toHaveProp(
      'readOnly',
      true,
    );
  });

  test('the code expires without a request', async () => {
    await renderCodeStep();

    await skipTime(CODE_LIFETIME_MS);

    expect(screen.getByText(/That code has expired/)).toBeOnTheScreen();
  });

  test('a new code replaces an expired one', async () => {
    await renderCodeStep();
    await skipTime(CODE_LIFETIME_MS);

    await pressControl('Send a new code');

    expect(screen.queryByText(/That code has expired/)).toBeNull();
    expect(screen.getByRole('button', {name: 'Verify code'})).toBeEnabled();
  });

  test('resending becomes available after the countdown', async () => {
    await renderCodeStep();
    expect(
      screen.getByRole('button', {name: 'New code in 0:30'}),
    ).toBeDisabled();

    await skipTime(RESEND_DELAY_MS);

    expect(screen.getByRole('button', {name: 'Send a new code'})).toBeEnabled();
  });

  test.each([
    ['kim@example.com', 1],
    ['dan@example.com', 2],
  ])(
    'changing the email to %s makes %i requests in all',
    async (email, expectedCount) => {
      const {server} = await renderCodeStep();
      await pressControl('Change email');

      await submitEmail(email);

      expect(screen.getByText(new RegExp(email))).toBeOnTheScreen();
      expect(server.getRequests('POST /auth/request')).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe('name step', () => {
  test('saves the name and closes the prompt', async () => {
    const {navigation, server, store} = await renderNameStep();
    server.setHandler('PATCH /me', ({body}) => createOwnProfile(body));
    await enterText('Display name', 'dropshot_dan');

    await pressControl('Continue');

    expect(selectCurrentMember(store.getState()).displayName).toBe(
      'dropshot_dan',
    );
    expect(navigation.getCurrentRoute().name).toBe('Tabs');
  });

  test('shows that a name is taken', async () => {
    const {server} = await renderNameStep();
    server.setError('PATCH /me', 409, 'That name is taken.', 'displayName');
    await enterText('Display name', 'dropshot_dan');

    await pressControl('Continue');

    expect(screen.getByText('That name is taken.')).toBeOnTheScreen();
  });

  test('Skip closes the prompt and keeps the session', async () => {
    const {navigation, store} = await renderNameStep();

    await pressControl('Skip');

    expect(selectCurrentMember(store.getState())).not.toBeNull();
    expect(navigation.getCurrentRoute().name).toBe('Tabs');
  });
});
