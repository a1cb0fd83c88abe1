import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN, spacing} from 'theme';
import {MATCH_ROW_PADDING} from '../MatchRow/styles';

const CARD_WIDTH = 292;
const CARD_GAP = 10;

export const CARD_INTERVAL = CARD_WIDTH + CARD_GAP;

export const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0},
  content: {
    flexDirection: 'row',
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.xs,
  },
  card: {width: CARD_WIDTH},
  cardContent: MATCH_ROW_PADDING,
  seeAll: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
});
