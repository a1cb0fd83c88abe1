import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1, gap: 2},
});
