import {act, screen} from '@testing-library/react-native';
import type {Match} from 'data/api/generated/client';
import {setForeground} from 'data/redux/device/slice';
import {isInPlay} from 'features/matches/matchRules';
import {createTestDependencies} from 'test/createTestDependencies';
import {
  createMatch,
  createScheduledMatch,
  createScoreboard,
  createTournament,
} from 'test/factories/matches';
import {advanceTime, renderScene} from 'test/renderScene';
import {sendMatchUpdate} from 'test/sendMatchUpdate';
import {ScoresScene} from '.';

const ROUTE = 'GET /scores';
const NEXT_POINT = {version: 2, gamePoints: {a: '40', b: '15'}};
const NEXT_POINT_LABEL = /game 40–15/;

/** Renders the Live view against a server that stores one match. */
async function renderLiveView(initialMatch = createMatch()) {
  const dependencies = createTestDependencies();
  let storedMatch = initialMatch;
  dependencies.server.setHandler(ROUTE, () => ({
    ...createScoreboard(
      isInPlay(storedMatch) ? [createTournament({matches: [storedMatch]})] : [],
    ),
    activeTournamentIds: [storedMatch.tournamentId],
  }));
  const scene = await renderScene(ScoresScene, {dependencies});
  await advanceTime(100);
  await advanceTime(100);
  const initialRequestCount = dependencies.server.getRequests(ROUTE).length;

  function storeMatch(changes: Partial<Match>) {
    storedMatch = {...initialMatch, ...changes};
    return storedMatch;
  }

  return {
    ...scene,
    socket: dependencies.socket,
    storeMatch,
    publishMatch: (changes: Partial<Match>) =>
      sendMatchUpdate(dependencies, storeMatch(changes)),
    countNewRequests: () =>
      dependencies.server.getRequests(ROUTE).length - initialRequestCount,
    setAppForeground: (isForeground: boolean) =>
      act(async () => scene.store.dispatch(setForeground(isForeground))),
  };
}

describe('versions', () => {
  test.each([1, 2])(
    'an event of version=%i does not replace version=2',
    async version => {
      const {publishMatch} = await renderLiveView();
      await publishMatch(NEXT_POINT);

      await publishMatch({version});

      expect(screen.getByLabelText(NEXT_POINT_LABEL)).toBeOnTheScreen();
    },
  );

  test('a slow response does not replace a newer event', async () => {
    const {socket, publishMatch, storeMatch, countNewRequests} =
      await renderLiveView();
    await publishMatch({...NEXT_POINT, version: 3});

    storeMatch({version: 2});
    act(() => socket.sendResync());
    await advanceTime(100);

    expect(countNewRequests()).toBe(1);
    expect(screen.getByLabelText(NEXT_POINT_LABEL)).toBeOnTheScreen();
  });
});

describe('list membership', () => {
  test('a match that starts joins the Live view', async () => {
    const {publishMatch} = await renderLiveView(createScheduledMatch());

    await publishMatch({version: 2, status: 'live'});
    await advanceTime(3100);

    expect(screen.getByText('J. Sinner')).toBeOnTheScreen();
  });

  test('a match that finishes leaves the Live view', async () => {
    const {publishMatch} = await renderLiveView();

    await publishMatch({version: 2, status: 'finished', winner: 'a'});
    await advanceTime(3100);

    expect(screen.getByText('Nobody’s on court')).toBeOnTheScreen();
  });

  test('a live match stays listed past midnight', async () => {
    jest.setSystemTime(new Date('2027-01-27T23:59:30Z'));
    await renderLiveView(createMatch({startTime: '2027-01-27T22:00:00Z'}));

    await advanceTime(90_000);

    expect(screen.getByLabelText(/^Jannik Sinner.*Live/)).toBeOnTheScreen();
  });
});

