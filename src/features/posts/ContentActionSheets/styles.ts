import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN, spacing} from 'theme';

export const styles = StyleSheet.create({
  title: {
    marginHorizontal: SCREEN_MARGIN,
    marginTop: spacing.xs,
    marginBottom: spacing.lg,
  },
  rows: {paddingTop: spacing.sm},
});
