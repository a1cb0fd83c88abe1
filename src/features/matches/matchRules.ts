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

export function hasFollowedPlayer(
  match: Match,
  followedTopicIds: string[],
): boolean {
  return [...match.sideA.players, ...match.sideB.players].some(player =>
    followedTopicIds.includes(player.topicId),
  );
}

/** Returns the server time after which a live match is "Delayed", in epoch milliseconds. */
export function getDelayDeadline(match: Match): number {
  return Date.parse(match.updatedAt) + DELAY_THRESHOLD_MS;
}

/** Removes everything that tells how the match went, a retirement or walkover included. */
export function maskMatch(match: Match): Match {
  return {
    ...match,
    ...(hasResult(match) && {status: 'finished', statusNote: null}),
    sets: [],
    setWinners: [],
    gamePoints: null,
    pointLabel: null,
    server: 'none',
    winner: 'none',
  };
}
