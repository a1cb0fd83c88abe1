import {act, fireEvent, screen, within} from '@testing-library/react-native';
import type {DrawRound} from 'data/api/generated/client';
import {setSpoilerFree} from 'data/redux/settings/slice';
import {
  createTestDependencies,
  type TestDependencies,
} from 'test/createTestDependencies';
import {createRounds} from 'test/factories/draws';
import {
  createFinishedMatch,
  createMatch,
  createTournament,
} from 'test/factories/matches';
import {WIMBLEDON} from 'test/factories/topics';
import {pressControl} from 'test/interactions';
import {renderTopicPage} from 'test/renderTopicPage';
import {sendMatchUpdate} from 'test/sendMatchUpdate';

const TOURNAMENT = createTournament();
const ROUTE = `GET /tournaments/${TOURNAMENT.id}/draw`;
const RESULT = createFinishedMatch({
  playerA: 'Carlos Alcaraz',
  playerB: 'Casper Ruud',
});
const LIVE_MATCH = createMatch({updatedAt: '2027-01-27T12:00:00Z'});
const FINAL = createFinishedMatch({
  playerA: 'Carlos Alcaraz',
  playerB: 'Jannik Sinner',
  round: 'F',
});
const UNFINISHED_ROUNDS = createRounds([RESULT, LIVE_MATCH], [null]);
const FINISHED_ROUNDS = createRounds([RESULT, null], [FINAL]);

let dependencies: TestDependencies;

beforeEach(() => {
  dependencies = createTestDependencies();
  dependencies.server.setResponse(`GET /topics/${WIMBLEDON.id}/edition`, {
    tournament: TOURNAMENT,
    drawEventTypes: ['mens_singles', 'womens_doubles'],
  });
});

async function renderDraw(rounds: DrawRound[], isProvisional = false) {
  dependencies.server.setResponse(ROUTE, {rounds, isProvisional});
  const scene = await renderTopicPage(dependencies, WIMBLEDON);
  await pressControl('Draw', 'tab');
  return scene;
}

function getFinalColumn() {
  return within(screen.getByLabelText('Final'));
}

test('a swipe moves from the current round to the next', async () => {
  await renderDraw(UNFINISHED_ROUNDS);
  expect(screen.getByRole('heading', {name: 'Semifinals'})).toBeOnTheScreen();

  fireEvent.scroll(screen.getByTestId('draw-rounds'), {
    nativeEvent: {contentOffset: {x: 300}},
  });

  expect(screen.getByRole('heading', {name: 'Final'})).toBeOnTheScreen();
});

test('an event chip requests that event’s draw', async () => {
  await renderDraw(UNFINISHED_ROUNDS);

  await pressControl('Women’s doubles', 'radio');

  expect(dependencies.server.getRequests(ROUTE).at(-1)?.params).toEqual({
    eventType: 'womens_doubles',
  });
});

test('a failed request offers Retry', async () => {
  await renderDraw(UNFINISHED_ROUNDS);
  dependencies.server.setError(ROUTE);

  await pressControl('Women’s doubles', 'radio');

  expect(screen.getByText('Retry')).toBeOnTheScreen();
});

test('an undecided slot names the player who has reached it', async () => {
  await renderDraw(UNFINISHED_ROUNDS);

  expect(getFinalColumn().getByText('Alcaraz')).toBeOnTheScreen();
  expect(getFinalColumn().getByText('To be decided')).toBeOnTheScreen();
});

test('a live result advances its winner', async () => {
  await renderDraw(UNFINISHED_ROUNDS);

  await sendMatchUpdate(
    dependencies,
    createFinishedMatch({id: LIVE_MATCH.id, version: 2}),
  );

  expect(getFinalColumn().getByText('Sinner')).toBeOnTheScreen();
});

test('an empty slot before a known match is not shown as undecided', async () => {
  await renderDraw(FINISHED_ROUNDS);

  expect(screen.getByText('No match listed')).toBeOnTheScreen();
});

test('a finished draw names its champion', async () => {
  await renderDraw(FINISHED_ROUNDS);

  expect(screen.getByLabelText('Final')).toHaveTextContent(
    /ChampionCarlos Alcaraz/,
  );
});

test('a provisional draw says that matches may move', async () => {
  await renderDraw(UNFINISHED_ROUNDS, true);

  expect(screen.getByText(/^Some matches may move/)).toBeOnTheScreen();
});

test.each([
  ['an undecided', UNFINISHED_ROUNDS],
  ['a finished', FINISHED_ROUNDS],
])('spoiler-free mode masks the players of %s final', async (_, rounds) => {
  const {store} = await renderDraw(rounds);

  await act(async () => store.dispatch(setSpoilerFree(true)));

  expect(getFinalColumn().queryByText(/Alcaraz/)).toBeNull();
  expect(getFinalColumn().queryByLabelText(/Alcaraz/)).toBeNull();
});
