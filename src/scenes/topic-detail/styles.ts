import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN, spacing} from 'theme';

export const styles = StyleSheet.create({
  sectionControl: {marginHorizontal: SCREEN_MARGIN, marginBottom: spacing.xs},
  content: {flexGrow: 1, paddingBottom: spacing.lg},
  inset: {paddingHorizontal: SCREEN_MARGIN},
  matchCard: {marginBottom: spacing.sm},
  failureCard: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 14,
  },
  failureText: {flex: 1},
  headerSkeleton: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
  },
  titleSkeleton: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
});
