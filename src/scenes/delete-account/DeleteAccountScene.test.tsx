import {act, screen} from '@testing-library/react-native';
import {selectStoredMember} from 'data/redux/account/slice';
import {createSignInAction} from 'test/factories/members';
import {pressControl} from 'test/interactions';
import {renderScene} from 'test/renderScene';
import {DeleteAccountScene} from '.';

async function renderForm() {
  const rendered = await renderScene(DeleteAccountScene, {
    actions: [createSignInAction()],
  });
  const {server} = rendered.dependencies;
  server.setResponse('DELETE /me', '');
  return {...rendered, server};
}

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Delete for good');
}

test('keeps posts and comments by default', async () => {
  const {server} = await renderForm();

  await confirmDeletion();

  expect(server.getRequests('DELETE /me')).toMatchObject([
    {params: {eraseContent: false}},
  ]);
});

test('the checkbox also erases posts and comments', async () => {
  const {server} = await renderForm();
  await pressControl('Also erase my posts and comments', 'checkbox');

  await confirmDeletion();

  expect(server.getRequests('DELETE /me')).toMatchObject([
    {params: {eraseContent: true}},
  ]);
});

test('success clears the member and returns to the tabs', async () => {
  const {navigation, store} = await renderForm();

  await confirmDeletion();

  expect(selectStoredMember(store.getState())).toBeNull();
  expect(navigation.getCurrentRoute().name).toBe('Tabs');
});

test('cancelling the confirmation sends no request', async () => {
  const {server} = await renderForm();
  await pressControl('Delete my account');

  await pressControl('Keep my account');

  expect(server.getRequests('DELETE /me')).toEqual([]);
});

test('“Keep my account” is disabled once the request is sent', async () => {
  const {server} = await renderForm();
  server.setPending('DELETE /me');

  await confirmDeletion();

  expect(screen.getByRole('button', {name: 'Keep my account'})).toBeDisabled();
});

test('a failure shows an error and keeps the member', async () => {
  const {server, store} = await renderForm();
  server.setError('DELETE /me');

  await confirmDeletion();

  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  expect(selectStoredMember(store.getState())).not.toBeNull();
});

test('a retry that gets 401 confirms the earlier attempt', async () => {
  const {navigation, server, store} = await renderForm();
  server.setError('DELETE /me', 504);
  await confirmDeletion();
  server.setError('DELETE /me', 401);

  await confirmDeletion();

  expect(selectStoredMember(store.getState())).toBeNull();
  expect(navigation.getCurrentRoute().name).toBe('Tabs');
});

test('a first attempt that gets 401 keeps the member’s data', async () => {
  const {server, store} = await renderForm();
  server.setError('DELETE /me', 401);

  await confirmDeletion();

  expect(selectStoredMember(store.getState())).not.toBeNull();
});

test('deletion is disabled offline', async () => {
  const {dependencies} = await renderForm();

  await act(async () => dependencies.networkMonitor.setOnline(false));

  expect(
    screen.getByRole('button', {name: 'Delete my account'}),
  ).toBeDisabled();
});

test('offers sign-in to a reader', async () => {
  await renderScene(DeleteAccountScene);

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});
