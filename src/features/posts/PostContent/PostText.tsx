import {View} from 'react-native';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Post} from 'data/api/generated/client';
import {translate} from 'i18n';
import {styles} from './styles';

const EXCERPT_LINE_COUNT = 3;

interface PostTextProps {
  post: Post;
  isExpanded: boolean;
  onPress: () => void;
}

export function PostText({
  post: {title, body, status},
  isExpanded,
  onPress,
}: PostTextProps) {
  if (status === 'deleted') {
    return (
      <Text variant="bodySmall" color="mutedText">
        {translate('community.post.removedMessage')}
      </Text>
    );
  }
  if (isExpanded) {
    return (
      <View style={styles.fullText}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        {body ? (
          <Text color="bodyText" selectable>
            {body}
          </Text>
        ) : null}
      </View>
    );
  }
  return (
    <Touchable aria-label={title} style={styles.excerpt} onPress={onPress}>
      <Text variant="heading">{title}</Text>
      {body ? (
        <Text
          variant="bodySmall"
          color="bodyText"
          numberOfLines={EXCERPT_LINE_COUNT}>
          {body.replace(/\s+/g, ' ')}
        </Text>
      ) : null}
    </Touchable>
  );
}
