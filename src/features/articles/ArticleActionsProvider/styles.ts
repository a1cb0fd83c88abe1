import {StyleSheet} from 'react-native';
import {colors, radii, SCREEN_MARGIN, spacing} from 'theme';

export const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: spacing.xs,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  picture: {width: 60, height: 52, borderRadius: radii.control},
  texts: {flex: 1, gap: spacing.xs},
});
