import {act, fireEvent, screen} from '@testing-library/react-native';
import {FilterChips} from 'components/FilterChips';
import type {Article} from 'data/api/generated/client';
import type {PreferenceEdit} from 'data/redux/preferences/edits';
import {editPreferences} from 'data/redux/preferences/slice';
import {createTestDependencies} from 'test/createTestDependencies';
import {createArticle, createFeedPage} from 'test/factories/articles';
import {createFollowActions, SINNER} from 'test/factories/topics';
import {pressControl} from 'test/interactions';
import {getRenderedIds, REFETCH_DURATION_MS} from 'test/renderNewsFeed';
import {advanceTime, renderScene} from 'test/renderScene';
import {useFeed} from '../useFeed';
import {useFeedFilter} from '../useFeedFilter';
import {FeedList} from '.';

const first = createArticle({id: 'first', sourceId: 'tour-wire'});
const second = createArticle({id: 'second', articleCount: 3, sourceCount: 3});
const newArticle = createArticle({id: 'new'});
const FOLLOW_EDIT = {type: 'followTopic', topicId: 'wimbledon'} as const;
const BLOCK_EDIT = {type: 'blockSource', sourceId: first.sourceId} as const;

function FeedScene() {
  const {chips, params} = useFeedFilter();
  return (
    <FeedList
      testID="feed"
      feed={useFeed(params)}
      header={<FilterChips {...chips} />}
      emptyState={{icon: 'tennis', title: 'Empty', message: 'No articles'}}
    />
  );
}

/** Renders a feed with every one of `pages` loaded. `setPages` changes the next responses. */
async function renderFeed(...pages: Article[][]) {
  const dependencies = createTestDependencies();
  const {server} = dependencies;

  function setPages(...nextPages: Article[][]) {
    server.setHandler('GET /feed', ({params}) => {
      const index = Number(params.cursor ?? 0);
      const nextCursor = nextPages[index + 1] ? String(index + 1) : null;
      return createFeedPage(nextPages[index]!, nextCursor);
    });
  }

  setPages(...pages);
  const {store} = await renderScene(FeedScene, {
    dependencies,
    actions: createFollowActions(SINNER),
  });
  await advanceTime(REFETCH_DURATION_MS);
  for (let index = 1; index < pages.length; index++) {
    fireEvent(screen.getByTestId('feed'), 'endReached');
    await advanceTime(REFETCH_DURATION_MS);
  }

  async function applyEdit(edit: PreferenceEdit) {
    act(() => store.dispatch(editPreferences(edit)));
    await advanceTime(REFETCH_DURATION_MS);
  }

  const countRequests = () => server.getRequests('GET /feed').length;
  return {setPages, applyEdit, countRequests};
}

test.each([
  ['article', {...first, clusterId: 'merged'}],
  ['cluster', createArticle({clusterId: first.clusterId})],
])('drops a duplicate %s from the next page', async (_name, duplicate) => {
  await renderFeed([first], [duplicate, second]);

  expect(getRenderedIds()).toEqual(['first', 'second']);
});

describe('while the list is scrolled', () => {
  async function renderScrolledFeed(...pages: Article[][]) {
    const feed = await renderFeed(...pages);
    scrollDown();
    return feed;
  }

  function scrollDown() {
    fireEvent.scroll(screen.getByTestId('feed'), {
      nativeEvent: {contentOffset: {y: 250}},
    });
  }

  test('a follow sends one request, however many pages are loaded', async () => {
    const createPage = () => Array.from({length: 30}, () => createArticle());
    const {applyEdit, countRequests} = await renderScrolledFeed(
      createPage(),
      createPage(),
      createPage(),
    );
    const requestCount = countRequests();

    await applyEdit(FOLLOW_EDIT);

    expect(countRequests()).toBe(requestCount + 1);
  });

  test('a refetch moves and removes no card', async () => {
    const {setPages, applyEdit} = await renderScrolledFeed([first], [second]);
    setPages([newArticle, second]);

    await applyEdit(FOLLOW_EDIT);

    expect(getRenderedIds()).toEqual(['first', 'second', 'new']);
  });

  test('"New stories" applies the new order', async () => {
    const {setPages, applyEdit} = await renderScrolledFeed([first, second]);
    setPages([newArticle, second]);
    await applyEdit(FOLLOW_EDIT);

    await pressControl('New stories');

    expect(getRenderedIds()).toEqual(['new', 'second']);
  });

  test('a block reveals the cluster from another source', async () => {
    const {setPages, applyEdit} = await renderScrolledFeed([first, second]);
    setPages([{...newArticle, clusterId: first.clusterId}, second]);

    await applyEdit(BLOCK_EDIT);

    expect(getRenderedIds()).toEqual(['second', 'new']);
  });

  test('a block lowers the source count of a remaining card', async () => {
    const {setPages, applyEdit} = await renderScrolledFeed([first, second]);
    setPages([{...second, articleCount: 2, sourceCount: 2}]);

    await applyEdit(BLOCK_EDIT);

    expect(screen.getByText('2 sources')).toBeOnTheScreen();
  });

  test('unfollowing the selected topic replaces its cards', async () => {
    const {setPages, applyEdit} = await renderFeed([first]);
    await pressControl(SINNER.shortName, 'radio');
    scrollDown();
    setPages([second]);

    await applyEdit({type: 'unfollowTopic', topicId: SINNER.id});

    expect(getRenderedIds()).toEqual(['second']);
  });
});
