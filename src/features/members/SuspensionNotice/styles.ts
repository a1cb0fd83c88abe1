import {StyleSheet} from 'react-native';
import {colors, spacing} from 'theme';

export const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderColor: colors.infoBorder,
    backgroundColor: colors.infoFill,
  },
  texts: {flex: 1, gap: 2},
});
