import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {NotFoundState} from 'features/query-state/NotFoundState';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {translate} from 'i18n';
import type {SceneProps} from 'types/navigation';
import {MoreButton} from './MoreButton';
import {TopicDetailSkeleton} from './TopicDetailSkeleton';
import {TopicHeader} from './TopicHeader';
import {TopicBackground} from './TopicHeader/TopicBackground';
import {TopicSections} from './TopicSections';
import {useTopicDetailViewModel} from './useTopicDetailViewModel';

export function TopicDetailScene({route}: SceneProps<'TopicDetail'>) {
  const {topic, tournament, query} = useTopicDetailViewModel(
    route.params.topicId,
  );

  return (
    <Screen
      background={
        topic && <TopicBackground topic={topic} tournament={tournament} />
      }>
      <ScreenHeader actions={topic && <MoreButton topic={topic} />} />
      <OfflineBanner />
      {topic ? (
        <>
          <TopicHeader topic={topic} tournament={tournament} />
          <TopicSections key={topic.id} topic={topic} />
        </>
      ) : (
        <QueryFallback
          query={query}
          skeleton={<TopicDetailSkeleton />}
          notFound={
            <NotFoundState
              title={translate('topicDetail.notFound.title')}
              message={translate('topicDetail.notFound.message')}
            />
          }
        />
      )}
    </Screen>
  );
}
