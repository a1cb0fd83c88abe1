import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: spacing.lg},
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
  role: {flexDirection: 'row', marginTop: spacing.xs},
  action: {marginHorizontal: -spacing.sm},
  statistics: {flexDirection: 'row'},
  statistic: {flex: 1, alignItems: 'center'},
});
