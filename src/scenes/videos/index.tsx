import {FilterChips} from 'components/FilterChips';
import {Screen} from 'components/Screen';
import {FeedList} from 'features/articles/FeedList';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {TabHeader} from 'features/tabs/TabHeader';
import {renderVideoCard} from 'features/videos/VideoCard';
import {VideoCardsSkeleton} from 'features/videos/VideoCard/VideoCardsSkeleton';
import {translate} from 'i18n';
import {useVideosViewModel} from './useVideosViewModel';

export function VideosScene() {
  const {chips, feed, listRef, emptyState} = useVideosViewModel();

  return (
    <Screen hasTabBar>
      <TabHeader title={translate('common.tabs.Videos')} hasSearch />
      <OfflineBanner detail={translate('videos.offlineDetail')} />
      <FilterChips {...chips} />
      <FeedList
        // Each filter starts at the top, with nothing playing.
        key={chips.value}
        ref={listRef}
        feed={feed}
        skeleton={<VideoCardsSkeleton />}
        emptyState={emptyState}
        renderCard={renderVideoCard}
      />
    </Screen>
  );
}
