import {StyleSheet} from 'react-native';
import {colors, fonts, radii, spacing} from 'theme';
import {GAME_POINTS_WIDTH} from './columns';

export const SCORE_LINE_HEIGHT = 29;
const NAME_LINE_HEIGHT = 19;

export const styles = StyleSheet.create({
  scoreboard: {flexDirection: 'row', alignItems: 'center'},
  lines: {flex: 1},
  line: {
    minHeight: SCORE_LINE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  flagPair: {width: 21},
  partnerFlag: {alignSelf: 'flex-end', marginTop: -2},
  name: {
    flex: 1,
    marginVertical: 2,
    marginLeft: spacing.sm,
    lineHeight: NAME_LINE_HEIGHT,
  },
  // Android applies a nested text's line height to the whole line.
  seed: {lineHeight: NAME_LINE_HEIGHT},
  lost: {fontFamily: fonts.semiBold, color: colors.mutedText},
  marker: {width: 16, alignItems: 'center', marginRight: 6},
  serverDot: {
    width: 8,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.success,
  },
  startTime: {alignItems: 'flex-end'},
  set: {flexDirection: 'row'},
  digits: {fontFamily: fonts.black, textAlign: 'center'},
  tiebreak: {
    top: -2,
    left: -1,
    fontFamily: fonts.semiBold,
    color: colors.mutedText,
  },
  gamePoints: {
    width: GAME_POINTS_WIDTH,
    marginVertical: 2,
    paddingVertical: 3,
    borderRadius: radii.small,
    backgroundColor: colors.control,
  },
  liveGamePoints: {backgroundColor: colors.primary},
  highlight: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.small,
    backgroundColor: colors.highlight,
  },
  gamesHighlight: {left: -spacing.xs, right: -spacing.xs},
});
