import {StyleSheet} from 'react-native';
import {colors, radii, shadows, spacing} from 'theme';

export const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: {backgroundColor: colors.primary, boxShadow: shadows.primaryGlow},
  secondary: {
    backgroundColor: colors.sheet,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  danger: {
    backgroundColor: colors.selectedFill,
    borderWidth: 1,
    borderColor: colors.liveBorder,
  },
  plain: {backgroundColor: colors.transparent},
  label: {flexShrink: 1, textAlign: 'center'},
});
