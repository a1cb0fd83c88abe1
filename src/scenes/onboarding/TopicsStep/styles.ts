import {StyleSheet} from 'react-native';
import {colors, radii, SCREEN_MARGIN, spacing} from 'theme';

export const PLAYER_TILE_HEIGHT = 98;
export const TOURNAMENT_TILE_HEIGHT = 60;
const CELL_PADDING = spacing.xs;

export const styles = StyleSheet.create({
  inset: {marginHorizontal: SCREEN_MARGIN},
  suggestions: {flexGrow: 1, marginHorizontal: SCREEN_MARGIN},
  searchResults: {flexGrow: 1, paddingTop: spacing.sm},
  skeletonTitle: {paddingTop: 28, paddingBottom: spacing.lg},
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: -CELL_PADDING,
  },
  playerCell: {width: '33.33%', padding: CELL_PADDING},
  tournamentCell: {width: '50%', padding: CELL_PADDING},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    alignItems: 'center',
    gap: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedTile: {
    borderColor: colors.selectedBorder,
    backgroundColor: colors.selectedFill,
  },
  playerTile: {
    minHeight: PLAYER_TILE_HEIGHT,
    paddingHorizontal: 2,
    paddingTop: 10,
    paddingBottom: spacing.sm,
  },
  tournamentTile: {
    minHeight: TOURNAMENT_TILE_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  tournamentName: {flex: 1},
  centeredText: {textAlign: 'center'},
  tileCorner: {position: 'absolute', top: 7, right: 7},
  checkMark: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryText,
  },
});
