import {View} from 'react-native';
import {AvatarRow} from 'components/AvatarRow';
import {StatusBadge} from 'components/StatusBadge';
import {Text} from 'components/Text';
import type {ArticleTagList} from 'data/api/generated/client';
import {getTopicRowContent} from 'features/topics/TopicRow';
import {translate} from 'i18n';
import type {TopicSummary} from 'types/topic';
import {getTagProgress} from '../tagProgress';
import {styles} from './styles';
import {TagButton} from './TagButton';

interface TagMeterProps {
  memberCount: number;
  requiredMemberCount: number;
}

function TagMeter({memberCount, requiredMemberCount}: TagMeterProps) {
  return (
    <View style={styles.meter}>
      {Array.from({length: requiredMemberCount}, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < memberCount && styles.filledSegment]}
        />
      ))}
      <Text
        variant="captionBold"
        color="highlight"
        style={styles.meterText}
        isCompact>
        {translate('tags.progress', {memberCount, requiredMemberCount})}
      </Text>
    </View>
  );
}

interface TagRowProps {
  articleId: string;
  tagList: ArticleTagList;
  topic: TopicSummary;
}

/** A topic with its progress toward acceptance. It holds request state, so a list must not recycle it. */
export function TagRow({articleId, tagList, topic}: TagRowProps) {
  const {status, memberCount} = getTagProgress(tagList, topic.id);
  const isPending = status !== 'assigned' && memberCount > 0;
  const {detail, ...content} = getTopicRowContent(topic);

  return (
    <AvatarRow
      {...content}
      detail={isPending ? undefined : detail}
      trailing={
        status === 'available' ? (
          <TagButton
            articleId={articleId}
            topic={topic}
            action={isPending ? 'confirm' : 'apply'}
          />
        ) : (
          <StatusBadge
            icon="check"
            tone={status === 'assigned' ? 'success' : 'highlight'}
            label={translate(`tags.statuses.${status}`)}
          />
        )
      }>
      {isPending && (
        <TagMeter
          memberCount={memberCount}
          requiredMemberCount={tagList.requiredMemberCount}
        />
      )}
    </AvatarRow>
  );
}
