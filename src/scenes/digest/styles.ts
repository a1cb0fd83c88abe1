import {StyleSheet} from 'react-native';
import {colors, radii, SCREEN_MARGIN, spacing} from 'theme';

export const styles = StyleSheet.create({
  glow: {position: 'absolute', top: 0, right: 0, left: 0, height: 280},
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacing.sm,
  },
  track: {height: 4, borderRadius: radii.full, backgroundColor: colors.control},
  readTrack: {backgroundColor: colors.selectedBorder},
  header: {marginHorizontal: SCREEN_MARGIN, marginTop: spacing.xs},
  headerPicture: {
    minHeight: 184,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  counts: {flexDirection: 'row', paddingVertical: spacing.md},
  count: {flex: 1, alignItems: 'center'},
  emptySummary: {gap: spacing.xs, padding: spacing.lg},
  action: {marginTop: spacing.md},
  sectionHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  sectionIcon: {paddingHorizontal: 10, paddingVertical: spacing.xs},
  sectionTitle: {flex: 1},
  skeleton: {paddingTop: spacing.xl},
});
