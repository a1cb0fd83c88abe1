import {StyleSheet} from 'react-native';
import {colors, SCREEN_MARGIN, spacing} from 'theme';

export const BADGE_SIZE = 52;

export const styles = StyleSheet.create({
  content: {
    gap: spacing.xs,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  summary: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderColor: colors.highlightBorder,
    backgroundColor: colors.highlightFill,
  },
  card: {gap: spacing.lg, padding: spacing.lg},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  flexible: {flex: 1},
  skeleton: {gap: spacing.lg},
});
