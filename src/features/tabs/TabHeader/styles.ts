import {StyleSheet} from 'react-native';
import {HEADER_HEIGHT, SCREEN_MARGIN, spacing} from 'theme';

export const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: spacing.md,
  },
  title: {flex: 1},
});
