import {useMemo, useState} from 'react';
import {useGetOwnProfileQuery} from 'data/api/accountApi';
import {selectCurrentMember} from 'data/redux/account/selectors';
import {useAppSelector} from 'data/redux/hooks';
import type {ProfileRow} from 'features/members/ProfileList';
import {useMemberActivity} from 'features/members/useMemberActivity';
import {getPaginationState} from 'features/query-state/getPaginationState';
import {refetchActiveQueries} from 'features/query-state/refetchActiveQueries';
import {useRefresh} from 'features/query-state/useRefresh';
import {useSavedArticles} from 'features/saved-articles/useSavedArticles';
import {selectListArtwork} from 'utils/artwork';
import type {ProfileSection} from './sections';

/** A list starts with this many rows, so that the account menu below it stays within reach. */
const COLLAPSED_ROW_COUNT = 5;

function useSavedRows(): ProfileRow[] {
  const {items} = useSavedArticles();
  return useMemo(() => {
    const artworks = selectListArtwork(items);
    return items.map((item, index) => ({
      type: 'article',
      item,
      artwork: artworks[index],
    }));
  }, [items]);
}

export function useProfileViewModel() {
  const member = useAppSelector(selectCurrentMember);
  const [selectedSection, setSelectedSection] =
    useState<ProfileSection>('posts');
  const [isExpanded, setExpanded] = useState(false);
  const section = member ? selectedSection : 'saved';

  // The response updates `member`, which is also available offline.
  const profileQuery = useGetOwnProfileQuery(undefined, {
    skip: !member,
    refetchOnMountOrArgChange: true,
  });
  const activity = useMemberActivity(
    member && section !== 'saved' ? {memberId: member.id, section} : null,
  );
  const refetch = () => refetchActiveQueries([profileQuery, activity.query]);
  const refresh = useRefresh(refetch);
  const savedRows = useSavedRows();
  const rows = section === 'saved' ? savedRows : activity.rows;
  const isTruncated = !isExpanded && (rows?.length ?? 0) > COLLAPSED_ROW_COUNT;
  const canLoadMore = !isTruncated && activity.query.hasNextPage;

  function selectSection(nextSection: ProfileSection) {
    setSelectedSection(nextSection);
    setExpanded(false);
  }

  return {
    member,
    isLoadingProfile: profileQuery.isFetching,
    section,
    selectSection,
    rows: isTruncated ? rows?.slice(0, COLLAPSED_ROW_COUNT) : rows,
    isTruncated,
    expandList: () => setExpanded(true),
    activityQuery: {...activity.query, refetch},
    refresh: member ? refresh : undefined,
    pagination: canLoadMore ? getPaginationState(activity.query) : undefined,
  };
}
