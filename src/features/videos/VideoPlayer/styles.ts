import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

/** YouTube's minimum, which 16:9 does not reach on a narrow phone. */
export const MIN_PLAYER_HEIGHT = 200;
const CIRCLE_SIZE = 58;

export const styles = StyleSheet.create({
  frame: {
    minHeight: MIN_PLAYER_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  // On the frame itself, Yoga would derive a wider frame from `minHeight`.
  aspectRatioSpacer: {width: '100%', aspectRatio: 16 / 9},
  centeredFill: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.mutedText,
    backgroundColor: colors.scrim,
  },
  duration: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.small,
    backgroundColor: colors.background,
  },
  bufferingOverlay: {pointerEvents: 'none'},
  error: {gap: spacing.sm, padding: spacing.md},
  errorActions: {
    maxWidth: '100%',
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  openButton: {flexShrink: 1},
});
