import type {ComponentProps} from 'react';
import {EmptyState} from 'components/EmptyState';
import {Skeleton} from 'components/Skeleton';
import type {Post} from 'data/api/generated/client';
import {CommentSkeleton} from 'features/posts/PostSkeleton';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {translate} from 'i18n';
import {styles} from './styles';

interface CommentsFallbackProps extends Pick<
  ComponentProps<typeof QueryFallback>,
  'query'
> {
  post: Post;
  isLoaded: boolean;
}

/** What appears under the post while the list has no comment. */
export function CommentsFallback({
  post,
  query,
  isLoaded,
}: CommentsFallbackProps) {
  if (isLoaded || post.commentCount === 0) {
    const state = post.status === 'visible' ? 'empty' : 'emptyClosed';
    return (
      <EmptyState
        isCompact
        icon="comment-outline"
        title={translate(`community.comments.${state}.title`)}
        message={translate(`community.comments.${state}.message`)}
      />
    );
  }
  return (
    <QueryFallback
      isCompact
      query={query}
      skeleton={
        <Skeleton style={styles.section}>
          <CommentSkeleton />
          <CommentSkeleton />
          <CommentSkeleton />
        </Skeleton>
      }
    />
  );
}
