import {Image, type ImageProps, type ImageSource} from 'expo-image';
import {useState} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Icon} from 'components/Icon';
import {styles} from './styles';
import {useMediaSource} from './useMediaSource';

interface MediaImageProps extends Pick<
  ImageProps,
  'allowDownscaling' | 'contentFit' | 'onLoad'
> {
  /** The URL of an upload, or the URI of a picked image. */
  url: string;
  /** Read by screen readers. Without it, the image is decorative. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** A member's photo, public or restricted. An icon replaces one that fails to load. */
export function MediaImage({
  url,
  label = '',
  style,
  ...imageProps
}: MediaImageProps) {
  const source = useMediaSource(url);
  // Holds the source rather than a flag, because lists reuse this component for other rows.
  const [failedSource, setFailedSource] = useState<ImageSource>();

  return (
    <View style={[styles.frame, style]}>
      {source === failedSource ? (
        <Icon name="image-off-outline" color="mutedText" />
      ) : (
        <Image
          source={source}
          recyclingKey={url}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedSource(source)}
          {...imageProps}
        />
      )}
    </View>
  );
}
