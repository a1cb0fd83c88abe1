import type {DrawRound, Match, MatchRound} from 'data/api/generated/client';

const ROUNDS_FROM_FINAL: MatchRound[] = [
  'F',
  'SF',
  'QF',
  'R16',
  'R32',
  'R64',
  'R128',
];

/** Each argument holds the slots of one round, and the last is the final. */
export function createRounds(...slotsByRound: (Match | null)[][]): DrawRound[] {
  return slotsByRound.map((slots, index) => ({
    round: ROUNDS_FROM_FINAL[slotsByRound.length - 1 - index]!,
    slots,
  }));
}
