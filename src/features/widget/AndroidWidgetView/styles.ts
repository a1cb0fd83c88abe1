import type {
  FlexWidgetStyle,
  TextWidgetStyle,
} from 'react-native-android-widget';
import {colors, fonts, radii, spacing} from 'theme';
import {
  HEADER_HEIGHT,
  HEADLINE_PADDING,
  SIDE_HEIGHT,
  SOURCE_HEIGHT,
  VERTICAL_PADDING,
} from '../layout';

export const BADGE_HEIGHT = 18;
export const BADGE_EDGE_WIDTH = 6;
const SERVE_MARKER_SIZE = 7;

const mutedText = {
  fontFamily: fonts.semiBold,
  fontSize: 11,
  color: colors.mutedText,
} as const;

const row = {
  width: 'match_parent',
  flexDirection: 'row',
  alignItems: 'center',
} as const;

export const styles = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    paddingHorizontal: spacing.lg,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: radii.sheet,
    justifyContent: 'center',
    backgroundGradient: {
      from: colors.selectedFill,
      to: colors.background,
      orientation: 'TR_BL',
    },
  },
  sections: {
    width: 'match_parent',
    flex: 1,
    flexGap: 1,
    flexGapColor: colors.border,
  },
  match: {width: 'match_parent', flex: 1, justifyContent: 'center'},
  row,
  header: {...row, height: HEADER_HEIGHT, flexGap: spacing.sm},
  side: {...row, height: SIDE_HEIGHT},
  // A weighted view of width 0 takes the space that its siblings leave.
  remainder: {width: 0, flex: 1},
  entrant: {
    width: 0,
    flex: 1,
    marginRight: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    flexGap: spacing.xs,
  },
  badge: {flexDirection: 'row'},
  badgeEdge: {width: BADGE_EDGE_WIDTH, height: BADGE_HEIGHT},
  badgeLabel: {
    height: BADGE_HEIGHT,
    paddingHorizontal: spacing.xs,
    textAlign: 'center',
    fontFamily: fonts.black,
    fontSize: 11,
    letterSpacing: 0.9,
    color: colors.text,
  },
  mutedText,
  flag: {width: 26, fontSize: 15, color: colors.text},
  name: {fontFamily: fonts.extraBold, fontSize: 15, color: colors.text},
  startTime: {
    width: 110,
    textAlign: 'right',
    fontFamily: fonts.extraBold,
    fontSize: 12,
    color: colors.highlight,
  },
  serveMarker: {
    width: SERVE_MARKER_SIZE,
    height: SERVE_MARKER_SIZE,
    marginHorizontal: spacing.sm,
    borderRadius: SERVE_MARKER_SIZE / 2,
    backgroundColor: colors.success,
  },
  set: {width: 22, flexDirection: 'row'},
  games: {fontFamily: fonts.black, fontSize: 15, color: colors.text},
  lostGames: {...mutedText, fontSize: 15},
  tiebreak: {...mutedText, fontSize: 9},
  headline: {
    width: 'match_parent',
    flex: 1,
    paddingVertical: HEADLINE_PADDING,
    justifyContent: 'center',
  },
  title: {fontFamily: fonts.extraBold, fontSize: 14, color: colors.text},
  source: {...mutedText, height: SOURCE_HEIGHT},
  emptyTitle: {
    marginTop: spacing.sm,
    fontFamily: fonts.black,
    fontSize: 18,
    color: colors.text,
  },
  emptyMessage: {...mutedText, fontSize: 14},
} satisfies Record<string, FlexWidgetStyle | TextWidgetStyle>;
