import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN, spacing} from 'theme';

export const styles = StyleSheet.create({
  banner: {marginHorizontal: SCREEN_MARGIN, marginVertical: spacing.md},
  card: {flexDirection: 'row'},
  picture: {width: 112},
  texts: {flex: 1, gap: 6, padding: spacing.md},
  byline: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  advertiser: {flex: 1},
  action: {flexDirection: 'row', alignItems: 'center'},
});
