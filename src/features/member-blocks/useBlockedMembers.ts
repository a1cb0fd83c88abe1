import {useListBlockedMembersQuery} from 'data/api/postsApi';
import {useAppSelector} from 'data/redux/hooks';
import {selectIsSignedIn} from 'data/redux/session/slice';

/** `members` is empty while signed out, and undefined until a member's list has loaded. */
export function useBlockedMembers() {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const query = useListBlockedMembersQuery(undefined, {skip: !isSignedIn});
  return {members: isSignedIn ? query.currentData?.items : [], query};
}
