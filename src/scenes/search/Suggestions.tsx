import {View} from 'react-native';
import {AvatarRowsSkeleton} from 'components/AvatarRow/AvatarRowsSkeleton';
import {SectionHeader} from 'components/SectionHeader';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {TopicChip} from 'features/topics/TopicChip';
import {useFollowedTopics} from 'features/topics/useFollowedTopics';
import {useFollowSuggestions} from 'features/topics/useFollowSuggestions';
import {translate} from 'i18n';
import {styles} from './styles';
import {TopicRows} from './TopicRows';

const MAX_FOLLOWED_CHIPS = 8;

/** Shown before the user types: their latest follows, and topics that they might follow. */
export function Suggestions() {
  const followedTopics = useFollowedTopics().slice(-MAX_FOLLOWED_CHIPS);
  const {topics, query} = useFollowSuggestions();

  return (
    <>
      <View style={styles.inset}>
        {followedTopics.length > 0 && (
          <SectionHeader title={translate('topics.sections.following')} />
        )}
        <View style={styles.chips}>
          {followedTopics.map(topic => (
            <TopicChip key={topic.id} topic={topic} />
          ))}
        </View>
        {topics.length > 0 && (
          <SectionHeader title={translate('topics.groups.suggested')} />
        )}
      </View>
      {query.data ? (
        <TopicRows topics={topics} />
      ) : (
        <QueryFallback query={query} skeleton={<AvatarRowsSkeleton />} />
      )}
    </>
  );
}
