import {StyleSheet} from 'react-native';
import {colors, radii, SCREEN_MARGIN, spacing, TOUCH_TARGET_SIZE} from 'theme';

export const styles = StyleSheet.create({
  tabs: {
    marginHorizontal: SCREEN_MARGIN,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
  },
  list: {flexGrow: 1},
  card: {
    gap: spacing.md,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: spacing.md,
    padding: spacing.lg,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  flexible: {flex: 1},
  author: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
  },
  moreButton: {marginRight: -spacing.md},
  version: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.sheet,
  },
  links: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginVertical: -spacing.md,
  },
  reasons: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  button: {flex: 1, paddingHorizontal: spacing.sm},
});
