import {screen} from '@testing-library/react-native';
import {createTestDependencies} from 'test/createTestDependencies';
import {createTagList} from 'test/factories/tags';
import {pressControl} from 'test/interactions';
import {advanceTime, renderScene} from 'test/renderScene';
import {ArticleTags} from './ArticleTags';

const TAGS_ROUTE = 'GET /articles/article-1/tags';

function TagsScene() {
  return <ArticleTags articleId="article-1" />;
}

test.each([
  {isAccepted: false, expectedCount: 1},
  {isAccepted: true, expectedCount: 0},
])(
  'shows $expectedCount rows for a tag with isAccepted=$isAccepted',
  async ({isAccepted, expectedCount}) => {
    const dependencies = createTestDependencies();
    dependencies.server.setResponse(TAGS_ROUTE, createTagList({isAccepted}));

    await renderScene(TagsScene, {dependencies});
    await advanceTime(100);

    expect(screen.queryAllByText('Jannik Sinner')).toHaveLength(expectedCount);
  },
);

test('opens the Tag scene even if the tags failed to load', async () => {
  const {navigation} = await renderScene(TagsScene);

  await pressControl('Add a tag');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'TagArticle',
    params: {articleId: 'article-1'},
  });
});

test('renders nothing for a pruned article', async () => {
  const dependencies = createTestDependencies();
  dependencies.server.setError(TAGS_ROUTE, 404);

  await renderScene(TagsScene, {dependencies});
  await advanceTime(100);

  expect(screen.queryByText('Add a tag')).toBeNull();
});
