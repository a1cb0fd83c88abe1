import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from 'components/Text';
import {BackButton, type BackButtonProps} from './BackButton';
import {styles} from './styles';

interface ScreenHeaderProps extends BackButtonProps {
  title?: string;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  backAction,
  onBack,
  actions,
}: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <BackButton backAction={backAction} onBack={onBack} />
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
