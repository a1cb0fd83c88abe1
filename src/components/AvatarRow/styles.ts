import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN, spacing} from 'theme';

export const ROW_AVATAR_SIZE = 44;

export const styles = StyleSheet.create({
  // With large text, the trailing controls wrap below the title instead of squeezing it.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  content: {
    flex: 1,
    minWidth: 156,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  trailing: {flexDirection: 'row', alignItems: 'center'},
  texts: {flex: 1, gap: 2},
  skeletonTexts: {flex: 1, gap: spacing.sm},
});
