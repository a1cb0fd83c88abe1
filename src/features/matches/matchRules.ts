import type {Match, MatchSide, Side} from 'data/api/generated/client';

const DELAY_THRESHOLD_MS = 120_000;

export type PlayingSide = Exclude<Side, 'none'>;

export const PLAYING_SIDES: readonly PlayingSide[] = ['a', 'b'];

export function getOpponent(side: PlayingSide): PlayingSide {
  return side === 'a' ? 'b' : 'a';
}

export function getMatchSide(match: Match, side: PlayingSide): MatchSide {
  return side === 'a' ? match.sideA : match.sideB;
}

export function isInPlay(match: Match): boolean {
  return match.status === 'live' || match.status === 'suspended';
}

export function hasResult(match: Match): boolean {
  return match.status !== 'scheduled' && !isInPlay(match);
}

/** Whether one of the players of `match` is in `topicIds`. */
export function hasAnyPlayer(match: Match, topicIds: string[]): boolean {
  return [...match.sideA.players, ...match.sideB.players].some(player =>
    topicIds.includes(player.topicId),
  );
}

/** Returns the server time after which a live match is "Delayed", in epoch milliseconds. */
export function getDelayDeadline(match: Match): number {
  return Date.parse(match.updatedAt) + DELAY_THRESHOLD_MS;
}
