import {Chip} from 'components/Chip';
import {Icon} from 'components/Icon';
import {Spinner} from 'components/Spinner';
import {selectIsOnline} from 'data/redux/device/slice';
import {useAppSelector} from 'data/redux/hooks';
import {translate} from 'i18n';
import type {TopicSummary} from 'types/topic';
import {useApplyTag} from '../useApplyTag';

interface TagButtonProps {
  articleId: string;
  topic: TopicSummary;
  /** `confirm` is for a topic that other members have applied. */
  action: 'apply' | 'confirm';
}

export function TagButton({articleId, topic, action}: TagButtonProps) {
  const isOnline = useAppSelector(selectIsOnline);
  const {applyTag, isApplying} = useApplyTag(articleId, topic);
  const icon = action === 'apply' && (
    <Icon name="plus" size={16} color="primaryText" />
  );

  return (
    <Chip
      label={translate(`tags.actions.${action}`)}
      aria-label={translate(`tags.actions.${action}Label`, {name: topic.name})}
      aria-busy={isApplying}
      isSelected={action === 'confirm'}
      leading={isApplying ? <Spinner /> : icon}
      disabled={!isOnline}
      onPress={isApplying ? undefined : applyTag}
    />
  );
}
