import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {PostFallback} from 'features/posts/PostFallback';
import {usePost} from 'features/posts/usePost';
import {NotFoundState} from 'features/query-state/NotFoundState';
import {translate} from 'i18n';
import type {SceneProps} from 'types/navigation';
import {ImagePager} from './ImagePager';

export function ImageViewerScene({route}: SceneProps<'ImageViewer'>) {
  const {postId, initialIndex} = route.params;
  const {post, query} = usePost(postId);
  const hasImages = Boolean(post?.imageUrls.length);

  return (
    <Screen>
      <ScreenHeader title={post?.title} backAction="close" />
      {!post && <PostFallback query={query} />}
      {post && hasImages && (
        <ImagePager urls={post.imageUrls} initialIndex={initialIndex} />
      )}
      {post && !hasImages && (
        <NotFoundState
          title={translate('community.photos.missingTitle')}
          message={translate('community.photos.missingMessage')}
        />
      )}
    </Screen>
  );
}
