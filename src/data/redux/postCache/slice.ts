import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {isNotFoundError} from 'data/api/errors';
import type {Comment, Post, PostSort} from 'data/api/generated/client';
import {postsApi} from 'data/api/postsApi';
import {clearMemberData} from '../session/actions';

export const MAX_CACHED_THREADS = 10;
export const MAX_CACHED_COMMENTS = 30;

interface Thread {
  post: Post;
  /** The start of the thread, oldest first. */
  comments: Comment[];
}

interface PostCacheState {
  /** The first page in each order. */
  feeds: Record<PostSort, Post[]>;
  /** Most recently opened first. */
  threads: Thread[];
}

const initialState: PostCacheState = {feeds: {new: [], top: []}, threads: []};
const {blockMember, deleteComment, deletePost, getPost, hideItem} =
  postsApi.endpoints;

function listPosts({feeds, threads}: PostCacheState): Post[] {
  return [...feeds.new, ...feeds.top, ...threads.map(({post}) => post)];
}

function removeItems(
  {feeds, threads}: PostCacheState,
  field: 'id' | 'authorId',
  value: string,
): PostCacheState {
  const isKept = (item: Post | Comment) => item[field] !== value;
  return {
    feeds: {new: feeds.new.filter(isKept), top: feeds.top.filter(isKept)},
    threads: threads
      .filter(({post}) => isKept(post))
      .map(({post, comments}) => ({post, comments: comments.filter(isKept)})),
  };
}

/** What Community and Post detail show at launch and offline. */
export const postCacheSlice = createSlice({
  name: 'postCache',
  initialState,
  reducers: {
    cacheFeed(
      state,
      {payload}: PayloadAction<{sort: PostSort; posts: Post[]}>,
    ) {
      state.feeds[payload.sort] = payload.posts;
    },
    cacheThread(state, {payload: {post, comments}}: PayloadAction<Thread>) {
      state.threads = [
        {post, comments: comments.slice(0, MAX_CACHED_COMMENTS)},
        ...state.threads.filter(thread => thread.post.id !== post.id),
      ].slice(0, MAX_CACHED_THREADS);
    },
    updateCachedPost(
      state,
      {payload}: PayloadAction<{postId: string; changes: Partial<Post>}>,
    ) {
      listPosts(state)
        .filter(post => post.id === payload.postId)
        .forEach(post => Object.assign(post, payload.changes));
    },
    clearPostCache: () => initialState,
  },
  extraReducers: builder => {
    builder
      .addCase(clearMemberData, () => initialState)
      .addMatcher(blockMember.matchFulfilled, (state, {meta}) =>
        removeItems(state, 'authorId', meta.arg.originalArgs.memberId),
      )
      .addMatcher(deletePost.matchFulfilled, (state, {meta}) =>
        removeItems(state, 'id', meta.arg.originalArgs.postId),
      )
      .addMatcher(deleteComment.matchFulfilled, (state, {meta}) =>
        removeItems(state, 'id', meta.arg.originalArgs.commentId),
      )
      .addMatcher(hideItem.matchFulfilled, (state, {meta}) =>
        removeItems(state, 'id', meta.arg.originalArgs.targetRequest.targetId),
      )
      .addMatcher(getPost.matchRejected, (state, {meta, payload}) =>
        isNotFoundError(payload)
          ? removeItems(state, 'id', meta.arg.originalArgs.postId)
          : state,
      );
  },
  selectors: {
    selectCachedFeed: (state, sort: PostSort) => state.feeds[sort],
    selectCachedPost: (state, postId: string) =>
      listPosts(state).find(post => post.id === postId),
    selectCachedComments: (state, postId: string) =>
      state.threads.find(({post}) => post.id === postId)?.comments,
  },
});

export const {cacheFeed, cacheThread, updateCachedPost, clearPostCache} =
  postCacheSlice.actions;
export const {selectCachedFeed, selectCachedPost, selectCachedComments} =
  postCacheSlice.selectors;
