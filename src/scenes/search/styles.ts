import {StyleSheet} from 'react-native';
import {HEADER_HEIGHT, SCREEN_MARGIN, spacing, TOUCH_TARGET_SIZE} from 'theme';

export const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: SCREEN_MARGIN,
  },
  flexible: {flex: 1},
  content: {flexGrow: 1, paddingBottom: spacing.lg},
  inset: {marginHorizontal: SCREEN_MARGIN},
  recentRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: spacing.xs,
  },
  recentText: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
