import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Icon} from 'components/Icon';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import {MediaImage} from './MediaImage';
import {styles} from './styles';

interface ImageAttachmentProps {
  url: string;
  /** The fraction uploaded. While it is set, a progress bar replaces the remove button. */
  progress?: number;
  removeLabel: string;
  onRemove: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The thumbnail of a photo in a form. */
export function ImageAttachment({
  url,
  progress,
  removeLabel,
  onRemove,
  style,
}: ImageAttachmentProps) {
  return (
    <View style={[styles.attachment, style]}>
      <MediaImage url={url} style={styles.thumbnail} />
      {progress === undefined ? (
        <Touchable
          aria-label={removeLabel}
          style={styles.removeTarget}
          onPress={onRemove}>
          <View style={styles.removeCircle}>
            <Icon name="close" size={16} />
          </View>
        </Touchable>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={translate('account.media.uploading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(progress * 100)}
          style={styles.progressOverlay}>
          <View style={styles.progressTrack}>
            <View style={[styles.progressBar, {width: `${progress * 100}%`}]} />
          </View>
        </View>
      )}
    </View>
  );
}
