import {StyleSheet} from 'react-native';
import {HEADER_HEIGHT, SCREEN_MARGIN, spacing, TOUCH_TARGET_SIZE} from 'theme';

export const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: spacing.md,
  },
  title: {flex: 1},
  profileButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
