import {StyleSheet} from 'react-native';
import {MATCH_ROW_PADDING} from 'features/matches/MatchRow/styles';
import {colors, radii, SCREEN_MARGIN, spacing, TOUCH_TARGET_SIZE} from 'theme';

export const THUMBNAIL = {width: 38, height: 38, borderRadius: radii.small};

const {paddingHorizontal} = MATCH_ROW_PADDING;
const row = {
  flexDirection: 'row',
  alignItems: 'center',
  paddingHorizontal,
} as const;

export const styles = StyleSheet.create({
  views: {marginHorizontal: SCREEN_MARGIN, marginTop: spacing.sm},
  list: {flexGrow: 1, paddingBottom: spacing.xs},
  // A tournament's card spans several list items, and each draws its own part.
  cardSection: {
    marginHorizontal: SCREEN_MARGIN,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  cardTop: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  cardBottom: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  header: {...row, gap: spacing.md, paddingVertical: spacing.md},
  thumbnail: THUMBNAIL,
  texts: {flex: 1},
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  footer: {...row, minHeight: TOUCH_TARGET_SIZE, gap: 11},
  noSchedule: {paddingHorizontal, paddingTop: spacing.md},
  notice: {
    ...row,
    gap: spacing.md,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.highlightFill,
  },
  skeleton: {gap: spacing.md, paddingHorizontal: SCREEN_MARGIN},
  skeletonTexts: {flex: 1, gap: spacing.sm},
});
