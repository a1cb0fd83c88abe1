import {StyleSheet} from 'react-native';
import {colors, radii, SCREEN_MARGIN, shadows, spacing} from 'theme';

export const styles = StyleSheet.create({
  card: {
    minHeight: 52,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.control,
    boxShadow: shadows.overlay,
  },
  message: {flex: 1, paddingVertical: spacing.md},
  countdownBar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 3,
    transformOrigin: 'left',
    backgroundColor: colors.selectedBorder,
  },
});
