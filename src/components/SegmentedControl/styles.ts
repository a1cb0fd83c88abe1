import {StyleSheet} from 'react-native';
import {colors, radii, spacing, TOUCH_TARGET_SIZE} from 'theme';

export const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
  },
  selected: {backgroundColor: colors.primary},
});
