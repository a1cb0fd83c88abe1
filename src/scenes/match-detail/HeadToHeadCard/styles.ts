import {StyleSheet} from 'react-native';
import {colors, spacing} from 'theme';

const segment = {height: 10, borderRadius: 4};

export const styles = StyleSheet.create({
  card: {gap: 6, paddingBottom: 14},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  bar: {flex: 1, flexDirection: 'row', gap: 3},
  segmentA: {...segment, backgroundColor: colors.selectedBorder},
  segmentB: {...segment, backgroundColor: colors.mutedText, opacity: 0.5},
  results: {flex: 1, flexDirection: 'row', gap: 3},
  endResults: {justifyContent: 'flex-end'},
  result: {
    width: 21,
    height: 21,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    backgroundColor: colors.control,
  },
  win: {backgroundColor: colors.winFill},
});
