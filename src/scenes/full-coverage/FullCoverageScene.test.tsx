import type {UnknownAction} from '@reduxjs/toolkit';
import {screen} from '@testing-library/react-native';
import {cacheArticles} from 'data/redux/articleCache/slice';
import {editPreferences} from 'data/redux/preferences/slice';
import {
  createTestDependencies,
  type TestDependencies,
} from 'test/createTestDependencies';
import {createCluster} from 'test/factories/articles';
import {renderScene} from 'test/renderScene';
import {FullCoverageScene} from '.';

const cluster = createCluster([
  {title: 'Lead', sourceId: 'tour-wire', publishedAt: '2027-01-27T10:00:00Z'},
  {title: 'Update', sourceId: 'tour-wire'},
  {title: 'Odds', sourceId: 'net-cord', topicIds: ['betting']},
]);
const CLUSTER_ROUTE = `GET /clusters/${cluster.id}`;
const blockSource = editPreferences({
  type: 'blockSource',
  sourceId: 'tour-wire',
});
const blockTopic = editPreferences({type: 'blockTopic', topicId: 'betting'});

let dependencies: TestDependencies;

beforeEach(() => {
  dependencies = createTestDependencies();
  dependencies.server.setResponse(CLUSTER_ROUTE, cluster);
});

function renderCoverage(actions: UnknownAction[] = []) {
  return renderScene(FullCoverageScene, {
    dependencies,
    actions,
    params: {clusterId: cluster.id},
  });
}

test('summarizes the sources, articles and first report', async () => {
  await renderCoverage();

  expect(await screen.findByText('2 sources')).toBeOnTheScreen();
  expect(
    screen.getByText('3 articles · first reported 2h ago'),
  ).toBeOnTheScreen();
});

test('a headline opens its article', async () => {
  const {user, navigation} = await renderCoverage();

  await user.press(await screen.findByText('Update'));

  expect(navigation.getCurrentRoute()?.params).toEqual({
    articleId: cluster.articles[1]!.id,
  });
});

test('Share sends the lead article', async () => {
  const {user} = await renderCoverage();

  await user.press(await screen.findByLabelText('Share'));

  expect(dependencies.sharing.shareLink).toHaveBeenCalledWith(
    'Lead',
    cluster.articles[0]!.url,
  );
});

test.each([
  ['source', blockSource, 'Lead'],
  ['topic', blockTopic, 'Odds'],
])('omits a blocked %s', async (_name, action, blockedTitle) => {
  await renderCoverage([action]);

  await screen.findByText('1 source');
  expect(screen.queryByText(blockedTitle)).toBeNull();
});

test('shows the empty state when every article is blocked', async () => {
  await renderCoverage([blockSource, blockTopic]);

  expect(await screen.findByText('This story is hidden')).toBeOnTheScreen();
});

test('shows a skeleton while the cluster loads', async () => {
  dependencies.server.setPending(CLUSTER_ROUTE);

  await renderCoverage();

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test.each([
  [404, 'This story is gone'],
  [500, 'Retry'],
])('status %i shows "%s"', async (status, expectedText) => {
  dependencies.server.setError(CLUSTER_ROUTE, status);

  await renderCoverage();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [3, 'Odds'],
  [1, 'You’re offline'],
])(
  'offline with %i cached articles, shows "%s"',
  async (count, expectedText) => {
    dependencies.networkMonitor.setOnline(false);

    await renderCoverage([cacheArticles(cluster.articles.slice(0, count))]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('part of a cached cluster does not hide a failed request', async () => {
  dependencies.server.setError(CLUSTER_ROUTE);

  await renderCoverage([cacheArticles(cluster.articles.slice(0, 2))]);

  expect(await screen.findByText('Retry')).toBeOnTheScreen();
});
