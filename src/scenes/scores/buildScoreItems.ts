import type {
  Match,
  MatchEventType,
  TournamentCategory,
  TournamentMatches,
} from 'data/api/generated/client';
import {hasAnyPlayer} from 'features/matches/matchRules';

export type ScoreFilter = 'all' | 'following' | 'men' | 'women';

export interface TournamentItem {
  type: 'tournament';
  key: string;
  tournament: TournamentMatches;
  isExpanded: boolean;
}

export type ScoreItem =
  | TournamentItem
  | {type: 'match'; key: string; match: Match}
  | {type: 'footer'; key: string; tournament: TournamentMatches};

interface ScoreListOptions {
  filter: ScoreFilter;
  followedTopicIds: string[];
  /** The user's choices, by tournament id. */
  expansionOverrides: Record<string, boolean | undefined>;
}

const EVENT_TYPES: Record<'men' | 'women', MatchEventType[]> = {
  men: ['mens_singles', 'mens_doubles', 'mixed_doubles'],
  women: ['womens_singles', 'womens_doubles', 'mixed_doubles'],
};
const MINOR_CATEGORIES: TournamentCategory[] = ['challenger', 'itf', 'other'];

function filterTournaments(
  tournaments: TournamentMatches[],
  {filter, followedTopicIds}: ScoreListOptions,
): TournamentMatches[] {
  if (filter === 'all') {
    return tournaments;
  }
  return tournaments.flatMap(tournament => {
    const matches = tournament.matches.filter(match =>
      filter === 'following'
        ? match.topicIds.some(id => followedTopicIds.includes(id))
        : EVENT_TYPES[filter].includes(match.eventType),
    );
    const isTournamentIncluded =
      filter === 'following'
        ? followedTopicIds.includes(tournament.topicId)
        : [filter, 'mixed'].includes(tournament.tour);
    // An upcoming tournament is listed before it has any matches.
    const isListed =
      tournament.matches.length > 0 ? matches.length > 0 : isTournamentIncluded;
    return isListed ? {...tournament, matches} : [];
  });
}

function isExpandedByDefault(
  tournament: TournamentMatches,
  index: number,
  followedTopicIds: string[],
): boolean {
  return (
    tournament.matches.length > 0 &&
    (index === 0 ||
      !MINOR_CATEGORIES.includes(tournament.category) ||
      followedTopicIds.includes(tournament.topicId) ||
      tournament.matches.some(match => hasAnyPlayer(match, followedTopicIds)))
  );
}

/** Flattens the tournaments, in the server's order, so that the list can recycle each row. */
export function buildScoreItems(
  tournaments: TournamentMatches[],
  options: ScoreListOptions,
): ScoreItem[] {
  return filterTournaments(tournaments, options).flatMap(
    (tournament, index): ScoreItem[] => {
      const {id, matches} = tournament;
      const isExpanded =
        options.expansionOverrides[id] ??
        isExpandedByDefault(tournament, index, options.followedTopicIds);
      const header: ScoreItem = {
        type: 'tournament',
        key: id,
        tournament,
        isExpanded,
      };
      if (!isExpanded) {
        return [header];
      }
      return [
        header,
        ...matches.map((match): ScoreItem => ({
          type: 'match',
          key: match.id,
          match,
        })),
        {type: 'footer', key: `${id}:footer`, tournament},
      ];
    },
  );
}
