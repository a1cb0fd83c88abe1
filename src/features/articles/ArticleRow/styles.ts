import {StyleSheet} from 'react-native';
import {colors, radii, SCREEN_MARGIN, spacing, TOUCH_TARGET_SIZE} from 'theme';

export const THUMBNAIL = {width: 96, height: 64, borderRadius: radii.control};

export const styles = StyleSheet.create({
  row: {
    marginHorizontal: SCREEN_MARGIN,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: TOUCH_TARGET_SIZE - spacing.xs,
  },
  title: {flex: 1},
  thumbnail: {...THUMBNAIL, alignSelf: 'flex-start'},
  videoBadge: {position: 'absolute', bottom: spacing.xs, left: spacing.xs},
});
