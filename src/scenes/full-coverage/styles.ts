import {StyleSheet} from 'react-native';
import {colors, radii, SCREEN_MARGIN, spacing} from 'theme';

export const PICTURE = {height: 140, borderRadius: radii.card};

export const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xl},
  header: {gap: spacing.md, paddingTop: spacing.sm},
  picture: PICTURE,
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flex: 1},
  group: {marginTop: spacing.md},
  source: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingRight: spacing.xs,
    paddingLeft: spacing.lg,
  },
  article: {
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  olderArticle: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
