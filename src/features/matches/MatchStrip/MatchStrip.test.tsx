import {screen} from '@testing-library/react-native';
import {editPreferences} from 'data/redux/preferences/slice';
import {createTestDependencies} from 'test/createTestDependencies';
import {createMatch, createScheduledMatch} from 'test/factories/matches';
import {advanceTime, renderScene} from 'test/renderScene';
import {sendMatchUpdate} from 'test/sendMatchUpdate';
import {MatchStrip} from '.';

const ROUTE = 'GET /scores/featured';

async function renderStrip() {
  const match = createMatch();
  const dependencies = createTestDependencies();
  dependencies.server.setResponse(ROUTE, {
    items: [match, createScheduledMatch({playerA: 'Carlos Alcaraz'})],
  });
  return {match, ...(await renderScene(MatchStrip, {dependencies}))};
}

test('shows a point as it is played', async () => {
  const {match, dependencies} = await renderStrip();

  await sendMatchUpdate(dependencies, {
    ...match,
    version: 2,
    gamePoints: {a: '40', b: '15'},
  });

  expect(screen.getByLabelText(/game 40–15/)).toBeOnTheScreen();
});

test('shows the unblocked cached matches after an offline restart', async () => {
  const {dependencies} = await renderStrip();
  await advanceTime(100);
  screen.unmount();
  dependencies.networkMonitor.setOnline(false);

  await renderScene(MatchStrip, {
    dependencies,
    actions: [editPreferences({type: 'blockTopic', topicId: 'jannik-sinner'})],
  });

  expect(await screen.findByText('Alcaraz')).toBeOnTheScreen();
  expect(screen.queryByText('Sinner')).toBeNull();
});

test('is absent when its request fails', async () => {
  const dependencies = createTestDependencies();
  dependencies.server.setError(ROUTE);

  await renderScene(MatchStrip, {dependencies});
  await advanceTime(100);

  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(screen.queryByRole('button')).toBeNull();
});
