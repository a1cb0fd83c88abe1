import type {UnknownAction} from '@reduxjs/toolkit';
import {screen} from '@testing-library/react-native';
import type {Article} from 'data/api/generated/client';
import {cacheArticles} from 'data/redux/articleCache/slice';
import {saveArticle} from 'data/redux/savedArticles/slice';
import {BLOCK_CASES, BLOCKED_FIELDS} from 'test/blockCases';
import {
  createTestDependencies,
  type TestDependencies,
} from 'test/createTestDependencies';
import {
  createArticle,
  createArticleDetail,
  createFeedPage,
} from 'test/factories/articles';
import {createTopic} from 'test/factories/topics';
import {renderScene} from 'test/renderScene';
import {ArticleScene} from '.';

const topic = createTopic();
const article = createArticleDetail({
  topics: [topic],
  articleCount: 2,
  sourceCount: 2,
});
const related = createArticle();
const ARTICLE_ROUTE = `GET /articles/${article.id}`;

let dependencies: TestDependencies;

beforeEach(() => {
  dependencies = createTestDependencies();
  dependencies.server.setResponse(ARTICLE_ROUTE, article);
  dependencies.server.setResponse(`${ARTICLE_ROUTE}/discussion`, {
    postId: 'post-1',
    commentCount: 3,
  });
});

function renderArticle(actions: UnknownAction[] = []) {
  return renderScene(ArticleScene, {
    dependencies,
    actions,
    params: {articleId: article.id},
  });
}

test('shows a skeleton while the article loads', async () => {
  dependencies.server.setPending(ARTICLE_ROUTE);

  await renderArticle();

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('Retry loads the article after a failure', async () => {
  dependencies.server.setError(ARTICLE_ROUTE);
  const {user} = await renderArticle();
  dependencies.server.setResponse(ARTICLE_ROUTE, article);

  await user.press(await screen.findByText('Retry'));

  expect(await screen.findByText(article.excerpt)).toBeOnTheScreen();
});

test('shows the not-found state for an unknown article', async () => {
  dependencies.server.setError(ARTICLE_ROUTE, 404);

  await renderArticle();

  expect(await screen.findByText('This story is gone')).toBeOnTheScreen();
});

test('a saved article opens after the server has pruned it', async () => {
  dependencies.server.setError(ARTICLE_ROUTE, 404);

  await renderArticle([saveArticle(article)]);

  expect(await screen.findByText(article.excerpt)).toBeOnTheScreen();
});

test.each([
  ['Read on Baseline Daily', 'Browser', {url: article.url}],
  ['Full coverage', 'FullCoverage', {clusterId: article.clusterId}],
  ['3 comments', 'PostDetail', {postId: 'post-1'}],
  [topic.name, 'TopicDetail', {topicId: topic.id}],
])('"%s" opens %s', async (label, name, params) => {
  const {user, navigation} = await renderArticle();

  await user.press(await screen.findByText(label));

  expect(navigation.getCurrentRoute()).toMatchObject({name, params});
});

test('Share sends the URL of the publisher', async () => {
  const {user} = await renderArticle();

  await user.press(await screen.findByLabelText('Share'));

  expect(dependencies.sharing.shareLink).toHaveBeenCalledWith(
    article.title,
    article.url,
  );
});

test('Save marks the article as saved', async () => {
  const {user} = await renderArticle();

  await user.press(await screen.findByLabelText('Save for later'));

  expect(screen.getByLabelText('Remove from Saved')).toBeOnTheScreen();
});

describe('related articles', () => {
  async function renderWithRelated(
    fields: Partial<Article>,
    actions: UnknownAction[] = [],
  ) {
    dependencies.server.setResponse(
      'GET /feed',
      createFeedPage([createArticle({title: 'Omitted', ...fields}), related]),
    );
    await renderArticle(actions);
    await screen.findByText(related.title);
  }

  test('omit the same cluster', async () => {
    await renderWithRelated({clusterId: article.clusterId});

    expect(screen.queryByText('Omitted')).toBeNull();
  });

  test.each(BLOCK_CASES)('omit a blocked $target', async ({action}) => {
    await renderWithRelated(BLOCKED_FIELDS, [action]);

    expect(screen.queryByText('Omitted')).toBeNull();
  });
});

describe('offline', () => {
  beforeEach(() => dependencies.networkMonitor.setOnline(false));

  test('a cached article opens', async () => {
    await renderArticle([cacheArticles([article])]);

    expect(await screen.findByText(article.excerpt)).toBeOnTheScreen();
  });

  test('related articles come from the cache', async () => {
    await renderArticle([cacheArticles([article, related])]);

    expect(await screen.findByText(related.title)).toBeOnTheScreen();
  });

  test('an article stays open after it is unsaved', async () => {
    const {user} = await renderArticle([saveArticle(article)]);

    await user.press(screen.getByLabelText('Remove from Saved'));

    expect(screen.getByText(article.excerpt)).toBeOnTheScreen();
  });

  test('any other article shows the offline state', async () => {
    await renderArticle();

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });
});
