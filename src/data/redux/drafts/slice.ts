import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {v4 as createUuid} from 'uuid';
import type {Comment, Post} from 'data/api/generated/client';
import {flattenPages} from 'data/api/pagination';
import {postsApi} from 'data/api/postsApi';
import {clearMemberData} from '../session/actions';
import {isDraftPublished, type PostDraft} from './postDraft';

export interface CommentDraft {
  /** The id that makes a retry safe. */
  id: string;
  body: string;
}

interface DraftsState {
  /** Keyed by what the editor was opened for, so that one draft never replaces another. */
  posts: Record<string, PostDraft>;
  /** Keyed by the id of the post that is answered, or of the comment that is edited. */
  comments: Record<string, CommentDraft>;
}

const initialState: DraftsState = {posts: {}, comments: {}};

const {
  listCommentPages,
  listMemberCommentPages,
  listMemberPostPages,
  listPostPages,
} = postsApi.endpoints;

function deletePublishedPostDraft(state: DraftsState, post: Post): void {
  for (const [key, draft] of Object.entries(state.posts)) {
    if (isDraftPublished(draft, post)) {
      delete state.posts[key];
    }
  }
}

function deletePublishedCommentDraft(
  state: DraftsState,
  comment: Comment,
): void {
  const draft = state.comments[comment.postId];
  if (draft?.id === comment.id && draft.body.trim() === comment.body) {
    delete state.comments[comment.postId];
  }
}

/** Unsent text and picked images. They outlive a restart and a 401. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    savePostDraft(
      state,
      {payload}: PayloadAction<{key: string; draft: PostDraft}>,
    ) {
      state.posts[payload.key] = payload.draft;
    },
    deletePostDraft(state, {payload: key}: PayloadAction<string>) {
      delete state.posts[key];
    },
    saveCommentDraft: {
      prepare: (key: string, body: string) => ({
        payload: {key, body, newId: createUuid()},
      }),
      reducer(
        state,
        {payload}: PayloadAction<{key: string; body: string; newId: string}>,
      ) {
        const {key, body, newId} = payload;
        state.comments[key] = {id: state.comments[key]?.id ?? newId, body};
      },
    },
    deleteCommentDraft(state, {payload: key}: PayloadAction<string>) {
      delete state.comments[key];
    },
  },
  extraReducers: builder => {
    builder
      .addCase(clearMemberData, () => initialState)
      // A draft can be published although its response is lost. Reusing its id would edit that item.
      .addMatcher(
        isAnyOf(
          listPostPages.matchFulfilled,
          listMemberPostPages.matchFulfilled,
        ),
        (state, {payload}) => {
          flattenPages(payload.pages).forEach(post =>
            deletePublishedPostDraft(state, post),
          );
        },
      )
      .addMatcher(
        isAnyOf(
          listCommentPages.matchFulfilled,
          listMemberCommentPages.matchFulfilled,
        ),
        (state, {payload}) => {
          flattenPages(payload.pages).forEach(comment =>
            deletePublishedCommentDraft(state, comment),
          );
        },
      );
  },
  selectors: {
    selectPostDraft: (state, key: string) => state.posts[key],
    selectCommentDraft: (state, key: string) => state.comments[key],
  },
});

export const {
  savePostDraft,
  deletePostDraft,
  saveCommentDraft,
  deleteCommentDraft,
} = draftsSlice.actions;
export const {selectPostDraft, selectCommentDraft} = draftsSlice.selectors;
