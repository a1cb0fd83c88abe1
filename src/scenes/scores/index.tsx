import {useCallback} from 'react';
import {View} from 'react-native';
import {EmptyState} from 'components/EmptyState';
import {FilterChips, type FilterOption} from 'components/FilterChips';
import {Icon} from 'components/Icon';
import {PagedList} from 'components/PagedList';
import {Screen} from 'components/Screen';
import {SegmentedControl} from 'components/SegmentedControl';
import {MatchRow} from 'features/matches/MatchRow';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {TabHeader} from 'features/tabs/TabHeader';
import {translate} from 'i18n';
import type {ScoreFilter, ScoreItem} from './buildScoreItems';
import {ConnectionBanner} from './ConnectionBanner';
import {ScoresSkeleton} from './ScoresSkeleton';
import {SpoilerFreeNotice, SpoilerFreeSwitch} from './SpoilerFreeControls';
import {styles} from './styles';
import {TournamentFooter} from './TournamentFooter';
import {TournamentHeader} from './TournamentHeader';
import {useScoresViewModel} from './useScoresViewModel';

const FILTER_OPTIONS: FilterOption<ScoreFilter>[] = [
  {value: 'all', label: translate('scores.filters.all')},
  {
    value: 'following',
    label: translate('scores.filters.following'),
    leading: <Icon name="star" size={16} color="highlight" />,
  },
  {value: 'men', label: translate('scores.filters.men')},
  {value: 'women', label: translate('scores.filters.women')},
];

export function ScoresScene() {
  const {view, filter, items, query, setExpanded, ...model} =
    useScoresViewModel();

  const renderItem = useCallback(
    ({item}: {item: ScoreItem}) => {
      switch (item.type) {
        case 'tournament':
          return (
            <TournamentHeader item={item} onExpandedChange={setExpanded} />
          );
        case 'match':
          return (
            <View style={styles.cardSection}>
              <MatchRow match={item.match} />
            </View>
          );
        case 'footer':
          return <TournamentFooter tournament={item.tournament} />;
      }
    },
    [setExpanded],
  );

  return (
    <Screen hasTabBar>
      <TabHeader
        title={translate('common.tabs.Scores')}
        actions={<SpoilerFreeSwitch />}
      />
      {items && (
        <ConnectionBanner
          hasFailed={Boolean(query.error)}
          updatedAt={model.cachedAt}
        />
      )}
      <SegmentedControl
        options={model.viewOptions}
        value={view}
        onChange={model.setView}
        style={styles.views}
      />
      <FilterChips
        options={FILTER_OPTIONS}
        value={filter}
        onChange={model.setFilter}
      />
      {items ? (
        <PagedList
          // Each view and filter starts at its top.
          key={`${view}:${filter}`}
          ref={model.listRef}
          data={items}
          keyExtractor={item => item.key}
          getItemType={item => item.type}
          renderItem={renderItem}
          refresh={model.refresh}
          contentContainerStyle={styles.list}
          ListHeaderComponent={SpoilerFreeNotice}
          ListEmptyComponent={<EmptyState {...model.emptyState} />}
        />
      ) : (
        <QueryFallback query={query} skeleton={<ScoresSkeleton />} />
      )}
    </Screen>
  );
}
