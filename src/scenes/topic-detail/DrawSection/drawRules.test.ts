import {createRounds} from 'test/factories/draws';
import {
  createFinishedMatch,
  createMatch,
  createScheduledMatch,
} from 'test/factories/matches';
import {findCurrentRoundIndex} from './drawRules';

const live = createMatch();
const scheduled = createScheduledMatch();
const finished = createFinishedMatch();

test.each([
  ['in play', createRounds([scheduled], [finished, live], [scheduled])],
  [
    'next to be played',
    createRounds([finished], [finished, scheduled], [scheduled]),
  ],
  ['last played', createRounds([finished], [finished, finished], [null])],
])('the current round is the one %s', (_, rounds) => {
  expect(findCurrentRoundIndex(rounds)).toBe(1);
});
