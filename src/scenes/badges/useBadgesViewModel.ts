import {useGetMemberProfileQuery} from 'data/api/postsApi';
import {selectCurrentMember} from 'data/redux/account/selectors';
import {useAppSelector} from 'data/redux/hooks';

/** The signed-in member's own badges come from the stored profile, so they also show offline. */
export function useBadgesViewModel(memberId: string) {
  const currentMember = useAppSelector(selectCurrentMember);
  const isStored =
    currentMember?.id === memberId && currentMember.badges !== undefined;
  const query = useGetMemberProfileQuery({memberId}, {skip: isStored});
  return {member: isStored ? currentMember : query.currentData, query};
}
