import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Comment, Post} from 'data/api/generated/client';
import {useServerTime} from 'data/redux/device/useServerTime';
import {Notice} from 'features/posts/Notice';
import {translate} from 'i18n';
import type {TextVariant} from 'theme';
import {formatAge} from 'utils/dates';
import {joinDetails} from 'utils/text';
import {styles} from './styles';

interface ActivityCardLayoutProps {
  item: Post | Comment;
  /** The thread that a press opens. */
  postId: string;
  caption: ReactNode;
  text: string;
  textVariant: TextVariant;
  /** Shown after the item's age. */
  details?: string[];
  moreLabel: string;
  onMore: () => void;
}

export function ActivityCardLayout({
  item,
  postId,
  caption,
  text,
  textVariant,
  details = [],
  moreLabel,
  onMore,
}: ActivityCardLayoutProps) {
  const navigation = useNavigation();
  const now = useServerTime();
  const detail = joinDetails([
    formatAge(item.createdAt, now),
    item.editedAt && translate('community.byline.edited'),
    ...details,
  ]);
  const hiddenMessage =
    item.status === 'hidden' &&
    translate(`community.hidden.${item.isOwn ? 'own' : 'other'}`);

  return (
    <Card role="article" aria-label={text} style={styles.card}>
      <Touchable
        aria-label={text}
        accessibilityHint={joinDetails([hiddenMessage, detail])}
        style={styles.cardContent}
        onPress={() => navigation.navigate('PostDetail', {postId})}>
        <View style={styles.caption}>{caption}</View>
        <Text variant={textVariant} numberOfLines={3}>
          {text}
        </Text>
        <Text variant="caption" color="mutedText">
          {detail}
        </Text>
        {hiddenMessage ? (
          <Notice
            icon="eye-off-outline"
            color="warning"
            message={hiddenMessage}
          />
        ) : null}
      </Touchable>
      <IconButton
        icon="dots-horizontal"
        size={22}
        color="mutedText"
        label={moreLabel}
        style={styles.moreButton}
        onPress={onMore}
      />
    </Card>
  );
}
