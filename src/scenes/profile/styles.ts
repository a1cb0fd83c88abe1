import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN, spacing} from 'theme';

export const styles = StyleSheet.create({
  signInPicture: {aspectRatio: 2.5},
  signInContent: {
    gap: spacing.sm,
    marginTop: -spacing.xxl,
    padding: spacing.lg,
  },
  benefit: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  benefitText: {flex: 1},
  signInButton: {marginTop: spacing.sm},
  savedHeading: {marginTop: spacing.md},
  footer: {paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs},
});
