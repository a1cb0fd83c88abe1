import {StyleSheet} from 'react-native';
import {colors, radii, spacing, TOUCH_TARGET_SIZE} from 'theme';

export const AVATAR_SIZE = 34;

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  author: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  emptyAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  shrinkable: {flexShrink: 1},
  roles: {marginLeft: spacing.xs},
  moreButton: {marginRight: -spacing.md},
});
