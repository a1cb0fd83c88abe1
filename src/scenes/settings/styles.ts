import {StyleSheet} from 'react-native';
import {colors, radii, SCREEN_MARGIN, spacing} from 'theme';

export const styles = StyleSheet.create({
  content: {gap: spacing.xs, paddingHorizontal: SCREEN_MARGIN},
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.warningBorder,
    backgroundColor: colors.warningFill,
  },
  texts: {flex: 1, gap: 2},
  bannerAction: {marginTop: spacing.xs},
  credits: {gap: spacing.md, paddingHorizontal: SCREEN_MARGIN},
  footer: {alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xxl},
});
