import type {UnknownAction} from '@reduxjs/toolkit';
import {screen} from '@testing-library/react-native';
import type {Article} from 'data/api/generated/client';
import {NewsFeedScene} from 'scenes/news-feed';
import {removeDuplicates} from 'utils/collections';
import {createTestDependencies} from './createTestDependencies';
import {createFeedPage} from './factories/articles';
import {advanceTime, renderScene} from './renderScene';

/** Long enough for a debounced refetch to finish and render. */
export const REFETCH_DURATION_MS = 500;

/** Renders Home with `articles` loaded. `setFeed` changes what the server answers next. */
export async function renderNewsFeed(
  articles: Article[],
  actions: UnknownAction[] = [],
) {
  const dependencies = createTestDependencies();
  const {server} = dependencies;
  const setFeed = (items: Article[]) =>
    server.setResponse('GET /feed', createFeedPage(items));
  setFeed(articles);
  const scene = await renderScene(NewsFeedScene, {dependencies, actions});
  await advanceTime(REFETCH_DURATION_MS);
  return {...scene, server, setFeed};
}

type Element = ReturnType<typeof screen.getByText>;

/** FlashList recycles cells, so their order in the tree is not their order on screen. */
function getCellIndex(element: Element): number {
  return element.props.index ?? getCellIndex(element.parent!);
}

/** The ids of the rendered articles, in order. They must have the factory's default title. */
export function getRenderedIds() {
  const cards = screen.queryAllByLabelText(/^Headline of /);
  // A cell that waits to be recycled can repeat the index of a visible one.
  return removeDuplicates(cards, card => String(getCellIndex(card)))
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(card => card.props.accessibilityLabel.replace('Headline of ', ''));
}
