import {StyleSheet} from 'react-native';
import {colors, SCREEN_MARGIN, spacing} from 'theme';

export const styles = StyleSheet.create({
  container: {flexGrow: 1},
  content: {
    gap: spacing.xl,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.md,
  },
  title: {marginBottom: spacing.xs},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
