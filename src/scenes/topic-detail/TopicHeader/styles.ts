import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN, spacing} from 'theme';

export const styles = StyleSheet.create({
  background: {position: 'absolute', top: 0, right: 0, left: 0},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  headerWithAvatar: {paddingBottom: spacing.xl},
  texts: {flex: 1, alignItems: 'flex-start'},
  // The follow button's touch target already leaves space under the name.
  name: {marginTop: spacing.xs, marginBottom: -spacing.xs},
  detailRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  detail: {flex: 1},
});
