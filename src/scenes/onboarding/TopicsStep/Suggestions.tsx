import {View} from 'react-native';
import {SectionHeader} from 'components/SectionHeader';
import {Skeleton} from 'components/Skeleton';
import {useListSuggestedTopicsQuery} from 'data/api/topicsApi';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {MAIN_TOURS} from 'features/topics/mainTours';
import {useTopicCache} from 'features/topics/useTopicCache';
import {translate} from 'i18n';
import type {TopicSummary} from 'types/topic';
import {listVisibleTopics} from './listVisibleTopics';
import {styles} from './styles';
import {TileSection, TileSectionSkeleton} from './TileSection';
import {ChipOption} from './TopicOptions';

function ChipSection({title, topics}: {title: string; topics: TopicSummary[]}) {
  return topics.length === 0 ? null : (
    <>
      <SectionHeader variant="overline" title={title} />
      <View style={styles.chips}>
        {topics.map(topic => (
          <ChipOption key={topic.id} topic={topic} />
        ))}
      </View>
    </>
  );
}

export function Suggestions() {
  const query = useListSuggestedTopicsQuery();
  const {topicsById} = useTopicCache();

  if (!query.data) {
    return (
      <View style={styles.fallback}>
        <QueryFallback
          query={query}
          skeleton={
            <Skeleton>
              <TileSectionSkeleton type="player" />
              <TileSectionSkeleton type="tournament" />
            </Skeleton>
          }
        />
        {query.isError && (
          <ChipSection
            title={translate('onboarding.topics.fallbackTitle')}
            topics={MAIN_TOURS}
          />
        )}
      </View>
    );
  }

  const choices = {
    suggestedTopics: query.data,
    cachedTopics: Object.values(topicsById),
  };
  return (
    <View style={styles.inset}>
      <TileSection type="player" choices={choices} />
      <TileSection type="tournament" choices={choices} />
      <ChipSection
        title={translate('topics.groups.tour')}
        topics={listVisibleTopics(choices, 'tour')}
      />
      <ChipSection
        title={translate('topics.groups.theme')}
        topics={listVisibleTopics(choices, 'theme')}
      />
    </View>
  );
}
