import {StyleSheet} from 'react-native';
import {colors, radii, spacing, TOUCH_TARGET_SIZE} from 'theme';

export const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.skeleton,
  },
  attachment: {
    width: 96,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
  },
  thumbnail: {flex: 1},
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeCircle: {
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  progressOverlay: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    padding: spacing.md,
    backgroundColor: colors.scrim,
  },
  progressTrack: {
    height: 4,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.controlBorder,
  },
  progressBar: {height: '100%', backgroundColor: colors.text},
});
