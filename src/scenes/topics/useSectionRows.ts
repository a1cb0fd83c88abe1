import {useMemo} from 'react';
import {useListSourcesQuery} from 'data/api/sourcesApi';
import {useAppSelector} from 'data/redux/hooks';
import {
  selectBlockedSourceIds,
  selectBlockedTopicIds,
  selectFollowedTopicIds,
} from 'data/redux/preferences/slice';
import {selectCachedSources} from 'data/redux/sourceCache/slice';
import {useFollowSuggestions} from 'features/topics/useFollowSuggestions';
import {useTopicCache} from 'features/topics/useTopicCache';
import {
  buildGroup,
  buildSourceGroup,
  buildTopicGroups,
  createTopicRow,
  type Row,
} from './rows';

interface SectionRows {
  rows: Row[];
  /** True while names that arrived from the account as ids are being loaded. */
  isLoading: boolean;
  isEmpty: boolean;
}

export function useFollowingRows(): SectionRows {
  const topicIds = useAppSelector(selectFollowedTopicIds);
  const {topicsById, isLoading} = useTopicCache();
  const {topics: suggestions} = useFollowSuggestions();
  const rows = useMemo(
    () => [
      ...buildTopicGroups(topicIds, topicsById),
      ...buildGroup('suggested', suggestions.map(createTopicRow)),
    ],
    [suggestions, topicIds, topicsById],
  );
  return {rows, isLoading, isEmpty: topicIds.length === 0};
}

export function useBlockedRows(): SectionRows {
  const topicIds = useAppSelector(selectBlockedTopicIds);
  const sourceIds = useAppSelector(selectBlockedSourceIds);
  const sourcesById = useAppSelector(selectCachedSources);
  const {topicsById, isLoading} = useTopicCache();
  const sourcesQuery = useListSourcesQuery(undefined, {
    skip: sourceIds.every(id => sourcesById[id]),
  });
  const rows = useMemo(
    () => [
      ...buildSourceGroup(sourceIds, sourcesById),
      ...buildTopicGroups(topicIds, topicsById),
    ],
    [sourceIds, sourcesById, topicIds, topicsById],
  );
  return {
    rows,
    isLoading: isLoading || sourcesQuery.isFetching,
    isEmpty: rows.length === 0,
  };
}
