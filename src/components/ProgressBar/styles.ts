import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  track: {
    marginTop: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
  fill: {
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.highlight,
  },
});
