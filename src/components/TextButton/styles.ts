import {StyleSheet} from 'react-native';
import {TOUCH_TARGET_SIZE} from 'theme';

export const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
