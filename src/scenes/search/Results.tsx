import {View} from 'react-native';
import {EmptyState} from 'components/EmptyState';
import {SectionHeader} from 'components/SectionHeader';
import {Skeleton} from 'components/Skeleton';
import type {SearchResults} from 'data/api/generated/client';
import {ArticleRows} from 'features/articles/ArticleRows';
import {ArticleRowSkeleton} from 'features/articles/ArticleRowSkeleton';
import {NoResultsState} from 'features/query-state/NoResultsState';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {translate} from 'i18n';
import {buildSections, type Section} from './sections';
import {styles} from './styles';
import {TopicRows} from './TopicRows';
import type {SearchViewModel} from './useSearchViewModel';

const SKELETON = (
  <Skeleton>
    <ArticleRowSkeleton count={5} />
  </Skeleton>
);

interface ResultSectionProps extends Section {
  results: SearchResults;
  onSeeAll: () => void;
}

function ResultSection({
  name,
  itemCount,
  hasMore,
  results,
  onSeeAll,
}: ResultSectionProps) {
  return (
    <>
      <View style={styles.inset}>
        <SectionHeader
          title={translate(`search.filters.${name}`)}
          action={
            hasMore
              ? {label: translate('search.seeAll'), onPress: onSeeAll}
              : undefined
          }
        />
      </View>
      {name === 'players' || name === 'tournaments' ? (
        <TopicRows topics={results[name].slice(0, itemCount)} />
      ) : (
        <ArticleRows items={results[name].slice(0, itemCount)} />
      )}
    </>
  );
}

export function Results({
  results,
  query,
  filter,
  setFilter,
  setInput,
}: SearchViewModel) {
  if (!results) {
    return <QueryFallback query={query} skeleton={SKELETON} />;
  }
  const sections = buildSections(results, filter);
  if (sections.length > 0) {
    return sections.map(section => (
      <ResultSection
        key={section.name}
        {...section}
        results={results}
        onSeeAll={() => setFilter(section.name)}
      />
    ));
  }
  if (filter === 'all' || buildSections(results, 'all').length === 0) {
    return <NoResultsState onClearSearch={() => setInput('')} />;
  }
  return (
    <EmptyState
      icon="magnify"
      title={translate(`search.emptyFilter.${filter}`)}
      message={translate('search.emptyFilter.message')}
      action={{
        label: translate('search.emptyFilter.action'),
        onPress: () => setFilter('all'),
      }}
    />
  );
}
