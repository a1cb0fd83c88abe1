import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},

  card: {gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  copyRow: {minHeight: 36, borderTopWidth: 1, borderColor: colors.border},

  group: {gap: spacing.sm},
  groupTitle: {paddingHorizontal: spacing.md},
  notification: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.controlBorder,
  },
  appIcon: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
  },

  widget: {
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.tabBar,
  },
  widgetRow: {gap: spacing.xs, paddingVertical: 10},
  side: {minHeight: 28},
  set: {width: 18, flexDirection: 'row'},
  tiebreak: {marginTop: -3},
  headline: {
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
