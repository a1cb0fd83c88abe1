import {StyleSheet} from 'react-native';
import {colors, radii, SCREEN_MARGIN, spacing} from 'theme';

export const styles = StyleSheet.create({
  page: {flex: 1},
  overlay: {...StyleSheet.absoluteFill, backgroundColor: colors.background},
  skeleton: {gap: spacing.md, padding: SCREEN_MARGIN},
  progressBar: {
    position: 'absolute',
    height: 2,
    backgroundColor: colors.selectedBorder,
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  address: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.sheet,
  },
});
