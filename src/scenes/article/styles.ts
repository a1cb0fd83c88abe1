import {StyleSheet} from 'react-native';
import {colors, radii, SCREEN_MARGIN, spacing} from 'theme';

export const styles = StyleSheet.create({
  content: {paddingBottom: spacing.xl},
  body: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.sm,
  },
  media: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.skeleton,
  },
  byline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  sourceName: {flexShrink: 1},
  readButton: {marginVertical: spacing.xs},
  topics: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  relatedHeader: {paddingHorizontal: SCREEN_MARGIN},
});
