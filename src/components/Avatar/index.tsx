import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';
import {Text} from 'components/Text';
import {colors, monogramColors} from 'theme';
import {selectByHash} from 'utils/hash';
import {getInitials} from 'utils/text';
import {styles} from './styles';

const FONT_SIZE_RATIO = 0.38;

interface AvatarProps {
  name: string;
  size: number;
  imageUrl?: string | null;
  /** Uses grey instead of a colour derived from `name`. */
  isNeutral?: boolean;
}

/** A round picture over initials, which show while it loads or if it fails. */
export function Avatar({name, size, imageUrl, isNeutral}: AvatarProps) {
  const backgroundColor = isNeutral
    ? colors.control
    : selectByHash(name, monogramColors);
  return (
    <View
      aria-hidden
      style={[styles.avatar, {width: size, height: size, backgroundColor}]}>
      <Text
        variant="heading"
        allowFontScaling={false}
        style={{fontSize: size * FONT_SIZE_RATIO, lineHeight: size}}>
        {getInitials(name)}
      </Text>
      {imageUrl ? (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
