import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN, spacing} from 'theme';

const cardMargins = {marginHorizontal: SCREEN_MARGIN, marginVertical: 6};

export const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    height: 300,
    opacity: 0.7,
  },
  content: {paddingBottom: spacing.xl},
  card: {
    ...cardMargins,
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    paddingBottom: 10,
  },
  cardHeader: {flexDirection: 'row', alignItems: 'center'},
  cardTitle: {flex: 1},
  centeredText: {textAlign: 'center'},
  section: {paddingHorizontal: SCREEN_MARGIN},
  noArticles: {alignItems: 'flex-start'},
  skeletonHero: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xxxl,
    paddingBottom: spacing.xl,
  },
  skeletonPlayer: {flex: 1, alignItems: 'center', gap: spacing.md},
  skeletonCard: cardMargins,
});
