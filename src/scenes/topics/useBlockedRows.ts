import {useMemo} from 'react';
import {useListBlockedMembersQuery} from 'data/api/postsApi';
import {useListSourcesQuery} from 'data/api/sourcesApi';
import {useAppSelector} from 'data/redux/hooks';
import {
  selectBlockedSourceIds,
  selectBlockedTopicIds,
} from 'data/redux/preferences/slice';
import {selectIsSignedIn} from 'data/redux/session/slice';
import {selectCachedSources} from 'data/redux/sourceCache/slice';
import {useTopicCache} from 'features/topics/useTopicCache';
import {
  buildMemberGroup,
  buildSourceGroup,
  buildTopicGroups,
  type Row,
} from './rows';

/** Member blocks are not stored on the phone, so their group has a fallback until they load. */
function useMemberRows() {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const query = useListBlockedMembersQuery(undefined, {skip: !isSignedIn});
  const members = query.currentData?.items;
  const isMissing = isSignedIn && !members;
  const memberRows = useMemo<Row[]>(
    () =>
      isMissing
        ? [{kind: 'header', id: 'member'}]
        : buildMemberGroup(members ?? []),
    [isMissing, members],
  );
  return {memberRows, unloadedMembersQuery: isMissing ? query : null};
}

/** `isLoading` is true while names that arrived from the account as ids are being loaded. */
export function useBlockedRows() {
  const topicIds = useAppSelector(selectBlockedTopicIds);
  const sourceIds = useAppSelector(selectBlockedSourceIds);
  const sourcesById = useAppSelector(selectCachedSources);
  const {topicsById, isLoading} = useTopicCache();
  const sourcesQuery = useListSourcesQuery(undefined, {
    skip: sourceIds.every(id => sourcesById[id]),
  });
  const {memberRows, unloadedMembersQuery} = useMemberRows();
  const rows = useMemo(
    () => [
      ...buildSourceGroup(sourceIds, sourcesById),
      ...buildTopicGroups(topicIds, topicsById),
      ...memberRows,
    ],
    [memberRows, sourceIds, sourcesById, topicIds, topicsById],
  );
  return {
    rows,
    unloadedMembersQuery,
    isLoading: isLoading || sourcesQuery.isFetching,
  };
}
