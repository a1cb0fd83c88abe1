import type {ComponentProps} from 'react';
import {Skeleton} from 'components/Skeleton';
import {NotFoundState} from 'features/query-state/NotFoundState';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {translate} from 'i18n';
import {CommentSkeleton, PostSkeleton} from './PostSkeleton';
import {styles} from './PostSkeleton/styles';

/** What a scene about one post shows while it has no post. */
export function PostFallback({
  query,
}: Pick<ComponentProps<typeof QueryFallback>, 'query'>) {
  return (
    <QueryFallback
      query={query}
      skeleton={
        <Skeleton style={styles.scene}>
          <PostSkeleton />
          <CommentSkeleton />
          <CommentSkeleton />
          <CommentSkeleton />
        </Skeleton>
      }
      notFound={
        <NotFoundState
          title={translate('community.notFound.title')}
          message={translate('community.notFound.message')}
        />
      }
    />
  );
}
