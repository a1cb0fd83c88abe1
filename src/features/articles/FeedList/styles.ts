import {StyleSheet} from 'react-native';
import {colors, radii, shadows, spacing, TOUCH_TARGET_SIZE} from 'theme';

export const styles = StyleSheet.create({
  container: {flex: 1},
  content: {flexGrow: 1},
  newItemsButton: {
    position: 'absolute',
    top: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    boxShadow: shadows.overlay,
  },
});
