import {FilterChips} from 'components/FilterChips';
import {Screen} from 'components/Screen';
import {FeedList} from 'features/articles/FeedList';
import {MatchStrip} from 'features/matches/MatchStrip';
import {TabHeader} from 'features/tabs/TabHeader';
import {CacheBanner} from './CacheBanner';
import {getCellType, renderCell} from './feedCells';
import {NewsFeedSkeleton} from './NewsFeedSkeleton';
import {useNewsFeedViewModel} from './useNewsFeedViewModel';

export function NewsFeedScene() {
  const viewModel = useNewsFeedViewModel();

  return (
    <Screen hasTabBar>
      <TabHeader hasSearch />
      <CacheBanner
        hasItems={viewModel.feed.items.length > 0}
        hasFailed={viewModel.hasLoadFailed}
        onRetry={viewModel.feed.refresh.onRefresh}
      />
      <FeedList
        ref={viewModel.listRef}
        testID="news-feed"
        feed={viewModel.feed}
        header={
          <>
            <MatchStrip />
            <FilterChips {...viewModel.chips} />
          </>
        }
        skeleton={<NewsFeedSkeleton />}
        emptyState={viewModel.emptyState}
        renderCard={renderCell}
        getItemType={getCellType}
      />
    </Screen>
  );
}
