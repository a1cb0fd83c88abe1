import {splitIntoChunks} from 'utils/collections';
import type {ApiRequest, sendRequest} from './baseQuery';
import type {RequestError} from './errors';
import {
  generatedApi,
  type ListTopicsApiArg,
  type Topic,
  type TopicList,
  type TopicType,
} from './generated/client';
import {cursorPagination} from './pagination';

const MAX_IDS_PER_REQUEST = 100;
const SUGGESTION_REQUESTS: ListTopicsApiArg[] = [
  {type: 'player', limit: 18},
  {type: 'tournament', limit: 12},
];

/** Sends one `GET /topics` per entry of `paramsList` and joins the items, or returns the first error. */
async function fetchTopicLists(
  paramsList: ListTopicsApiArg[],
  baseQuery: (request: ApiRequest) => ReturnType<typeof sendRequest>,
): Promise<{data: Topic[]} | {error: RequestError}> {
  const results = await Promise.all(
    paramsList.map(params => baseQuery({url: '/topics', params})),
  );
  const error = results.find(result => result.error)?.error;
  return error
    ? {error}
    : {data: results.flatMap(({data}) => (data as TopicList).items)};
}

export const topicsApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    listTopicsByType: build.infiniteQuery<TopicList, TopicType, string>({
      infiniteQueryOptions: cursorPagination,
      query: ({queryArg: type, pageParam}) => ({
        url: '/topics',
        params: {type, cursor: pageParam},
      }),
    }),
    listTopicsByIds: build.query<Topic[], string[]>({
      queryFn: (topicIds, _api, _options, baseQuery) =>
        fetchTopicLists(
          splitIntoChunks(topicIds, MAX_IDS_PER_REQUEST).map(ids => ({
            ids: ids.join(','),
          })),
          baseQuery,
        ),
    }),
    /** The most prominent players and tournaments. */
    listSuggestedTopics: build.query<Topic[], void>({
      queryFn: (_argument, _api, _options, baseQuery) =>
        fetchTopicLists(SUGGESTION_REQUESTS, baseQuery),
    }),
  }),
});

export const {
  useGetTopicQuery,
  useListSuggestedTopicsQuery,
  useListTopicsByIdsQuery,
  useListTopicsByTypeInfiniteQuery,
  useListTopicsQuery,
} = topicsApi;
