import {StyleSheet} from 'react-native';
import {HEADER_HEIGHT, SCREEN_MARGIN, spacing} from 'theme';

export const styles = StyleSheet.create({
  background: {...StyleSheet.absoluteFill, overflow: 'hidden'},
  glow: {position: 'absolute', top: -190, right: -180, width: 480, height: 480},
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
    paddingRight: SCREEN_MARGIN,
  },
  content: {flexGrow: 1, paddingBottom: spacing.sm},
  heading: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md},
  footer: {
    gap: spacing.xs,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
});
