import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {SkewedBox} from 'components/SkewedBox';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import {styles} from './styles';

interface ScreenHeaderProps {
  title?: string;
  /** `close` is for a scene that slides up over the current task. */
  backAction?: 'back' | 'close';
  /** Replaces the default, which leaves the scene. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  backAction = 'back',
  onBack,
  actions,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <Touchable
          aria-label={translate(`common.${backAction}`)}
          onPress={onBack ?? (() => navigation.goBack())}>
          <SkewedBox style={styles.backButton}>
            <Icon
              name={backAction === 'back' ? 'chevron-left' : 'close'}
              size={22}
            />
          </SkewedBox>
        </Touchable>
      </View>
      {title ? (
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          style={styles.title}
          isCompact>
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}
