import {act, fireEvent, screen} from '@testing-library/react-native';
import {setForeground} from 'data/redux/device/slice';
import type {AppDispatch} from 'data/redux/types';
import {STALE_AGE_MS} from 'features/articles/useStaleRefetch';
import {createTestDependencies} from 'test/createTestDependencies';
import {createArticle, createFeedPage} from 'test/factories/articles';
import {
  getRenderedIds,
  REFETCH_DURATION_MS,
  renderNewsFeed,
} from 'test/renderNewsFeed';
import {advanceTime, renderScene} from 'test/renderScene';
import {NewsFeedScene} from '.';

const oldArticle = createArticle({id: 'old'});
const newArticle = createArticle({id: 'new'});

async function suspendApp(dispatch: AppDispatch, durationMs: number) {
  act(() => dispatch(setForeground(false)));
  jest.setSystemTime(Date.now() + durationMs);
  act(() => dispatch(setForeground(true)));
  await advanceTime(REFETCH_DURATION_MS);
}

function scrollDown() {
  fireEvent.scroll(screen.getByTestId('news-feed'), {
    nativeEvent: {contentOffset: {y: 250}},
  });
}

test.each([
  ['article', {...oldArticle, clusterId: 'merged'}],
  ['cluster', createArticle({clusterId: oldArticle.clusterId})],
])('drops a repeated %s from the next page', async (_name, repeated) => {
  const dependencies = createTestDependencies();
  dependencies.server.setHandler('GET /feed', ({params}) =>
    params.cursor
      ? createFeedPage([repeated, newArticle])
      : createFeedPage([oldArticle], 'next'),
  );
  await renderScene(NewsFeedScene, {dependencies});

  fireEvent(await screen.findByText(oldArticle.title), 'endReached');
  await screen.findByText(newArticle.title);

  expect(getRenderedIds()).toEqual(['old', 'new']);
});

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

describe('a refetch while the list is scrolled', () => {
  async function refetchWhileScrolled() {
    const scene = await renderNewsFeed([oldArticle]);
    scrollDown();
    scene.setFeed([newArticle]);
    await suspendApp(scene.store.dispatch, STALE_AGE_MS);
    return scene;
  }

  test('keeps the first card', async () => {
    await refetchWhileScrolled();

    expect(getRenderedIds()[0]).toBe('old');
  });

  test('is applied by "New stories"', async () => {
    const {user} = await refetchWhileScrolled();

    await user.press(screen.getByText('New stories'));

    expect(getRenderedIds()).toEqual(['new']);
  });
});
