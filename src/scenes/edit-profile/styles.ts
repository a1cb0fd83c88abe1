import {StyleSheet} from 'react-native';
import {colors, radii, shadows, spacing} from 'theme';

export const styles = StyleSheet.create({
  photoField: {alignItems: 'center'},
  photoButton: {alignItems: 'center', gap: spacing.md},
  photoRing: {
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.liveBorder,
    boxShadow: shadows.liveGlow,
  },
  cameraBadge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
});
