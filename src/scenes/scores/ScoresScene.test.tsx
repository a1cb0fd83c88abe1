import {screen} from '@testing-library/react-native';
import {createTestDependencies} from 'test/createTestDependencies';
import {
  createMatch,
  createScoreboard,
  createTournament,
} from 'test/factories/matches';
import {renderScene} from 'test/renderScene';
import {ScoresScene} from '.';

const ROUTE = 'GET /scores';

function createResponse() {
  const matches = [createMatch(), createMatch({playerA: 'Carlos Alcaraz'})];
  return createScoreboard([createTournament({matches})]);
}

async function renderScores() {
  const dependencies = createTestDependencies();
  dependencies.server.setResponse(ROUTE, createResponse());
  const scene = await renderScene(ScoresScene, {dependencies});
  await screen.findByText('J. Sinner');
  return {...scene, server: dependencies.server};
}

test('requests the live view for the phone’s time zone and region', async () => {
  const {server} = await renderScores();

  expect(screen.getByRole('tab', {name: 'Live · 2'})).toBeSelected();
  expect(server.getRequests(ROUTE)[0]?.params).toEqual({
    view: 'live',
    timeZone: 'Europe/London',
    region: 'GB',
  });
});

test('shows a skeleton, not the previous view, while another view loads', async () => {
  const {user, server} = await renderScores();
  server.setPending(ROUTE);

  await user.press(screen.getByRole('tab', {name: 'Results'}));

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText('J. Sinner')).toBeNull();
});

test('collapses a tournament to its live count', async () => {
  const {user} = await renderScores();

  await user.press(screen.getByRole('button', {expanded: true}));

  expect(screen.getByText('2 live')).toBeOnTheScreen();
  expect(screen.queryByText('J. Sinner')).toBeNull();
});

test('opens the tournament’s page', async () => {
  const {user, navigation} = await renderScores();

  await user.press(screen.getByRole('link', {name: /^Australian Open/}));

  expect(navigation.getCurrentRoute()?.params).toEqual({
    topicId: 'australian-open',
  });
});

test('an empty view leads to the next matches', async () => {
  const {user, server} = await renderScores();
  server.setResponse(ROUTE, createScoreboard([]));
  await user.press(screen.getByRole('tab', {name: 'Today'}));

  await user.press(
    await screen.findByRole('button', {name: 'See what’s next'}),
  );

  expect(screen.getByRole('tab', {name: 'Upcoming'})).toBeSelected();
});

test('an empty filter leads back to all matches', async () => {
  const {user} = await renderScores();
  await user.press(screen.getByRole('radio', {name: 'Women'}));

  await user.press(screen.getByRole('button', {name: 'Show all matches'}));

  expect(screen.getByText('J. Sinner')).toBeOnTheScreen();
});

test('an empty Following filter leads to Discover', async () => {
  const {user, navigation} = await renderScores();
  await user.press(screen.getByRole('radio', {name: 'Following'}));

  await user.press(screen.getByRole('button', {name: 'Find more to follow'}));

  expect(navigation.getCurrentRoute()?.params).toMatchObject({
    screen: 'Topics',
    params: {section: 'discover'},
  });
});

test('retries a failed request', async () => {
  const dependencies = createTestDependencies();
  dependencies.server.setError(ROUTE);
  const {user} = await renderScene(ScoresScene, {dependencies});
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  dependencies.server.setResponse(ROUTE, createResponse());

  await user.press(retryButton);

  expect(await screen.findByText('J. Sinner')).toBeOnTheScreen();
});

test('shows the offline state when nothing is cached', async () => {
  const dependencies = createTestDependencies();
  dependencies.networkMonitor.setOnline(false);

  await renderScene(ScoresScene, {dependencies});

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

describe('spoiler-free mode', () => {
  async function renderMaskedScores() {
    const scene = await renderScores();
    await scene.user.press(screen.getByRole('switch'));
    return scene;
  }

  test('says that headlines are not masked', async () => {
    await renderMaskedScores();

    expect(screen.getByText(/Headlines are not hidden/)).toBeOnTheScreen();
  });

  test('a tap reveals one match', async () => {
    const {user} = await renderMaskedScores();

    await user.press(screen.getByLabelText(/^Jannik Sinner/));

    expect(screen.getByLabelText(/^Jannik Sinner.*6–3/)).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Carlos Alcaraz.*score hidden/),
    ).toBeOnTheScreen();
  });

  test('turning it on again masks a revealed match', async () => {
    const {user} = await renderMaskedScores();
    await user.press(screen.getByLabelText(/^Jannik Sinner/));

    await user.press(screen.getByRole('switch'));
    await user.press(screen.getByRole('switch'));

    expect(screen.getAllByLabelText(/score hidden/)).toHaveLength(2);
  });
});
