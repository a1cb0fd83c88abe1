import {StyleSheet} from 'react-native';
import {colors, radii, spacing, TOUCH_TARGET_SIZE} from 'theme';

export const styles = StyleSheet.create({
  pager: {flex: 1},
  page: {overflow: 'hidden'},
  image: {backgroundColor: colors.background},
  controls: {
    minHeight: TOUCH_TARGET_SIZE + 2 * spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  button: {borderRadius: radii.full, backgroundColor: colors.control},
});
