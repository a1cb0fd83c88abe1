import {v5 as deriveUuid} from 'uuid';
import type {EditPostRequest, Post} from 'data/api/generated/client';
import {useCreatePostMutation, useEditPostMutation} from 'data/api/postsApi';
import {
  areFieldsEqual,
  getDraftFields,
  getPostFields,
  isDraftRewritten,
  type PostDraft,
} from 'data/redux/drafts/postDraft';
import {areOptionsLocked} from './editorSubject';

type SavePost = (draft: PostDraft, uploadedUrls: string[]) => Promise<Post>;

/** Returns a function that updates `editedPost` or creates a post, and rejects with a `RequestError`. */
export function useSavePost(
  editedPost: Post | undefined,
  isDraftRestored: boolean,
): SavePost {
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

    async function publishPost(id: string): Promise<Post> {
      const post = await createPost({
        createPostRequest: {...editPostRequest, id, type, linkedArticleId},
      }).unwrap();
      if (areFieldsEqual(getPostFields(post), fields)) {
        return post;
      }
      // An earlier attempt published `post`. The next id is derived, so that its retry is safe too.
      return isDraftRestored && isDraftRewritten(draft, post)
        ? publishPost(deriveUuid('next', id))
        : editPost({postId: post.id, editPostRequest}).unwrap();
    }

    return editedPost
      ? editPost({postId: editedPost.id, editPostRequest}).unwrap()
      : publishPost(idByType[type]);
  };
}
