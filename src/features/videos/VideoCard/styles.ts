import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN, spacing, TOUCH_TARGET_SIZE} from 'theme';

export const styles = StyleSheet.create({
  card: {marginHorizontal: SCREEN_MARGIN, marginVertical: spacing.xs},
  caption: {paddingTop: 10, paddingBottom: TOUCH_TARGET_SIZE - 6},
  skeletonCard: {gap: spacing.md, paddingBottom: spacing.lg},
});
