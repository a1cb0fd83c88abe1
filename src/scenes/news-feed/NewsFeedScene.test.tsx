import {screen} from '@testing-library/react-native';
import {activatePurchase} from 'data/redux/purchase/slice';
import {createTestDependencies} from 'test/createTestDependencies';
import {
  createArticle,
  createFeedPage,
  createVideo,
} from 'test/factories/articles';
import {createFollowActions, createTopic} from 'test/factories/topics';
import {renderNewsFeed} from 'test/renderNewsFeed';
import {renderScene} from 'test/renderScene';
import {NewsFeedScene} from '.';

const topic = createTopic();
const followActions = createFollowActions(topic);

test('shows a skeleton while the first page loads', async () => {
  const dependencies = createTestDependencies();
  dependencies.server.setPending('GET /feed');

  await renderScene(NewsFeedScene, {dependencies});

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

test('Retry loads the feed after a failure', async () => {
  const article = createArticle();
  const dependencies = createTestDependencies();
  dependencies.server.setError('GET /feed');
  const {user} = await renderScene(NewsFeedScene, {dependencies});
  dependencies.server.setResponse('GET /feed', createFeedPage([article]));

  await user.press(await screen.findByRole('button', {name: 'Retry'}));

  expect(await screen.findByText(article.title)).toBeOnTheScreen();
});

test('shows the offline state without a cache', async () => {
  const dependencies = createTestDependencies();
  dependencies.networkMonitor.setOnline(false);

  await renderScene(NewsFeedScene, {dependencies});

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test('Refresh fills an empty feed', async () => {
  const article = createArticle();
  const {user, setFeed} = await renderNewsFeed([]);
  setFeed([article]);

  await user.press(screen.getByRole('button', {name: 'Refresh'}));

  expect(await screen.findByText(article.title)).toBeOnTheScreen();
});

test('a card opens its article', async () => {
  const article = createArticle();
  const {user, navigation} = await renderNewsFeed([article]);

  await user.press(screen.getByRole('button', {name: article.title}));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Article',
    params: {articleId: article.id},
  });
});

test('the badge opens Full Coverage', async () => {
  const article = createArticle({articleCount: 5, sourceCount: 4});
  const {user, navigation} = await renderNewsFeed([article]);

  await user.press(screen.getByText('4 sources'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'FullCoverage',
    params: {clusterId: article.clusterId},
  });
});

test('a video shows its duration', async () => {
  await renderNewsFeed([createArticle(), createVideo({durationSec: 95})]);

  expect(screen.getByText('1:35')).toBeOnTheScreen();
});

test.each([
  ['Latest', {sort: 'latest'}],
  [topic.shortName, {sort: 'top', topicId: topic.id}],
])('the %s chip requests %j', async (name, expectedParams) => {
  const {user, server} = await renderNewsFeed([], followActions);

  await user.press(screen.getByRole('radio', {name}));

  expect(server.getRequests('GET /feed').at(-1)?.params).toEqual(
    expectedParams,
  );
});

test('an empty topic leads back to For you', async () => {
  const {user} = await renderNewsFeed([], followActions);
  await user.press(screen.getByRole('radio', {name: topic.shortName}));

  await user.press(
    await screen.findByRole('button', {name: 'See all stories'}),
  );

  expect(screen.getByRole('radio', {name: 'For you'})).toBeChecked();
});

test.each([
  [7, 0],
  [8, 1],
  [15, 1],
  [16, 2],
])('%i articles have %i ads', async (length, expectedCount) => {
  await renderNewsFeed(Array.from({length}, () => createArticle()));

  expect(screen.queryAllByLabelText(/^Ad: /)).toHaveLength(expectedCount);
});

test('a supporter sees no ads', async () => {
  const articles = Array.from({length: 8}, () => createArticle());

  await renderNewsFeed(articles, [activatePurchase({verifiedAt: Date.now()})]);

  expect(screen.getByText(articles[7]!.title)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Ad: /)).toBeNull();
});
