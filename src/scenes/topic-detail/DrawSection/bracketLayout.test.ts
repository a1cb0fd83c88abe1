import {createRounds} from 'test/factories/draws';
import {createFinishedMatch} from 'test/factories/matches';
import {getBracketHeight, listSlotLayouts} from './bracketLayout';

const SLOT_HEIGHT = 78;
const ROUNDS = createRounds(
  ...[64, 32, 16, 8, 4, 2, 1].map(slotCount =>
    Array(slotCount).fill(createFinishedMatch()),
  ),
);
const QUARTERFINAL_VIEWPORT = {roundIndex: 4, offset: 0, height: 500};

test('the round at the left edge has no gaps, however late it is', () => {
  expect(getBracketHeight(ROUNDS, 4)).toBe(4 * SLOT_HEIGHT);
  expect(listSlotLayouts(ROUNDS, 4, QUARTERFINAL_VIEWPORT)).toMatchObject(
    [0, 1, 2, 3].map(index => ({top: index * SLOT_HEIGHT})),
  );
});

test('a slot of the next round spans the two that lead to it', () => {
  expect(listSlotLayouts(ROUNDS, 5, QUARTERFINAL_VIEWPORT)).toMatchObject([
    {top: 0, height: 2 * SLOT_HEIGHT},
    {top: 2 * SLOT_HEIGHT, height: 2 * SLOT_HEIGHT},
  ]);
});

test('a draw of 128 lays out only the slots near the viewport', () => {
  const viewport = {roundIndex: 0, offset: 2400, height: 500};

  const slotCounts = ROUNDS.map(
    (_, index) => listSlotLayouts(ROUNDS, index, viewport).length,
  );

  expect(slotCounts).toEqual([20, 10, 0, 0, 0, 0, 0]);
});
