import {StyleSheet} from 'react-native';
import {colors, SCREEN_MARGIN, spacing, TOUCH_TARGET_SIZE} from 'theme';

export const LEAD_CARD_HEIGHT = 248;
const LEAD_PICTURE_HEIGHT = 200;
const HEADLINE_OVERLAP = 52;

export const styles = StyleSheet.create({
  leadCard: {marginHorizontal: SCREEN_MARGIN},
  leadContent: {
    minHeight: LEAD_CARD_HEIGHT,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    // A long headline makes the card taller instead of covering the picture's subject.
    paddingTop: LEAD_PICTURE_HEIGHT - HEADLINE_OVERLAP,
    paddingBottom: TOUCH_TARGET_SIZE,
  },
  leadPicture: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    height: LEAD_PICTURE_HEIGHT,
  },
  leadVideoBadge: {alignSelf: 'flex-start', margin: spacing.lg},
  leadFooter: {right: spacing.lg, bottom: 2, left: spacing.lg},
  failureBanner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    backgroundColor: colors.warningFill,
  },
  failureMessage: {flex: 1},
});
