import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN, spacing} from 'theme';

export const styles = StyleSheet.create({
  content: {padding: SCREEN_MARGIN},
  saveButton: {marginHorizontal: SCREEN_MARGIN, marginVertical: spacing.md},
});
