import {useMemo} from 'react';
import {useListSourcesQuery} from 'data/api/sourcesApi';
import {useAppSelector} from 'data/redux/hooks';
import {
  selectBlockedSourceIds,
  selectBlockedTopicIds,
} from 'data/redux/preferences/slice';
import {selectCachedSources} from 'data/redux/sourceCache/slice';
import {useTopicCache} from 'features/topics/useTopicCache';
import {buildSourceGroup, buildTopicGroups} from './rows';

/** `isLoading` is true while names that arrived from the account as ids are being loaded. */
export function useBlockedRows() {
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
  return {rows, isLoading: isLoading || sourcesQuery.isFetching};
}
