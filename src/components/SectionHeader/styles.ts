import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
  },
  title: {flex: 1, paddingVertical: spacing.sm},
});
