import {StyleSheet} from 'react-native';
import {radii, SCREEN_MARGIN, spacing} from 'theme';

export const styles = StyleSheet.create({
  searchField: {marginHorizontal: SCREEN_MARGIN, marginVertical: spacing.sm},
  content: {flexGrow: 1, paddingBottom: spacing.lg},
  article: {
    gap: spacing.md,
    marginHorizontal: SCREEN_MARGIN,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
    padding: spacing.md,
  },
  headline: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  headlineTexts: {flex: 1, gap: 2},
  thumbnail: {width: 64, height: 64, borderRadius: radii.control},
  assignedTopics: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  inset: {marginHorizontal: SCREEN_MARGIN},
});
