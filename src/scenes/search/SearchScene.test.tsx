import type {UnknownAction} from '@reduxjs/toolkit';
import {act, fireEvent, screen} from '@testing-library/react-native';
import type {SearchResults} from 'data/api/generated/client';
import {editPreferences} from 'data/redux/preferences/slice';
import {addRecentSearches} from 'data/redux/recentSearches/slice';
import {createTestDependencies} from 'test/createTestDependencies';
import {createArticle, createVideo} from 'test/factories/articles';
import {
  BETTING,
  createFollowActions,
  serveTopics,
  SINNER,
  WIMBLEDON,
} from 'test/factories/topics';
import {advanceTime, renderScene} from 'test/renderScene';
import {SearchScene} from '.';

const ARTICLE = createArticle({title: 'Sinner wins', sourceId: 'net-cord'});
const NO_RESULTS = {players: [], tournaments: [], articles: [], videos: []};
const RESULTS = {
  players: [SINNER],
  tournaments: [WIMBLEDON],
  articles: [ARTICLE],
  videos: [createVideo()],
};

function renderSearch(
  results: SearchResults = RESULTS,
  actions: UnknownAction[] = [],
) {
  const dependencies = createTestDependencies();
  serveTopics(dependencies.server);
  dependencies.server.setResponse('GET /search', results);
  return renderScene(SearchScene, {dependencies, actions});
}

/** Sets the input, then waits for the debounce delay and for the response. */
async function enterSearchText(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(200);
  await advanceTime(100);
}

function getButton(name: string) {
  return screen.getByRole('button', {name});
}

test('suggests followed and prominent topics before typing', async () => {
  await renderSearch(RESULTS, createFollowActions(BETTING));

  expect(await screen.findByText('Jannik Sinner')).toBeOnTheScreen();
  expect(getButton('Betting')).toBeOnTheScreen();
});

describe('results', () => {
  test('are grouped by kind', async () => {
    await renderSearch();

    await enterSearchText('sin');

    const titles = screen
      .getAllByRole('heading')
      .map(heading => heading.props.children);
    expect(titles).toEqual(['Players', 'Tournaments', 'Stories', 'Videos']);
  });

  test('are requested once for consecutive keystrokes', async () => {
    const {user, dependencies} = await renderSearch();

    await user.type(screen.getByRole('searchbox'), 'sinner ');
    await screen.findByText(ARTICLE.title);

    expect(dependencies.server.getRequests('GET /search')).toMatchObject([
      {params: {q: 'sinner'}},
    ]);
  });

  test('stay, with a spinner, while the next search is pending', async () => {
    const {dependencies} = await renderSearch();
    await enterSearchText('sin');
    dependencies.server.setPending('GET /search');

    await enterSearchText('sinn');

    expect(screen.getByText(ARTICLE.title)).toBeOnTheScreen();
    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  test('do not return after the input was cleared', async () => {
    const {dependencies} = await renderSearch();
    await enterSearchText('sin');
    await enterSearchText('');
    dependencies.server.setPending('GET /search');

    await enterSearchText('gauff');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.queryByText(ARTICLE.title)).toBeNull();
  });

  test('are replaced by Retry when the next search fails', async () => {
    const {dependencies} = await renderSearch();
    await enterSearchText('sin');
    dependencies.server.setError('GET /search');

    await enterSearchText('gauff');

    expect(getButton('Retry')).toBeOnTheScreen();
    expect(screen.queryByText(ARTICLE.title)).toBeNull();
  });

  test.each([
    [{type: 'blockSource', sourceId: 'net-cord'}, ARTICLE.title],
    [{type: 'blockTopic', topicId: SINNER.id}, SINNER.name],
  ] as const)('obey %j at once', async (edit, text) => {
    const {store} = await renderSearch();
    await enterSearchText('sin');
    expect(screen.getByText(text)).toBeOnTheScreen();

    await act(async () => store.dispatch(editPreferences(edit)));

    expect(screen.queryByText(text)).toBeNull();
  });

  test('"See all" shows the whole group', async () => {
    const articles = Array.from({length: 7}, () => createArticle());
    const {user} = await renderSearch({...NO_RESULTS, articles});
    await enterSearchText('head');
    expect(screen.getAllByText(/^Headline/)).toHaveLength(5);

    await user.press(getButton('See all'));

    expect(screen.getAllByText(/^Headline/)).toHaveLength(7);
  });
});

describe('without results', () => {
  test('shows the empty state', async () => {
    await renderSearch(NO_RESULTS);

    await enterSearchText('xyz');

    expect(screen.getByText('No results')).toBeOnTheScreen();
  });

  test('an empty group leads to the other results', async () => {
    const {user} = await renderSearch({...RESULTS, videos: []});
    await enterSearchText('sin');
    await user.press(screen.getByRole('radio', {name: 'Videos'}));

    await user.press(getButton('Show all results'));

    expect(screen.getByText(ARTICLE.title)).toBeOnTheScreen();
  });

  test('an offline search runs when the network returns', async () => {
    const {dependencies} = await renderSearch();
    act(() => dependencies.networkMonitor.setOnline(false));
    await enterSearchText('sin');
    await screen.findByText('You’re offline');

    act(() => dependencies.networkMonitor.setOnline(true));

    expect(await screen.findByText(ARTICLE.title)).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  const actions = [addRecentSearches(['sinner', 'gauff'])];

  test('opening a result records the search', async () => {
    const {user, store} = await renderSearch();
    await enterSearchText('sin');

    await user.press(getButton(ARTICLE.title));

    expect(store.getState().recentSearches.texts).toEqual(['sin']);
  });

  test('the search key records the search', async () => {
    const {user, store} = await renderSearch();

    await user.type(screen.getByRole('searchbox'), 'sin', {
      submitEditing: true,
    });

    expect(store.getState().recentSearches.texts).toEqual(['sin']);
  });

  test('going back records nothing', async () => {
    const {user, store} = await renderSearch();
    await enterSearchText('sin');

    await user.press(getButton('Back'));

    expect(store.getState().recentSearches.texts).toEqual([]);
  });

  test('a tap repeats the search', async () => {
    const {user} = await renderSearch(RESULTS, actions);

    await user.press(getButton('Search for “sinner”'));

    expect(await screen.findByText(ARTICLE.title)).toBeOnTheScreen();
  });

  test('one can be removed', async () => {
    const {user, store} = await renderSearch(RESULTS, actions);

    await user.press(getButton('Remove “sinner”'));

    expect(store.getState().recentSearches.texts).toEqual(['gauff']);
  });

  test('Undo restores them after "Clear all"', async () => {
    const {user, store} = await renderSearch(RESULTS, actions);
    await user.press(getButton('Clear all'));
    expect(screen.queryByText('gauff')).toBeNull();

    await user.press(getButton('Undo'));

    expect(store.getState().recentSearches.texts).toEqual(['sinner', 'gauff']);
  });
});
