import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {styles} from './styles';

interface AvatarRowProps {
  avatar: ReactNode;
  title: string;
  detail?: string;
  /** Shown under the title. */
  children?: ReactNode;
  /** Controls beside the row's own touch target. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A list row for a topic, source or member. It includes the screen margin. */
export function AvatarRow({
  avatar,
  title,
  detail,
  children,
  trailing,
  onPress,
}: AvatarRowProps) {
  const content = (
    <>
      {avatar}
      <View style={styles.texts}>
        <Text variant="subheading">{title}</Text>
        {detail ? (
          <Text variant="caption" color="mutedText">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={title}
          accessibilityHint={detail}
          style={styles.content}
          onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}
