import type {UnknownAction} from '@reduxjs/toolkit';
import {act, screen} from '@testing-library/react-native';
import type {MatchDetail} from 'data/api/generated/client';
import {editPreferences} from 'data/redux/preferences/slice';
import {cacheFeaturedMatches} from 'data/redux/scoreCache/slice';
import {setSpoilerFree} from 'data/redux/settings/slice';
import {createTestDependencies} from 'test/createTestDependencies';
import {createArticle} from 'test/factories/articles';
import {
  createFinishedMatch,
  createMatch,
  createMatchDetail,
  createScheduledMatch,
} from 'test/factories/matches';
import {renderScene} from 'test/renderScene';
import {sendMatchUpdate} from 'test/sendMatchUpdate';
import {MatchDetailScene} from '.';

const HISTORY = {
  headToHead: {winCountA: 6, winCountB: 5, since: '2021-04-14'},
  recentResultsA: [
    {matchId: 'quarterfinal', isWin: true, opponentName: 'Ben Shelton'},
    {matchId: 'final', isWin: false, opponentName: 'Carlos Alcaraz'},
  ],
};

async function renderDetail(
  overrides: Partial<MatchDetail> = {},
  ...actions: UnknownAction[]
) {
  const detail = createMatchDetail(overrides);
  const {match} = detail;
  const dependencies = createTestDependencies();
  dependencies.server.setResponse(`GET /matches/${match.id}`, detail);
  const scene = await renderScene(MatchDetailScene, {
    dependencies,
    actions,
    params: {matchId: match.id},
  });
  await screen.findByText('Related stories');
  return {...scene, match};
}

test.each([
  ['live', createMatch, ['Live', '1 – 0', '2nd set']],
  [
    'suspended',
    () => createMatch({status: 'suspended', statusNote: 'Rain'}),
    ['Suspended', 'Rain'],
  ],
  ['scheduled', createScheduledMatch, ['Today', '19:30', 'Best of 3 sets']],
  [
    'date-only',
    () => createScheduledMatch({startTimeType: 'date_only'}),
    ['vs', 'Time to come'],
  ],
  ['finished', createFinishedMatch, ['Finished', '2 – 0']],
  [
    'walkover',
    () => createFinishedMatch({status: 'walkover', sets: []}),
    ['Walkover', 'vs'],
  ],
])('summarizes a %s match', async (_status, buildMatch, expectedTexts) => {
  await renderDetail({match: buildMatch()});

  expectedTexts.forEach(text =>
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen(),
  );
});

test('shows an operator’s correction of a final result', async () => {
  const {match, dependencies} = await renderDetail({
    match: createFinishedMatch(),
  });
  const sets = [match.sets[0]!, {a: 7, b: 6, tiebreak: 9}];

  await sendMatchUpdate(dependencies, {...match, version: 2, sets});

  expect(screen.getByLabelText(/6–3, 7–6 \(9\)/)).toBeOnTheScreen();
});

test('shows Reconnecting while the socket is down', async () => {
  const {dependencies} = await renderDetail();

  await act(async () => dependencies.socket.dropConnection());

  expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
});

test('states the head-to-head and the date that it counts from', async () => {
  await renderDetail(HISTORY);

  expect(
    screen.getByLabelText('Jannik Sinner 6, Novak Djokovic 5'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Since Apr 14, 2021')).toBeOnTheScreen();
});

test('shows recent results without an empty head-to-head', async () => {
  await renderDetail({...HISTORY, headToHead: null});

  expect(
    screen.getByLabelText(/beat Ben Shelton, lost to Carlos Alcaraz/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Head-to-head')).toBeNull();
});

test('follows one player of a doubles pair', async () => {
  const match = createMatch({playerA: 'Sara Errani / Jasmine Paolini'});
  const {user, store} = await renderDetail({match});

  await user.press(
    screen.getByRole('button', {name: 'Follow Jasmine Paolini'}),
  );

  expect(store.getState().preferences.followedTopicIds).toEqual([
    'jasmine-paolini',
  ]);
});

test.each([
  [/Novak Djokovic/, 'novak-djokovic'],
  [/Australian Open/, 'australian-open'],
])('%s leads to its topic page', async (name, topicId) => {
  const {user, navigation} = await renderDetail();

  await user.press(screen.getByRole('link', {name}));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'TopicDetail',
    params: {topicId},
  });
});

test('omits a related article from a blocked source', async () => {
  const relatedArticles = [
    createArticle({title: 'Allowed headline'}),
    {...createArticle({title: 'Blocked headline'}), sourceId: 'blocked'},
  ];

  await renderDetail(
    {relatedArticles},
    editPreferences({type: 'blockSource', sourceId: 'blocked'}),
  );

  expect(screen.getByText('Allowed headline')).toBeOnTheScreen();
  expect(screen.queryByText('Blocked headline')).toBeNull();
});

test.each([
  [false, 'Jannik Sinner beat Novak Djokovic, 6–3, 7–6 (5)'],
  [true, 'Jannik Sinner versus Novak Djokovic'],
])(
  'shares what is on screen with isSpoilerFree=%s',
  async (isSpoilerFree, expected) => {
    const {user, dependencies} = await renderDetail(
      {match: createFinishedMatch()},
      setSpoilerFree(isSpoilerFree),
    );

    await user.press(screen.getByRole('button', {name: 'Share'}));

    expect(dependencies.sharing.shareText).toHaveBeenCalledWith(
      `${expected}, Finished, Australian Open Semifinal`,
    );
  },
);

test('masks the score, head-to-head and last five until revealed', async () => {
  const spoilerPattern = /6–3|Sinner 6|Shelton/;
  const {user} = await renderDetail(HISTORY, setSpoilerFree(true));
  expect(screen.queryAllByLabelText(spoilerPattern)).toEqual([]);
  expect(screen.queryAllByText(/1 – 0|2nd set/)).toEqual([]);

  await user.press(screen.getByRole('button', {name: 'Reveal this match'}));

  expect(screen.getAllByLabelText(spoilerPattern)).toHaveLength(3);
});

describe('without a response', () => {
  const params = {matchId: 'match'};

  test('shows a skeleton while loading', async () => {
    const dependencies = createTestDependencies();
    dependencies.server.setPending('GET /matches/match');

    await renderScene(MatchDetailScene, {dependencies, params});

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test.each([
    [404, 'Match not found'],
    [500, 'That didn’t load'],
  ])('status=%i shows "%s"', async (status, title) => {
    const dependencies = createTestDependencies();
    dependencies.server.setError('GET /matches/match', status);

    await renderScene(MatchDetailScene, {dependencies, params});

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('shows the cached score offline', async () => {
    const dependencies = createTestDependencies();
    dependencies.networkMonitor.setOnline(false);
    const data = [createFinishedMatch({id: params.matchId})];
    const actions = [cacheFeaturedMatches({data, updatedAt: Date.now()})];

    await renderScene(MatchDetailScene, {dependencies, params, actions});

    expect(screen.getByText('2 – 0')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });
});
