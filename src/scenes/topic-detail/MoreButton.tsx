import {useState} from 'react';
import {IconButton} from 'components/IconButton';
import {TopicActionsSheet} from 'features/topics/TopicActionsSheet';
import {translate} from 'i18n';
import type {TopicSummary} from 'types/topic';

export function MoreButton({topic}: {topic: TopicSummary}) {
  const [isSheetVisible, setSheetVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={translate('topics.actionLabels.more', {name: topic.name})}
        onPress={() => setSheetVisible(true)}
      />
      <TopicActionsSheet
        topic={topic}
        isVisible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
      />
    </>
  );
}
