import type {SearchResults, Topic} from 'data/api/generated/client';
import {useSearchContentQuery} from 'data/api/searchApi';
import {useAppSelector} from 'data/redux/hooks';
import {selectBlockedTopicIds} from 'data/redux/preferences/slice';
import {useUnblockedItems} from 'features/articles/useUnblockedItems';
import {useRetainedResults} from 'features/query-state/useRetainedResults';
import {useSearchArgument} from 'features/query-state/useSearchArgument';
import {useDebouncedValue} from 'utils/useDebouncedValue';

/** Searches as the user types. Blocks also apply here, so that they take effect before the refetch. */
export function useSearchResults(input: string) {
  const query = useSearchContentQuery(useSearchArgument(input));
  const response = useRetainedResults(query);
  const articles = useUnblockedItems(response?.articles);
  const videos = useUnblockedItems(response?.videos);
  const blockedTopicIds = useAppSelector(selectBlockedTopicIds);
  const isUnblocked = (topic: Topic) => !blockedTopicIds.includes(topic.id);

  const results: SearchResults | undefined = response && {
    players: response.players.filter(isUnblocked),
    tournaments: response.tournaments.filter(isUnblocked),
    articles,
    videos,
  };
  // The delay keeps a spinner from flashing during a quick request.
  const isOutdated = response !== query.currentData;
  const isUpdateSlow = useDebouncedValue(isOutdated) && isOutdated;

  return {results, query, isUpdateSlow};
}
