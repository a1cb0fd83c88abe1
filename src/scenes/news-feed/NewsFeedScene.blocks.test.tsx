import {act, screen, type userEvent} from '@testing-library/react-native';
import {editPreferences} from 'data/redux/preferences/slice';
import {
  createArticle,
  createFeedPage,
  createSource,
} from 'test/factories/articles';
import {
  getRenderedIds,
  REFETCH_DURATION_MS,
  renderNewsFeed,
} from 'test/renderNewsFeed';
import {advanceTime} from 'test/renderScene';

const first = createArticle({id: 'first', sourceId: 'tour-wire'});
const second = createArticle({id: 'second', topicIds: ['betting']});
const third = createArticle({id: 'third', sourceId: 'tour-wire'});

async function blockFirstSource(user: ReturnType<typeof userEvent.setup>) {
  await user.longPress(screen.getByLabelText(first.title));
  await user.press(await screen.findByLabelText('Block source'));
}

test('Block source removes its items before the server answers', async () => {
  const {user, server} = await renderNewsFeed([first, second, third]);
  server.setPending('GET /feed');

  await blockFirstSource(user);

  expect(getRenderedIds()).toEqual(['second']);
});

test('Undo restores the items at once after a refetch has removed them', async () => {
  const {user, server, setFeed} = await renderNewsFeed([first, second, third]);
  setFeed([second]);
  await blockFirstSource(user);
  await advanceTime(REFETCH_DURATION_MS);
  server.setPending('GET /feed');

  await user.press(screen.getByText('Undo'));

  expect(getRenderedIds()).toEqual(['first', 'second', 'third']);
});

test('a response that was requested during the block does not reverse Undo', async () => {
  const {user, server} = await renderNewsFeed([first, second]);
  server.setHandler(
    'GET /feed',
    () =>
      new Promise(resolve =>
        setTimeout(() => resolve(createFeedPage([second])), 400),
      ),
  );
  await blockFirstSource(user);
  await advanceTime(300);
  server.setPending('GET /feed');

  await user.press(screen.getByText('Undo'));
  await advanceTime(REFETCH_DURATION_MS);

  expect(getRenderedIds()).toContain('first');
});

test('a blocked topic stays hidden when a response contains it', async () => {
  await renderNewsFeed(
    [first, second],
    [editPreferences({type: 'blockTopic', topicId: 'betting'})],
  );

  expect(getRenderedIds()).toEqual(['first']);
});

test('blocking the source of a card reveals its cluster from another source', async () => {
  const {user, setFeed} = await renderNewsFeed([first]);
  setFeed([createArticle({id: 'other', clusterId: first.clusterId})]);

  await blockFirstSource(user);
  await advanceTime(REFETCH_DURATION_MS);

  expect(getRenderedIds()).toEqual(['other']);
});

test('blocking every active source links to the blocked list', async () => {
  const {user, server, store, navigation} = await renderNewsFeed([first]);
  server.setResponse('GET /sources', {
    items: [createSource({id: 'tour-wire'}), createSource({active: false})],
  });
  act(() =>
    store.dispatch(
      editPreferences({type: 'blockSource', sourceId: 'tour-wire'}),
    ),
  );
  await advanceTime(REFETCH_DURATION_MS);

  await user.press(await screen.findByText('Review blocked sources'));

  expect(navigation.getCurrentRoute()?.params).toEqual({
    screen: 'Topics',
    params: {section: 'blocked'},
  });
});
