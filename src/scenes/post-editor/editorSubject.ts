import {shallowEqual} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import type {Post} from 'data/api/generated/client';
import type {PostDraft} from 'data/redux/drafts/slice';
import {getFilledOptions, OPTION_LIMITS} from './pollOptions';

/** What the editor was opened for. With neither field, it writes a new post. */
export interface EditorSubject {
  editedPost?: Post;
  linkedArticleId?: string;
}

export type PostFields = Pick<
  PostDraft,
  'title' | 'body' | 'imageUrls' | 'pollOptions'
>;

export function getDraftKey({
  editedPost,
  linkedArticleId,
}: EditorSubject): string {
  return editedPost?.id ?? linkedArticleId ?? 'new';
}

/** Without a `post`, the fields are empty. */
export function getPostFields(post?: Post): PostFields {
  return {
    title: post?.title ?? '',
    body: post?.body ?? '',
    imageUrls: post?.imageUrls ?? [],
    pollOptions: post?.poll?.options.map(option => option.text) ?? [],
  };
}

/** Returns the fields as the server would store them. */
export function getDraftFields(
  draft: PostDraft,
  uploadedUrls: string[] = [],
): PostFields {
  return {
    title: draft.title.trim(),
    body: draft.body.trim(),
    imageUrls: [...draft.imageUrls, ...uploadedUrls],
    pollOptions:
      draft.type === 'poll' ? getFilledOptions(draft.pollOptions) : [],
  };
}

export function areFieldsEqual(first: PostFields, second: PostFields): boolean {
  return (
    first.title === second.title &&
    first.body === second.body &&
    shallowEqual(first.imageUrls, second.imageUrls) &&
    shallowEqual(first.pollOptions, second.pollOptions)
  );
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
