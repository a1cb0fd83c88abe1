import {randomInt} from 'node:crypto';
import type {APIRequestContext, Page} from '@playwright/test';
import type {Match} from '../../src/data/api/generated/client';
import type {Phone} from './Phone';

const SURNAME_SUFFIX_LENGTH = 7;

type MatchOptions = Partial<
  Pick<Match, 'playerA' | 'playerB' | 'eventType' | 'round'>
> & {status?: 'live' | 'scheduled'; tournamentKey?: string};

function createPlayerName(givenName: string) {
  const letters = Array.from({length: SURNAME_SUFFIX_LENGTH}, () =>
    randomInt(10, 36).toString(36),
  );
  return `${givenName} Z${letters.join('')}`;
}

/** Creates a live match between two new players, whose score changes only on request. */
export async function createMatch(
  devServices: APIRequestContext,
  options: MatchOptions = {},
): Promise<Match> {
  const data = {
    playerA: createPlayerName('Aldo'),
    playerB: createPlayerName('Bruno'),
    ...options,
  };
  return (await devServices.post('/dev/matches', {data})).json();
}

/** `changes` are fields of the operator API, such as `{sets: [{a: 1, b: 0}]}`. */
export async function updateMatch(
  devServices: APIRequestContext,
  match: Match,
  changes: object,
) {
  await devServices.patch(`/dev/matches/${match.id}`, {data: changes});
}

export async function startMatch(devServices: APIRequestContext, match: Match) {
  await devServices.post(`/dev/matches/${match.id}/start`);
}

export async function finishMatch(
  devServices: APIRequestContext,
  match: Match,
  winner: 'a' | 'b' = 'a',
) {
  await devServices.post(`/dev/matches/${match.id}/finish`, {data: {winner}});
}

export async function ageMatch(
  devServices: APIRequestContext,
  match: Match,
  seconds: number,
) {
  await devServices.post(`/dev/matches/${match.id}/age`, {data: {seconds}});
}

export async function deleteMatch(
  devServices: APIRequestContext,
  match: Match,
) {
  await devServices.delete(`/dev/matches/${match.id}`);
}

/** Finds the row, strip card or draw cell of `match`. Its accessible name holds the score. */
export function getMatchRow(
  page: Page,
  {playerA, playerB}: Pick<Match, 'playerA' | 'playerB'>,
) {
  const player = `(${playerA}|${playerB})`;
  return page.getByRole('button', {
    name: new RegExp(`^${player} (versus|beat) ${player}`),
  });
}

/** Opens Scores with only `matches` listed, by following their first players. */
export async function openFollowedScores(phone: Phone, matches: Match[]) {
  const followedTopicIds = matches.flatMap(match =>
    match.sideA.players.map(player => player.topicId),
  );
  await phone.launch({state: {preferences: {followedTopicIds}}});
  await phone.openTab('Scores');
  await phone.page.getByRole('radio', {name: 'Following'}).click();
}