describe('connection', () => {
  test('does not poll while the socket is up', async () => {
    const {countNewRequests} = await renderLiveView();

    await advanceTime(60_000);

    expect(countNewRequests()).toBe(0);
  });

  test('shows Reconnecting and polls at once when the socket drops', async () => {
    const {socket, countNewRequests} = await renderLiveView();

    act(() => socket.dropConnection());
    await advanceTime(10_000);

    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
    expect(countNewRequests()).toBe(1);
  });

  test('a change just after a poll shows within 15 s at 1.5 s of latency', async () => {
    const {dependencies, socket, storeMatch} = await renderLiveView();
    act(() => socket.dropConnection());
    await advanceTime(1);
    const tournament = createTournament({matches: [storeMatch(NEXT_POINT)]});
    dependencies.server.setHandler(ROUTE, async () => {
      await new Promise(resolve => setTimeout(resolve, 1500, undefined));
      return createScoreboard([tournament]);
    });

    await advanceTime(15_000);

    expect(screen.getByLabelText(NEXT_POINT_LABEL)).toBeOnTheScreen();
  });

  test('does not poll behind another scene', async () => {
    const {socket, navigation, countNewRequests} = await renderLiveView();
    act(() => navigation.navigate('Settings'));

    act(() => socket.dropConnection());
    await advanceTime(60_000);

    expect(countNewRequests()).toBe(0);
  });

  test('refetches and receives later events after a server restart', async () => {
    const {socket, storeMatch, publishMatch} = await renderLiveView();
    act(() => socket.disconnect());
    await advanceTime(500);
    storeMatch(NEXT_POINT);

    await advanceTime(600);
    expect(screen.getByLabelText(NEXT_POINT_LABEL)).toBeOnTheScreen();
    await publishMatch({version: 3, gamePoints: {a: '40', b: '30'}});

    expect(screen.getByLabelText(/game 40–30/)).toBeOnTheScreen();
    expect(screen.queryByText('Reconnecting')).toBeNull();
  });

  test('closes the socket and sends nothing in the background', async () => {
    const {socket, setAppForeground, countNewRequests} = await renderLiveView();

    await setAppForeground(false);
    await advanceTime(60_000);

    expect(socket.connected).toBe(false);
    expect(countNewRequests()).toBe(0);
  });

  test('refetches when the foreground returns', async () => {
    const {setAppForeground, storeMatch} = await renderLiveView();
    await setAppForeground(false);
    storeMatch(NEXT_POINT);

    await setAppForeground(true);

    expect(await screen.findByLabelText(NEXT_POINT_LABEL)).toBeOnTheScreen();
  });

  test('subscribes and refetches when the network returns', async () => {
    const {dependencies, socket, storeMatch} = await renderLiveView();
    act(() => dependencies.networkMonitor.setOnline(false));
    const {tournamentId} = storeMatch(NEXT_POINT);

    act(() => dependencies.networkMonitor.setOnline(true));

    expect(await screen.findByLabelText(NEXT_POINT_LABEL)).toBeOnTheScreen();
    expect([...socket.rooms]).toEqual([`scores:${tournamentId}`]);
  });

  test('keeps the scores and says so when a refetch fails', async () => {
    const {dependencies, socket} = await renderLiveView();
    dependencies.server.setError(ROUTE);

    act(() => socket.sendResync());

    expect(await screen.findByText('Can’t update')).toBeOnTheScreen();
    expect(screen.getByText('J. Sinner')).toBeOnTheScreen();
  });
});

describe('cache', () => {
  test('a point writes nothing to storage', async () => {
    const {dependencies, publishMatch} = await renderLiveView();
    await advanceTime(5000);
    const setItem = jest.spyOn(dependencies.stateStorage, 'setItem');

    await publishMatch(NEXT_POINT);
    await advanceTime(5000);

    expect(setItem).not.toHaveBeenCalled();
  });

  test('an offline launch shows the last point before the app was left', async () => {
    const {dependencies, publishMatch, setAppForeground} =
      await renderLiveView();
    await publishMatch({...NEXT_POINT, updatedAt: new Date().toISOString()});
    await setAppForeground(false);
    await advanceTime(300_000);
    screen.unmount();
    dependencies.networkMonitor.setOnline(false);

    await renderScene(ScoresScene, {dependencies});

    expect(await screen.findByLabelText(NEXT_POINT_LABEL)).toBeOnTheScreen();
    expect(screen.getByRole('status')).toHaveTextContent(
      /Offline.*last updated 5 min ago/,
    );
  });
});

test('refetches the view after local midnight', async () => {
  const {countNewRequests} = await renderLiveView(createScheduledMatch());

  jest.setSystemTime(new Date('2027-01-28T00:00:00Z'));
  await advanceTime(60_000);
  await advanceTime(0);

  expect(countNewRequests()).toBe(1);
});
