import {useState} from 'react';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {useGetPostQuery} from 'data/api/postsApi';
import {useServerTime} from 'data/redux/device/useServerTime';
import {isEditable} from 'features/posts/permissions';
import {PostFallback} from 'features/posts/PostFallback';
import {NotFoundState} from 'features/query-state/NotFoundState';
import {translate} from 'i18n';
import type {SceneProps} from 'types/navigation';
import {PostForm} from './PostForm';

function ExistingPostEditor({postId}: {postId: string}) {
  const query = useGetPostQuery({postId}, {refetchOnMountOrArgChange: true});
  const post = query.currentData;
  const now = useServerTime();
  // An open form keeps its text on screen after a 401 or the end of the edit window.
  const [hasOpenedForm, setHasOpenedForm] = useState(false);
  if (!hasOpenedForm && post && isEditable(post, now)) {
    setHasOpenedForm(true);
  }

  if (post && hasOpenedForm) {
    return <PostForm editedPost={post} />;
  }
  return (
    <>
      <ScreenHeader
        title={translate('community.editor.editTitle')}
        backAction="close"
      />
      {post ? (
        <NotFoundState
          title={translate('community.editor.lockedTitle')}
          message={translate('community.editor.lockedMessage')}
        />
      ) : (
        <PostFallback query={query} />
      )}
    </>
  );
}

export function PostEditorScene({route}: SceneProps<'PostEditor'>) {
  const {postId, linkedArticleId} = route.params ?? {};
  return (
    <Screen>
      {postId ? (
        <ExistingPostEditor postId={postId} />
      ) : (
        <PostForm linkedArticleId={linkedArticleId} />
      )}
    </Screen>
  );
}
