import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  // A long message scrolls inside the field, so that the caret stays above the keyboard.
  message: {height: 148},
  screenshotField: {gap: spacing.sm},
  screenshot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.sm,
  },
  screenshotTexts: {flex: 1, gap: 2},
});
