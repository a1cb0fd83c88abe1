import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';
import {Text} from 'components/Text';
import type {SourceSummary} from 'data/api/generated/client';
import {monogramColors} from 'theme';
import {selectByHash} from 'utils/hash';
import {getInitials} from 'utils/text';
import {styles} from './styles';

const FONT_SIZE_RATIO = 0.58;
const CORNER_RADIUS_RATIO = 0.3;

interface SourceLogoProps {
  source: SourceSummary;
  size: number;
}

/** A publisher's logo over its initial, which shows while the logo loads or if it fails. */
export function SourceLogo({source, size}: SourceLogoProps) {
  const [initial] = getInitials(source.name);
  return (
    <View
      aria-hidden
      style={[
        styles.logo,
        {
          width: size,
          height: size,
          borderRadius: size * CORNER_RADIUS_RATIO,
          backgroundColor: selectByHash(source.id, monogramColors),
        },
      ]}>
      <Text
        variant="heading"
        allowFontScaling={false}
        style={{fontSize: size * FONT_SIZE_RATIO, lineHeight: size}}>
        {initial}
      </Text>
      {source.logoUrl ? (
        <Image
          source={source.logoUrl}
          recyclingKey={source.logoUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
