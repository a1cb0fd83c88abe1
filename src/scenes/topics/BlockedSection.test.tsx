import {screen} from '@testing-library/react-native';
import {createTestDependencies} from 'test/createTestDependencies';
import {createSignInAction} from 'test/factories/members';
import {OTHER_MEMBER} from 'test/factories/posts';
import {pressControl} from 'test/interactions';
import {renderScene} from 'test/renderScene';
import {BlockedSection} from './BlockedSection';

const actions = [createSignInAction()];

test('has no Members group while signed out', async () => {
  await renderScene(BlockedSection);

  expect(screen.queryByText('Members')).toBeNull();
});

test('unblocking the last member removes the group', async () => {
  const dependencies = createTestDependencies();
  const {server} = dependencies;
  server.setResponse('GET /me/blocks', {items: [OTHER_MEMBER]});
  await renderScene(BlockedSection, {dependencies, actions});
  await screen.findByText('dropshot_dan');
  server.setResponse('DELETE /me/blocks/member-2', null);
  server.setResponse('GET /me/blocks', {items: []});

  await pressControl('Unblock dropshot_dan');

  expect(screen.queryByText('Members')).toBeNull();
});

test('offers Retry when blocked members fail to load', async () => {
  await renderScene(BlockedSection, {actions});

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
