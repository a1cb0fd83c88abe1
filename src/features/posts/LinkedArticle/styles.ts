import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

const PICTURE_SIZE = 56;

export const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  link: {
    flex: 1,
    minHeight: PICTURE_SIZE + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    borderRadius: radii.small,
  },
  texts: {flex: 1, gap: 2},
});
