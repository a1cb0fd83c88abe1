import {accountApi} from 'data/api/accountApi';
import {createTestDependencies} from 'test/createTestDependencies';
import {
  createOwnProfile,
  createSignInAction,
  SESSION_TOKEN,
} from 'test/factories/members';
import {HttpError} from 'test/FakeServer';
import {flushListeners, launchApp} from 'test/launchApp';
import {selectCurrentMember} from '../account/selectors';
import {setForeground} from '../device/slice';
import {updateFeedbackDraft} from '../feedbackDraft/slice';
import {editPreferences} from '../preferences/slice';
import {signOut} from './actions';
import {selectToken, setToken} from './slice';

// Drafts are written at intervals.
const STORAGE_WRITE_DELAY_MS = 5000;

const {deleteAccount, getHealth, getOwnProfile} = accountApi.endpoints;

let dependencies;
let store;

beforeEach(async () => {
  dependencies = createTestDependencies();
  dependencies.server.setResponse('GET /me', createOwnProfile());
  dependencies.server.setResponse('POST /auth/sign-out', '');
  store = await launchApp(dependencies);
  store.dispatch(createSignInAction());
  await flushListeners();
});

async function readStoredText() {
  await jest.advanceTimersByTimeAsync(STORAGE_WRITE_DELAY_MS);
  return [...dependencies.stateStorage.values.values()].join();
}

test('a restart without a connection restores the member', async () => {
  dependencies.networkMonitor.setOnline(false);

  const restarted = await launchApp(dependencies);

  expect(selectCurrentMember(restarted.getState()).id).toBe('member-1');
});

test('the token is stored only in TokenStorage', async () => {
  expect(await dependencies.tokenStorage.loadToken()).toBe(SESSION_TOKEN);
  expect(await readStoredText()).not.toContain(SESSION_TOKEN);
});

test('a token from an earlier installation is deleted', async () => {
  const {stateStorage} = createTestDependencies();

  const reinstalled = await launchApp({...dependencies, stateStorage});

  expect(selectToken(reinstalled.getState())).toBeNull();
  expect(await dependencies.tokenStorage.loadToken()).toBeNull();
});

test('a return to the foreground refreshes the member', async () => {
  dependencies.server.setResponse(
    'GET /me',
    createOwnProfile({role: 'moderator'}),
  );

  store.dispatch(setForeground(true));
  await flushListeners();

  expect(selectCurrentMember(store.getState()).role).toBe('moderator');
});

describe('sign-out', () => {
  test('leaves no member data in the store or in storage', async () => {
    await store.dispatch(getOwnProfile.initiate());
    store.dispatch(editPreferences({type: 'followTopic', topicId: 'clay'}));
    store.dispatch(updateFeedbackDraft({message: 'Unsent'}));

    store.dispatch(signOut());
    await flushListeners();

    const text = JSON.stringify(store.getState()) + (await readStoredText());
    expect(text).not.toMatch(/kim|clay|Unsent|session-token/);
  });

  test('persists no token while its revocation is pending', async () => {
    dependencies.server.setError('POST /auth/sign-out');

    store.dispatch(signOut());

    expect(await readStoredText()).not.toContain(SESSION_TOKEN);
  });

  test('deletes the token, picked photos, cached images and exports', async () => {
    await dependencies.imagePicker.pickImages(1);

    store.dispatch(signOut());
    await flushListeners();

    expect(await dependencies.tokenStorage.loadToken()).toBeNull();
    expect(dependencies.imagePicker.storedFileNames.size).toBe(0);
    expect(dependencies.imageCache.clearImages).toHaveBeenCalled();
    expect(dependencies.fileExporter.deleteExportedFiles).toHaveBeenCalled();
  });
});

describe('a 401', () => {
  test('deletes the token and keeps drafts', async () => {
    store.dispatch(updateFeedbackDraft({message: 'Unsent'}));
    dependencies.server.setError('GET /me', 401);

    await store.dispatch(getOwnProfile.initiate());

    expect(await dependencies.tokenStorage.loadToken()).toBeNull();
    expect(store.getState().feedbackDraft.message).toBe('Unsent');
  });

  test('repeats a public query without the token', async () => {
    dependencies.server.setHandler('GET /health', ({headers}) =>
      headers.Authorization
        ? Promise.reject(new HttpError(401, 'Sign in'))
        : {status: 'ok'},
    );

    const {data} = await store.dispatch(getHealth.initiate());

    expect(data).toEqual({status: 'ok'});
  });

  test('for an earlier token keeps the current session', async () => {
    dependencies.server.setHandler('GET /me', () => {
      dependencies.server.setResponse('GET /me', createOwnProfile());
      store.dispatch(setToken('newer-token'));
      throw new HttpError(401, 'Sign in');
    });

    await store.dispatch(getOwnProfile.initiate());

    expect(selectToken(store.getState())).toBe('newer-token');
  });
});

describe('after an account deletion without a response', () => {
  beforeEach(async () => {
    await store.dispatch(deleteAccount.initiate({eraseContent: false}));
    await jest.advanceTimersByTimeAsync(STORAGE_WRITE_DELAY_MS);
  });

  test('a 401 at the next launch erases the stored member', async () => {
    dependencies.server.setError('GET /me', 401);

    await launchApp(dependencies);

    expect(await readStoredText()).not.toContain('kim');
  });

  test('a 401 that follows a profile response keeps the stored member', async () => {
    await store.dispatch(
      getOwnProfile.initiate(undefined, {forceRefetch: true}),
    );
    dependencies.server.setError('GET /me', 401);

    store.dispatch(setForeground(true));

    expect(await readStoredText()).toContain('kim');
    expect(selectToken(store.getState())).toBeNull();
  });
});
