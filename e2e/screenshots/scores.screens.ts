import type {Match} from '../../src/data/api/generated/client';
import {
  createFinishedMatch,
  createMatch,
  createMatchDetail,
  createScheduledMatch,
  createScoreboard,
  createTournament,
} from '../../test/factories/matches';
import {captureScreen} from '../support/captureScreen';
import {getMatchRow} from '../support/matches';
import type {Phone} from '../support/Phone';
import {interceptSocket} from '../support/socket';
import {expect, test} from '../support/test';

const SEMIFINAL = {playerA: 'Jannik Sinner', playerB: 'Novak Djokovic'};
const UNKNOWN_MATCH_LINK =
  'changeover://match/00000000-0000-4000-8000-000000000000';

function createExtremeMatches(): Record<string, Match> {
  return {
    'five-sets': createMatch({
      playerA: 'Alejandro Davidovich Fokina',
      playerB: 'Giovanni Mpetshi Perricard',
      bestOf: 5,
      sets: [
        {a: 7, b: 6, tiebreak: 10},
        {a: 4, b: 6, tiebreak: null},
        {a: 6, b: 7, tiebreak: 5},
        {a: 6, b: 3, tiebreak: null},
        {a: 5, b: 4, tiebreak: null},
      ],
      setWinners: ['a', 'b', 'b', 'a', 'none'],
      gamePoints: {a: 'AD', b: '40'},
      pointLabel: {type: 'match_point', side: 'a', isBreakPoint: false},
    }),
    delayed: createMatch({
      playerA: 'Marcel Granollers / Horacio Zeballos',
      playerB: 'Édouard Roger-Vasselin / Hugo Nys',
      eventType: 'mens_doubles',
      updatedAt: new Date(Date.now() - 190_000).toISOString(),
    }),
    retired: createFinishedMatch({
      playerA: 'Anastasia Pavlyuchenkova',
      playerB: 'Beatriz Haddad Maia',
      eventType: 'womens_singles',
      status: 'retired',
      sets: createMatch().sets,
      setWinners: ['a', 'none'],
    }),
    walkover: createFinishedMatch({
      status: 'walkover',
      sets: [],
      setWinners: [],
    }),
    'not-before': createScheduledMatch({
      playerA: 'Carlos Alcaraz',
      startTimeType: 'not_before',
    }),
  };
}

async function openScores(phone: Phone) {
  await phone.launch({
    state: {preferences: {followedTopicIds: ['jannik-sinner']}},
  });
  await phone.openTab('Scores');
}

async function captureWithText(
  {page}: Phone,
  text: string | RegExp,
  name: string,
) {
  await expect(
    page.getByText(text).filter({visible: true}).last(),
  ).toBeVisible();
  await captureScreen(page, name);
}

test('Scores in each view', async ({phone, page}) => {
  await openScores(phone);
  await captureWithText(phone, 'Draw, news and videos', 'scores-live');
  for (const view of ['Today', 'Upcoming', 'Results']) {
    await page.getByRole('tab', {name: view}).click();
    await captureWithText(
      phone,
      'Grand Slam · Hard',
      `scores-${view.toLowerCase()}`,
    );
  }
  await page.getByRole('switch', {name: 'Spoiler-free mode'}).click();
  await captureWithText(
    phone,
    'Headlines are not hidden',
    'scores-spoiler-free',
  );
});

test('long names, five sets and rare statuses', async ({phone, page}) => {
  const matches = createExtremeMatches();
  const tournament = createTournament({matches: Object.values(matches)});
  await phone.setResponse('/scores', createScoreboard([tournament]));
  await openScores(phone);
  await captureWithText(phone, 'Walkover', 'scores-long-names');
  for (const [name, match] of Object.entries(matches)) {
    await phone.setResponse(`/matches/${match.id}`, createMatchDetail({match}));
    await getMatchRow(page, match).click();
    await captureWithText(phone, 'Related stories', `match-detail-${name}`);
    await page.getByRole('button', {name: 'Back'}).click();
  }
});

test('Home’s strip', async ({phone, page}) => {
  const {'five-sets': fiveSets, 'not-before': notBefore} =
    createExtremeMatches();
  await phone.setResponse('/scores/featured', {items: [notBefore, fiveSets]});
  await phone.launch();
  await captureWithText(phone, 'All scores', 'match-strip-scheduled');
  await page.getByText('Match point', {exact: true}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'match-strip-five-sets');
});

test('Scores without content', async ({phone, page}) => {
  await phone.setPending('/scores');
  await openScores(phone);
  await captureWithText(phone, 'Upcoming', 'scores-loading');
  await phone.setError('/scores');
  await page.getByRole('tab', {name: 'Results'}).click();
  await captureWithText(phone, 'That didn’t load', 'scores-error');
  await phone.setResponse('/scores', createScoreboard([]));
  await page.getByRole('tab', {name: 'Today'}).click();
  await captureWithText(phone, 'No matches today', 'scores-empty');
});

test('Scores with a bad connection', async ({phone, page}) => {
  const socket = await interceptSocket(page);
  await socket.blockConnections();
  await openScores(phone);
  await expect(page.getByRole('status')).toContainText('Reconnecting');
  await captureWithText(phone, 'Draw, news and videos', 'scores-reconnecting');
  await phone.setOffline(true);
  await captureWithText(phone, 'last updated', 'scores-offline');
  await page
    .getByRole('button', {name: / versus /})
    .first()
    .click();
  await captureWithText(phone, 'You’re offline', 'match-detail-offline');
});

test('Match detail', async ({phone, page}) => {
  const matches = {
    live: SEMIFINAL,
    suspended: {
      playerA: 'Julian Cash / Lloyd Glasspool',
      playerB: 'Kevin Krawietz / Tim Pütz',
    },
    scheduled: {playerA: 'Carlos Alcaraz', playerB: 'Alexander Zverev'},
  };
  await openScores(phone);
  for (const [name, match] of Object.entries(matches)) {
    const view = name === 'scheduled' ? 'Upcoming' : 'Today';
    await page.getByRole('tab', {name: view}).click();
    await getMatchRow(page, match).click();
    await captureWithText(phone, 'Related stories', `match-detail-${name}`);
    await page.getByRole('button', {name: 'Back'}).click();
  }
});

test('Match detail of a masked result', async ({phone, page, api}) => {
  const {tournaments} = await (await api.get('/scores?view=results')).json();
  await phone.launch({
    state: {settings: {isSpoilerFree: true}},
    link: `changeover://match/${tournaments[0].matches[0].id}`,
  });
  await captureWithText(phone, 'Related stories', 'match-detail-spoiler-free');
  await page.getByRole('button', {name: 'Reveal this match'}).click();
  await captureWithText(phone, 'Set by set', 'match-detail-finished');
});

test('Match detail without content', async ({phone, page}) => {
  await phone.setError('/matches/*');
  await phone.launch({link: UNKNOWN_MATCH_LINK});
  await captureWithText(phone, 'That didn’t load', 'match-detail-error');
  await phone.setPending('/matches/*');
  await page.getByRole('button', {name: 'Retry'}).click();
  await captureScreen(page, 'match-detail-loading');
});

test('Match detail of an unknown match', async ({phone}) => {
  await phone.launch({link: UNKNOWN_MATCH_LINK});
  await captureWithText(phone, 'Match not found', 'match-detail-not-found');
});
