import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN, spacing} from 'theme';
import {MATCH_ROW_PADDING} from '../MatchRow/styles';

export const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0},
  content: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.xs,
  },
  card: {width: 284},
  wideCard: {width: 328},
  cardContent: MATCH_ROW_PADDING,
  seeAll: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
});
