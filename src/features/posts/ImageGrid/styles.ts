import {StyleSheet} from 'react-native';
import {radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  grid: {
    width: '100%',
    aspectRatio: 16 / 10,
    flexDirection: 'row',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.control,
  },
  singleRow: {aspectRatio: 5 / 2},
  column: {flex: 1, gap: spacing.xs},
  cell: {flex: 1},
});
