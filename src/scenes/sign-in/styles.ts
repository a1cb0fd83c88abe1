import {StyleSheet} from 'react-native';
import {colors, opacities, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  glow: {position: 'absolute', top: 0, width: '100%', aspectRatio: 1},
  courtPicture: {flexGrow: 1},
  linkRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  note: {flex: 1},
  codeField: {gap: spacing.sm},
  codeBoxes: {flexDirection: 'row', gap: spacing.sm},
  codeBox: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  activeCodeBox: {borderColor: colors.text},
  invalidCodeBox: {borderColor: colors.primaryText},
  disabledCode: {opacity: opacities.disabled},
  caret: {width: 2, height: 26, backgroundColor: colors.primaryText},
  codeInput: {
    ...StyleSheet.absoluteFill,
    color: colors.transparent,
    // Android can draw transparent text in its default colour, and iOS ignores touches below 0.01.
    opacity: 0.02,
  },
});
