import {v4 as createUuid} from 'uuid';
import type {Post} from 'data/api/generated/client';
import {
  areFieldsEqual,
  getDraftFields,
  getPostFields,
  type PostDraft,
} from 'data/redux/drafts/postDraft';
import {OPTION_LIMITS} from './pollOptions';

/** What the editor was opened for. With neither field, it writes a new post. */
export interface EditorSubject {
  editedPost?: Post;
  linkedArticleId?: string;
}

export function getDraftKey({
  editedPost,
  linkedArticleId,
}: EditorSubject): string {
  return editedPost?.id ?? linkedArticleId ?? 'new';
}

export function hasUnsavedChanges(
  draft: PostDraft,
  editedPost?: Post,
): boolean {
  return (
    draft.pickedImages.length > 0 ||
    !areFieldsEqual(getDraftFields(draft), getPostFields(editedPost))
  );
}

export function areOptionsLocked(editedPost?: Post): boolean {
  return Boolean(editedPost?.poll?.voteCount);
}

export function createPostDraft({
  editedPost,
  linkedArticleId,
}: EditorSubject): PostDraft {
  const fields = getPostFields(editedPost);
  return {
    ...fields,
    idByType: {story: createUuid(), poll: createUuid()},
    type: editedPost?.type ?? 'story',
    pollOptions: editedPost?.poll
      ? fields.pollOptions
      : Array(OPTION_LIMITS.minItems).fill(''),
    pickedImages: [],
    linkedArticleId: linkedArticleId ?? null,
  };
}
