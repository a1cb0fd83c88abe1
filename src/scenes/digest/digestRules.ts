import type {Digest, Match} from 'data/api/generated/client';

const SECTIONS = ['results', 'articles', 'videos', 'upcomingMatches'] as const;

export type DigestSectionName = (typeof SECTIONS)[number];

/** The sections that have content, in reading order. */
export function listSections(digest: Digest): DigestSectionName[] {
  return SECTIONS.filter(section => digest[section].length > 0);
}

function listPlayerIds({sideA, sideB}: Match): string[] {
  return [...sideA.players, ...sideB.players].map(player => player.topicId);
}

/** Whether a player of `match` has an earlier result in its event. `results` are newest first. */
export function hasEarlierResult(match: Match, results: Match[]): boolean {
  const playerIds = listPlayerIds(match);
  const earlierResults = results.slice(results.indexOf(match) + 1);
  return earlierResults.some(
    result =>
      result.tournamentId === match.tournamentId &&
      result.eventType === match.eventType &&
      listPlayerIds(result).some(id => playerIds.includes(id)),
  );
}
