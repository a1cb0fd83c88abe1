import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN, spacing} from 'theme';

export const styles = StyleSheet.create({
  card: {marginHorizontal: SCREEN_MARGIN, marginTop: spacing.md},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  texts: {flex: 1, gap: 2},
});
