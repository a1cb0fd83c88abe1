import {act, screen} from '@testing-library/react-native';
import {selectFollowedTopicIds} from 'data/redux/preferences/slice';
import {BLOCK_CASES, BLOCKED_FIELDS} from 'test/blockCases';
import {
  createTestDependencies,
  type TestDependencies,
} from 'test/createTestDependencies';
import {
  createArticle,
  createFeedPage,
  createVideo,
} from 'test/factories/articles';
import {
  createFinishedMatch,
  createMatch,
  createScheduledMatch,
  createTournament,
} from 'test/factories/matches';
import {
  createFollowActions,
  SINNER,
  WIMBLEDON,
  WOMENS_TOUR,
} from 'test/factories/topics';
import {pressControl} from 'test/interactions';
import {listHeadings} from 'test/listHeadings';
import {renderScene} from 'test/renderScene';
import {renderTopicPage} from 'test/renderTopicPage';
import {sendMatchUpdate} from 'test/sendMatchUpdate';
import {TopicDetailScene} from '.';

const MATCHES_ROUTE = `GET /topics/${SINNER.id}/matches`;
const EDITION_ROUTE = `GET /topics/${WIMBLEDON.id}/edition`;

let dependencies: TestDependencies;

beforeEach(() => {
  dependencies = createTestDependencies();
  dependencies.server.setHandler('GET /feed', ({params: {kind, topicId}}) => {
    const createItem = kind === 'video' ? createVideo : createArticle;
    return createFeedPage([
      createItem({title: `The ${kind} on ${topicId}`, ...BLOCKED_FIELDS}),
    ]);
  });
});

describe('any topic', () => {
  const params = {topicId: WOMENS_TOUR.id};
  const route = `GET /topics/${WOMENS_TOUR.id}`;

  test('can be followed', async () => {
    const {store} = await renderTopicPage(dependencies, WOMENS_TOUR);

    await pressControl('Follow Women’s tour');

    expect(selectFollowedTopicIds(store.getState())).toEqual([WOMENS_TOUR.id]);
  });

  test('hides its sections from Block until Unblock', async () => {
    await renderTopicPage(dependencies, WOMENS_TOUR);
    await pressControl('More options for Women’s tour');

    await pressControl('Block');
    expect(screen.getByText('You’ve blocked Women’s tour')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();

    await pressControl('Unblock Women’s tour');
    expect(
      await screen.findByText('The article on womens-tour'),
    ).toBeOnTheScreen();
  });

  test('shows a skeleton while loading', async () => {
    dependencies.server.setPending(route);

    await renderScene(TopicDetailScene, {dependencies, params});

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test.each([
    [404, 'We can’t find that page'],
    [500, 'Retry'],
  ])('status %d shows "%s"', async (status, expected) => {
    dependencies.server.setError(route, status);

    await renderScene(TopicDetailScene, {dependencies, params});

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('shows its name offline when it is followed', async () => {
    dependencies.networkMonitor.setOnline(false);
    const actions = createFollowActions(WOMENS_TOUR);

    await renderScene(TopicDetailScene, {dependencies, params, actions});

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByText('Women’s tour')).toBeOnTheScreen();
  });
});

describe.each(['Overview', 'News', 'Videos'])('the %s section', section => {
  test.each(BLOCK_CASES)(
    'drops a blocked $target at once',
    async ({action}) => {
      const {store} = await renderTopicPage(dependencies, SINNER);
      await pressControl(section, 'tab');
      expect(screen.queryAllByText(/on jannik-sinner/)).not.toEqual([]);

      await act(async () => store.dispatch(action));

      expect(screen.queryByText(/on jannik-sinner/)).toBeNull();
    },
  );
});

describe('a player', () => {
  test.each([
    ['On court', createMatch],
    ['Next match', createScheduledMatch],
  ])(
    'has an overview that starts with "%s"',
    async (title, createCurrentMatch) => {
      dependencies.server.setResponse(MATCHES_ROUTE, {
        currentMatch: createCurrentMatch(),
        recentResults: [createFinishedMatch()],
      });

      await renderTopicPage(dependencies, SINNER);

      expect(listHeadings()).toEqual([
        'Jannik Sinner',
        title,
        'Recent results',
        'Latest news',
        'Latest video',
      ]);
    },
  );

  test('has a live score', async () => {
    const match = createMatch();
    dependencies.server.setResponse(MATCHES_ROUTE, {
      currentMatch: match,
      recentResults: [],
    });
    await renderTopicPage(dependencies, SINNER);

    await sendMatchUpdate(dependencies, {
      ...match,
      version: 2,
      gamePoints: {a: '40', b: '15'},
    });

    expect(screen.getByLabelText(/game 40–15/)).toBeOnTheScreen();
  });

  test('has an empty state without matches, stories or videos', async () => {
    dependencies.server.setResponse(MATCHES_ROUTE, {
      currentMatch: null,
      recentResults: [],
    });
    dependencies.server.setResponse('GET /feed', createFeedPage([]));

    await renderTopicPage(dependencies, SINNER);

    expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
  });

  test('retries only the overview group that failed', async () => {
    dependencies.server.setError(MATCHES_ROUTE);
    await renderTopicPage(dependencies, SINNER);
    dependencies.server.setResponse(MATCHES_ROUTE, {
      currentMatch: null,
      recentResults: [createFinishedMatch()],
    });

    await pressControl('Retry');

    expect(screen.getByLabelText(/^Jannik Sinner beat/)).toBeOnTheScreen();
    expect(dependencies.server.getRequests('GET /feed')).toHaveLength(2);
  });

  test('offers Retry when a failure leaves the overview empty', async () => {
    dependencies.server.setError(MATCHES_ROUTE);
    dependencies.server.setResponse('GET /feed', createFeedPage([]));

    await renderTopicPage(dependencies, SINNER);

    expect(screen.getByText('Retry')).toBeOnTheScreen();
  });
});

describe('a tournament', () => {
  function setEdition(fields: Parameters<typeof createTournament>[0] | null) {
    dependencies.server.setResponse(EDITION_ROUTE, {
      tournament: fields && createTournament(fields),
      drawEventTypes: [],
    });
  }

  test.each([
    ['2027-01-17', '2027-01-31', 'Jan 17 – 31'],
    ['2026-05-25', '2026-06-07', 'May 25 – Jun 7, 2026'],
    ['2026-05-25', '2026-05-25', 'May 25, 2026'],
  ])('from %s to %s shows "%s"', async (startDate, endDate, expected) => {
    setEdition({startDate, endDate});

    await renderTopicPage(dependencies, WIMBLEDON);

    expect(
      screen.getByText(`Melbourne · Hard · ${expected}`),
    ).toBeOnTheScreen();
  });

  test('groups its matches by status', async () => {
    setEdition({
      matches: [
        createMatch(),
        createMatch(),
        createScheduledMatch(),
        createFinishedMatch(),
      ],
    });
    await renderTopicPage(dependencies, WIMBLEDON);

    await pressControl('Matches', 'tab');

    expect(listHeadings()).toEqual([
      'Wimbledon',
      'On court',
      'Up next',
      'Results',
    ]);
  });

  test.each([
    ['Matches', 'No matches yet'],
    ['Draw', 'No draw yet'],
  ])(
    'without an edition has an empty %s section',
    async (section, expected) => {
      setEdition(null);
      await renderTopicPage(dependencies, WIMBLEDON);

      await pressControl(section, 'tab');

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );
});
