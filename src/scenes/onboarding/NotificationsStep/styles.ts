import {StyleSheet} from 'react-native';
import {colors, radii, SCREEN_MARGIN, shadows, spacing} from 'theme';

export const styles = StyleSheet.create({
  examples: {
    flexGrow: 1,
    gap: spacing.sm,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
  badge: {flexGrow: 1, alignItems: 'flex-start'},
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.control,
    boxShadow: shadows.overlay,
  },
  appIcon: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
  },
  benefit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN + spacing.xs,
    paddingVertical: 6,
  },
  flexible: {flex: 1},
});
