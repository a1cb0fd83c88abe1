import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN, spacing} from 'theme';

export const styles = StyleSheet.create({
  control: {marginHorizontal: SCREEN_MARGIN, marginTop: spacing.sm},
  searchField: {marginHorizontal: SCREEN_MARGIN, marginTop: spacing.md},
  inset: {marginHorizontal: SCREEN_MARGIN},
  listContent: {flexGrow: 1, paddingBottom: spacing.lg},
  // The touch target is wider than its icon, so it may reach into the screen margin.
  moreButton: {marginRight: -spacing.md},
});
