import type {SearchResults} from 'data/api/generated/client';

type GroupName = keyof SearchResults;

export type SearchFilter = 'all' | GroupName;

export interface Section {
  name: GroupName;
  itemCount: number;
  hasMore: boolean;
}

export const GROUP_NAMES: GroupName[] = [
  'players',
  'tournaments',
  'articles',
  'videos',
];

const PREVIEW_COUNTS = {players: 3, tournaments: 2, articles: 5, videos: 3};

/** Returns the groups that have results: a preview of each under `all`, or else one in full. */
export function buildSections(
  results: SearchResults,
  filter: SearchFilter,
): Section[] {
  const names = filter === 'all' ? GROUP_NAMES : [filter];
  return names
    .filter(name => results[name].length > 0)
    .map(name => {
      const totalCount = results[name].length;
      const itemCount =
        filter === 'all'
          ? Math.min(totalCount, PREVIEW_COUNTS[name])
          : totalCount;
      return {name, itemCount, hasMore: itemCount < totalCount};
    });
}
