import {StyleSheet} from 'react-native';
import {
  colors,
  radii,
  SCREEN_MARGIN,
  shadows,
  spacing,
  TOUCH_TARGET_SIZE,
} from 'theme';

export const LEAD_CARD_HEIGHT = 248;

export const styles = StyleSheet.create({
  list: {flex: 1},
  leadCard: {marginHorizontal: SCREEN_MARGIN},
  leadPicture: {
    minHeight: LEAD_CARD_HEIGHT,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    // A long headline makes the card taller, so that it stays on the dark part of the scrim.
    paddingTop: LEAD_CARD_HEIGHT / 2,
    paddingBottom: TOUCH_TARGET_SIZE,
  },
  leadVideoBadge: {alignSelf: 'flex-start', marginBottom: spacing.sm},
  leadFooter: {right: spacing.lg, bottom: 2, left: spacing.lg},
  newItemsButton: {
    position: 'absolute',
    top: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    boxShadow: shadows.overlay,
  },
  failureBanner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    backgroundColor: colors.warningFill,
  },
  failureMessage: {flex: 1},
});
