import {StyleSheet} from 'react-native';
import {spacing} from 'theme';
import {MATCH_ROW_PADDING} from '../MatchRow/styles';
import {SCORE_LINE_HEIGHT} from '../Scoreboard/styles';

export const styles = StyleSheet.create({
  row: {...MATCH_ROW_PADDING, flexDirection: 'row', alignItems: 'flex-end'},
  players: {flex: 1},
  caption: {height: 24, justifyContent: 'center'},
  line: {
    height: SCORE_LINE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
