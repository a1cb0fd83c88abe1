import type {UnknownAction} from '@reduxjs/toolkit';
import {act, screen} from '@testing-library/react-native';
import {
  cacheArticles,
  cacheRankedPage,
  clearArticleCache,
} from 'data/redux/articleCache/slice';
import {BLOCK_CASES, BLOCKED_FIELDS} from 'test/blockCases';
import {
  createTestDependencies,
  type TestDependencies,
} from 'test/createTestDependencies';
import {createTestStore} from 'test/createTestStore';
import {createArticle, createFeedPage} from 'test/factories/articles';
import {getRenderedIds, REFETCH_DURATION_MS} from 'test/renderNewsFeed';
import {advanceTime, renderScene} from 'test/renderScene';
import {NewsFeedScene} from '.';

const articles = [
  createArticle({
    id: 'older',
    ...BLOCKED_FIELDS,
    publishedAt: '2027-01-27T06:00:00Z',
  }),
  createArticle({id: 'newer'}),
];
const currentPage = createFeedPage([createArticle({id: 'current'})]);

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = createTestDependencies();
  const {store, persistor} = await createTestStore(dependencies);
  store.dispatch(
    cacheRankedPage({articles, updatedAt: Date.parse('2027-01-27T11:05:00Z')}),
  );
  await persistor.flush();
});

async function launchHome(actions: UnknownAction[] = []) {
  const scene = await renderScene(NewsFeedScene, {dependencies, actions});
  await advanceTime(REFETCH_DURATION_MS);
  return scene;
}

test('shows the cached articles while every request is pending', async () => {
  dependencies.httpClient.interceptors.request.use(() => new Promise(() => {}));

  await launchHome();

  expect(getRenderedIds()).toEqual(['older', 'newer']);
});

test('Retry replaces the cached articles after a failed request', async () => {
  dependencies.server.setError('GET /feed');
  const {user} = await launchHome();
  dependencies.server.setResponse('GET /feed', currentPage);

  await user.press(screen.getByText('Retry'));
  await advanceTime(REFETCH_DURATION_MS);

  expect(getRenderedIds()).toEqual(['current']);
});

test('offers Retry when only other feeds have filled the cache', async () => {
  dependencies.server.setError('GET /feed');

  await launchHome([clearArticleCache(), cacheArticles(articles)]);

  expect(screen.getByText('Retry')).toBeOnTheScreen();
});

describe('offline', () => {
  beforeEach(() => dependencies.networkMonitor.setOnline(false));

  test('the banner states when the articles were cached', async () => {
    await launchHome();

    expect(screen.getByRole('status')).toHaveTextContent(
      /Offline· showing stories from 11:05/,
    );
  });

  test('the banner names the day of an older cache', async () => {
    jest.setSystemTime(new Date('2027-01-28T09:00:00Z'));

    await launchHome();

    expect(screen.getByRole('status')).toHaveTextContent(/Yesterday 11:05/);
  });

  test.each(BLOCK_CASES)(
    'the cache omits a blocked $target',
    async ({action}) => {
      await launchHome([action]);

      expect(getRenderedIds()).toEqual(['newer']);
    },
  );

  test('Latest sorts the cache by date', async () => {
    const {user} = await launchHome();

    await user.press(screen.getByRole('radio', {name: 'Latest'}));

    expect(getRenderedIds()).toEqual(['newer', 'older']);
  });

  test('the feed loads when the network returns', async () => {
    dependencies.server.setResponse('GET /feed', currentPage);
    await launchHome();

    act(() => dependencies.networkMonitor.setOnline(true));
    await advanceTime(REFETCH_DURATION_MS);

    expect(getRenderedIds()).toEqual(['current']);
  });
});
