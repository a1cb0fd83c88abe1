import {useState} from 'react';
import {isNotFoundError} from 'data/api/errors';
import {useGetMemberProfileQuery} from 'data/api/postsApi';
import {selectCurrentMember} from 'data/redux/account/selectors';
import {useAppSelector} from 'data/redux/hooks';
import {
  useMemberActivity,
  type ActivitySection,
} from 'features/members/useMemberActivity';
import {getPaginationState} from 'features/query-state/getPaginationState';
import {refetchActiveQueries} from 'features/query-state/refetchActiveQueries';
import {useRefresh} from 'features/query-state/useRefresh';

export function useMemberProfileViewModel(memberId: string) {
  const viewer = useAppSelector(selectCurrentMember);
  const [section, setSection] = useState<ActivitySection>('posts');
  const query = useGetMemberProfileQuery(
    {memberId},
    {refetchOnMountOrArgChange: true},
  );
  const activity = useMemberActivity({memberId, section});
  const refetch = () => refetchActiveQueries([query, activity.query]);

  return {
    // A failed refetch keeps the cached profile, which must not outlive a deleted account.
    member: isNotFoundError(query.error) ? undefined : query.currentData,
    query: {...query, refetch},
    isOwn: viewer?.id === memberId,
    section,
    setSection,
    activity,
    refresh: useRefresh(refetch),
    pagination: getPaginationState(activity.query),
  };
}

export type MemberProfileViewModel = ReturnType<
  typeof useMemberProfileViewModel
>;
