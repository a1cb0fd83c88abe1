import {feedApi, type FeedParams} from 'data/api/feedApi';
import {createTestDependencies} from 'test/createTestDependencies';
import {createTestStore} from 'test/createTestStore';
import {createArticle, createFeedPage} from 'test/factories/articles';
import {createDigest} from 'test/factories/digests';
import {setForeground} from '../device/slice';
import {CACHE_WRITE_DELAY_MS} from './listeners';
import {
  cacheRankedPage,
  clearArticleCache,
  selectCachedArticles,
} from './slice';

const PAGE_SIZE = 50;
const articles = Array.from({length: 500}, (_, index) =>
  createArticle({
    publishedAt: new Date(Date.UTC(2027, 0, 27, 0, -index)).toISOString(),
  }),
);

async function setUpCache() {
  const dependencies = createTestDependencies();
  dependencies.server.setHandler('GET /feed', ({params}) => {
    const end = Number(params.cursor ?? 0) + PAGE_SIZE;
    return createFeedPage(articles.slice(end - PAGE_SIZE, end), String(end));
  });
  const {store, persistor} = await createTestStore(dependencies);
  await persistor.flush();
  const setItem = jest.spyOn(dependencies.stateStorage, 'setItem');
  let direction: 'forward' | undefined;

  async function loadPages(
    pageCount: number,
    params: FeedParams = {sort: 'top'},
  ) {
    for (let index = 0; index < pageCount; index++) {
      await store.dispatch(
        feedApi.endpoints.listFeedPages.initiate(params, {direction}),
      );
      await persistor.flush();
      direction = 'forward';
    }
  }

  return {
    store,
    server: dependencies.server,
    loadPages,
    getCachedArticles: () => selectCachedArticles(store.getState()),
    countWrites: () =>
      setItem.mock.calls.filter(([key]) => key === 'persist:articleCache')
        .length,
  };
}

function waitForBatch() {
  return jest.advanceTimersByTimeAsync(CACHE_WRITE_DELAY_MS + 100);
}

test('the first ranked page is cached at once', async () => {
  const {loadPages, getCachedArticles} = await setUpCache();

  await loadPages(1);

  expect(getCachedArticles()).toEqual(articles.slice(0, PAGE_SIZE));
});

test('keeps the newest 200 articles', async () => {
  const {loadPages, getCachedArticles} = await setUpCache();

  await loadPages(10);
  await waitForBatch();

  expect(getCachedArticles()).toEqual(articles.slice(0, 200));
});

test('newer articles of another feed do not evict the ranked page', async () => {
  const {store, loadPages, getCachedArticles} = await setUpCache();
  const rankedArticle = createArticle({publishedAt: '2026-01-01T00:00:00Z'});
  store.dispatch(cacheRankedPage({articles: [rankedArticle], updatedAt: 0}));

  await loadPages(5, {sort: 'latest'});
  await waitForBatch();

  expect(getCachedArticles()).toEqual([
    rankedArticle,
    ...articles.slice(0, 199),
  ]);
});

test('later pages share one write', async () => {
  const {loadPages, countWrites} = await setUpCache();

  await loadPages(10);
  await waitForBatch();

  expect(countWrites()).toBe(2);
});

test('pages older than a full cache cause no write', async () => {
  const {loadPages, countWrites} = await setUpCache();
  await loadPages(4);
  await waitForBatch();
  const writeCount = countWrites();

  await loadPages(6);
  await waitForBatch();

  expect(countWrites()).toBe(writeCount);
});

test('caches a page that a refetch dropped before the write', async () => {
  const {store, loadPages, getCachedArticles} = await setUpCache();
  await loadPages(2);

  await store.dispatch(
    feedApi.endpoints.listFeedPages.initiate(
      {sort: 'top'},
      {forceRefetch: true, refetchCachedPages: false},
    ),
  );
  await waitForBatch();

  expect(getCachedArticles()).toHaveLength(2 * PAGE_SIZE);
});

test('caches the articles of the digest', async () => {
  const {store, server, getCachedArticles} = await setUpCache();
  const digest = createDigest({articles: [createArticle()]});
  server.setResponse('GET /digest', digest);

  await store.dispatch(feedApi.endpoints.getDigest.initiate({}));
  await waitForBatch();

  expect(getCachedArticles()).toEqual(digest.articles);
});

test('leaving the app caches the pending pages', async () => {
  const {store, loadPages, getCachedArticles} = await setUpCache();
  await loadPages(2);

  store.dispatch(setForeground(false));
  await jest.advanceTimersByTimeAsync(0);

  expect(getCachedArticles()).toHaveLength(2 * PAGE_SIZE);
});

test('clearing the cache also drops the pending pages', async () => {
  const {store, loadPages, getCachedArticles} = await setUpCache();
  await loadPages(2);

  store.dispatch(clearArticleCache());
  await waitForBatch();

  expect(getCachedArticles()).toEqual([]);
});
