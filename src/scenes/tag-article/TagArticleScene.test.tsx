import {act, screen} from '@testing-library/react-native';
import {createTestDependencies} from 'test/createTestDependencies';
import {createArticleDetail} from 'test/factories/articles';
import {completeSignIn, createSignInAction} from 'test/factories/members';
import {createTagList} from 'test/factories/tags';
import {serveTopics, WIMBLEDON} from 'test/factories/topics';
import type {FakeServer} from 'test/FakeServer';
import {enterText, pressControl} from 'test/interactions';
import {advanceTime, renderScene} from 'test/renderScene';
import {TagArticleScene} from '.';

const TAGS_ROUTE = 'GET /articles/article-1/tags';
const SEARCH_LABEL = 'Search for a topic';
const CONFIRM_LABEL = 'Confirm Jannik Sinner';
const params = {articleId: 'article-1'};

async function renderTags(
  tagList = createTagList(),
  actions = [createSignInAction()],
) {
  const dependencies = createTestDependencies();
  const {server} = dependencies;
  serveTopics(server);
  server.setResponse(TAGS_ROUTE, tagList);
  server.setResponse(
    'GET /articles/article-1',
    createArticleDetail({id: 'article-1', topics: [WIMBLEDON]}),
  );
  const rendered = await renderScene(TagArticleScene, {
    dependencies,
    params,
    actions,
  });
  await advanceTime(100);
  return {...rendered, server};
}

function serveAppliedTag(server: FakeServer, memberCount: number) {
  const tagList = createTagList({
    memberCount,
    hasApplied: true,
    isAccepted: memberCount === 3,
  });
  server.setResponse('POST /tags', tagList);
  server.setResponse(TAGS_ROUTE, tagList);
}

test('suggests only topics that are neither assigned nor pending', async () => {
  await renderTags();

  expect(
    screen.getByRole('button', {name: 'Tag Iga Świątek'}),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('Jannik Sinner')).toHaveLength(1);
  expect(screen.getAllByText('Wimbledon')).toHaveLength(1);
});

test('confirming a tag advances its progress', async () => {
  const {server} = await renderTags(createTagList({memberCount: 1}));
  serveAppliedTag(server, 2);

  await pressControl(CONFIRM_LABEL);

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  expect(
    screen.getByText('Tagged. 1 more fan needs to agree.'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText(CONFIRM_LABEL)).toBeNull();
});

test('a reader’s tag is sent after sign-in', async () => {
  const rendered = await renderTags(createTagList(), []);
  serveAppliedTag(rendered.server, 3);
  await pressControl(CONFIRM_LABEL);
  expect(rendered.server.getRequests('POST /tags')).toEqual([]);

  await completeSignIn(rendered);

  expect(await screen.findByText(/^Tag accepted/)).toBeOnTheScreen();
});

test('shows the daily limit and keeps the progress', async () => {
  const {server} = await renderTags();
  server.setError('POST /tags', 429, 'Try again in 3 hours.');

  await pressControl(CONFIRM_LABEL);

  expect(screen.getByText('Try again in 3 hours.')).toBeOnTheScreen();
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('a search result that the article has cannot be applied', async () => {
  await renderTags();

  await enterText(SEARCH_LABEL, 'wimb');

  expect(await screen.findByText('Added')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Tag Wimbledon')).toBeNull();
});

test('a search without results can be cleared', async () => {
  const {user} = await renderTags();
  await enterText(SEARCH_LABEL, 'zzz');

  await user.press(await screen.findByText('Start again'));

  expect(screen.getByText('Suggested by fans')).toBeOnTheScreen();
});

test('tagging is disabled offline', async () => {
  const {dependencies} = await renderTags();

  await act(async () => dependencies.networkMonitor.setOnline(false));

  expect(screen.getByText(/tagging is paused/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: CONFIRM_LABEL})).toBeDisabled();
});

test('shows a skeleton while loading', async () => {
  const dependencies = createTestDependencies();
  dependencies.server.setPending(TAGS_ROUTE);

  await renderScene(TagArticleScene, {dependencies, params});

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test.each([
  [404, 'This story can’t be tagged'],
  [500, 'That didn’t load'],
])('status %d shows “%s”', async (status, expectedTitle) => {
  const dependencies = createTestDependencies();
  dependencies.server.setError(TAGS_ROUTE, status);

  await renderScene(TagArticleScene, {dependencies, params});

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
