import type {EditPostRequest, Post} from 'data/api/generated/client';
import {useCreatePostMutation, useEditPostMutation} from 'data/api/postsApi';
import {
  areFieldsEqual,
  getDraftFields,
  getPostFields,
  type PostDraft,
} from 'data/redux/drafts/postDraft';
import {areOptionsLocked} from './editorSubject';

type SavePost = (draft: PostDraft, uploadedUrls: string[]) => Promise<Post>;

/** Returns a function that updates `editedPost` or creates a post, and rejects with a `RequestError`. */
export function useSavePost(editedPost?: Post): SavePost {
  const [createPost] = useCreatePostMutation();
  const [editPost] = useEditPostMutation();

  return async (draft, uploadedUrls) => {
    const {type, idByType, linkedArticleId} = draft;
    const fields = getDraftFields(draft, uploadedUrls);
    const hasOptions = type === 'poll' && !areOptionsLocked(editedPost);
    const editPostRequest = {
      ...fields,
      pollOptions: hasOptions ? fields.pollOptions : undefined,
    } satisfies EditPostRequest;

    if (editedPost) {
      return editPost({postId: editedPost.id, editPostRequest}).unwrap();
    }
    const post = await createPost({
      createPostRequest: {
        ...editPostRequest,
        id: idByType[type],
        type,
        linkedArticleId,
      },
    }).unwrap();
    // A retry returns the first attempt's post, whose draft the member may have changed since.
    return areFieldsEqual(getPostFields(post), fields)
      ? post
      : editPost({postId: post.id, editPostRequest}).unwrap();
  };
}
