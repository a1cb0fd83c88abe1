import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  factList: {gap: spacing.lg, padding: spacing.lg},
  fact: {flexDirection: 'row', gap: spacing.md},
  texts: {flex: 1, gap: 2},
  memberCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
