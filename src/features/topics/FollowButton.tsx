import {Chip} from 'components/Chip';
import {Icon} from 'components/Icon';
import {translate} from 'i18n';
import type {TopicSummary} from 'types/topic';
import {useTopicPreference} from './useTopicPreference';

/** Follow or Following. For a blocked topic it offers Unblock. */
export function FollowButton({topic}: {topic: TopicSummary}) {
  const {isFollowed, isBlocked, followTopic, unfollowTopic, unblockTopic} =
    useTopicPreference(topic);
  const {name} = topic;

  if (isBlocked) {
    return (
      <Chip
        label={translate('topics.unblock')}
        aria-label={translate('topics.actionLabels.unblock', {name})}
        onPress={unblockTopic}
      />
    );
  }
  return isFollowed ? (
    <Chip
      label={translate('topics.following')}
      aria-label={translate('topics.actionLabels.following', {name})}
      accessibilityHint={translate('topics.unfollow')}
      leading={<Icon name="star" size={16} color="highlight" />}
      isSelected
      onPress={unfollowTopic}
    />
  ) : (
    <Chip
      label={translate('topics.follow')}
      aria-label={translate('topics.actionLabels.follow', {name})}
      leading={<Icon name="star-outline" size={16} color="bodyText" />}
      onPress={followTopic}
    />
  );
}
