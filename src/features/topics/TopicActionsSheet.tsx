import {AvatarRow} from 'components/AvatarRow';
import {Divider} from 'components/Divider';
import {MenuRow} from 'components/MenuRow';
import {Sheet, type SheetProps} from 'components/Sheet';
import {translate} from 'i18n';
import type {TopicSummary} from 'types/topic';
import {getTopicRowContent} from './TopicRow';
import {useTopicPreference} from './useTopicPreference';

const ICONS = {
  follow: 'star-outline',
  unfollow: 'star-off-outline',
  block: 'cancel',
  unblock: 'eye-outline',
} as const;

interface TopicActionsSheetProps extends Pick<
  SheetProps,
  'isVisible' | 'onClose'
> {
  topic: TopicSummary;
}

export function TopicActionsSheet({
  topic,
  isVisible,
  onClose,
}: TopicActionsSheetProps) {
  const preference = useTopicPreference(topic);
  const actions = [
    preference.isFollowed ? 'unfollow' : 'follow',
    preference.isBlocked ? 'unblock' : 'block',
  ] as const;

  return (
    <Sheet label={topic.name} isVisible={isVisible} onClose={onClose}>
      <AvatarRow {...getTopicRowContent(topic)} />
      <Divider />
      {actions.map(action => (
        <MenuRow
          key={action}
          icon={ICONS[action]}
          label={translate(`topics.${action}`)}
          description={translate(`topics.actionDescriptions.${action}`)}
          isDestructive={action === 'block'}
          onPress={() => {
            onClose();
            preference[`${action}Topic`]();
          }}
        />
      ))}
    </Sheet>
  );
}
