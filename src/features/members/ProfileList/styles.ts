import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN, spacing} from 'theme';

export const styles = StyleSheet.create({
  list: {paddingBottom: spacing.lg},
  header: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.sm,
  },
  card: {marginHorizontal: SCREEN_MARGIN, marginTop: spacing.md},
  cardContent: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  caption: {marginRight: spacing.xxl},
  moreButton: {position: 'absolute', top: 0, right: spacing.xs},
  skeletonCard: {gap: spacing.sm, padding: spacing.lg},
});
