import {useListTopicsQuery} from 'data/api/topicsApi';
import {useRetainedResults} from 'features/query-state/useRetainedResults';
import {useSearchArgument} from 'features/query-state/useSearchArgument';

/** Searches as the user types. While `isActive` and `topics` is undefined, pass `query` to `QueryFallback`. */
export function useTopicSearch(input: string) {
  const query = useListTopicsQuery(useSearchArgument(input));
  const topics = useRetainedResults(query)?.items;
  return {isActive: input.trim() !== '', topics, query};
}

export type TopicSearch = ReturnType<typeof useTopicSearch>;
