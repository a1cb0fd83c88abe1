import type {Match} from 'data/api/generated/client';

// Each width holds a digit at 130% text size.
const GAME_DIGIT_WIDTH = 13;
const TIEBREAK_DIGIT_WIDTH = 9;
const TIEBREAK_MARGIN = 2;
const MAX_GAP = 18;
const REGULAR_GAP = 14;
const DENSE_GAP = 8;
const MAX_REGULAR_SET_COUNT = 3;

export const GAME_POINTS_WIDTH = 34;

export interface SetColumn {
  gamesWidth: number;
  /** The space after the games, which also holds the tiebreak points. */
  gapWidth: number;
}

function measureGap(setCount: number, availableWidth: number): number {
  const minGap = setCount > MAX_REGULAR_SET_COUNT ? DENSE_GAP : REGULAR_GAP;
  const availableGap = Math.floor(availableWidth / setCount) - GAME_DIGIT_WIDTH;
  return Math.max(minGap, Math.min(availableGap, MAX_GAP));
}

/** Returns the narrowest columns, or wider ones if `availableWidth` has room for them. */
export function measureSetColumns(
  {sets, gamePoints}: Match,
  availableWidth = 0,
): SetColumn[] {
  return sets.map((set, index) => {
    const isLastColumn = index === sets.length - 1 && !gamePoints;
    const gap = isLastColumn
      ? TIEBREAK_DIGIT_WIDTH
      : measureGap(sets.length, availableWidth);
    const tiebreakWidth =
      String(set.tiebreak ?? '').length * TIEBREAK_DIGIT_WIDTH +
      (isLastColumn ? 0 : TIEBREAK_MARGIN);
    return {
      gamesWidth: String(Math.max(set.a, set.b)).length * GAME_DIGIT_WIDTH,
      gapWidth: Math.max(gap, tiebreakWidth),
    };
  });
}

/** Four or five sets with game points leave little room for a name. */
export function isDense(match: Match): boolean {
  return match.sets.length > MAX_REGULAR_SET_COUNT && match.gamePoints !== null;
}
