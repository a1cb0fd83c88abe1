import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Comment, MemberSummary, Post} from 'data/api/generated/client';
import {useServerTime} from 'data/redux/device/useServerTime';
import {formatNumber, translate} from 'i18n';
import {formatAge, formatTimeAgo} from 'utils/dates';
import {joinDetails} from 'utils/text';
import {AVATAR_SIZE, styles} from './styles';

interface AuthorBylineProps {
  item: Post | Comment;
  /** Marks a comment by the author of its post. */
  isPostAuthor?: boolean;
  moreLabel: string;
  onMore: () => void;
}

function NameLine({
  name,
  detail,
  isMuted,
}: {
  name: string;
  detail: string;
  isMuted?: boolean;
}) {
  return (
    <View style={styles.line}>
      <Text
        variant="label"
        color={isMuted ? 'mutedText' : 'text'}
        numberOfLines={1}
        style={styles.shrinkable}
        isCompact>
        {name}
      </Text>
      <Text variant="caption" color="mutedText" isCompact>
        · {detail}
      </Text>
    </View>
  );
}

function ReputationLine({
  author,
  isPostAuthor,
}: {
  author: MemberSummary;
  isPostAuthor?: boolean;
}) {
  const roles = joinDetails([
    isPostAuthor && translate('community.byline.postAuthor'),
    author.role === 'moderator' && translate('community.byline.moderator'),
  ]);
  return (
    <View style={styles.line}>
      <Icon name="trophy" size={12} color="highlight" />
      <Text variant="caption" color="highlight" isCompact>
        {formatNumber(author.reputation)}
      </Text>
      {roles ? (
        <Text variant="captionBold" color="info" style={styles.roles} isCompact>
          {roles}
        </Text>
      ) : null}
    </View>
  );
}

/** The top row of a post or comment: its author, age and "more" button. */
export function AuthorByline({
  item,
  isPostAuthor,
  moreLabel,
  onMore,
}: AuthorBylineProps) {
  const navigation = useNavigation();
  const now = useServerTime();
  const {author} = item;
  const isDeleted = item.status === 'deleted';
  const editedLabel = item.editedAt && translate('community.byline.edited');
  const detail = joinDetails([formatAge(item.createdAt, now), editedLabel]);

  function openProfile(memberId: string) {
    if (item.isOwn) {
      navigation.navigate('Profile');
    } else {
      navigation.navigate('MemberProfile', {memberId});
    }
  }

  return (
    <View style={styles.row}>
      {author ? (
        <Touchable
          aria-label={translate('community.byline.label', {
            name: author.displayName,
            reputation: formatNumber(author.reputation),
          })}
          accessibilityHint={joinDetails([
            formatTimeAgo(item.createdAt, now),
            editedLabel,
          ])}
          style={styles.author}
          onPress={() => openProfile(author.id)}>
          <Avatar
            name={author.displayName}
            imageUrl={author.avatarUrl}
            size={AVATAR_SIZE}
          />
          <View style={styles.shrinkable}>
            <NameLine name={author.displayName} detail={detail} />
            <ReputationLine author={author} isPostAuthor={isPostAuthor} />
          </View>
        </Touchable>
      ) : (
        <View style={styles.author}>
          <View style={styles.emptyAvatar}>
            <Icon
              name={isDeleted ? 'trash-can-outline' : 'account-off-outline'}
              size={18}
              color="mutedText"
            />
          </View>
          <NameLine
            name={translate(
              `community.byline.${isDeleted ? 'removed' : 'deletedUser'}`,
            )}
            detail={detail}
            isMuted
          />
        </View>
      )}
      {!isDeleted && (
        <IconButton
          icon="dots-horizontal"
          size={22}
          color="mutedText"
          label={moreLabel}
          style={styles.moreButton}
          onPress={onMore}
        />
      )}
    </View>
  );
}
