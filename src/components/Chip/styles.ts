import {StyleSheet} from 'react-native';
import {colors, radii, spacing, TOUCH_TARGET_SIZE} from 'theme';

export const styles = StyleSheet.create({
  target: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.selectedBorder,
    backgroundColor: colors.selectedFill,
  },
  label: {flexShrink: 1},
});
