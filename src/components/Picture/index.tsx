import {Image} from 'expo-image';
import {useState, type PropsWithChildren} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {ImageAsset} from 'assets';
import {styles} from './styles';

interface PictureProps extends PropsWithChildren {
  url?: string | null;
  /** Shown when `url` is missing or fails to load. */
  artwork: ImageAsset;
  style?: StyleProp<ViewStyle>;
}

/** A decorative image that covers its frame. Children are drawn over it. */
export function Picture({url, artwork, style, children}: PictureProps) {
  // Holds the URL rather than a flag, because lists reuse this component for other rows.
  const [failedUrl, setFailedUrl] = useState<string | null>();
  const source = url && url !== failedUrl ? url : artwork;

  return (
    <View style={[styles.frame, style]}>
      <Image
        source={source}
        recyclingKey={String(source)}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
        onError={() => setFailedUrl(url)}
      />
      {children}
    </View>
  );
}
