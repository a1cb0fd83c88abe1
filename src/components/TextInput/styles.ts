import {StyleSheet} from 'react-native';
import {colors, textVariants, TOUCH_TARGET_SIZE} from 'theme';

export const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    color: colors.text,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
  },
});
