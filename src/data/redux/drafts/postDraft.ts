import {shallowEqual} from 'react-redux';
import type {Post, PostType} from 'data/api/generated/client';
import type {LocalImage} from 'services/imagePicker';

export interface PostDraft {
  /** The ids that make a retry safe. A post cannot change its type, so each type has its own. */
  idByType: Record<PostType, string>;
  type: PostType;
  title: string;
  body: string;
  pollOptions: string[];
  /** The images that an edited post already has. */
  imageUrls: string[];
  pickedImages: LocalImage[];
  linkedArticleId: string | null;
}

type PostFields = Pick<
  PostDraft,
  'title' | 'body' | 'imageUrls' | 'pollOptions'
>;

/** Blank fields are not options. */
export function getFilledOptions(options: string[]): string[] {
  return options.map(option => option.trim()).filter(Boolean);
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

/** True if `post` was created from `draft`, and the draft has not changed since. */
export function isDraftPublished(draft: PostDraft, post: Post): boolean {
  return (
    draft.idByType[draft.type] === post.id &&
    draft.pickedImages.length === post.imageUrls.length &&
    areFieldsEqual(getDraftFields(draft, post.imageUrls), getPostFields(post))
  );
}

/** True if both the title and the content of `draft` differ from those of `post`. */
export function isDraftRewritten(draft: PostDraft, post: Post): boolean {
  const {title, body, pollOptions} = getDraftFields(draft);
  const hasSameContent =
    body === post.body &&
    shallowEqual(pollOptions, getPostFields(post).pollOptions);
  return title !== post.title && !hasSameContent;
}
