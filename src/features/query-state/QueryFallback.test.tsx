import {act, screen} from '@testing-library/react-native';
import {Skeleton} from 'components/Skeleton';
import {Text} from 'components/Text';
import {generatedApi} from 'data/api/generated/client';
import {createTestDependencies} from 'test/createTestDependencies';
import {renderScene} from 'test/renderScene';
import {QueryFallback} from './QueryFallback';

function HealthScene() {
  const query = generatedApi.useGetHealthQuery();
  return query.data ? (
    <Text>{query.data.status}</Text>
  ) : (
    <QueryFallback query={query} skeleton={<Skeleton />} />
  );
}

test('shows the skeleton while the request is pending', async () => {
  const dependencies = createTestDependencies();
  dependencies.server.setPending('GET /health');

  await renderScene(HealthScene, {dependencies});

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('Retry loads the content after a failure', async () => {
  const dependencies = createTestDependencies();
  dependencies.server.setError('GET /health');
  const {user} = await renderScene(HealthScene, {dependencies});
  dependencies.server.setResponse('GET /health', {status: 'ok'});

  await user.press(await screen.findByRole('button', {name: 'Retry'}));

  expect(await screen.findByText('ok')).toBeOnTheScreen();
});

test('the content replaces the offline state when the network returns', async () => {
  const dependencies = createTestDependencies();
  dependencies.server.setResponse('GET /health', {status: 'ok'});
  dependencies.networkMonitor.setOnline(false);
  await renderScene(HealthScene, {dependencies});
  await screen.findByText('You’re offline');

  act(() => dependencies.networkMonitor.setOnline(true));

  expect(await screen.findByText('ok')).toBeOnTheScreen();
});
