import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN, spacing} from 'theme';

export const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginHorizontal: SCREEN_MARGIN,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    padding: 14,
  },
});
