import {StyleSheet} from 'react-native';
import {SCORE_LINE_HEIGHT} from 'features/matches/Scoreboard/styles';
import {colors, radii, SCREEN_MARGIN, spacing, TOUCH_TARGET_SIZE} from 'theme';

// A column starts with its connector, which is the screen margin of the round at the left edge.
const CONNECTOR_WIDTH = SCREEN_MARGIN;

export const styles = StyleSheet.create({
  roundHeader: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    paddingLeft: SCREEN_MARGIN,
  },
  previousRound: {marginLeft: -SCREEN_MARGIN, marginRight: -spacing.sm},
  roundTitle: {flex: 1, pointerEvents: 'none'},
  nextRound: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  bracket: {flexGrow: 1, paddingBottom: spacing.sm},
  finalColumn: {flex: 1, paddingRight: SCREEN_MARGIN},
  slots: {overflow: 'hidden'},
  slot: {
    position: 'absolute',
    right: 0,
    left: 0,
    justifyContent: 'center',
    paddingLeft: CONNECTOR_WIDTH,
  },
  pairConnector: {
    position: 'absolute',
    top: '25%',
    bottom: '25%',
    left: 0,
    width: CONNECTOR_WIDTH / 2,
    borderWidth: 1,
    borderLeftWidth: 0,
    borderColor: colors.connector,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
  },
  connector: {
    position: 'absolute',
    top: '50%',
    left: 0,
    width: CONNECTOR_WIDTH,
    height: 1,
    backgroundColor: colors.connector,
  },
  shortConnector: {left: CONNECTOR_WIDTH / 2, width: CONNECTOR_WIDTH / 2},
  cell: {flexGrow: 1},
  emptyCell: {
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
  sideLine: {
    minHeight: SCORE_LINE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  sideName: {flex: 1},
  champion: {
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.sm,
    marginLeft: CONNECTOR_WIDTH,
    padding: spacing.xl,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.highlightBorder,
    backgroundColor: colors.highlightFill,
  },
  trophy: {marginBottom: spacing.sm, padding: spacing.lg},
  championName: {textAlign: 'center'},
  note: {paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm},
  skeleton: {gap: spacing.sm, padding: SCREEN_MARGIN},
});
