import {STALE_AGE_MS} from 'features/articles/useStaleRefetch';
import {createTestDependencies} from 'test/createTestDependencies';
import {createArticle, createFeedPage} from 'test/factories/articles';
import {
  getRenderedIds,
  REFETCH_DURATION_MS,
  renderNewsFeed,
} from 'test/renderNewsFeed';
import {advanceTime, renderScene} from 'test/renderScene';
import {suspendApp} from 'test/suspendApp';
import {NewsFeedScene} from '.';

const oldArticle = createArticle({id: 'old'});
const newArticle = createArticle({id: 'new'});

test.each([
  [STALE_AGE_MS / 2, 'old'],
  [STALE_AGE_MS, 'new'],
])(
  'after %i ms in the background, shows the %s feed',
  async (durationMs, expectedId) => {
    const {store, setFeed} = await renderNewsFeed([oldArticle]);
    setFeed([newArticle]);

    await suspendApp(store.dispatch, durationMs);

    expect(getRenderedIds()).toEqual([expectedId]);
  },
);

test('a failed refetch keeps the articles', async () => {
  const {store, server} = await renderNewsFeed([oldArticle]);
  server.setError('GET /feed');

  await suspendApp(store.dispatch, STALE_AGE_MS);

  expect(getRenderedIds()).toEqual(['old']);
});

test('a failed first request is repeated on return to the foreground', async () => {
  const dependencies = createTestDependencies();
  dependencies.server.setError('GET /feed');
  const {store} = await renderScene(NewsFeedScene, {dependencies});
  await advanceTime(REFETCH_DURATION_MS);
  dependencies.server.setResponse('GET /feed', createFeedPage([newArticle]));

  await suspendApp(store.dispatch, STALE_AGE_MS);

  expect(getRenderedIds()).toEqual(['new']);
});
