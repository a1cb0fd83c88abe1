import type {ModerationPage} from './generated/client';
import {cursorPagination} from './pagination';
import {COMMUNITY_TAGS, MODERATION_TAG, postsApi} from './postsApi';

/** `queue` holds the items with open reports. */
export type ModerationListName = 'queue' | 'hidden';

export const moderationApi = postsApi
  .enhanceEndpoints({
    endpoints: {
      dismissReports: {invalidatesTags: COMMUNITY_TAGS},
      restoreItem: {invalidatesTags: COMMUNITY_TAGS},
      resetMemberName: {invalidatesTags: COMMUNITY_TAGS},
      resetMemberAvatar: {invalidatesTags: COMMUNITY_TAGS},
      suspendMember: {invalidatesTags: COMMUNITY_TAGS},
      liftSuspension: {invalidatesTags: COMMUNITY_TAGS},
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listModerationPages: build.infiniteQuery<
        ModerationPage,
        ModerationListName,
        string
      >({
        infiniteQueryOptions: cursorPagination,
        query: ({queryArg: listName, pageParam}) => ({
          url: `/moderation/${listName}`,
          params: {cursor: pageParam},
        }),
        providesTags: [MODERATION_TAG],
      }),
    }),
  });

export const {
  useLiftSuspensionMutation,
  useListModerationPagesInfiniteQuery,
  useResetMemberAvatarMutation,
  useResetMemberNameMutation,
  useSuspendMemberMutation,
} = moderationApi;
