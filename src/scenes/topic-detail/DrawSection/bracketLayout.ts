import type {DrawRound} from 'data/api/generated/client';
import {spacing} from 'theme';
import {listRoundMatches} from './drawRules';

export const CELL_HEIGHT = 70;
const CELL_HEIGHT_WITH_STATUS = 100;
const CELL_GAP = spacing.sm;
/** Slots this far outside the viewport are rendered too. */
const OVERSCAN_DISTANCE = 500;

export interface BracketViewport {
  /** The round at the left edge. */
  roundIndex: number;
  offset: number;
  height: number;
}

export interface SlotLayout {
  slotIndex: number;
  top: number;
  height: number;
  cellHeight: number;
}

function getCellHeight(round: DrawRound): number {
  return listRoundMatches(round).every(match => match.status === 'finished')
    ? CELL_HEIGHT
    : CELL_HEIGHT_WITH_STATUS;
}

/** The height of the bracket while the round at `roundIndex` is at the left edge. */
export function getBracketHeight(
  rounds: DrawRound[],
  roundIndex: number,
): number {
  const round = rounds[roundIndex];
  return round ? round.slots.length * (getCellHeight(round) + CELL_GAP) : 0;
}

/**
 * Positions the slots of one round that are near the viewport. Rounds up to the one at the left
 * edge have no gaps. In each later round, a slot spans the two that lead to it.
 */
export function listSlotLayouts(
  rounds: DrawRound[],
  roundIndex: number,
  viewport: BracketViewport,
): SlotLayout[] {
  const baseIndex = Math.min(roundIndex, viewport.roundIndex);
  const round = rounds[roundIndex];
  const baseRound = rounds[baseIndex];
  if (!round || !baseRound || Math.abs(roundIndex - viewport.roundIndex) > 1) {
    return [];
  }
  const height =
    (getCellHeight(baseRound) + CELL_GAP) * 2 ** (roundIndex - baseIndex);
  const cellHeight = getCellHeight(round);
  const minTop = viewport.offset - OVERSCAN_DISTANCE - height;
  const maxTop = viewport.offset + viewport.height + OVERSCAN_DISTANCE;

  return round.slots
    .map((_, slotIndex) => ({
      slotIndex,
      top: slotIndex * height,
      height,
      cellHeight,
    }))
    .filter(({top}) => top > minTop && top < maxTop);
}
