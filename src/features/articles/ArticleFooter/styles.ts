import {StyleSheet} from 'react-native';
import {spacing, TOUCH_TARGET_SIZE} from 'theme';

export const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  badge: {
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    marginLeft: spacing.sm,
  },
  moreButton: {alignItems: 'flex-end', marginLeft: 'auto'},
});
