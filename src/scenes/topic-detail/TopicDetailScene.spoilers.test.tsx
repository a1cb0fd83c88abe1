import {act, screen} from '@testing-library/react-native';
import type {Topic} from 'data/api/generated/client';
import {setSpoilerFree} from 'data/redux/settings/slice';
import {createTestDependencies} from 'test/createTestDependencies';
import {createFeedPage} from 'test/factories/articles';
import {
  createFinishedMatch,
  createScheduledMatch,
  createTournament,
} from 'test/factories/matches';
import {SINNER, WIMBLEDON} from 'test/factories/topics';
import {pressControl} from 'test/interactions';
import {listHeadings} from 'test/listHeadings';
import {renderTopicPage} from 'test/renderTopicPage';

const SEMIFINAL = createFinishedMatch();
const FINAL = createScheduledMatch({playerB: 'Carlos Alcaraz', round: 'F'});

async function renderMaskedPage(topic: Topic, path: string, response: object) {
  const dependencies = createTestDependencies();
  dependencies.server.setResponse('GET /feed', createFeedPage([]));
  dependencies.server.setResponse(`GET /topics/${topic.id}/${path}`, response);
  const {store} = await renderTopicPage(dependencies, topic);
  await act(async () => store.dispatch(setSpoilerFree(true)));
}

describe.each(['Overview', 'Matches'])('a player’s %s section', section => {
  test.each([
    ['with', FINAL],
    ['without', null],
  ])('shows only the reveal card %s a next match', async (_, currentMatch) => {
    await renderMaskedPage(SINNER, 'matches', {
      currentMatch,
      recentResults: [SEMIFINAL],
    });

    await pressControl(section, 'tab');

    expect(listHeadings()).toEqual([
      'Jannik Sinner',
      'Hidden until you’re ready',
    ]);
  });

  test('shows the next match once the latest result is revealed', async () => {
    await renderMaskedPage(SINNER, 'matches', {
      currentMatch: FINAL,
      recentResults: [SEMIFINAL],
    });
    await pressControl(section, 'tab');

    await pressControl('Reveal latest result');

    expect(screen.getByText('C. Alcaraz')).toBeOnTheScreen();
  });
});

test('a tournament’s Matches section masks only the pairings that name a winner', async () => {
  await renderMaskedPage(WIMBLEDON, 'edition', {
    tournament: createTournament({matches: [FINAL, SEMIFINAL]}),
    drawEventTypes: [],
  });

  await pressControl('Matches', 'tab');

  expect(screen.getByLabelText(/^Final: players hidden/)).toBeOnTheScreen();
  expect(screen.queryByText('C. Alcaraz')).toBeNull();
  expect(screen.getByText('N. Djokovic')).toBeOnTheScreen();
});
