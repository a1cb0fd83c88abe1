import {createRounds} from 'test/factories/draws';
import {
  createFinishedMatch,
  createMatch,
  createScheduledMatch,
} from 'test/factories/matches';
import {findInitialRoundIndex} from './drawRules';

const live = createMatch();
const scheduled = createScheduledMatch();
const finished = createFinishedMatch();

test.each([
  ['in play', [[scheduled], [finished, live], [scheduled]]],
  ['next to be played', [[finished], [finished, scheduled], [scheduled]]],
  ['last played', [[finished], [finished, finished], [null]]],
])('a draw opens at the round that is %s', (_, earlyRounds) => {
  const rounds = createRounds(...earlyRounds, [null], [null]);

  expect(findInitialRoundIndex(rounds)).toBe(1);
});

test.each([
  [4, 'QF'],
  [2, 'F'],
])('a finished draw of %i rounds opens at %s', (roundCount, expectedRound) => {
  const rounds = createRounds(...Array(roundCount).fill([finished]));

  expect(rounds[findInitialRoundIndex(rounds)]?.round).toBe(expectedRound);
});
