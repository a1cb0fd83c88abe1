import {View} from 'react-native';
import {Button} from 'components/Button';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {selectIsOnline} from 'data/redux/device/slice';
import {useAppSelector} from 'data/redux/hooks';
import {translate} from 'i18n';
import {styles} from './styles';

interface PlaybackErrorProps {
  /** Absent when the video's URL can never play. */
  onRetry?: () => void;
  onOpenOriginal: () => void;
}

export function PlaybackError({onRetry, onOpenOriginal}: PlaybackErrorProps) {
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <View style={[styles.centeredFill, styles.error]}>
      <Icon
        name={isOnline ? 'video-off-outline' : 'cloud-off-outline'}
        size={32}
        color="primaryText"
      />
      <Text role="alert" variant="subheading" isCompact>
        {translate(`videos.playback.${isOnline ? 'failed' : 'offline'}`)}
      </Text>
      <View style={styles.errorActions}>
        {onRetry && (
          <Button
            variant="secondary"
            label={translate('common.retry')}
            onPress={onRetry}
          />
        )}
        <Button
          label={translate('videos.playback.openOriginal')}
          style={styles.openButton}
          onPress={onOpenOriginal}
        />
      </View>
    </View>
  );
}
