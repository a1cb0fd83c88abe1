import {isNotFoundError} from 'data/api/errors';
import {useGetPostQuery} from 'data/api/postsApi';
import {useAppSelector} from 'data/redux/hooks';
import {selectLoadedPost} from 'data/redux/postCache/selectors';

/** Until its request succeeds, `post` is the copy in the feed or in storage. A 404 removes it. */
export function usePost(postId: string) {
  const query = useGetPostQuery({postId}, {refetchOnMountOrArgChange: true});
  const post = useAppSelector(
    state => query.currentData ?? selectLoadedPost(state, postId),
  );
  return {post: isNotFoundError(query.error) ? undefined : post, query};
}
