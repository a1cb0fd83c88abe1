import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN, spacing} from 'theme';

export const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingHorizontal: SCREEN_MARGIN},
});
