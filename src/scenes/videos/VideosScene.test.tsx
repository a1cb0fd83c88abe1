import {act, screen} from '@testing-library/react-native';
import {BLOCK_CASES, BLOCKED_FIELDS} from 'test/blockCases';
import {
  createTestDependencies,
  type TestDependencies,
} from 'test/createTestDependencies';
import {createFeedPage, createVideo} from 'test/factories/articles';
import {createFollowActions, SINNER} from 'test/factories/topics';
import {pressControl} from 'test/interactions';
import {advanceTime, renderScene} from 'test/renderScene';
import {VideosScene} from '.';

const ROUTE = 'GET /feed';
const PAGE = createFeedPage([
  createVideo({title: 'Best bets', ...BLOCKED_FIELDS}),
  createVideo({title: 'Best rallies'}),
]);

let dependencies: TestDependencies;

beforeEach(() => {
  dependencies = createTestDependencies();
  dependencies.server.setResponse(ROUTE, PAGE);
});

async function renderVideos() {
  const actions = createFollowActions(SINNER);
  const scene = await renderScene(VideosScene, {dependencies, actions});
  await advanceTime(100);
  return scene;
}

test('requests videos ranked by the user’s follows', async () => {
  await renderVideos();

  expect(screen.getByText('Best rallies')).toBeOnTheScreen();
  expect(dependencies.server.getRequests(ROUTE)[0]).toMatchObject({
    params: {kind: 'video', sort: 'top'},
    headers: {'X-Followed-Topic-Ids': SINNER.id},
  });
});

test('a topic chip requests that topic’s videos', async () => {
  await renderVideos();

  await pressControl('Sinner', 'radio');

  expect(dependencies.server.getRequests(ROUTE).at(-1)?.params).toMatchObject({
    kind: 'video',
    topicId: SINNER.id,
  });
});

test.each(BLOCK_CASES)(
  'a blocked $target is removed before the refetch',
  async ({action}) => {
    const {store} = await renderVideos();
    expect(screen.getByText('Best bets')).toBeOnTheScreen();

    await act(async () => store.dispatch(action));

    expect(screen.queryByText('Best bets')).toBeNull();
    expect(screen.getByText('Best rallies')).toBeOnTheScreen();
  },
);

test('the video that replaces a playing one in its row does not play', async () => {
  const {store} = await renderVideos();
  await pressControl('Play “Best bets”');

  await act(async () => store.dispatch(BLOCK_CASES[0]!.action));

  expect(screen.queryByTestId('media-player')).toBeNull();
});

test('shows a skeleton while loading', async () => {
  dependencies.server.setPending(ROUTE);

  await renderVideos();

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('a topic without videos leads to all videos', async () => {
  await renderVideos();
  dependencies.server.setResponse(ROUTE, createFeedPage([]));
  await pressControl('Sinner', 'radio');

  await pressControl('See all videos');

  expect(screen.getByRole('radio', {name: 'For you'})).toBeChecked();
});

test('Retry loads the list after a failure', async () => {
  dependencies.server.setError(ROUTE);
  await renderVideos();
  dependencies.server.setResponse(ROUTE, PAGE);

  await pressControl('Retry');

  expect(screen.getByText('Best rallies')).toBeOnTheScreen();
});

test('keeps the list under a banner while offline', async () => {
  await renderVideos();

  await act(async () => dependencies.networkMonitor.setOnline(false));

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Best rallies')).toBeOnTheScreen();
});
