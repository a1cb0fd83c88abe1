import {StyleSheet} from 'react-native';
import {colors, radii, SCREEN_MARGIN, spacing} from 'theme';

const CARD_PADDING = 20;

export const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  card: {
    flexGrow: 1,
    borderRadius: radii.sheet,
  },
  hero: {
    minHeight: 150,
    flexGrow: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingTop: CARD_PADDING,
    paddingHorizontal: CARD_PADDING,
  },
  details: {gap: spacing.md, padding: CARD_PADDING, paddingTop: spacing.xs},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  checkMark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  ownedCheckMark: {backgroundColor: colors.highlight},
  texts: {flex: 1},
  footer: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footerCard: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
