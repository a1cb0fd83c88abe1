import {StyleSheet} from 'react-native';
import {colors, SCREEN_MARGIN, spacing} from 'theme';

export const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningFill,
  },
  detail: {flex: 1},
});
