import {StyleSheet} from 'react-native';
import {colors, radii, shadows, spacing} from 'theme';

export const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    right: 0,
    left: 0,
    alignItems: 'center',
    paddingTop: spacing.xs,
    pointerEvents: 'none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.highlightBorder,
    backgroundColor: colors.highlightFill,
    boxShadow: shadows.highlightGlow,
  },
});
