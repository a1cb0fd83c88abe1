import {StyleSheet} from 'react-native';
import {spacing, TOUCH_TARGET_SIZE} from 'theme';

export const styles = StyleSheet.create({
  post: {gap: spacing.sm},
  excerpt: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
  fullText: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  footer: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  pollSummary: {flex: 1, textAlign: 'right'},
});
