import {View} from 'react-native';
import {SectionHeader} from 'components/SectionHeader';
import {Skeleton} from 'components/Skeleton';
import {useListSuggestedTopicsQuery} from 'data/api/topicsApi';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {MAIN_TOURS} from 'features/topics/mainTours';
import {useTopicCache} from 'features/topics/useTopicCache';
import {translate} from 'i18n';
import {listVisibleTopics, type TopicChoices} from './listVisibleTopics';
import {styles} from './styles';
import {TileSection, TileSectionSkeleton} from './TileSection';
import {ChipOption} from './TopicOptions';

interface ChipSectionProps {
  type: 'tour' | 'theme';
  choices: TopicChoices;
}

function ChipSection({type, choices}: ChipSectionProps) {
  const topics = listVisibleTopics(choices, type);
  return topics.length === 0 ? null : (
    <>
      <SectionHeader
        variant="overline"
        title={translate(`topics.groups.${type}`)}
      />
      <View style={styles.chips}>
        {topics.map(topic => (
          <ChipOption key={topic.id} topic={topic} />
        ))}
      </View>
    </>
  );
}

const SKELETON = (
  <Skeleton>
    <TileSectionSkeleton type="player" />
    <TileSectionSkeleton type="tournament" />
  </Skeleton>
);

/** The tours need no request, so the user can continue when the other suggestions fail to load. */
export function Suggestions() {
  const query = useListSuggestedTopicsQuery();
  const {topicsById} = useTopicCache();
  const choices = {
    suggestedTopics: [...(query.data ?? []), ...MAIN_TOURS],
    cachedTopics: Object.values(topicsById),
  };

  return (
    <View style={styles.suggestions}>
      {query.data && (
        <>
          <TileSection type="player" choices={choices} />
          <TileSection type="tournament" choices={choices} />
        </>
      )}
      {!query.isLoading && (
        <>
          <ChipSection type="tour" choices={choices} />
          <ChipSection type="theme" choices={choices} />
        </>
      )}
      {!query.data && <QueryFallback query={query} skeleton={SKELETON} />}
    </View>
  );
}
