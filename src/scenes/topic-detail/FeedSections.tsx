import {FeedList} from 'features/articles/FeedList';
import {useFeed} from 'features/articles/useFeed';
import {renderVideoCard} from 'features/videos/VideoCard';
import {VideoCardsSkeleton} from 'features/videos/VideoCard/VideoCardsSkeleton';
import {buildEmptyState, type SectionProps} from './sections';

export function NewsSection({topicId}: SectionProps) {
  const feed = useFeed({topicId, kind: 'article', sort: 'latest'});
  return (
    <FeedList
      feed={feed}
      emptyState={buildEmptyState('news', 'refresh', feed.refresh.onRefresh)}
    />
  );
}

export function VideosSection({topicId, onSelectSection}: SectionProps) {
  const feed = useFeed({topicId, kind: 'video', sort: 'latest'});
  return (
    <FeedList
      feed={feed}
      skeleton={<VideoCardsSkeleton />}
      emptyState={buildEmptyState('videos', 'readNews', () =>
        onSelectSection('news'),
      )}
      renderCard={renderVideoCard}
    />
  );
}
