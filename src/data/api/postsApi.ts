import {accountApi, OWN_PROFILE_TAG} from './accountApi';
import {FILTERED_CONTENT_TAG} from './baseApi';
import type {
  CommentPage,
  CommentSort,
  MemberCommentPage,
  PostPage,
  PostSort,
} from './generated/client';
import {cursorPagination} from './pagination';

/** A post and its comments. The tag's id is the post's. */
const THREAD_TAG = 'Thread';
/** The Community feed, and the post that discusses an article. */
const POST_LIST_TAG = 'PostList';
/** A public profile, and a member's posts and comments. */
export const MEMBER_ACTIVITY_TAG = 'MemberActivity';
const MEMBER_BLOCK_TAG = 'MemberBlock';
export const MODERATION_TAG = 'Moderation';

/** Invalidate these after an item is created, deleted, hidden or restored. */
export const COMMUNITY_TAGS = [
  THREAD_TAG,
  POST_LIST_TAG,
  MEMBER_ACTIVITY_TAG,
  MODERATION_TAG,
  OWN_PROFILE_TAG,
] as const;

const COMMENT_PAGE_SIZE = 50;

export function createThreadTag(postId: string) {
  return {type: THREAD_TAG, id: postId} as const;
}

export const postsApi = accountApi
  .enhanceEndpoints({
    addTagTypes: [...COMMUNITY_TAGS, MEMBER_BLOCK_TAG],
    endpoints: {
      getPost: {
        providesTags: (_post, _error, {postId}) => [
          createThreadTag(postId),
          FILTERED_CONTENT_TAG,
        ],
      },
      getArticleDiscussion: {
        providesTags: discussion => [
          POST_LIST_TAG,
          discussion?.postId ? createThreadTag(discussion.postId) : null,
        ],
      },
      getMemberProfile: {providesTags: [MEMBER_ACTIVITY_TAG]},
      listBlockedMembers: {providesTags: [MEMBER_BLOCK_TAG]},

      createPost: {invalidatesTags: COMMUNITY_TAGS},
      editPost: {invalidatesTags: COMMUNITY_TAGS},
      deletePost: {invalidatesTags: COMMUNITY_TAGS},
      createComment: {
        invalidatesTags: (_comment, _error, {createCommentRequest}) => [
          createThreadTag(createCommentRequest.postId),
          MEMBER_ACTIVITY_TAG,
          OWN_PROFILE_TAG,
        ],
      },
      editComment: {invalidatesTags: [THREAD_TAG, MEMBER_ACTIVITY_TAG]},
      deleteComment: {invalidatesTags: COMMUNITY_TAGS},
      addUpvote: {invalidatesTags: [MEMBER_ACTIVITY_TAG]},
      withdrawUpvote: {invalidatesTags: [MEMBER_ACTIVITY_TAG]},
      // The third report hides its target.
      createReport: {invalidatesTags: COMMUNITY_TAGS},
      hideItem: {invalidatesTags: COMMUNITY_TAGS},
      blockMember: {invalidatesTags: [...COMMUNITY_TAGS, MEMBER_BLOCK_TAG]},
      unblockMember: {invalidatesTags: [...COMMUNITY_TAGS, MEMBER_BLOCK_TAG]},
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listPostPages: build.infiniteQuery<PostPage, PostSort, string>({
        infiniteQueryOptions: cursorPagination,
        query: ({queryArg: sort, pageParam}) => ({
          url: '/posts',
          params: {sort, cursor: pageParam},
        }),
        providesTags: [POST_LIST_TAG, FILTERED_CONTENT_TAG],
      }),
      listCommentPages: build.infiniteQuery<
        CommentPage,
        {postId: string; sort: CommentSort},
        string
      >({
        infiniteQueryOptions: cursorPagination,
        query: ({queryArg: {postId, sort}, pageParam}) => ({
          url: `/posts/${encodeURIComponent(postId)}/comments`,
          params: {sort, limit: COMMENT_PAGE_SIZE, cursor: pageParam},
        }),
        providesTags: (_pages, _error, {postId}) => [createThreadTag(postId)],
      }),
      listMemberPostPages: build.infiniteQuery<PostPage, string, string>({
        infiniteQueryOptions: cursorPagination,
        query: ({queryArg: memberId, pageParam}) => ({
          url: `/members/${encodeURIComponent(memberId)}/posts`,
          params: {cursor: pageParam},
        }),
        providesTags: [MEMBER_ACTIVITY_TAG],
      }),
      listMemberCommentPages: build.infiniteQuery<
        MemberCommentPage,
        string,
        string
      >({
        infiniteQueryOptions: cursorPagination,
        query: ({queryArg: memberId, pageParam}) => ({
          url: `/members/${encodeURIComponent(memberId)}/comments`,
          params: {cursor: pageParam},
        }),
        providesTags: [MEMBER_ACTIVITY_TAG],
      }),
    }),
  });

export const {
  useCreateCommentMutation,
  useCreatePostMutation,
  useCreateReportMutation,
  useDeleteCommentMutation,
  useDeletePostMutation,
  useEditCommentMutation,
  useEditPostMutation,
  useGetArticleDiscussionQuery,
  useGetMemberProfileQuery,
  useGetPostQuery,
  useHideItemMutation,
  useListBlockedMembersQuery,
  useListCommentPagesInfiniteQuery,
  useListMemberCommentPagesInfiniteQuery,
  useListMemberPostPagesInfiniteQuery,
  useListPostPagesInfiniteQuery,
} = postsApi;
