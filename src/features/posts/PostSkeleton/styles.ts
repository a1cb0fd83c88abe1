import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN, spacing} from 'theme';

export const styles = StyleSheet.create({
  scene: {gap: spacing.xl, paddingHorizontal: SCREEN_MARGIN},
  column: {gap: spacing.sm, paddingVertical: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
