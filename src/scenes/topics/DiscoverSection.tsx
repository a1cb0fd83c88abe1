import {AvatarRowsSkeleton} from 'components/AvatarRow/AvatarRowsSkeleton';
import {EmptyState} from 'components/EmptyState';
import {FilterChips} from 'components/FilterChips';
import {SearchField} from 'components/SearchField';
import {NoResultsState} from 'features/query-state/NoResultsState';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {translate} from 'i18n';
import {RowList} from './RowList';
import {styles} from './styles';
import {useDiscoverViewModel} from './useDiscoverViewModel';

export function DiscoverSection() {
  const {
    input,
    setInput,
    isSearching,
    category,
    categoryOptions,
    setCategory,
    list,
  } = useDiscoverViewModel();

  function renderEmptyList() {
    if (!list.rows) {
      return (
        <QueryFallback query={list.query} skeleton={<AvatarRowsSkeleton />} />
      );
    }
    return isSearching ? (
      <NoResultsState onClearSearch={() => setInput('')} />
    ) : (
      <EmptyState
        icon="tennis"
        title={translate('topics.emptyCategory.title')}
        message={translate('topics.emptyCategory.message')}
        action={{
          label: translate('topics.emptyCategory.action'),
          onPress: list.query.refetch,
        }}
      />
    );
  }

  return (
    <>
      <SearchField
        placeholder={translate('topics.searchPlaceholder')}
        value={input}
        onChangeText={setInput}
        style={styles.searchField}
      />
      {!isSearching && (
        <FilterChips
          options={categoryOptions}
          value={category}
          onChange={setCategory}
        />
      )}
      <RowList
        key={isSearching ? 'search' : category}
        data={list.rows}
        refresh={list.refresh}
        pagination={list.pagination}
        ListEmptyComponent={renderEmptyList()}
      />
    </>
  );
}
