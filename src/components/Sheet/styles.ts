import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  scenes: {flex: 1},
  background: {
    ...StyleSheet.absoluteFill,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  // The second tap of a double tap would repeat or reverse the action that closed the sheet.
  closing: {pointerEvents: 'none'},
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.controlBorder,
  },
});
