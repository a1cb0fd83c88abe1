import {StyleSheet} from 'react-native';
import {HEADER_HEIGHT, spacing} from 'theme';

export const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  side: {minWidth: 58, flexDirection: 'row', alignItems: 'center'},
  actions: {justifyContent: 'flex-end'},
  backButton: {
    width: 58,
    height: 36,
    marginVertical: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: {flex: 1, textAlign: 'center'},
});
