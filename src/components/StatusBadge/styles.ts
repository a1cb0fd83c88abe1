import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  neutral: {backgroundColor: colors.sheet, borderColor: colors.controlBorder},
  highlight: {
    backgroundColor: colors.highlightFill,
    borderColor: colors.highlightBorder,
  },
  success: {
    backgroundColor: colors.successFill,
    borderColor: colors.successBorder,
  },
  warning: {
    backgroundColor: colors.warningFill,
    borderColor: colors.warningBorder,
  },
  info: {backgroundColor: colors.infoFill, borderColor: colors.infoBorder},
  danger: {
    backgroundColor: colors.selectedFill,
    borderColor: colors.liveBorder,
  },
});
