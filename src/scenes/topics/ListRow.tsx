import {memo} from 'react';
import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {AvatarRow} from 'components/AvatarRow';
import {ROW_AVATAR_SIZE} from 'components/AvatarRow/styles';
import {IconButton} from 'components/IconButton';
import {SectionHeader} from 'components/SectionHeader';
import {FollowButton} from 'features/topics/FollowButton';
import {TopicRow} from 'features/topics/TopicRow';
import {translate} from 'i18n';
import type {TopicSummary} from 'types/topic';
import {BlockedMemberRow} from './BlockedMemberRow';
import {formatSlug, type Row} from './rows';
import {SourceRow} from './SourceRow';
import {styles} from './styles';

function UncachedTopicRow({id}: {id: string}) {
  const name = formatSlug(id);
  return (
    <AvatarRow
      avatar={<Avatar name={name} size={ROW_AVATAR_SIZE} isNeutral />}
      title={name}
      // The button can only unfollow or unblock here, which reads just the id and name.
      trailing={
        <FollowButton
          topic={{id, name, shortName: name, type: 'theme', country: null}}
        />
      }
    />
  );
}

interface ListRowProps {
  row: Row;
  onOpenActions?: (topic: TopicSummary) => void;
}

export const ListRow = memo(function ListRowContent({
  row,
  onOpenActions,
}: ListRowProps) {
  switch (row.kind) {
    case 'header':
      return (
        <View style={styles.inset}>
          <SectionHeader
            variant={row.id === 'suggested' ? 'heading' : 'overline'}
            title={translate(`topics.groups.${row.id}`)}
          />
        </View>
      );
    case 'source':
      return <SourceRow source={row.source} />;
    case 'member':
      return <BlockedMemberRow member={row.member} />;
    case 'uncachedTopic':
      return <UncachedTopicRow id={row.id} />;
    case 'topic':
      return (
        <TopicRow
          topic={row.topic}
          trailing={
            <>
              <FollowButton topic={row.topic} />
              {onOpenActions && (
                <IconButton
                  icon="dots-horizontal"
                  size={20}
                  color="mutedText"
                  label={translate('topics.actionLabels.more', {
                    name: row.topic.name,
                  })}
                  style={styles.moreButton}
                  onPress={() => onOpenActions(row.topic)}
                />
              )}
            </>
          }
        />
      );
  }
});
