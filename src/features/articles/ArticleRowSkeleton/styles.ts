import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.lg},
  texts: {flex: 1, gap: spacing.sm, paddingTop: spacing.sm},
  byline: {paddingTop: spacing.lg},
});
