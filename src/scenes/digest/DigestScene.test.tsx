import type {UnknownAction} from '@reduxjs/toolkit';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {markDigestRead, selectDigestLastReadAt} from 'data/redux/digest/slice';
import {setSpoilerFree} from 'data/redux/settings/slice';
import {BLOCK_CASES, BLOCKED_FIELDS} from 'test/blockCases';
import {
  createTestDependencies,
  type TestDependencies,
} from 'test/createTestDependencies';
import {createArticle, createVideo} from 'test/factories/articles';
import {createDigest} from 'test/factories/digests';
import {
  createFinishedMatch,
  createScheduledMatch,
} from 'test/factories/matches';
import {createBlockActions, SINNER} from 'test/factories/topics';
import {pressControl} from 'test/interactions';
import {listHeadings} from 'test/listHeadings';
import {advanceTime, renderScene} from 'test/renderScene';
import {DigestScene} from '.';

const ROUTE = 'GET /digest';
const END_OFFSET = 1000;
const DIGEST = createDigest({
  results: [createFinishedMatch()],
  articles: [
    createArticle({title: 'Night session report'}),
    createArticle({title: 'Odds shorten', ...BLOCKED_FIELDS}),
  ],
  videos: [createVideo({title: 'Odds explained', ...BLOCKED_FIELDS})],
  upcomingMatches: [
    createScheduledMatch({playerB: 'Carlos Alcaraz', round: 'F'}),
    createScheduledMatch({playerA: 'Casper Ruud', playerB: 'Ben Shelton'}),
  ],
});

let dependencies: TestDependencies;

beforeEach(() => {
  dependencies = createTestDependencies();
  dependencies.server.setResponse(ROUTE, DIGEST);
});

async function renderDigest(actions: UnknownAction[] = []) {
  const scene = await renderScene(DigestScene, {dependencies, actions});
  await advanceTime(100);
  return scene;
}

function setContentHeight(height: number) {
  const view = screen.getByTestId('digest');
  fireEvent(view, 'layout', {nativeEvent: {layout: {height: 700}}});
  fireEvent(view, 'contentSizeChange', 390, height);
}

async function scrollToOffset(y: number) {
  setContentHeight(1820);
  fireEvent.scroll(screen.getByTestId('digest'), {
    nativeEvent: {contentOffset: {y}},
  });
  await advanceTime(100);
}

test('shows the period, the sections and the closing message', async () => {
  await renderDigest();

  expect(listHeadings()).toEqual([
    'Catch up',
    'Since last night',
    'Results',
    'Top stories',
    'Worth a watch',
    'Up next',
    'You’re all caught up',
  ]);
});

test('requests the time since the last digest that was read', async () => {
  await renderDigest([markDigestRead('2027-01-25T08:00:00Z')]);

  expect(dependencies.server.getRequests(ROUTE)).toMatchObject([
    {params: {since: '2027-01-25T08:00:00Z'}},
  ]);
});

test('a partly read digest shows its progress and is not marked as read', async () => {
  const {store} = await renderDigest();

  await scrollToOffset(END_OFFSET / 2);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 50});
  expect(selectDigestLastReadAt(store.getState())).toBeNull();
});

test('reaching the end stores generatedAt', async () => {
  const {store} = await renderDigest();

  await scrollToOffset(END_OFFSET);

  expect(selectDigestLastReadAt(store.getState())).toBe(DIGEST.generatedAt);
});

test('reaching the end keeps the content and sends no request', async () => {
  await renderDigest();

  await scrollToOffset(END_OFFSET);

  expect(screen.getByText('Night session report')).toBeOnTheScreen();
  expect(dependencies.server.getRequests(ROUTE)).toHaveLength(1);
});

test('a digest that fits the screen is marked as read without scrolling', async () => {
  const {store} = await renderDigest();

  setContentHeight(600);

  expect(selectDigestLastReadAt(store.getState())).toBe(DIGEST.generatedAt);
});

test.each(BLOCK_CASES)(
  'a blocked $target is removed before the refetch',
  async ({action}) => {
    const {store} = await renderDigest();
    expect(screen.getAllByText(/^Odds/)).toHaveLength(2);

    await act(async () => store.dispatch(action));

    expect(screen.queryByText(/^Odds/)).toBeNull();
  },
);

test('omits the matches of a blocked player', async () => {
  await renderDigest(createBlockActions(SINNER));

  expect(screen.queryByText(/Sinner/)).toBeNull();
  expect(screen.getByText('C. Ruud')).toBeOnTheScreen();
});

test('spoiler-free mode masks the results', async () => {
  await renderDigest([setSpoilerFree(true)]);

  expect(screen.getByLabelText(/Djokovic.*score hidden/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/ beat /)).toBeNull();
});

test('spoiler-free mode masks only the next matches that name a winner', async () => {
  await renderDigest([setSpoilerFree(true)]);

  expect(screen.getByLabelText(/^Final: players hidden/)).toBeOnTheScreen();
  expect(screen.getByText('C. Ruud')).toBeOnTheScreen();
});

test('a period without results or stories still lists the next matches', async () => {
  const {upcomingMatches} = DIGEST;
  dependencies.server.setResponse(ROUTE, createDigest({upcomingMatches}));

  await renderDigest();

  expect(listHeadings().slice(2)).toEqual([
    'A quiet spell on tour',
    'Up next',
    'You’re all caught up',
  ]);
});

test('shows a skeleton while loading', async () => {
  dependencies.server.setPending(ROUTE);

  await renderDigest();

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('Retry loads the digest after a failure', async () => {
  dependencies.server.setError(ROUTE);
  await renderDigest();
  dependencies.server.setResponse(ROUTE, DIGEST);

  await pressControl('Retry');

  expect(screen.getByText('Night session report')).toBeOnTheScreen();
});

test('shows the offline state', async () => {
  dependencies.networkMonitor.setOnline(false);

  await renderDigest();

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});
