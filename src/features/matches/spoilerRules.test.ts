import {
  createFinishedMatch,
  createScheduledMatch,
} from 'test/factories/matches';
import {hasEarlierResult} from './spoilerRules';

const SEMIFINAL = createScheduledMatch({round: 'SF'});

test('a pairing reveals a result of one of its players in an earlier round', () => {
  const result = createFinishedMatch({round: 'QF', playerB: 'Ben Shelton'});

  expect(hasEarlierResult(SEMIFINAL, [result])).toBe(true);
});

test.each([
  ['of other players', {playerA: 'Casper Ruud', playerB: 'Ben Shelton'}],
  ['in another event', {eventType: 'mens_doubles'}],
  ['in another tournament', {tournamentId: 'tournament-2'}],
  ['in a later round', {round: 'F'}],
] as const)('a pairing does not reveal a result %s', (_, fields) => {
  const result = createFinishedMatch({round: 'QF', ...fields});

  expect(hasEarlierResult(SEMIFINAL, [result])).toBe(false);
});

test('a round-robin pairing does not reveal a round-robin result', () => {
  const match = createScheduledMatch({round: 'RR'});
  const result = createFinishedMatch({round: 'RR'});

  expect(hasEarlierResult(match, [result])).toBe(false);
});
