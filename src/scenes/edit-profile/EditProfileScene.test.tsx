import {act, screen} from '@testing-library/react-native';
import {expireSession} from 'data/api/responseActions';
import {
  completeSignIn,
  createOwnProfile,
  createSignInAction,
} from 'test/factories/members';
import {enterText, pressControl} from 'test/interactions';
import {renderScene} from 'test/renderScene';
import {EditProfileScene} from '.';

const MEDIA_URL = 'https://api.example.com/media/a-1.jpg';

async function renderForm(member = {}) {
  const rendered = await renderScene(EditProfileScene, {
    actions: [createSignInAction(member)],
  });
  const {server} = rendered.dependencies;
  server.setHandler('PATCH /me', ({body}) => createOwnProfile(body));
  server.setResponse('POST /media', {url: MEDIA_URL});
  return {...rendered, server};
}

function getSentBodies(server) {
  return server.getRequests('PATCH /me').map(request => request.body);
}

async function saveName(displayName) {
  await enterText('Display name', displayName);
  await pressControl('Save');
}

test('Save is disabled until something changes', async () => {
  await renderForm();

  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

test('saves a new name alone, and closes', async () => {
  const {navigation, server} = await renderForm({avatarUrl: MEDIA_URL});

  await saveName('dropshot_dan');

  expect(getSentBodies(server)).toEqual([{displayName: 'dropshot_dan'}]);
  expect(navigation.getCurrentRoute().name).toBe('Tabs');
});

test('uploads a picked photo and deletes the local copy', async () => {
  const {dependencies, server} = await renderForm();
  await pressControl('Add photo');

  await pressControl('Save');

  expect(getSentBodies(server)).toEqual([{avatarUrl: MEDIA_URL}]);
  expect(dependencies.imagePicker.storedFileNames.size).toBe(0);
});

test('removes the photo', async () => {
  const {server} = await renderForm({avatarUrl: MEDIA_URL});
  await pressControl('Remove photo');

  await pressControl('Save');

  expect(getSentBodies(server)).toEqual([{avatarUrl: null}]);
});

test('a cancelled picker keeps the photo', async () => {
  const {dependencies} = await renderForm({avatarUrl: MEDIA_URL});
  dependencies.imagePicker.selectionCount = 0;

  await pressControl('Change photo');

  expect(screen.getByText('Remove photo')).toBeOnTheScreen();
});

test('shows why a photo was refused', async () => {
  const {server} = await renderForm();
  server.setError('POST /media', 413, 'That photo is too large.', 'file');
  await pressControl('Add photo');

  await pressControl('Save');

  expect(screen.getByText('That photo is too large.')).toBeOnTheScreen();
});

test('rejects a short name without a request', async () => {
  const {server} = await renderForm();

  await saveName('ab');

  expect(screen.getByText('Use at least 3 characters.')).toBeOnTheScreen();
  expect(getSentBodies(server)).toEqual([]);
});

test.each([
  [409, 'displayName'],
  [403, null],
  [401, null],
])('a %i shows its message and keeps the typed name', async (status, field) => {
  const {server} = await renderForm();
  server.setError('PATCH /me', status, 'Server message', field);

  await saveName('dropshot_dan');

  expect(screen.getByText('Server message')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('dropshot_dan')).toBeOnTheScreen();
});

test.each([
  {id: 'member-1', expectedBodies: [{displayName: 'dropshot_dan'}]},
  {id: 'member-9', expectedBodies: []},
])(
  'a pending save sends $expectedBodies.length requests after $id signs in',
  async ({id, expectedBodies}) => {
    const rendered = await renderForm();
    await act(async () => rendered.store.dispatch(expireSession()));
    await saveName('dropshot_dan');

    await completeSignIn(rendered, {id});

    expect(getSentBodies(rendered.server)).toEqual(expectedBodies);
  },
);

test.each([
  ['Keep editing', 'Scene'],
  ['Discard', 'Tabs'],
])(
  'Back with changes asks, and "%s" ends on %s',
  async (answer, expectedRoute) => {
    const {navigation} = await renderForm();
    await enterText('Display name', 'dropshot_dan');
    await pressControl('Back');

    await pressControl(answer);

    expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
  },
);

test('saving is disabled offline', async () => {
  const {dependencies} = await renderForm();
  await enterText('Display name', 'dropshot_dan');

  await act(async () => dependencies.networkMonitor.setOnline(false));

  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

test('offers sign-in to a reader', async () => {
  const {navigation} = await renderScene(EditProfileScene);

  await pressControl('Sign in');

  expect(navigation.getCurrentRoute().name).toBe('SignIn');
});
