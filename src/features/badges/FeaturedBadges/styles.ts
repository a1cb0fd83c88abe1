import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const BADGE_SIZE = 62;

export const styles = StyleSheet.create({
  // Cancels the padding of `SectionHeader`, because the parent sets the gap.
  section: {marginTop: -spacing.md, marginBottom: spacing.xs},
  skeleton: {gap: spacing.lg, marginTop: 10, marginBottom: spacing.xs},
  row: {flexDirection: 'row'},
  badge: {flex: 1, alignItems: 'center', gap: spacing.sm},
  text: {textAlign: 'center'},
});
