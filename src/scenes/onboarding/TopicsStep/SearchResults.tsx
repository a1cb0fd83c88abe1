import {View} from 'react-native';
import {AvatarRowsSkeleton} from 'components/AvatarRow/AvatarRowsSkeleton';
import {NoResultsState} from 'features/query-state/NoResultsState';
import {QueryFallback} from 'features/query-state/QueryFallback';
import type {TopicSearch} from 'features/topics/useTopicSearch';
import {styles} from './styles';
import {RowOption} from './TopicOptions';

interface SearchResultsProps {
  search: TopicSearch;
  onClearSearch: () => void;
}

export function SearchResults({
  search: {topics, query},
  onClearSearch,
}: SearchResultsProps) {
  return (
    <View style={styles.searchResults}>
      {!topics && (
        <QueryFallback query={query} skeleton={<AvatarRowsSkeleton />} />
      )}
      {topics?.length === 0 && <NoResultsState onClearSearch={onClearSearch} />}
      {topics?.map(topic => (
        <RowOption key={topic.id} topic={topic} />
      ))}
    </View>
  );
}
