import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  compactContainer: {paddingVertical: spacing.md},
  iconCircle: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.liveBorder,
  },
  compactIconCircle: {width: 56, height: 56, marginBottom: spacing.xs},
  successIconCircle: {
    borderColor: colors.successBorder,
    backgroundColor: colors.successFill,
  },
  text: {textAlign: 'center'},
  action: {minWidth: 160, marginTop: spacing.lg},
  compactAction: {marginTop: spacing.sm},
});
