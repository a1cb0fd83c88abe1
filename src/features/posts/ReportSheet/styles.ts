import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN, spacing, TOUCH_TARGET_SIZE} from 'theme';

export const styles = StyleSheet.create({
  form: {gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN},
  reason: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  reasonText: {flex: 1},
});
