import {StyleSheet} from 'react-native';
import {colors, opacities, radii, spacing, TOUCH_TARGET_SIZE} from 'theme';

export const styles = StyleSheet.create({
  poll: {gap: spacing.sm},
  option: {
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  unanswered: {
    borderColor: colors.controlBorder,
    backgroundColor: colors.sheet,
  },
  selected: {borderColor: colors.selectedBorder},
  pressed: {opacity: opacities.pressed},
  disabled: {opacity: opacities.disabled},
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.control,
  },
  selectedBar: {backgroundColor: colors.primary, opacity: 0.45},
  optionContent: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  optionText: {flexShrink: 1},
  percentage: {marginLeft: 'auto'},
  // The touch target is taller than its label, and provides the spacing itself.
  resultsButton: {
    alignSelf: 'flex-start',
    marginTop: -spacing.sm,
    marginBottom: -spacing.sm,
  },
});
