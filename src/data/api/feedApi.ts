import {FILTERED_CONTENT_TAG} from './baseApi';
import {
  generatedApi,
  type FeedPage,
  type ListFeedApiArg,
} from './generated/client';
import {cursorPagination} from './pagination';

export type FeedParams = Pick<ListFeedApiArg, 'sort' | 'kind' | 'topicId'>;

/** Lets one article be refetched alone. `FILTERED_CONTENT_TAG` invalidates it too. */
export function createArticleCacheTag(articleId: string) {
  return {type: FILTERED_CONTENT_TAG, id: articleId} as const;
}

export const feedApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getArticle: {
        providesTags: (_article, _error, {articleId}) => [
          createArticleCacheTag(articleId),
        ],
      },
      getCluster: {providesTags: [FILTERED_CONTENT_TAG]},
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listFeedPages: build.infiniteQuery<FeedPage, FeedParams, string>({
        // Each follow, block and reconnect would otherwise request every loaded page again.
        infiniteQueryOptions: {...cursorPagination, refetchCachedPages: false},
        query: ({queryArg, pageParam}) => ({
          url: '/feed',
          params: {...queryArg, cursor: pageParam || undefined},
        }),
        providesTags: [FILTERED_CONTENT_TAG],
      }),
    }),
  });

export const {
  useGetArticleQuery,
  useGetClusterQuery,
  useListFeedPagesInfiniteQuery,
} = feedApi;
