import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN, spacing, TOUCH_TARGET_SIZE} from 'theme';

export const AVATAR_SIZE = 66;
export const DOUBLES_AVATAR_SIZE = 44;
const SUMMARY_WIDTH = 108;

export const styles = StyleSheet.create({
  tournament: {
    minHeight: TOUCH_TARGET_SIZE,
    alignSelf: 'center',
    paddingTop: spacing.xs,
    paddingHorizontal: SCREEN_MARGIN,
  },
  text: {textAlign: 'center'},
  sides: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
  },
  side: {flex: 1, justifyContent: 'space-between'},
  summary: {
    minWidth: SUMMARY_WIDTH,
    alignItems: 'center',
    paddingTop: spacing.sm,
  },
  score: {fontSize: 40, lineHeight: 52},
  note: {maxWidth: SUMMARY_WIDTH - spacing.md, textAlign: 'center'},
  player: {alignItems: 'center', gap: 6},
  name: {alignSelf: 'stretch'},
  follow: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  followWithText: {paddingBottom: spacing.md},
  doublesPlayer: {marginBottom: spacing.md},
  doublesFollow: {position: 'absolute', top: 0, right: 0},
});
